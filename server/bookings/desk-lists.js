import { sql } from 'kysely';
import { today } from '../../domain/dates.js';
import { DESK_LISTS, deskFilter } from '../../domain/desk-lists.js';
import { PORT_IDS } from '../../domain/routes.js';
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

const countsAt = (port) =>
  queryOne((qb, $) =>
    qb.selectNoFrom(DESK_LISTS.map((list) => countOf(qb, $, deskFilter(port, list)).as(list))),
  );

const COUNTS = Object.fromEntries(PORT_IDS.map((port) => [port, countsAt(port)]));

export const countDeskLists = (db, port) => COUNTS[port](db, { today: today() });
