import { sql } from 'kysely';
import { message } from '../../domain/rule.js';
import { lockUser, removeUser } from '../accounts/users.js';
import { IS_ACTIVE } from '../bookings/columns.js';
import { BrokenReference } from '../db/errors.js';
import { query, queryOne } from '../db/query.js';
import { conflict } from '../http/errors.js';
import { forgetIds } from '../requests/forget.js';

const pending = (qb, $) =>
  qb
    .selectFrom('deletion_requests')
    .select('user_id')
    .where('id', '=', $.id)
    .where('state', '=', 'pending');

const findPending = queryOne(pending);
const lockPending = queryOne((qb, $, { locked }) => locked(pending(qb, $)));
const markDone = query((qb, $) =>
  qb
    .updateTable('deletion_requests')
    .set({ state: 'done', reason: null, user_id: null })
    .where('user_id', '=', $.user_id),
);
const deletePastBookings = query((qb, $) =>
  qb
    .deleteFrom('bookings')
    .where('user_id', '=', $.user_id)
    .where(sql`not (${IS_ACTIVE})`)
    .returning('id'),
);

/**
 * Removes all that is held about a customer, and marks their request done if they made one. The
 * foreign key from bookings to users is what refuses while a shipment is active, so this and a new
 * booking cannot both succeed, from any number of processes.
 */
export async function deleteCustomer(tx, user_id) {
  // The customer comes first, as in every other write (see bookings/locks.js).
  await lockUser(tx, { id: user_id });
  try {
    await markDone(tx, { user_id });
    const bookings = await deletePastBookings(tx, { user_id });
    await removeUser(tx, user_id);
    await forgetIds(
      tx,
      bookings.map(({ id }) => id),
    );
  } catch (error) {
    if (!(error instanceof BrokenReference)) throw error;
    throw conflict('active_shipment', message('activeShipment'));
  }
}

/** Resolves to the id of the deleted customer, or to undefined if no such request is pending. */
export async function completeRequest(tx, id) {
  const { user_id } = (await findPending(tx, { id })) ?? {};
  if (!user_id) return;
  await lockUser(tx, { id: user_id });
  // It may have been withdrawn or completed while this waited.
  if (!(await lockPending(tx, { id }))) return;
  await deleteCustomer(tx, user_id);
  return user_id;
}
