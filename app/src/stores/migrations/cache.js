// Format 1 holds 0.1.0's copies and 0.2.0's side by side, so each step only fills in what is missing.
import { LOWEST_REVISION } from './revisions';
import { shipsShownBy, withCutoff } from './ships';

const ROWS_KEPT = 100;

const withFields = (saved) => ({
  collector_name: null,
  collector_phone: null,
  sailing: null,
  revision: LOWEST_REVISION[saved.status],
  ...saved,
});

function detail(saved, row) {
  if (!saved?.events) return saved && row(saved);
  const events = saved.events.map((event, index) => ({ sequence: index + 1, ...event }));
  return { updates: [], ...row(saved), events };
}

/** 0.1.0 saved a list page by page. */
function list({ pages, ...saved }, row) {
  if (!pages) return { ...saved, bookings: saved.bookings.map(row) };
  const bookings = pages.flatMap((page) => page.bookings).slice(0, ROWS_KEPT);
  return list({ bookings, next_cursor: null }, row);
}

const BY_KIND = { active: (rows, row) => rows.map(row), list, detail };

/** Takes the saved queries. Naming their fields leaves out 0.1.0's mark of an infinite query. */
export function cacheToFormat2(queries) {
  const withShip = shipsShownBy(queries);
  const row = (saved) => withShip(withFields(saved));
  function dataOf([subject, kind], data) {
    if (subject === 'bookings') return BY_KIND[kind](data, row);
    return subject === 'sailings' ? data.map(withCutoff) : data;
  }
  return queries.map(({ queryKey, queryHash, dehydratedAt, state }) => ({
    queryKey,
    queryHash,
    dehydratedAt,
    state: { ...state, data: dataOf(queryKey, state.data) },
  }));
}
