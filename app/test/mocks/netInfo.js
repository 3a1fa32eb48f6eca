const { device } = global;

module.exports = {
  configure: (settings) => void (device.netInfoSettings = settings),
  addEventListener(listener) {
    device.onNetwork = listener;
    // As on a phone, reachability is not known at first.
    listener({ isConnected: !device.airplaneMode, isInternetReachable: null });
    return () => void (device.onNetwork = undefined);
  },
};
