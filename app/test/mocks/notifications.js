const { Platform } = require('react-native');

const { device } = global;

module.exports = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  // As Expo Go can on Android.
  async setNotificationChannelAsync() {
    if (Platform.OS === 'android') throw new Error('The call has been rejected');
  },
  getPermissionsAsync: async () => ({
    granted: device.permission === 'granted',
    canAskAgain: device.permission !== 'denied',
  }),
  requestPermissionsAsync: async () => void (device.permission = device.permissionAnswer),
  scheduleNotificationAsync: async ({ identifier, content }) =>
    void device.notifications.push({ ...content, identifier }),
  async dismissNotificationAsync(id) {
    device.notifications = device.notifications.filter(({ identifier }) => identifier !== id);
  },
  dismissAllNotificationsAsync: async () => void device.notifications.splice(0),
  getLastNotificationResponse: () => device.lastResponse ?? null,
  clearLastNotificationResponse: () => void (device.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    device.onNotificationTapped = listener;
    return { remove() {} };
  },
};
