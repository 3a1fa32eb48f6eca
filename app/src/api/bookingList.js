import { useIsRestoring, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { bookingMatcher, wholeCode } from '@seberang/domain/booking-search';
import { useOffline } from '../stores/connection';
import {
  bookingKeys,
  fitsFilter,
  isPlainFilter,
  knownBookings,
  LARGEST_PAGE,
  newestFirst,
  newestRows,
} from './bookingCache';
import { call } from './client';
import { useLive, useResource } from './resource';

const FIRST_PAGE = 30;

async function fetchPage(cache, filter, paging) {
  const page = await call('get', '/bookings', { params: { ...filter, ...paging } });
  return { ...page, bookings: newestRows(cache, page.bookings, filter) };
}

function joined(first, second) {
  const ids = new Set(first.bookings.map(({ id }) => id));
  const more = second.bookings.filter(({ id }) => !ids.has(id));
  return { ...first, bookings: [...first.bookings, ...more], next_cursor: second.next_cursor };
}

/** A refresh is one request, however far the list was scrolled. Rows past that page are kept. */
async function refreshList(cache, filter) {
  const held = () => cache.getQueryData(bookingKeys.list(filter)) ?? { bookings: [] };
  const limit = Math.min(Math.max(held().bookings.length, FIRST_PAGE), LARGEST_PAGE);
  const top = await fetchPage(cache, filter, { limit });
  const { bookings, next_cursor } = held();
  const seam = bookings.findIndex(({ id }) => id === top.bookings.at(-1)?.id);
  if (!top.next_cursor || bookings.length <= limit || seam < 0) return top;
  return joined(top, { bookings: bookings.slice(seam + 1), next_cursor });
}

export const listQuery = (filter) => ({
  queryKey: bookingKeys.list(filter),
  queryFn: ({ client }) => refreshList(client, filter),
});

async function extendList(cache, filter, cursor) {
  const page = await fetchPage(cache, filter, { limit: LARGEST_PAGE, cursor });
  const key = bookingKeys.list(filter);
  const { data, dataUpdatedAt: updatedAt } = cache.getQueryState(key) ?? {};
  if (data?.next_cursor === cursor) cache.setQueryData(key, joined(data, page), { updatedAt });
}

/** A whole ID names one booking, so nothing else that is selected may hide it. */
function filterOf({ status, route, port, list, ...rest }) {
  const narrowing = wholeCode(rest.q ?? rest.search ?? '') ? {} : { status, route, port, list };
  return Object.fromEntries(Object.entries({ ...narrowing, ...rest }).filter(([, value]) => value));
}

/** Returns `loadAhead(asked)`, which loads the list that `useBookingList(asked)` will show. */
export function useListAhead() {
  const cache = useQueryClient();
  return (asked) => cache.prefetchQuery(listQuery(filterOf(asked)));
}

/** The list as the copies on this device give it, dated by the oldest that it shows. */
function savedList(cache, { q, search, counts, ...filter }) {
  const typed = q ?? search ?? '';
  const known = [...knownBookings(cache).values()];
  const matches = bookingMatcher(typed);
  const found = known.filter(({ booking }) => fitsFilter(filter, booking) && matches(booking));
  // A search may find nothing, but a list that was never loaded must not look empty.
  const basis = typed && !found.length ? known : found;
  if (!isPlainFilter(filter) || !basis.length) return undefined;
  return {
    bookings: newestFirst(found.map(({ booking }) => booking)),
    loadedAt: () => Math.min(...basis.map(({ updatedAt }) => updatedAt)),
  };
}

/**
 * A paged list. `asked` holds any query parameters of `GET /bookings`; empty ones are left out.
 * Offline, a list or search that has no copy of its own is made from the bookings on the device.
 */
export function useBookingList(asked) {
  const cache = useQueryClient();
  const filter = filterOf(asked);
  const query = useQuery({ ...listQuery(filter), ...useLive() });
  const { mutate, isPending } = useMutation({
    mutationFn: (cursor) => extendList(cache, filter, cursor),
  });
  const wanted = useOffline() && !query.data && JSON.stringify(filter);
  const restoring = useIsRestoring();
  const saved = useMemo(
    () => (wanted && !restoring ? savedList(cache, JSON.parse(wanted)) : undefined),
    [cache, wanted, restoring],
  );
  const cursor = query.data?.next_cursor;
  return {
    ...useResource(query, (query.data ?? saved)?.bookings, saved?.loadedAt),
    /** The whole answer, for what it holds beside its rows. */
    page: query.data,
    hasMore: Boolean(cursor),
    loadingMore: isPending,
    loadMore: () => cursor && !isPending && mutate(cursor),
  };
}
