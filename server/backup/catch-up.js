import { removeUser } from '../accounts/users.js';
import { query, slotsFor } from '../db/query.js';
import { fingerprint } from '../db/values.js';
import { deleteCustomer } from '../deletion/complete.js';
import { keepLaterChoices } from './later-choices.js';
import { continues, freshLineage, isLater, readLineage } from './lineage.js';
import { insertRows } from './rows.js';

const listUsers = query((qb) => qb.selectFrom('users').select(['id', 'role']));
const deleteBookings = query((qb, $) => qb.deleteFrom('bookings').where('user_id', '=', $.id));
const setLineage = query((qb) =>
  qb.updateTable('lineage').set({ ...slotsFor(['id', 'rebuilt_from']), copied_at: null }),
);

/**
 * Removes the accounts that the replaced file records as removed. Nobody goes merely for being absent
 * from it, since it may be the older of the two. Resolves to how many were `removed`, by role, the
 * ids that are `shared` with it, and whether it `accountsForAll`.
 */
async function repeatRemovals(tx, read) {
  const removals = read('select id_hash, removed_at from removed_users');
  const hashes = new Set(removals?.map(({ id_hash }) => id_hash));
  const [removed, shared] = [{ staff: 0, customer: 0 }, new Set()];
  let accountsForAll = Boolean(removals);
  for (const { id, role } of await listUsers(tx)) {
    if (hashes.has(fingerprint(id))) {
      // A shipment that is active in the backup had ended by the time of the deletion.
      await deleteBookings(tx, { id });
      await (role === 'staff' ? removeUser : deleteCustomer)(tx, id);
      removed[role]++;
    } else if (read('select 1 from users where id = ?', id)?.length) shared.add(id);
    else accountsForAll = false;
  }
  // The record is kept for the next restore, and their sessions to tell their phones.
  await insertRows(tx, 'removed_users', removals);
  await insertRows(tx, 'deleted_sessions', read('select * from deleted_sessions'));
  return { removed, shared, accountsForAll };
}

/**
 * Applies to a restored database what the replaced file knows of the time since the backup, whose
 * lineage is `backup`. Resolves to what was `removed` and `kept`, and whether that `isComplete`.
 */
export const catchUp = (db, backup, { read, isSound }) =>
  db.transaction(async (tx) => {
    const lineage = readLineage(read);
    const { removed, shared, accountsForAll } = await repeatRemovals(tx, read);
    const kept = isLater(lineage, backup) ? await keepLaterChoices(tx, read, shared) : {};
    const isComplete = continues(lineage, backup) && accountsForAll && isSound();
    await setLineage(tx, isComplete ? lineage : freshLineage(lineage, backup));
    return { removed, kept, isComplete };
  });
