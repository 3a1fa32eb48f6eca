import { partialMatchKey, QueryObserver } from '@tanstack/react-query';
import { bookingKeys } from '../api/bookingCache';
import { activeQuery, detailQuery } from '../api/bookings';
import { REFRESH_MS } from '../config/timing';
import { currentUserId } from '../stores/session';
import { announceNews } from './announce';
import { bookingsWithNews, stopFollowing } from './news';

/**
 * Keeps the active bookings refreshed while the app runs, and announces the news in whatever is
 * loaded, by a screen too. Returns a stop function.
 */
export function startForegroundCheck(cache, userId) {
  const idsIn = (bookings = []) => bookings.map(({ id }) => id);
  let listed = idsIn(cache.getQueryData(bookingKeys.active));

  function readActive(bookings) {
    const before = listed;
    listed = idsIn(bookings);
    // Load those that have left the list even if their end was announced, so History has them offline.
    const ended = before.filter((id) => !listed.includes(id));
    for (const id of [...bookingsWithNews(bookings), ...ended])
      cache.prefetchQuery(detailQuery(id));
  }

  const stopReading = cache.getQueryCache().subscribe(({ action, query: { queryKey, state } }) => {
    if (action?.type !== 'success' || currentUserId() !== userId) return;
    if (partialMatchKey(queryKey, bookingKeys.active)) {
      readActive(state.data);
    } else if (partialMatchKey(queryKey, bookingKeys.details)) {
      if (state.data) announceNews(state.data);
      else stopFollowing(bookingKeys.idIn(queryKey));
    }
  });
  const stopPolling = new QueryObserver(cache, {
    ...activeQuery,
    refetchOnMount: true,
    refetchInterval: REFRESH_MS,
    refetchIntervalInBackground: true,
  }).subscribe(() => {});

  return () => {
    stopReading();
    stopPolling();
  };
}
