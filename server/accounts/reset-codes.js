import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { RESET_CODE_LENGTH, RESET_CODE_MINUTES } from '../../domain/account.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { DAY, instant, MINUTE, newId } from '../db/values.js';
import { hashSecret, matchesSecret } from './secrets.js';
import { lockUser, replacePassword } from './users.js';

// A code that is used, replaced or expired loses its hash. Its row stays a day, for the quota.

const TRIES = 5;
const CODES_A_DAY = 5;

const selectIssued = query((db, $) =>
  db
    .selectFrom('reset_codes')
    .select('created_at')
    .where('user_id', '=', $.user_id)
    .where('created_at', '>', $.since),
);
const voidCodes = query((db, $) =>
  db
    .updateTable('reset_codes')
    .set({ code_hash: null })
    .where('user_id', '=', $.user_id)
    .where('code_hash', 'is not', null)
    .returning('id'),
);
const insertCode = query((db) =>
  db.insertInto('reset_codes').values(slotsFor(['id', 'user_id', 'code_hash', 'created_at'])),
);
const countTry = queryOne((db, $) =>
  db
    .updateTable('reset_codes')
    .set({ tries: sql`tries + 1` })
    .where('user_id', '=', db.selectFrom('users').select('id').where('email', '=', $.email))
    .where('code_hash', 'is not', null)
    .where('created_at', '>', $.since)
    .where('tries', '<', TRIES)
    .returning(['id', 'user_id', 'code_hash']),
);

/** Takes back a code that could not be mailed, so that it does not count against the quota. */
export const withdrawCode = query((db, $) => db.deleteFrom('reset_codes').where('id', '=', $.id));

/** Resolves to `{ id, code }`, or to undefined when the user has had their share for now. */
export async function issueCode(db, user_id) {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const code_hash = await hashSecret(code);
  return db.transaction(async (tx) => {
    if (!(await lockUser(tx, { id: user_id }))) return;
    const today = await selectIssued(tx, { user_id, since: instant(-DAY) });
    const tooSoon = today.some(({ created_at }) => created_at > instant(-MINUTE));
    if (tooSoon || today.length >= CODES_A_DAY) return;
    const id = newId();
    await voidCodes(tx, { user_id });
    await insertCode(tx, { id, user_id, code_hash, created_at: instant() });
    return { id, code };
  });
}

/** Resolves to whether the code was good, and the password therefore replaced. */
export async function redeemCode(db, { email, code, password }) {
  const issued = await countTry(db, { email, since: instant(-RESET_CODE_MINUTES * MINUTE) });
  if (!(await matchesSecret(issued?.code_hash, code))) return false;
  const user = { id: issued.user_id, email };
  const password_hash = await hashSecret(password);
  return db.transaction(async (tx) => {
    await lockUser(tx, user);
    const voided = await voidCodes(tx, issued);
    const unused = voided.some(({ id }) => id === issued.id);
    if (unused) await replacePassword(tx, user, password_hash);
    return unused;
  });
}
