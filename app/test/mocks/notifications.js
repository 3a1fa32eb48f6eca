const { device } = global;

module.exports = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  getPermissionsAsync: async () => ({
    granted: device.permission === 'granted',
    canAskAgain: device.permission !== 'denied',
  }),
  requestPermissionsAsync: async () => void (device.permission = device.permissionAnswer),
  scheduleNotificationAsync: async ({ content }) => void device.notices.push(content),
  dismissAllNotificationsAsync: async () => void device.notices.splice(0),
  getLastNotificationResponse: () => device.lastResponse ?? null,
  clearLastNotificationResponse: () => void (device.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    device.onNoticeTapped = listener;
    return { remove() {} };
  },
};
