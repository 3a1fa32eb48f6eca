import { catalogueOf } from '../../domain/language.js';
import { undoStatus } from '../repairs/undo-status.js';
import * as parse from './arguments.js';
import { exportBookings } from './export.js';
import { withDatabase } from './with-database.js';

const text = catalogueOf('en');

async function undo(db, which, options) {
  const { event, booking } = await db.transaction((tx) => undoStatus(tx, which, options));
  const by = event.actor_name ? ` by ${event.actor_name}` : '';
  const ship = booking.sailing ?? booking.expected_sailing;
  const onShip =
    ship && booking.status !== 'arrived'
      ? `, expected on ${ship.vessel} to arrive on ${text.date(ship.arrives_on)}`
      : '';
  console.log(
    `Struck out ${text.statuses[event.status]}, entered${by} on ${text.instant(event.created_at)}.`,
  );
  console.log(
    `${booking.booking_code} (${booking.plate}) is ${text.statuses[booking.status]} again${onShip}. Its customer is told, with your reason.`,
  );
}

export function addBookingCommands(program) {
  const bookings = program.command('bookings').description('export and repair bookings');
  bookings
    .command('export')
    .description('print the bookings made in some days, as CSV')
    .requiredOption('--from <date>', 'the first day, in Malaysian time', parse.date)
    .requiredOption('--to <date>', 'the last day', parse.date)
    .action(withDatabase(exportBookings));
  bookings
    .command('undo')
    .description('strike out a status that staff entered by mistake')
    .argument('<booking-id>', 'such as RR7K2M9XQ4, or a booking_id from the log', parse.booking)
    .requiredOption('--reason <text>', 'why; the customer reads it', parse.reason)
    .option(
      '--status <status>',
      'the status to strike out; needed for a second in a row',
      parse.status,
    )
    .action(withDatabase(undo));
}
