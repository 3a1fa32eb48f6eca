const shown = new Set();
let openBooking;

// Phone browsers either have no Notification or allow it to service workers only.
const supported = 'Notification' in window && !/Android/.test(navigator.userAgent);

export async function notificationPermission() {
  if (!supported) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const askNotificationPermission = () => Notification.requestPermission();

/** A page cannot open the browser's settings. */
export const openNotificationSettings = undefined;

export async function raiseNotification({ id, title, body, bookingId }) {
  if ((await notificationPermission()) !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    openBooking?.(bookingId);
  };
  shown.add(notification);
}

export function clearNotifications() {
  shown.forEach((notification) => notification.close());
  shown.clear();
}

export function onNotificationTapped(open) {
  openBooking = open;
  return () => {
    openBooking = undefined;
  };
}
