import { pipeline } from 'node:stream/promises';
import { today } from '../../domain/dates.js';
import { catalogueOf } from '../../domain/language.js';
import { bookingsMadeBetween } from '../bookings/made-between.js';
import { OperatorError } from '../operator-error.js';
import { asValue, csvHeading, csvLines } from '../spreadsheet.js';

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

/** Writes the CSV to standard output, and what it holds to standard error. */
export async function exportBookings(db, { from, to }) {
  const days = `from ${text.date(from)} to ${text.date(to)}`;
  if (from > to) throw new OperatorError(`No day lies ${days}. Give --from the earlier date.`);
  let count = 0;
  async function* lines() {
    yield csvHeading(COLUMNS.map(([heading]) => heading));
    for await (const bookings of bookingsMadeBetween(db, from, to)) {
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
