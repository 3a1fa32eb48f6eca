// Keeps the timelines on a customer's device true, also those that are never opened again.
import { partialMatchKey, QueryObserver } from '@tanstack/react-query';
import { isActive } from '@seberang/domain/status';
import { timelineOf } from '@seberang/domain/timeline';
import { bookingKeys, isNewer, knownBookings, LARGEST_PAGE } from './bookingCache';
import { detailQuery } from './bookings';
import { call } from './client';

/** An earlier release's copy has these from its timetable, whatever its revision. */
const datesOf = ({ expected_sailing: ship, previous_arrives_on }) =>
  [ship?.id, ship?.arrives_on, previous_arrives_on].join();

const outdates = (row, copy) =>
  isNewer(row, copy) || (row.revision === copy.revision && datesOf(row) !== datesOf(copy));

/** Loads again each booking whose `copyOf(id)` is outdated by its row from the server. */
function reloadOutdated(cache, rows, copyOf) {
  for (const row of rows) {
    const copy = copyOf(row.id);
    if (copy && outdates(row, copy)) cache.prefetchQuery(detailQuery(row.id));
  }
}

const detailOf = (cache, id) => cache.getQueryData(bookingKeys.detail(id));

const endedWithNote = (booking) =>
  !isActive(booking.status) &&
  (booking.cancelled_reason || timelineOf(booking).some(({ by, note }) => by === 'port' && note));

/**
 * No list is polled for ended bookings. While one holds a note that may be withdrawn, theirs is read
 * at each start, return to the app and reconnect.
 */
const endedQuery = {
  queryKey: ['ended-bookings'],
  async queryFn({ client }) {
    const known = knownBookings(client);
    const copyOf = (id) => detailOf(client, id) ?? known.get(id)?.booking;
    if (![...known.keys()].map(copyOf).some(endedWithNote)) return null;
    const params = { status: 'past', limit: LARGEST_PAGE };
    const { bookings } = await call('get', '/bookings', { params });
    reloadOutdated(client, bookings, copyOf);
    return null;
  },
};

/** Reloads a saved timeline whenever a list shows that it is out of date. Returns a stop function. */
export function keepCopiesTrue(cache) {
  const stopReading = cache.getQueryCache().subscribe(({ action, query: { queryKey, state } }) => {
    const isAnswer = action?.type === 'success' && !action.manual;
    if (!isAnswer || !partialMatchKey(queryKey, bookingKeys.all)) return;
    if (partialMatchKey(queryKey, bookingKeys.details)) return;
    reloadOutdated(cache, state.data.bookings ?? state.data, (id) => detailOf(cache, id));
  });
  const stopChecking = new QueryObserver(cache, endedQuery).subscribe(() => {});
  return () => {
    stopReading();
    stopChecking();
  };
}
