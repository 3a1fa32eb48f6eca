import { findAccount, findProfile } from '../accounts/users.js';
import { deleteCustomer } from '../deletion/complete.js';
import { OperatorError } from '../operator-error.js';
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

export function addCustomerCommands(program) {
  program
    .command('customers')
    .description('manage customers')
    .command('delete')
    .description('erase a customer and their bookings, for good')
    .argument('<email-or-id>', 'their sign-in, or their user_id from the log', parse.emailOrId)
    .action(withDatabase(remove));
}
