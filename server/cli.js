#!/usr/bin/env node
import { program } from 'commander';
import { backup } from './commands/backup.js';
import { addFareCommands } from './commands/fares.js';
import { addOperatorCommands } from './commands/operator.js';
import { addStaffCommands } from './commands/staff.js';
import { DatabaseUnavailable } from './db/errors.js';
import { OperatorError } from './operator-error.js';
import { version } from './version.js';

program
  .name('seberang')
  .description('Book and follow vehicle shipping. Settings come from the environment.')
  .version(version);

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
addFareCommands(program);
addOperatorCommands(program);
program
  .command('backup')
  .description('copy a SQLite database, also while it is being served')
  .argument('<file>', 'a new file to write')
  .action(backup);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof DatabaseUnavailable)) throw error;
  program.error(error.message);
}
