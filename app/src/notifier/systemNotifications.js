import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { currentText } from '../stores/language';

const CHANNEL = 'shipments';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

// Android wants a channel before it shows the permission prompt. Expo Go can refuse to make one, and
// a notification whose channel is missing goes to the library's default.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: currentText().notifications.channel,
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(() => {});

/** One of 'granted', 'unasked' and 'denied'. */
export async function notificationPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

export async function askNotificationPermission() {
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

export const openNotificationSettings = () => Linking.openSettings();

export async function raiseNotification({ id, title, body, bookingId }) {
  if ((await notificationPermission()) !== 'granted') return;
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { bookingId } },
    trigger: { channelId: CHANNEL },
  });
}

export const dismissNotification = (id) => Notifications.dismissNotificationAsync(id);

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();

/** Calls `open(bookingId)` for a tapped notification, also for the one that started the app. */
export function onNotificationTapped(open) {
  function handle(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data.bookingId);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}
