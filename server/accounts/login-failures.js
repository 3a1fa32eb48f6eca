import { sql } from 'kysely';
import { keepNewest } from '../db/newest.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { DAY, fingerprint, instant, MINUTE } from '../db/values.js';
import { rateLimited } from '../http/errors.js';

// Wrong passwords are counted by e-mail, whether or not it has an account, so a lock-out reveals
// none. Each source has a count of its own, so a stranger's guesses stop the stranger. Guesses from
// many addresses stop every address but those from which the owner has signed in.

const FAILURES_FROM_ONE = 10;
const FAILURES_FROM_ALL = 30;
const WINDOW = 15 * MINUTE;
const KNOWN_FOR = 90 * DAY;
export const MOST_ADDRESSES = 100;

/** Who is trying whose password. `source` is a network address, or a session's token hash. */
export const attemptOn = (email, source) => ({
  email_hash: fingerprint(email),
  source_hash: fingerprint(`${email} ${source}`),
});

const insertFailure = query((qb) =>
  qb.insertInto('login_failures').values(slotsFor(['email_hash', 'source_hash', 'expires_at'])),
);
const selectFailures = query((qb, $) =>
  qb
    .selectFrom('login_failures')
    .select(['source_hash', 'expires_at'])
    .where('email_hash', '=', $.email_hash)
    .where('expires_at', '>', $.now)
    .orderBy('expires_at', 'desc'),
);
const deleteFailures = query((qb, $) =>
  qb.deleteFrom('login_failures').where('email_hash', '=', $.email_hash),
);
const upsertAddress = query((qb) =>
  qb
    .insertInto('known_addresses')
    .values(slotsFor(['user_id', 'source_hash', 'expires_at']))
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'source_hash']).doUpdateSet(slotsFor(['expires_at'])),
    ),
);
const selectAddress = queryOne((qb, $) =>
  qb
    .selectFrom('known_addresses')
    .select('expires_at')
    .where('user_id', '=', sql`(select id from users where email = ${$.email})`)
    .where('source_hash', '=', $.source_hash)
    .where('expires_at', '>', $.now),
);

const forgetOldest = keepNewest('known_addresses', MOST_ADDRESSES);

export async function rememberAddress(tx, { id, email }, address) {
  const known = { ...attemptOn(email, address), user_id: id, expires_at: instant(KNOWN_FOR) };
  await upsertAddress(tx, known);
  await forgetOldest(tx, known);
}

export const isKnownAddress = async (db, email, address) =>
  Boolean(await selectAddress(db, { ...attemptOn(email, address), email, now: instant() }));

export const recordFailure = (db, attempt) =>
  insertFailure(db, { ...attempt, expires_at: instant(WINDOW) });

export const clearFailures = (db, email) => deleteFailures(db, { email_hash: fingerprint(email) });

/**
 * A `trusted` attempt is locked out only by its own source's failures. `recorded` is how many of the
 * failures are this attempt's own.
 */
export async function refuseIfLockedOut(db, attempt, recorded = 0) {
  const all = await selectFailures(db, { ...attempt, now: instant() });
  const own = all.filter(({ source_hash }) => source_hash === attempt.source_hash);
  const endOfLock = (failures, limit) =>
    failures.length - recorded < limit ? 0 : Date.parse(failures[limit - 1].expires_at);
  const end = Math.max(
    endOfLock(own, FAILURES_FROM_ONE),
    attempt.trusted ? 0 : endOfLock(all, FAILURES_FROM_ALL),
  );
  if (end) throw rateLimited('tooManySignIns', end - Date.now());
}
