import { sql } from 'kysely';
import { batch } from '../db/batch.js';
import { keepNewest } from '../db/newest.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { DAY, fingerprint, HOUR, instant } from '../db/values.js';
import { newToken } from './secrets.js';

const LIFETIME = { customer: 90 * DAY, staff: 12 * HOUR };
const MOST_SESSIONS = 50;

// A user's role never changes, so the session keeps a copy and a call needs no join.
const insertSession = query((qb) =>
  qb.insertInto('sessions').values(slotsFor(['token_hash', 'user_id', 'role', 'expires_at'])),
);

const endOldest = keepNewest('sessions', MOST_SESSIONS - 1);

/** Resolves to the token, of which only a fingerprint is stored. */
export async function startSession(db, { id, role }) {
  const token = newToken();
  const expires_at = instant(LIFETIME[role]);
  await endOldest(db, { user_id: id });
  await insertSession(db, { token_hash: fingerprint(token), user_id: id, role, expires_at });
  return token;
}

const selectSessions = query((qb, $, { anyOf }) =>
  qb
    .selectFrom('sessions')
    .select(['token_hash', 'user_id', 'role'])
    .where(sql`token_hash ${anyOf($.hashes)}`)
    .where('expires_at', '>', $.now),
);

/**
 * Returns `findSession(token)`. Nothing is cached, so a session ends at once for every server
 * process; calls that arrive together share one query instead. Without that, a list on PostgreSQL
 * misses its goal of twice the baseline's speed.
 */
export function sessionFinder(db) {
  const lookUp = batch((hashes) =>
    selectSessions(db, { hashes: JSON.stringify(hashes), now: instant() }),
  );
  return async (token) => {
    const hash = fingerprint(token);
    return (await lookUp(hash)).find(({ token_hash }) => token_hash === hash);
  };
}

export const endSession = query((qb, $) =>
  qb.deleteFrom('sessions').where('token_hash', '=', $.token_hash),
);

export const sessionExists = queryOne((qb, $) =>
  qb.selectFrom('sessions').select('user_id').where('token_hash', '=', $.token_hash),
);

/** The `change_hash` of the last change of password that a session made. */
export const findLastChange = queryOne((qb, $) =>
  qb.selectFrom('sessions').select('change_hash').where('token_hash', '=', $.token_hash),
);

export const recordChange = query((qb, $) =>
  qb
    .updateTable('sessions')
    .set(slotsFor(['change_hash']))
    .where('token_hash', '=', $.token_hash),
);

const deleteSessions = query((qb, $) =>
  qb.deleteFrom('sessions').where('user_id', '=', $.user_id).where('token_hash', '<>', $.except),
);

/** `except` is the token hash of one to keep. */
export const endAllSessions = (db, { user_id, except = '' }) =>
  deleteSessions(db, { user_id, except });

const insertDeleted = query((qb, $) =>
  qb
    .insertInto('deleted_sessions')
    .columns(['token_hash', 'expires_at'])
    .expression(
      qb
        .selectFrom('sessions')
        .select(['token_hash', $.expires_at.as('expires_at')])
        .where('user_id', '=', $.user_id),
    ),
);
const selectDeleted = queryOne((qb, $) =>
  qb.selectFrom('deleted_sessions').select('expires_at').where('token_hash', '=', $.token_hash),
);

/** Keeps the hashes of a user's tokens, and no link to the user, to tell their phones later. */
export const markSessionsDeleted = (tx, user_id) =>
  insertDeleted(tx, { user_id, expires_at: instant(365 * DAY) });

export const wasDeleted = async (db, token) =>
  Boolean(await selectDeleted(db, { token_hash: fingerprint(token) }));
