import { removeUser } from '../accounts/users.js';
import { query, slotsFor } from '../db/query.js';
import { insertRemoval } from '../db/removals.js';
import { fingerprint } from '../db/values.js';
import { deleteCustomer } from '../deletion/complete.js';

const listUsers = query((qb) => qb.selectFrom('users').select(['id', 'role']));
const deleteBookings = query((qb, $) => qb.deleteFrom('bookings').where('user_id', '=', $.id));
const insertDeletedSession = query((qb) =>
  qb
    .insertInto('deleted_sessions')
    .values(slotsFor(['token_hash', 'expires_at']))
    .onConflict((conflict) => conflict.doNothing()),
);

/**
 * Removes from a restored database the `users` that the replaced one records as removed. Nobody goes
 * merely for being absent from it, since it may be the older of the two. The record is kept for the
 * next restore, and their `sessions` to tell their phones. Resolves to how many went, by role.
 */
export const repeatRemovals = (db, { users = [], sessions = [] } = {}) =>
  db.transaction(async (tx) => {
    const hashes = new Set(users.map(({ id_hash }) => id_hash));
    const counts = { staff: 0, customer: 0 };
    for (const { id, role } of await listUsers(tx)) {
      if (!hashes.has(fingerprint(id))) continue;
      // A shipment that is active in the backup had ended by the time of the deletion.
      await deleteBookings(tx, { id });
      await (role === 'staff' ? removeUser : deleteCustomer)(tx, id);
      counts[role]++;
    }
    for (const removal of users) await insertRemoval(tx, removal);
    for (const session of sessions) await insertDeletedSession(tx, session);
    return counts;
  });
