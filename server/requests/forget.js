import { query, slotsFor } from '../db/query.js';
import { newId } from '../db/values.js';

const UUID = /[0-9a-f-]{36}/g;

const selectByStaff = query((qb) =>
  qb
    .selectFrom('requests')
    .selectAll()
    .where('user_id', 'in', qb.selectFrom('users').select('id').where('role', '=', 'staff')),
);
const updateUse = query((qb, $) =>
  qb
    .updateTable('requests')
    .set(slotsFor(['target', 'ids']))
    .where(({ and }) => and({ ...slotsFor(['user_id', 'request_id', 'call']), target: $.was })),
);

/** Swaps the ids of erased records, in staff's requests, for ids that name nothing. */
export async function forgetIds(tx, erased) {
  const isErased = new Set(erased);
  const swap = (text) => text.replace(UUID, (id) => (isErased.has(id) ? newId() : id));
  for (const use of await selectByStaff(tx)) {
    const [target, ids] = [swap(use.target), swap(use.ids)];
    if (target === use.target && ids === use.ids) continue;
    await updateUse(tx, { ...use, target, ids, was: use.target });
  }
}
