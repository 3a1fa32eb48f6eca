const shown = new Set();
let openBooking;

// Phone browsers either have no Notification or allow it to service workers only.
const supported = 'Notification' in window && !/Android/.test(navigator.userAgent);

export async function noticePermission() {
  if (!supported) return 'unsupported';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const askNoticePermission = () => Notification.requestPermission();

/** A page cannot open the browser's settings. */
export const openNoticeSettings = undefined;

export async function raiseNotice({ id, title, body, bookingId }) {
  if ((await noticePermission()) !== 'granted') return;
  const notice = new Notification(title, { body, tag: id });
  notice.onclick = () => {
    window.focus();
    notice.close();
    openBooking?.(bookingId);
  };
  shown.add(notice);
}

export function clearNotices() {
  shown.forEach((notice) => notice.close());
  shown.clear();
}

export function onNoticeTapped(open) {
  openBooking = open;
  return () => {
    openBooking = undefined;
  };
}
