import { timelineOf, wordNews } from '@seberang/domain/timeline';
import { currentText } from '../stores/language';
import { currentUserId } from '../stores/session';
import { takeNews } from './news';
import { dismissNotification, raiseNotification } from './systemNotifications';

const handlers = new Set();

export function onAnnounced(handler) {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

/** A notification may still show a note that has been withdrawn. Its entry now has none. */
const dismissWithdrawn = (booking, { sequence }) =>
  Promise.all(
    timelineOf(booking)
      .filter((entry) => entry.sequence < sequence && entry.by === 'port' && !entry.note)
      .map(({ id }) => dismissNotification(id)),
  );

/** Raises one notification for each action on this booking that is news, oldest first. */
export async function announceNews(booking) {
  const actions = await takeNews(booking);
  const withdrawal = actions.flat().findLast(({ kind }) => kind === 'withdrawn');
  if (withdrawal) await dismissWithdrawn(booking, withdrawal);
  for (const entries of actions) {
    if (currentUserId() !== booking.user_id) return;
    const text = currentText();
    entries.forEach((event) => handlers.forEach((handler) => handler({ booking, event })));
    await raiseNotification({
      ...text.notifications.about(booking, wordNews(text, entries)),
      id: entries[0].id,
      bookingId: booking.id,
    });
  }
}
