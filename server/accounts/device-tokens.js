import { query, slotsFor } from '../db/query.js';
import { instant } from '../db/values.js';

const HOLDER = ['user_id', 'session_hash', 'platform', 'updated_at'];

const deleteOthers = query((qb, $) =>
  qb
    .deleteFrom('device_tokens')
    .where('session_hash', '=', $.session_hash)
    .where('token', '<>', $.token),
);
const upsertToken = query((qb) =>
  qb
    .insertInto('device_tokens')
    .values(slotsFor(['token', ...HOLDER]))
    .onConflict((conflict) => conflict.column('token').doUpdateSet(slotsFor(HOLDER))),
);

/** A session is one device: it holds one token, which goes when the session does. */
export function registerDevice(db, { user_id, token_hash }, device) {
  const row = { ...device, user_id, session_hash: token_hash, updated_at: instant() };
  return db.transaction(async (tx) => {
    await deleteOthers(tx, row);
    await upsertToken(tx, row);
  });
}
