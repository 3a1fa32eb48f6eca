import { sql } from 'kysely';
import {
  CODE_TRIES,
  CODES_A_DAY,
  LONG_CODE_HOURS,
  LONG_CODE_LENGTH,
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
} from '../../domain/account.js';
import { query, slotsFor } from '../db/query.js';
import { fingerprint, HOUR, instant, MINUTE, newId } from '../db/values.js';
import { refuseIfBusy } from './hash-queue.js';
import { hashSecret, newCode } from './secrets.js';
import { lockUser } from './users.js';

// Mailed codes, whose `purpose` is "reset" or "mail_updates". Asking for one never voids another.
//
// An account gets only a few codes a day, and a few tries at each, and a stranger can use them up.
// So each reset mail also holds a code that is too long to guess and has no limit on tries. It
// lasts a day, so whoever can get no more mail today already has codes that work.

export const SHORT_LIFETIME = RESET_CODE_MINUTES * MINUTE;
export const LONG_LIFETIME = LONG_CODE_HOURS * HOUR;

const COLUMNS = ['id', 'user_id', 'purpose', 'code_hash', 'long_code_hash', 'created_at'];

const issuedSince = (since, $) =>
  sql`user_id = ${$.user_id} and purpose = ${$.purpose} and created_at > ${since}`;

const selectIssued = query((qb, $) =>
  qb
    .selectFrom('mailed_codes')
    .select(['id', 'long_code_hash', 'undelivered', 'created_at'])
    .where(issuedSince($.dayAgo, $))
    .orderBy('created_at'),
);
const insertCode = query((qb) => qb.insertInto('mailed_codes').values(slotsFor(COLUMNS)));
const countTry = query((qb, $) =>
  qb
    .updateTable('mailed_codes')
    .set({ tries: sql`tries + 1` })
    .where(issuedSince($.oldestShort, $))
    .where('tries', '<', CODE_TRIES)
    // An undelivered code is not counted among the day's codes, so it must not bring more tries.
    .where(
      qb
        .selectFrom('mailed_codes')
        .select(sql`sum(tries)`.as('tries'))
        .where(issuedSince($.dayAgo, $)),
      '<',
      CODE_TRIES * CODES_A_DAY,
    )
    .returning(['id', 'code_hash']),
);
const deleteCodes = query((qb, $) =>
  qb
    .deleteFrom('mailed_codes')
    .where('user_id', '=', $.user_id)
    .where('purpose', '=', $.purpose)
    .returning('id'),
);

/** The code stays good, since its mail may yet arrive, but no longer counts towards the day's limit. */
export const markUndelivered = query((qb, $) =>
  qb.updateTable('mailed_codes').set({ undelivered: 1 }).where('id', '=', $.id),
);

const codesOf = (user_id, purpose) => ({
  user_id,
  purpose,
  dayAgo: instant(-LONG_LIFETIME),
  oldestShort: instant(-SHORT_LIFETIME),
});

/** `{}` within a minute of the last code, `{ waitMs }` at the day's limit, or else undefined. */
async function reasonToWait(db, user_id, purpose) {
  const today = await selectIssued(db, codesOf(user_id, purpose));
  if (today.some(({ created_at }) => created_at > instant(-MINUTE))) return {};
  const delivered = today.filter(({ undelivered }) => !undelivered);
  if (delivered.length < CODES_A_DAY) return;
  return { waitMs: Date.parse(delivered[0].created_at) + LONG_LIFETIME - Date.now() };
}

/** Resolves to `{ id, code, longCode }`, or to what `reasonToWait` does. */
export async function issueCode(db, user_id, purpose) {
  // Asked before the slow hash too, or one caller could keep the hashing queue full.
  const wait = await reasonToWait(db, user_id, purpose);
  if (wait) return wait;

  const code = newCode(RESET_CODE_LENGTH);
  const isReset = purpose === 'reset';
  const longCode = isReset ? newCode(LONG_CODE_LENGTH) : null;
  // A user's codes share a salt, so that one slow hash checks a guess against them all. A reset's
  // hash must run even when the server is busy, since its caller has been told that mail is coming.
  const code_hash = await hashSecret(code, { salt: user_id, mustRun: isReset });
  const long_code_hash = longCode && fingerprint(longCode);

  return db.transaction(async (tx) => {
    if (!(await lockUser(tx, { id: user_id }))) return {};
    const waitNow = await reasonToWait(tx, user_id, purpose);
    if (waitNow) return waitNow;
    const id = newId();
    const created_at = instant();
    await insertCode(tx, { id, user_id, purpose, code_hash, long_code_hash, created_at });
    return { id, code, longCode };
  });
}

/** Resolves to the id of the user's live code that was typed, if any. A short one costs a try. */
export async function findCode(db, user_id, purpose, typed) {
  const codes = codesOf(user_id, purpose);
  if (typed.length === LONG_CODE_LENGTH) {
    const issued = await selectIssued(db, codes);
    return issued.find(({ long_code_hash }) => long_code_hash === fingerprint(typed))?.id;
  }
  // Asked first, so that a 503 costs no try.
  refuseIfBusy();
  const tried = await db.transaction(async (tx) => {
    await lockUser(tx, { id: user_id });
    return countTry(tx, codes);
  });
  // A reset takes as long with no code to try, so that timing reveals no account.
  if (tried.length === 0 && purpose !== 'reset') return;
  const hash = await hashSecret(typed, { salt: user_id, mustRun: true });
  return tried.find(({ code_hash }) => code_hash === hash)?.id;
}

/** Ends all the user's codes for a purpose, and resolves to their ids. */
export const endCodes = async (tx, user_id, purpose) =>
  (await deleteCodes(tx, { user_id, purpose })).map(({ id }) => id);
