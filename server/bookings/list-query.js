import { sql } from 'kysely';
import { ACTIVE_STATUSES, PAST_STATUSES, STATUSES } from '../../domain/status.js';
import { query } from '../db/query.js';
import { BOOKING, literals } from './columns.js';

/** The statuses that each value of the `status` filter stands for. */
export const STATUS_FILTERS = {
  active: ACTIVE_STATUSES,
  past: PAST_STATUSES,
  ...Object.fromEntries(STATUSES.map((status) => [status, [status]])),
};

// SQLite would prepare the statement again for each value bound to a bare LIMIT.
const newestFirst = (rows, $) =>
  rows.orderBy('serial', 'desc').limit(sql`cast(${$.limit} as integer)`);

function candidates(db, $, search) {
  return db
    .selectFrom('bookings')
    .select([...BOOKING, 'serial'])
    .where('serial', '<', $.before)
    .$if(search !== undefined, (rows) =>
      rows.where(sql`booking_code || ' ' || plate`, 'like', $.pattern),
    );
}

/** `|| ''` keeps the planner off the staff indexes: a customer's own rows are always fewer. */
function ownBookings(db, $, dialect, { status, byRoute, search }) {
  const own = candidates(db, $, search)
    .where('user_id', '=', $.user_id)
    .$if(status !== undefined, (rows) =>
      rows.where(sql`status || ''`, 'in', literals(STATUS_FILTERS[status])),
    )
    .$if(byRoute, (rows) => rows.where(sql`route_id || ''`, '=', $.route));
  return newestFirst(own, $);
}

/** Takes a page from each status, in index order, and merges them: the table's size is no matter. */
function allBookings(db, $, dialect, { status, byRoute, search }) {
  const statuses = STATUS_FILTERS[status] ?? STATUSES;
  const matches = candidates(db, $, search).$if(byRoute, (rows) =>
    rows.where('route_id', '=', $.route),
  );
  if (search === 'indexed') {
    const found = matches.where(dialect.hasSearchTerms($.terms));
    return newestFirst(found.where('status', 'in', literals(statuses)), $);
  }
  const pages = statuses
    .map((each) => newestFirst(matches.where('status', '=', sql.lit(each)), $))
    .map((page) => db.selectFrom(page.as('page')).selectAll());
  return newestFirst(
    pages.reduce((merged, page) => merged.unionAll(page)),
    $,
  );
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

const queries = new Map();

/** The query for one combination of filters. `search` is "indexed", "scanned" or undefined. */
export function listQuery(shape) {
  const key = `${shape.role} ${shape.status} ${shape.byRoute} ${shape.search}`;
  if (!queries.has(key)) {
    const build = shape.role === 'staff' ? allBookings : ownBookings;
    const replan = shape.search === 'indexed';
    queries.set(
      key,
      query((db, $, dialect) => asJson(db, build(db, $, dialect, shape), dialect), { replan }),
    );
  }
  return queries.get(key);
}
