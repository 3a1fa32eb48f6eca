import { notifyManager, useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import {
  bookingKeys,
  dropBooking,
  isNewer,
  knownBookings,
  LARGEST_PAGE,
  newestRows,
  reconcile,
} from './bookingCache';
import { call } from './client';
import { afterPaint, useLive, useResource } from './resource';

/** Every active booking of the customer, so that a missing one is known to have ended. */
export async function fetchActiveBookings() {
  const bookings = [];
  let cursor;
  do {
    const params = { status: 'active', limit: LARGEST_PAGE, cursor };
    const page = await call('get', '/bookings', { params });
    bookings.push(...page.bookings);
    cursor = page.next_cursor;
  } while (cursor);
  return bookings;
}

export const fetchBooking = async (id) =>
  (await call('get', `/bookings/${encodeURIComponent(id)}`)).booking;

export const activeQuery = {
  queryKey: bookingKeys.active,
  queryFn: async ({ client }) =>
    newestRows(client, await fetchActiveBookings(), { status: 'active' }),
};

/** Its data is null once the server has said that there is no such booking. */
export const detailQuery = (id) => ({
  queryKey: bookingKeys.detail(id),
  async queryFn({ client }) {
    try {
      return reconcile(client, await fetchBooking(id));
    } catch (error) {
      if (error.code === 'not_found') dropBooking(client, id);
      throw error;
    }
  },
});

export const useActiveBookings = () => useResource(useQuery({ ...activeQuery, ...useLive() }));

/** The booking's row from any list, if `detail` has not loaded or is older than that row. */
function useNewerRow(id, detail) {
  const cache = useQueryClient();
  const subscribe = (listener) => {
    const changed = notifyManager.batchCalls(listener);
    return cache.getQueryCache().subscribe(({ type }) => type === 'updated' && changed());
  };
  return useSyncExternalStore(subscribe, () => {
    const row = knownBookings(cache).get(id)?.booking;
    return row && (detail === undefined || (detail && isNewer(row, detail))) ? row : undefined;
  });
}

/**
 * One booking. Until its `events` have loaded, its row in any list stands in for it. A row that is
 * newer is shown with the timeline already seen, so `events` can lag behind `status` for a while.
 */
export function useBooking(id, { live = true } = {}) {
  const cache = useQueryClient();
  const polling = useLive();
  const query = useQuery({ ...detailQuery(id), ...(live && polling) });
  const detail = query.data;
  const newer = useNewerRow(id, detail);
  const booking = newer ? { ...detail, ...newer } : (detail ?? undefined);
  const listedAt = () => knownBookings(cache).get(id)?.updatedAt;
  return useResource(query, booking, detail ? undefined : listedAt);
}

/** Returns `loadAhead(row)`, which loads its timeline if the device lacks it, so that it opens whole. */
export function useLoadAhead() {
  const cache = useQueryClient();
  return ({ id }) => {
    if (!cache.getQueryState(bookingKeys.detail(id))) cache.prefetchQuery(detailQuery(id));
  };
}

const LOADED_AHEAD = 4;

/** Does that for a list's first `rows`, once they have been painted. */
export function useTimelinesAhead(rows) {
  const loadAhead = useLoadAhead();
  const restoring = useIsRestoring();
  useEffect(() => {
    if (restoring || !rows) return undefined;
    return afterPaint(() => rows.slice(0, LOADED_AHEAD).forEach(loadAhead));
  }, [loadAhead, restoring, rows]);
}

/** The id on Home's first card, once that list has been loaded. */
export const useNewestActiveId = () =>
  useQuery({ ...activeQuery, enabled: false, select: (bookings) => bookings[0]?.id }).data;
