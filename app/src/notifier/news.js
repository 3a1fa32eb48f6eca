// What is news to this device: the entries of a timeline past the revision that it last saw.
import { isActive } from '@seberang/domain/status';
import { timelineOf } from '@seberang/domain/timeline';
import { useNotifications } from '../stores/notifications';

const ENDED_KEPT = 100;
/** A booking's first entry is always the customer's own. */
const AS_BOOKED = 1;

const isStatus = (mark) => typeof mark === 'string';

/**
 * Takes all the customer's active bookings, and returns the ids of those whose timeline has more to
 * tell. One that has left the list was collected or cancelled.
 */
export function bookingsWithNews(active) {
  const { started, seen: before, ended } = useNotifications.getState();
  const fresh = active.filter(({ id }) => !before[id] && !ended.includes(id));
  const seen = Object.fromEntries([
    ...Object.entries(before).filter(([, mark]) => !isStatus(mark) || isActive(mark)),
    ...fresh.map(({ id, revision }) => [id, started ? AS_BOOKED : revision]),
  ]);
  if (!started || fresh.length) useNotifications.setState({ started: true, seen });

  const listed = new Map(active.map(({ id, revision }) => [id, revision]));
  return Object.keys(seen).filter(
    (id) => !listed.has(id) || isStatus(seen[id]) || listed.get(id) > seen[id],
  );
}

/** Resolves once that is saved. */
export function stopFollowing(id) {
  const { seen, ended } = useNotifications.getState();
  const { [id]: mark, ...others } = seen;
  return (
    mark && useNotifications.setState({ seen: others, ended: [...ended, id].slice(-ENDED_KEPT) })
  );
}

function markSeen({ id, status, revision }) {
  if (!isActive(status)) return stopFollowing(id);
  return useNotifications.setState(({ seen }) => ({ seen: { ...seen, [id]: revision } }));
}

/**
 * Resolves with the booking's unseen entries that are not the customer's own doing. They are marked
 * before anything is awaited, so of two checks that overlap, only one gets them.
 */
export async function takeNews(booking) {
  const mark = useNotifications.getState().seen[booking.id];
  if (!mark) return [];
  const entries = timelineOf(booking);
  const known = isStatus(mark) ? entries.find(({ status }) => status === mark)?.sequence : mark;
  const isBehind = !known || booking.revision < known;
  if (isBehind || (booking.revision === mark && isActive(booking.status))) return [];
  await markSeen(booking);
  return entries.filter(({ sequence, by }) => sequence > known && by !== 'customer');
}
