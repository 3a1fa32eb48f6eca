import { sql } from 'kysely';
import { ACTIVE_STATUSES, PAST_STATUSES, STATUSES } from '../../domain/status.js';
import { query } from '../db/query.js';
import { BOOKING, literals } from './columns.js';

export const PAGE = { usual: 30, most: 100 };

/** The statuses that each value of the `status` filter stands for. */
export const STATUS_FILTERS = {
  active: ACTIVE_STATUSES,
  past: PAST_STATUSES,
  ...Object.fromEntries(STATUSES.map((status) => [status, [status]])),
};

// Both databases plan a statement afresh for every LIMIT that is bound rather than written in it.
const newestFirst = (rows, { pageSize }) =>
  rows.orderBy('serial', 'desc').limit(sql.lit(pageSize + 1));

function candidates(db, $, { search }) {
  return db
    .selectFrom('bookings')
    .select([...BOOKING, 'serial'])
    .where('serial', '<', $.before)
    .$if(search !== undefined, (rows) =>
      rows.where(sql`booking_code || ' ' || plate`, 'like', $.pattern),
    );
}

/** Sorts the few rows that `narrow` finds. `|| ''` keeps the planner off the queue's indexes. */
function fromFew(rows, narrow, $, shape) {
  const filtered = rows
    .where(narrow)
    .$if(shape.status !== undefined, (few) =>
      few.where(sql`status || ''`, 'in', literals(STATUS_FILTERS[shape.status])),
    )
    .$if(shape.byRoute, (few) => few.where(sql`route_id || ''`, '=', $.route));
  return newestFirst(filtered, shape);
}

/** Takes a page from each status, in index order, and merges them: the table's size is no matter. */
function fromQueue(db, rows, $, shape) {
  const onRoute = shape.byRoute ? rows.where('route_id', '=', $.route) : rows;
  const merged = (STATUS_FILTERS[shape.status] ?? STATUSES)
    .map((status) => newestFirst(onRoute.where('status', '=', sql.lit(status)), shape))
    .map((page) => db.selectFrom(page.as('page')).selectAll())
    .reduce((pages, page) => pages.unionAll(page));
  return newestFirst(merged, shape);
}

function selectPage(db, $, { hasSearchTerms }, shape) {
  const rows = candidates(db, $, shape);
  if (shape.role !== 'staff') return fromFew(rows, sql`user_id = ${$.user_id}`, $, shape);
  if (shape.search === 'indexed') return fromFew(rows, hasSearchTerms($.terms), $, shape);
  return fromQueue(db, rows, $, shape);
}

/** The database writes each booking as JSON, which is far cheaper than decoding its columns here. */
function asJson(db, page, { jsonObject }) {
  // A numeric would become a JSON number.
  const shown = (name) =>
    name === 'quoted_price_myr' ? sql`cast(${sql.ref(name)} as text)`.as(name) : name;
  return db
    .selectFrom(page.as('page'))
    .select(['serial', jsonObject(db.selectNoFrom(BOOKING.map(shown))).as('json')])
    .orderBy('serial', 'desc');
}

const declare = (shape) =>
  query((db, $, dialect) => asJson(db, selectPage(db, $, dialect, shape), dialect), {
    replan: shape.role === 'staff' && shape.search !== undefined,
  });

const queries = new Map();

/**
 * The query for one combination of filters. It finds more rows than `limit` if there are any.
 * `search` is "indexed", "scanned" or undefined.
 */
export function listQuery({ role, status, byRoute, search, limit }) {
  const pageSize = limit <= PAGE.usual ? PAGE.usual : PAGE.most;
  const key = `${role} ${status} ${byRoute} ${search} ${pageSize}`;
  if (!queries.has(key)) queries.set(key, declare({ role, status, byRoute, search, pageSize }));
  return queries.get(key);
}
