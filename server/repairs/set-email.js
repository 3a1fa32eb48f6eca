import { clearFailures } from '../accounts/login-failures.js';
import { findAccount, findProfile, lockUser } from '../accounts/users.js';
import { dropQueued } from '../bookings/mail-queue.js';
import { query } from '../db/query.js';
import { OperatorError } from '../operator-error.js';
import { findBooking } from './find-booking.js';

const updateEmail = query((qb, $) =>
  qb.updateTable('users').set({ email: $.email, mail_updates: 0 }).where('id', '=', $.user_id),
);
const deleteOwn = (table) =>
  query((qb, $) => qb.deleteFrom(table).where('user_id', '=', $.user_id));
// The rows go whole, so that what was sent to the old address is not counted against the new one.
const deleteCodes = deleteOwn('mailed_codes');
// These are hashed with the old address.
const deleteKnownAddresses = deleteOwn('known_addresses');

async function findUserId(tx, who) {
  if (who.email) return (await findAccount(tx, who))?.id;
  return (await findBooking(tx, who))?.user_id;
}

/**
 * Corrects the address of the customer with an `email`, or with the booking that has an `id` or a
 * `booking_code`. Their password and sessions stay. Resolves to their profile as it was.
 */
export async function setEmail(tx, who, email) {
  const user_id = await findUserId(tx, who);
  if (!user_id || !(await lockUser(tx, { id: user_id }))) {
    const sought = who.email ? `account for ${who.email}` : `booking ${who.id ?? who.booking_code}`;
    throw new OperatorError(`There is no ${sought}.`);
  }
  const before = await findProfile(tx, { id: user_id });
  if (before.role !== 'customer') {
    throw new OperatorError(
      `${before.email} is a staff account. Use "staff add" and "staff remove".`,
    );
  }
  if (before.email === email) return before;
  if (await findAccount(tx, { email })) {
    throw new OperatorError(`${email} already has an account. Nothing was changed.`);
  }
  await updateEmail(tx, { user_id, email });
  await deleteCodes(tx, { user_id });
  await deleteKnownAddresses(tx, { user_id });
  await dropQueued(tx, { user_id });
  await clearFailures(tx, before.email);
  // They have probably been trying to sign in with it.
  await clearFailures(tx, email);
  return before;
}
