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
  scheduleNotificationAsync: async ({ content }) => void device.notifications.push(content),
  dismissAllNotificationsAsync: async () => void device.notifications.splice(0),
  getLastNotificationResponse: () => device.lastResponse ?? null,
  clearLastNotificationResponse: () => void (device.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    device.onNotificationTapped = listener;
    return { remove() {} };
  },
};
