import { sql } from 'kysely';
import { STATUSES } from '../../domain/status.js';
import { query, queryOne } from '../db/query.js';
import { DAY } from '../db/values.js';
import { literals } from './columns.js';

const BATCH = 250;

const startOfDay = (date) => Date.parse(`${date}T00:00+08:00`);

const madeInPeriod = (qb, $) =>
  qb
    .selectFrom('bookings')
    .where('bookings.created_at', '>=', $.start)
    .where('bookings.created_at', '<', $.end);

// One scan for the first and last serial numbers spares every new booking an index on its time.
const findSpan = queryOne((qb, $) =>
  madeInPeriod(qb, $).select(({ fn }) => [
    fn.min('serial').as('first'),
    fn.max('serial').as('last'),
  ]),
);

const selectBatch = query((qb, $) =>
  madeInPeriod(qb, $)
    .innerJoin('users', 'users.id', 'user_id')
    .select(['booking_code', 'bookings.created_at', 'dropoff_date', 'full_name', 'email'])
    .select(['route_id', 'plate', 'vehicle_type', 'make', 'model', 'size_class'])
    .select(['quoted_price_myr', 'status'])
    .select(
      sql`(select max(created_at) from status_events where booking_id = bookings.id)`.as(
        'status_at',
      ),
    )
    // PostgreSQL indexes serial numbers only within a status.
    .where('status', 'in', literals(STATUSES))
    .where('serial', '>=', $.first)
    .where('serial', '<', $.next)
    .orderBy('serial'),
);

/** Yields the bookings made on the Malaysian days `from` to `to`, oldest first, some at a time. */
export async function* bookingsMadeBetween(db, from, to) {
  const [start, end] = [startOfDay(from), startOfDay(to) + DAY];
  const period = { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  const span = await findSpan(db, period);
  if (span.first === null) return;
  for (let first = Number(span.first); first <= Number(span.last); first += BATCH) {
    yield await selectBatch(db, { ...period, first, next: first + BATCH });
  }
}
