import * as parse from './arguments.js';
import { exportBookings } from './export.js';
import { withDatabase } from './with-database.js';

export function addBookingCommands(program) {
  const bookings = program.command('bookings').description('export and repair bookings');
  bookings
    .command('export')
    .description('print the bookings made in some days, as CSV')
    .requiredOption('--from <date>', 'the first day, in Malaysian time', parse.date)
    .requiredOption('--to <date>', 'the last day', parse.date)
    .action(withDatabase(exportBookings));
}
