import { sql } from 'kysely';
import { message } from '../../domain/rule.js';
import { removeUser } from '../accounts/users.js';
import { IS_ACTIVE } from '../bookings/columns.js';
import { BrokenReference } from '../db/errors.js';
import { query, queryOne } from '../db/query.js';
import { conflict } from '../http/errors.js';

const markDone = queryOne((db, $) =>
  db
    .updateTable('deletion_requests')
    .set({ state: 'done', reason: null })
    .where('id', '=', $.id)
    .where('state', '=', 'pending')
    .returning('user_id'),
);
const clearUser = query((db, $) =>
  db.updateTable('deletion_requests').set({ user_id: null }).where('id', '=', $.id),
);
const deletePastBookings = query((db, $) =>
  db
    .deleteFrom('bookings')
    .where('user_id', '=', $.user_id)
    .where(sql`not (${IS_ACTIVE})`),
);

/**
 * Removes all that is held about the request's customer. Resolves to false if no such request is
 * pending. The foreign key from bookings to users is what refuses while a shipment is active, so
 * this and a new booking cannot both succeed, from any number of processes.
 */
export async function completeRequest(db, id) {
  try {
    return await db.transaction(async (tx) => {
      const request = await markDone(tx, { id });
      if (!request) return false;
      await clearUser(tx, { id });
      await deletePastBookings(tx, request);
      await removeUser(tx, request.user_id);
      return true;
    });
  } catch (error) {
    if (!(error instanceof BrokenReference)) throw error;
    throw conflict('active_shipment', message('activeShipment'));
  }
}
