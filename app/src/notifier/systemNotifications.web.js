const CLAIM_MS = 60_000;

const shown = new Map();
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

/** Two tabs can find the same news at once. Only the one that gets this lock raises it. */
const claim = (id) =>
  new Promise((resolve) => {
    navigator.locks.request(`seberang.notification.${id}`, { ifAvailable: true }, (lock) => {
      resolve(Boolean(lock));
      return lock && new Promise((release) => setTimeout(release, CLAIM_MS));
    });
  });

export async function raiseNotification({ id, title, body, bookingId }) {
  if ((await notificationPermission()) !== 'granted' || !(await claim(id))) return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    openBooking?.(bookingId);
  };
  shown.set(id, notification);
}

export const dismissNotification = (id) => shown.get(id)?.close();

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
