import { sql } from 'kysely';
import { CODES_A_DAY, LONG_CODE_LENGTH, RESET_CODE_LENGTH } from '../../domain/account.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { dueTimes, isDue, retryQueries } from '../db/retries.js';
import { instant, MINUTE, newId } from '../db/values.js';
import { codesOf, hashesOf, LONG_LIFETIME, selectIssued } from './codes.js';
import { codeFor } from './secrets.js';
import { lockUser } from './users.js';

// Codes that wait to be mailed, which are the rows of `mailed_codes` with a `due_at`. Only the wish
// for one is queued. The process that sends it makes the code, so none is stored readable and its
// minutes start when it goes. It is `undelivered`, and not one of the day's few, until it has gone.

const insertWish = query((qb, $) =>
  qb.insertInto('mailed_codes').values({
    ...slotsFor(['id', 'user_id', 'purpose']),
    undelivered: 1,
    asked_at: $.now,
    created_at: $.now,
    due_at: $.now,
  }),
);

const isWaiting = ($) => sql`id = ${$.id} and due_at is not null`;
const updateWaiting = (changes) =>
  queryOne((qb, $) =>
    qb.updateTable('mailed_codes').set(changes($)).where(isWaiting($)).returning('id'),
  );

const renewWish = updateWaiting(($) => ({ asked_at: $.now, failures: 0 }));

/**
 * Resolves to the `{ id }` of the code that will go, to `{}` within a minute of the last one, to
 * `{ waitMs }` at the day's limit, or to undefined if the user has gone.
 */
export async function queueCode(tx, user_id, purpose) {
  if (!(await lockUser(tx, { id: user_id }))) return;
  const now = instant();
  const today = (await selectIssued(tx, codesOf(user_id, purpose))).filter(
    // Any later one was dated by a clock that has since been put back.
    ({ asked_at }) => asked_at <= instant(MINUTE),
  );
  if (today.some(({ asked_at }) => asked_at > instant(-MINUTE))) return {};
  const delivered = today.filter(({ undelivered }) => !undelivered);
  if (delivered.length >= CODES_A_DAY) {
    return { waitMs: Date.parse(delivered[0].created_at) + LONG_LIFETIME - Date.now() };
  }
  const waiting = today.find(({ due_at }) => due_at);
  if (waiting) return (await renewWish(tx, { id: waiting.id, now })) ?? {};
  const id = newId();
  await insertWish(tx, { id, user_id, purpose, now });
  return { id };
}

const selectNext = queryOne((qb, $, { idIn }) =>
  qb
    .selectFrom('mailed_codes')
    .select(['id', 'user_id', 'purpose', 'failures', 'copies'])
    .where(isDue('mailed_codes', $))
    .where(({ not }) => not(idIn('user_id', $.busy)))
    .orderBy('failures')
    .orderBy('due_at')
    .limit(1),
);

/** The due code that has failed least, leaving out the users in `busy`. */
export const nextCode = (db, busy) => selectNext(db, { ...dueTimes(), busy: JSON.stringify(busy) });

export const codeRetries = retryQueries('mailed_codes', isWaiting);

const storeHashes = updateWaiting(() => slotsFor(['code_hash', 'long_code_hash', 'created_at']));

/**
 * Starts a waiting code's minutes, and resolves to `{ code, longCode }`, or to undefined if it was
 * ended meanwhile. A retry makes the same ones, so a copy that did get through stays good.
 */
export async function makeCode(db, { id, user_id, purpose }) {
  const codes = {
    code: codeFor(id, RESET_CODE_LENGTH),
    longCode: purpose === 'reset' ? codeFor(`${id} long`, LONG_CODE_LENGTH) : null,
  };
  const hashes = await hashesOf(user_id, codes);
  return (await storeHashes(db, { id, ...hashes, created_at: instant() })) && codes;
}

const updateFinished = query((qb, $) =>
  qb
    .updateTable('mailed_codes')
    .set({ due_at: null, undelivered: $.undelivered })
    .where('id', '=', $.id)
    // A reset code that was used before the mail server confirmed it has left the day's count.
    .where(sql`(due_at is not null or purpose <> 'reset')`),
);

/** Takes a code off the queue. One that was not `sent` stays good, as its mail may yet arrive. */
export const finishCode = (db, { id }, sent) =>
  updateFinished(db, { id, undelivered: sent ? 0 : 1 });
