import { formatPhone } from '../../domain/phone.js';
import { findAccount, findProfile } from '../accounts/users.js';
import { deleteCustomer } from '../deletion/complete.js';
import { OperatorError } from '../operator-error.js';
import { setEmail } from '../repairs/set-email.js';
import * as parse from './arguments.js';
import { withDatabase } from './with-database.js';

async function remove(db, who) {
  const typed = who.id ?? who.email;
  const account = await (who.id ? findProfile : findAccount)(db, who);
  if (!account) throw new OperatorError(`There is no account for ${typed}.`);
  if (account.role !== 'customer') {
    throw new OperatorError(`${typed} is a staff account. Use "staff remove".`);
  }
  await db
    .transaction((tx) => deleteCustomer(tx, account.id))
    .catch((error) => {
      if (error.code !== 'active_shipment') throw error;
      throw new OperatorError(
        `${typed} has an active shipment. Have staff finish or cancel it, then delete them.`,
      );
    });
  await db.eraseDeleted();
  console.log(`Deleted customer ${account.id} and all their bookings.`);
}

async function correctEmail(db, who, email) {
  const before = await db.transaction((tx) => setEmail(tx, who, email));
  const customer = `${before.full_name} (${formatPhone(before.phone)})`;
  if (before.email === email) return console.log(`${customer} already signs in as ${email}.`);
  console.log(`${customer} now signs in as ${email}, not ${before.email}, with the same password.`);
  console.log(
    'Codes sent to the old address have ended. E-mail updates are off until they turn them on.',
  );
}

export function addCustomerCommands(program) {
  const customers = program.command('customers').description('manage customers');
  customers
    .command('set-email')
    .description("correct a customer's e-mail address, once you are sure who is asking")
    .argument(
      '<email-or-booking-id>',
      'their present sign-in, or one of their bookings',
      parse.emailOrBooking,
    )
    .argument('<new-email>', 'their right address', parse.email)
    .action(withDatabase(correctEmail));
  customers
    .command('delete')
    .description('erase a customer and their bookings, for good')
    .argument('<email-or-id>', 'their sign-in, or their user_id from the log', parse.emailOrId)
    .action(withDatabase(remove));
}
