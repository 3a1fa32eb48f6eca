// What is news to this device: the entries of a timeline past the revision that it last saw.
import { isActive } from '@seberang/domain/status';
import { timelineOf } from '@seberang/domain/timeline';
import { useNotifications } from '../stores/notifications';

const ENDED_KEPT = 100;
/** A booking's first entry is always the customer's own. */
const AS_BOOKED = 1;

/**
 * Takes all the customer's active bookings, and returns the ids of those whose timeline has more to
 * tell. One that has left the list was collected or cancelled.
 */
export function bookingsWithNews(active) {
  const { started, seen: before, ended } = useNotifications.getState();
  const fresh = active
    .filter(({ id }) => !before[id] && !ended.includes(id))
    .map(({ id, revision }) => [id, { revision: started ? AS_BOOKED : revision }]);
  const seen = { ...before, ...Object.fromEntries(fresh) };
  if (!started || fresh.length) useNotifications.setState({ started: true, seen });

  const listed = new Map(active.map(({ id, revision }) => [id, revision]));
  return Object.keys(seen).filter((id) => !listed.has(id) || listed.get(id) > seen[id].revision);
}

/** Resolves once that is saved. */
export async function stopFollowing(id) {
  const { seen, ended } = useNotifications.getState();
  const { [id]: mark, ...others } = seen;
  if (!mark) return;
  await useNotifications.setState({ seen: others, ended: [...ended, id].slice(-ENDED_KEPT) });
}

function markSeen({ id, status, revision }) {
  if (!isActive(status)) return stopFollowing(id);
  return useNotifications.setState(({ seen }) => ({ seen: { ...seen, [id]: { revision } } }));
}

/** The sequence of the last entry seen, or undefined if `entries` are too old to hold it. */
const lastSeen = ({ revision, status }, entries) =>
  status ? entries.find((entry) => entry.status === status)?.sequence : revision;

/**
 * Resolves with the booking's unseen entries that are not the customer's own doing. They are marked
 * before anything is awaited, so of two checks that overlap, only one gets them.
 */
export async function takeNews(booking) {
  const mark = useNotifications.getState().seen[booking.id];
  if (!mark) return [];
  const entries = timelineOf(booking);
  const known = lastSeen(mark, entries);
  const isSlowReply = !known || booking.revision < known;
  const isUnchanged = booking.revision === mark.revision && isActive(booking.status);
  if (isSlowReply || isUnchanged) return [];
  await markSeen(booking);
  return entries.filter(({ sequence, by }) => sequence > known && by !== 'customer');
}
