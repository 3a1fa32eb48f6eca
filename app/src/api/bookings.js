import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isActive } from '@seberang/domain/status';
import { call } from './client';
import { useLive, useResource } from './resource';

const FIRST_PAGE = 30;
const LARGEST_PAGE = 100;
const SEARCH_KEPT_MS = 60_000;

const LISTS = ['bookings', 'list'];
const fetchPage = (params) => call('get', '/bookings', { params });

/** Every active booking of the customer, so that a missing one is known to have ended. */
export const activeQuery = {
  queryKey: ['bookings', 'active'],
  async queryFn() {
    const bookings = [];
    let cursor;
    do {
      const page = await fetchPage({ status: 'active', limit: LARGEST_PAGE, cursor });
      bookings.push(...page.bookings);
      cursor = page.next_cursor;
    } while (cursor);
    return bookings;
  },
};

export const detailQuery = (id) => ({
  queryKey: ['bookings', 'detail', id],
  queryFn: async () => (await call('get', `/bookings/${id}`)).booking,
});

export const useActiveBookings = () => useResource(useQuery({ ...activeQuery, ...useLive() }));

const rowsOf = (list) => list?.pages.flatMap((page) => page.bookings);

/** A paged list, newest first. Searches are not kept for offline use. */
export function useBookingList({ status, route, search }) {
  const filter = { status, route, q: search || undefined };
  const query = useInfiniteQuery({
    queryKey: [...LISTS, filter],
    queryFn: ({ pageParam: cursor }) =>
      fetchPage({ ...filter, limit: cursor ? LARGEST_PAGE : FIRST_PAGE, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    ...(filter.q && { meta: { fleeting: true }, gcTime: SEARCH_KEPT_MS }),
    ...useLive(),
  });
  const rows = useMemo(() => rowsOf(query.data), [query.data]);
  return {
    ...useResource(query, rows),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
  };
}

/** One booking. Until its `events` have loaded, the row from a list stands in for it. */
export function useBooking(id, listed) {
  const query = useQuery({ ...detailQuery(id), ...useLive() });
  const newer = listed && !(query.data?.updated_at >= listed.updated_at);
  return useResource(query, newer ? listed : query.data);
}

const belongsIn = ({ status }, booking) =>
  !status || status === booking.status || status === (isActive(booking.status) ? 'active' : 'past');

/** Shows a booking's new state everywhere at once; the lists then reload to place it exactly. */
export async function storeBooking(cache, booking) {
  const { events, customer, ...row } = booking;
  const updated = (rows, filter) =>
    rows.flatMap((old) => (old.id !== row.id ? old : belongsIn(filter, row) ? row : []));

  await cache.cancelQueries({ queryKey: ['bookings'] });
  cache.setQueryData(detailQuery(booking.id).queryKey, booking);
  cache.setQueryData(activeQuery.queryKey, (rows) => {
    const isNew = isActive(row.status) && rows?.every((old) => old.id !== row.id);
    return rows && (isNew ? [row, ...rows] : updated(rows, { status: 'active' }));
  });
  for (const [key, list] of cache.getQueriesData({ queryKey: LISTS })) {
    if (!list) continue;
    const pages = list.pages.map((page) => ({ ...page, bookings: updated(page.bookings, key[2]) }));
    const updatedAt = cache.getQueryState(key).dataUpdatedAt;
    cache.setQueryData(key, { ...list, pages }, { updatedAt });
  }
  cache.invalidateQueries({ queryKey: ['bookings'] });
}

/** Returns a function that makes a call and stores the booking in its answer, refusal or not. */
export function useBookingCall() {
  const cache = useQueryClient();
  return async (path, body) => {
    const answer = await call('post', path, { body }).catch((error) => {
      if (!error.body?.booking) throw error;
      return { booking: error.body.booking, refusal: error };
    });
    await storeBooking(cache, answer.booking);
    return answer;
  };
}
