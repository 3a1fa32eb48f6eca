import { sql } from 'kysely';
import { STATUSES } from '../../domain/status.js';
import { query } from '../db/query.js';
import { BOOKING, literals } from './columns.js';
import { jsonColumns } from './list-json.js';
import { STRATEGIES } from './search.js';

// Both databases plan a statement afresh for every LIMIT that is bound rather than written in it.
const newestFirst = (rows, { pageSize }) =>
  rows.orderBy('serial', 'desc').limit(sql.lit(pageSize + 1));

const select = (qb, $, { dropoff }, columns) =>
  qb
    .selectFrom('bookings')
    .select(columns)
    .where('serial', '<', $.before)
    .$if(Boolean(dropoff), (rows) => rows.where('dropoff_date', dropoff, $.today));

/** Sorts the few rows that `narrow` finds. `|| ''` keeps the planner off the queue's indexes. */
function fromFew(rows, narrow, shape) {
  const { statuses, routes } = shape;
  const filtered = rows
    .where(narrow)
    .$if(Boolean(statuses), (few) => few.where(sql`status || ''`, 'in', literals(statuses)))
    .$if(Boolean(routes), (few) => few.where(sql`route_id || ''`, 'in', literals(routes)));
  return newestFirst(filtered, shape);
}

/** Merges a page from each status and route, read in index order, so a large table costs no more. */
function fromQueue(qb, rows, shape) {
  const byRoute = shape.routes?.map((route) => rows.where('route_id', '=', sql.lit(route))) ?? [
    rows,
  ];
  const merged = (shape.statuses ?? STATUSES)
    .flatMap((status) => byRoute.map((some) => some.where('status', '=', sql.lit(status))))
    .map((some) => qb.selectFrom(newestFirst(some, shape).as('page')).selectAll())
    .reduce((pages, page) => pages.unionAll(page));
  return newestFirst(merged, shape);
}

/** Picks the page of a few customers' bookings from their index, and reads only those rows. */
function fromCustomers(qb, $, narrow, shape) {
  const keys = fromFew(select(qb, $, shape, ['user_id', 'serial']), narrow, shape);
  return qb
    .selectFrom('bookings')
    .selectAll()
    .where(sql`(user_id, serial)`, 'in', keys);
}

function selectPage(qb, $, dialect, shape) {
  const strategy = STRATEGIES[shape.strategy];
  const rows = select(qb, $, shape, [...BOOKING, 'sailing_id', 'given_sailing_id', 'serial']);
  if (shape.isIndexed) {
    const narrow = strategy.isMatchAmong($, dialect);
    return strategy.isByCustomer
      ? fromCustomers(qb, $, narrow, shape)
      : fromFew(rows, narrow, shape);
  }
  const matches = strategy ? rows.where(strategy.isMatch($, dialect)) : rows;
  if (shape.role === 'staff') return fromQueue(qb, matches, shape);
  return fromFew(matches, sql`user_id = ${$.user_id}`, shape);
}

const declare = (shape) =>
  query(
    (qb, $, dialect) =>
      qb
        .selectFrom(selectPage(qb, $, dialect, shape).as('bookings'))
        .select(['id', 'serial', ...jsonColumns(qb, dialect, shape.role)]),
    { replan: shape.role === 'staff' && Boolean(shape.strategy) },
  );

const queries = new Map();

/**
 * The query for one shape of list: `role`, `pageSize`, and where they apply `statuses`, `routes`,
 * `dropoff` (how the date compares with today), a search `strategy` and whether it `isIndexed`.
 * It finds the newest rows, in no order, and one more than a page if there are that many.
 */
export function listQuery(shape) {
  const key = JSON.stringify(shape);
  if (!queries.has(key)) queries.set(key, declare(shape));
  return queries.get(key);
}
