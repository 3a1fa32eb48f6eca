import { wordEntry } from '@seberang/domain/timeline';
import { currentText } from '../stores/language';
import { currentUserId } from '../stores/session';
import { takeNews } from './news';
import { raiseNotification } from './systemNotifications';

const handlers = new Set();

export function onAnnounced(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** Raises a notification for each entry of this booking that is news, oldest first. */
export async function announceNews(booking) {
  for (const event of await takeNews(booking)) {
    if (currentUserId() !== booking.user_id) return;
    const text = currentText();
    handlers.forEach((handler) => handler({ booking, event }));
    await raiseNotification({
      ...text.notifications.about(booking, wordEntry(text, event)),
      id: event.id,
      bookingId: booking.id,
    });
  }
}
