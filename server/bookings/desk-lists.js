import { sql } from 'kysely';
import { today } from '../../domain/dates.js';
import { DESK_LISTS, deskFilter } from '../../domain/desk-lists.js';
import { queryOne } from '../db/query.js';
import { literals } from './columns.js';

const countOf = (qb, $, { statuses: [status], routes, dropoff }) =>
  qb
    .selectFrom('bookings')
    .select(sql`cast(count(*) as integer)`.as('count'))
    // SQLite would not use the index on drop-off dates for an IN.
    .where('status', '=', sql.lit(status))
    .where('route_id', 'in', literals(routes))
    .$if(Boolean(dropoff), (some) => some.where('dropoff_date', dropoff, $.today));

function countsQuery(port, route) {
  const countIn = (qb, $, list) => {
    const filter = deskFilter(port, list);
    const routes = filter.routes.filter((each) => !route || each === route);
    return routes.length > 0 ? countOf(qb, $, { ...filter, routes }) : sql`0`;
  };
  return queryOne((qb, $) =>
    qb.selectNoFrom(DESK_LISTS.map((list) => countIn(qb, $, list).as(list))),
  );
}

const queries = new Map();

/** The sizes of a port's lists, on one `route` or on all. */
export function countDeskLists(db, port, route) {
  const key = `${port} ${route}`;
  if (!queries.has(key)) queries.set(key, countsQuery(port, route));
  return queries.get(key)(db, { today: today() });
}
