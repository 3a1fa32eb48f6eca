#!/usr/bin/env node
import { program } from 'commander';
import { backup } from './commands/backup.js';
import { addBookingCommands } from './commands/bookings.js';
import { addCustomerCommands } from './commands/customers.js';
import { addFareCommands } from './commands/fares.js';
import { init } from './commands/init.js';
import { addOperatorCommands } from './commands/operator.js';
import { restore } from './commands/restore.js';
import { addSailingCommands } from './commands/sailings.js';
import { addStaffCommands } from './commands/staff.js';
import { DatabaseUnavailable } from './db/errors.js';
import { OperatorError } from './operator-error.js';
import { version } from './version.js';

program
  .name('seberang')
  .description('Book and follow vehicle shipping. Settings come from the environment.')
  .version(version);

program.command('init').description('create the database, and say where it is').action(init);

// These two load the HTTP stack, which the other commands start faster without.
program
  .command('trial')
  .description('try it out, with sample fares and a staff account in a database of its own')
  .option('--lan', 'let phones on this network connect, unencrypted')
  .action(async (options) => (await import('./commands/trial.js')).trial(options));
program
  .command('serve')
  .description('serve real customers')
  .action(async () => (await import('./commands/serve.js')).serve());

addStaffCommands(program);
addCustomerCommands(program);
addFareCommands(program);
addBookingCommands(program);
addSailingCommands(program);
addOperatorCommands(program);
program
  .command('backup')
  .description('copy a SQLite database, also while it is being served')
  .argument('<file>', 'a new file to write')
  .action(backup);
program
  .command('restore')
  .description(
    'put a SQLite backup in place of a stopped SQLite database, or into an empty PostgreSQL one',
  )
  .argument('<file>', 'the backup, which is left as it is')
  .action(restore);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof DatabaseUnavailable)) throw error;
  program.error(error.message);
}
