import { QueryObserver } from '@tanstack/react-query';
import { isActive } from '@seberang/domain/status';
import { activeQuery, detailQuery } from '../api/bookings';
import { REFRESH_MS } from '../config/timing';
import { markSeen, seenStatuses } from '../stores/notifications';

/**
 * Calls `announce({ booking, event })` once for each status event that a refresh finds, but not for
 * a booking's first sighting or for the user's own doing. Returns a stop function.
 */
export function followStatuses(cache, userId, announce) {
  function readDetail(booking) {
    const seen = seenStatuses()[booking.id] ?? booking.status;
    const position = booking.events.findIndex((event) => event.status === seen);
    if (position < 0) return; // A slow reply, older than what has been seen.
    markSeen({ [booking.id]: booking.status });
    for (const event of booking.events.slice(position + 1)) {
      if (event.actor_id !== userId) announce({ booking, event });
    }
  }

  function readActive(bookings) {
    const listed = Object.fromEntries(bookings.map(({ id, status }) => [id, status]));
    const seen = seenStatuses();
    if (bookings.some(({ id }) => !seen[id])) markSeen({ ...listed, ...seen });
    // One that has left the list was collected or cancelled; its events say which.
    for (const [id, status] of Object.entries(seen)) {
      if (isActive(status) && listed[id] !== status) cache.prefetchQuery(detailQuery(id));
    }
  }

  const stopReading = cache.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || query.queryKey[0] !== 'bookings') return;
    if (query.queryKey[1] === 'active') readActive(query.state.data);
    if (query.queryKey[1] === 'detail' && query.state.data?.events) readDetail(query.state.data);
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
