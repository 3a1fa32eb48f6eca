import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { today } from '../../domain/dates.js';
import { catalogueOf } from '../../domain/language.js';
import { STATUSES } from '../../domain/status.js';
import { literals } from '../bookings/columns.js';
import { query, queryOne } from '../db/query.js';
import { DAY } from '../db/values.js';
import { OperatorError } from '../operator-error.js';
import { asValue, csvHeading, csvLines } from '../spreadsheet.js';

const BATCH = 250;

const startOfDay = (date) => Date.parse(`${date}T00:00+08:00`);

const text = catalogueOf('en');
const { labels } = text;

const COLUMNS = [
  [labels.bookingId, (booking) => booking.booking_code],
  ['Booked on', (booking) => asValue(today(Date.parse(booking.created_at)))],
  ['Drop-off date', (booking) => asValue(booking.dropoff_date)],
  ['Customer', (booking) => booking.full_name],
  ['E-mail', (booking) => booking.email],
  [labels.route, (booking) => booking.route_id],
  [labels.plate, (booking) => booking.plate],
  [labels.vehicleType, (booking) => text.vehicleTypes[booking.vehicle_type]],
  [labels.make, (booking) => booking.make],
  [labels.model, (booking) => booking.model],
  [labels.sizeClass, (booking) => text.sizeClasses[booking.size_class]],
  ['Fare (RM)', (booking) => asValue(booking.quoted_price_myr)],
  [labels.status, (booking) => text.statuses[booking.status]],
  ['Status since', (booking) => asValue(today(Date.parse(booking.status_at)))],
];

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
async function* bookingsMade(db, from, to) {
  const [start, end] = [startOfDay(from), startOfDay(to) + DAY];
  const period = { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
  const span = await findSpan(db, period);
  if (span.first === null) return;
  for (let first = Number(span.first); first <= Number(span.last); first += BATCH) {
    yield await selectBatch(db, { ...period, first, next: first + BATCH });
  }
}

/** Writes the CSV to standard output, and what it holds to standard error. */
export async function exportBookings(db, { from, to }) {
  const days = `from ${text.date(from)} to ${text.date(to)}`;
  if (from > to) throw new OperatorError(`No day lies ${days}. Give --from the earlier date.`);
  let count = 0;
  async function* lines() {
    yield csvHeading(COLUMNS.map(([heading]) => heading));
    for await (const bookings of bookingsMade(db, from, to)) {
      count += bookings.length;
      yield csvLines(bookings.map((booking) => COLUMNS.map(([, cellOf]) => cellOf(booking))));
    }
  }
  try {
    await pipeline(lines, process.stdout);
  } catch (error) {
    // A reader such as `head` has had all that it wants.
    if (error.code === 'EPIPE') return;
    if (error.syscall !== 'write') throw error;
    throw new OperatorError(`The export is not complete: ${error.message}`);
  }
  console.error(`Exported ${count} ${count === 1 ? 'booking' : 'bookings'}, made ${days}.`);
}
