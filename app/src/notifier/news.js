// What is news to this device: the entries of a timeline past the revision that it last saw.
import { isActive } from '@seberang/domain/status';
import { newsOf, saysNothing, timelineOf } from '@seberang/domain/timeline';
import { useNotifications } from '../stores/notifications';

const ENDED_KEPT = 100;
/** A booking's first entry is always the customer's own. */
const AS_BOOKED = 1;
/** An earlier release did not save the revision at which a booking ended. */
const UNKNOWN = 0;

/**
 * Takes all the customer's active bookings, and returns the ids of those whose timeline has more to
 * tell. One that has left the list was collected or cancelled, and comes back if that is undone.
 */
export function bookingsWithNews(active) {
  const { started, seen: before, ended } = useNotifications.getState();
  const fresh = active
    .filter(({ id, revision }) => !before[id] && revision > (ended[id] ?? UNKNOWN))
    .map(({ id, revision }) => [id, { revision: started ? (ended[id] ?? AS_BOOKED) : revision }]);
  const seen = { ...before, ...Object.fromEntries(fresh) };
  if (!started || fresh.length) useNotifications.setState({ started: true, seen });

  const listed = new Map(active.map(({ id, revision }) => [id, revision]));
  return Object.keys(seen).filter((id) => !listed.has(id) || listed.get(id) > seen[id].revision);
}

function end(id, revision) {
  const { seen, ended } = useNotifications.getState();
  const without = (marks) => Object.entries(marks).filter(([other]) => other !== id);
  return useNotifications.setState({
    seen: Object.fromEntries(without(seen)),
    ended: Object.fromEntries([...without(ended), [id, revision]].slice(-ENDED_KEPT)),
  });
}

/** For a booking that the server no longer has. Resolves once that is saved. */
export async function stopFollowing(id) {
  if (useNotifications.getState().seen[id]) await end(id, Number.MAX_SAFE_INTEGER);
}

function markSeen({ id, status, revision }) {
  if (!isActive(status)) return end(id, revision);
  return useNotifications.setState(({ seen }) => ({ seen: { ...seen, [id]: { revision } } }));
}

/** The sequence of the last entry seen, or undefined if `booking` is too old a copy to hold it. */
function lastSeen({ revision, status }, booking) {
  const entries = timelineOf(booking);
  const undone = entries.filter(({ kind }) => kind === 'undone');
  if (status) {
    const event = entries.find((entry) => entry.status === status);
    return event?.sequence ?? (undone.length ? revision : undefined);
  }
  if (revision > AS_BOOKED) return revision;
  // A booking that had ended before this device followed it is news from the day that it came back.
  const revival = undone.findLast(({ changes }) => !isActive(changes.status.from));
  if (revival) return revival.sequence - 1;
  return revision === UNKNOWN ? booking.revision : revision;
}

/** The customer knows what they did, and a note that has been withdrawn has nothing to say. */
const isWorthTelling = ([entry]) => entry.by !== 'customer' && !saysNothing(entry);

/**
 * Resolves with the port's unseen actions, each as the list of its entries. They are marked before
 * anything is awaited, so of two checks that overlap, only one gets them.
 */
export async function takeNews(booking) {
  const mark = useNotifications.getState().seen[booking.id];
  if (!mark) return [];
  const known = lastSeen(mark, booking);
  const isSlowReply = !known || booking.revision < known;
  const isUnchanged = booking.revision === mark.revision && isActive(booking.status);
  if (isSlowReply || isUnchanged) return [];
  await markSeen(booking);
  return newsOf(booking, known).filter(isWorthTelling);
}
