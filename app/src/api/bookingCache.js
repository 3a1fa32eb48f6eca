// The copies of bookings on this device. One booking can be in several lists and in its detail.
import { isActive } from '@seberang/domain/status';

export const LARGEST_PAGE = 100;

const isSearch = (filter) => Boolean(filter.q || filter.search || filter.customer);

export const bookingKeys = {
  all: ['bookings'],
  active: ['bookings', 'active'],
  lists: ['bookings', 'list'],
  searches: ['bookings', 'search'],
  list: (filter) => [...(isSearch(filter) ? bookingKeys.searches : bookingKeys.lists), filter],
  details: ['bookings', 'detail'],
  detail: (id) => [...bookingKeys.details, id],
  filterIn: ([, , filter = { status: 'active' }]) => filter,
  idIn: ([, , id]) => id,
};

export const isNewer = (one, other) => one.revision > other.revision;

const asRow = ({ events, updates, ...row }) => row;

export const fitsFilter = ({ status, route }, booking) =>
  [undefined, booking.status, isActive(booking.status) ? 'active' : 'past'].includes(status) &&
  [undefined, booking.route_id].includes(route);

/** Whether `fitsFilter` is the whole of the filter. The desk's lists are for the server to fill. */
export const isPlainFilter = ({ status, route, ...rest }) => !Object.values(rest).some(Boolean);

export const newestFirst = (bookings) =>
  [...bookings].sort((a, b) => Date.parse(b.created_at) - Date.parse(a.created_at));

const loaded = (cache, queryKey) =>
  cache.getQueryCache().findAll({ queryKey, predicate: ({ state }) => Boolean(state.data) });

/** Every loaded list, whatever its shape, with a way to replace its rows that keeps its age. */
function loadedLists(cache) {
  const { active, lists, searches } = bookingKeys;
  return [active, lists, searches]
    .flatMap((start) => loaded(cache, start))
    .map(({ queryKey, state: { data, dataUpdatedAt: updatedAt } }) => {
      const shaped = (bookings) => (data.bookings ? { ...data, bookings } : bookings);
      return {
        filter: bookingKeys.filterIn(queryKey),
        updatedAt,
        rows: data.bookings ?? data,
        complete: !data.next_cursor,
        replace: (rows) => cache.setQueryData(queryKey, shaped(rows), { updatedAt }),
      };
    });
}

/** The newest copy of each booking on the device: a map from id to `{ booking, updatedAt }`. */
export function knownBookings(cache) {
  const known = new Map();
  function offer(booking, updatedAt) {
    const held = known.get(booking.id);
    const fresher = held && !isNewer(held.booking, booking) && updatedAt > held.updatedAt;
    if (!held || fresher || isNewer(booking, held.booking)) {
      known.set(booking.id, { booking, updatedAt });
    }
  }
  for (const { state } of loaded(cache, bookingKeys.details))
    offer(state.data, state.dataUpdatedAt);
  for (const { rows, updatedAt } of loadedLists(cache))
    rows.forEach((row) => offer(row, updatedAt));
  return known;
}

/** The rows of an answer, each replaced by any newer copy that arrived while it was on its way. */
export function newestRows(cache, rows, filter) {
  const known = knownBookings(cache);
  return rows.flatMap((row) => {
    const held = known.get(row.id)?.booking;
    if (!held || !isNewer(held, row)) return row;
    return fitsFilter(filter, held) ? asRow(held) : [];
  });
}

function placeInLists(cache, row) {
  for (const { filter, rows, complete, replace } of loadedLists(cache)) {
    const listed = rows.find(({ id }) => id === row.id);
    const fits = fitsFilter(filter, row);
    if (listed && isNewer(row, listed)) {
      replace(rows.flatMap((old) => (old !== listed ? old : fits ? row : [])));
    } else if (!listed && fits && isPlainFilter(filter)) {
      const inLoadedPart = complete || row.created_at > rows.at(-1)?.created_at;
      if (inLoadedPart) replace(newestFirst([row, ...rows]));
    }
  }
}

/** Brings the lists in line with a booking from the server, and returns what its detail should be. */
export function reconcile(cache, booking) {
  const held = cache.getQueryData(bookingKeys.detail(booking.id));
  if (held && isNewer(held, booking)) return held;
  const newest = knownBookings(cache).get(booking.id)?.booking;
  if (!newest || !isNewer(newest, booking)) placeInLists(cache, asRow(booking));
  return { ...held, ...booking };
}

/** Shows a booking from any answer everywhere at once; what is on a screen then reloads. */
export async function storeBooking(cache, booking) {
  // A list that is on its way may have been read before this booking was made.
  await cache.cancelQueries({ queryKey: bookingKeys.all });
  cache.setQueryData(bookingKeys.detail(booking.id), reconcile(cache, booking));
  cache.invalidateQueries({ queryKey: bookingKeys.all });
}

/** Removes every copy of a booking that the server no longer has. */
export function dropBooking(cache, id) {
  cache.setQueryData(bookingKeys.detail(id), null);
  for (const { rows, replace } of loadedLists(cache)) {
    if (rows.some((row) => row.id === id)) replace(rows.filter((row) => row.id !== id));
  }
}
