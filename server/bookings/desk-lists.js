import { sql } from 'kysely';
import { today } from '../../domain/dates.js';
import { destinationOf, originOf, PORT_IDS, ROUTE_IDS } from '../../domain/routes.js';
import { literals } from './columns.js';
import { queryOne } from '../db/query.js';

/** `dropoff` is how the drop-off date compares with today. */
const LISTS = {
  due: { status: 'confirmed', portOf: originOf, dropoff: '=' },
  overdue: { status: 'confirmed', portOf: originOf, dropoff: '<' },
  in_yard: { status: 'received_at_port', portOf: originOf },
  to_collect: { status: 'arrived', portOf: destinationOf },
};

export const DESK_LISTS = Object.keys(LISTS);

/** Which bookings are in one of a port's lists. */
export function deskFilter(port, list) {
  const { status, portOf, dropoff } = LISTS[list];
  return {
    statuses: [status],
    routes: ROUTE_IDS.filter((route) => portOf(route) === port),
    dropoff,
  };
}

const countOf = (qb, $, { statuses: [status], routes, dropoff }) =>
  qb
    .selectFrom('bookings')
    .select(sql`cast(count(*) as integer)`.as('count'))
    // SQLite would not use the index on drop-off dates for an IN.
    .where('status', '=', sql.lit(status))
    .where('route_id', 'in', literals(routes))
    .$if(Boolean(dropoff), (some) => some.where('dropoff_date', dropoff, $.today));

const countsAt = (port) =>
  queryOne((qb, $) =>
    qb.selectNoFrom(DESK_LISTS.map((list) => countOf(qb, $, deskFilter(port, list)).as(list))),
  );

const COUNTS = Object.fromEntries(PORT_IDS.map((port) => [port, countsAt(port)]));

export const countDeskLists = (db, port) => COUNTS[port](db, { today: today() });
