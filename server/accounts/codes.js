import { sql } from 'kysely';
import {
  CODE_TRIES,
  CODES_A_DAY,
  LONG_CODE_HOURS,
  LONG_CODE_LENGTH,
  RESET_CODE_MINUTES,
} from '../../domain/account.js';
import { query } from '../db/query.js';
import { fingerprint, HOUR, instant, MINUTE } from '../db/values.js';
import { refuseIfBusy } from './hash-queue.js';
import { hashSecret } from './secrets.js';
import { lockUser } from './users.js';

// Mailed codes, whose `purpose` is "reset" or "mail_updates". Asking for one never voids another.
//
// An account gets only a few codes a day, and a few tries at each, and a stranger can use them up.
// So each reset mail also holds a code that is too long to guess and has no limit on tries. It
// lasts a day, so whoever can get no more mail today already has codes that work.

export const SHORT_LIFETIME = RESET_CODE_MINUTES * MINUTE;
export const LONG_LIFETIME = LONG_CODE_HOURS * HOUR;

const issuedSince = (since, $) =>
  sql`user_id = ${$.user_id} and purpose = ${$.purpose} and created_at > ${since}`;

export const selectIssued = query((qb, $) =>
  qb
    .selectFrom('mailed_codes')
    .select(['id', 'long_code_hash', 'undelivered', 'asked_at', 'due_at', 'created_at'])
    .where(issuedSince($.dayAgo, $))
    .orderBy('created_at'),
);
const countTry = query((qb, $) =>
  qb
    .updateTable('mailed_codes')
    .set({ tries: sql`tries + 1` })
    .where(issuedSince($.oldestShort, $))
    .where('code_hash', 'is not', null)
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
// The rows stay, so that using a code does not lift the limits on asking for more. An ended reset
// code leaves the day's count, which must never be full of codes that do not work.
const eraseCodes = query((qb, $) =>
  qb
    .updateTable('mailed_codes')
    .set({
      code_hash: null,
      long_code_hash: null,
      due_at: null,
      tries: 0,
      undelivered: sql`case when purpose = 'reset' then 1 else undelivered end`,
    })
    .where('user_id', '=', $.user_id)
    .where('purpose', '=', $.purpose)
    .where(sql`(code_hash is not null or long_code_hash is not null or due_at is not null)`)
    .returning('id'),
);

export const codesOf = (user_id, purpose) => ({
  user_id,
  purpose,
  dayAgo: instant(-LONG_LIFETIME),
  oldestShort: instant(-SHORT_LIFETIME),
});

/**
 * What is stored of a code. A user's codes share a salt, so that one slow hash checks a guess against
 * them all. It runs even when the server is busy, since the user has been told that mail is coming.
 */
export const hashesOf = async (user_id, { code, longCode }) => ({
  code_hash: await hashSecret(code, { salt: user_id, mustRun: true }),
  long_code_hash: longCode ? fingerprint(longCode) : null,
});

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

/** Ends all the user's codes for a purpose, sent or waiting, and resolves to their ids. */
export const endCodes = async (tx, user_id, purpose) =>
  (await eraseCodes(tx, { user_id, purpose })).map(({ id }) => id);
