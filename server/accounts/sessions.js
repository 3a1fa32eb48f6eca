import { query, queryOne, slotsFor } from '../db/query.js';
import { DAY, HOUR, instant } from '../db/values.js';
import { fingerprint, newToken } from './secrets.js';

const LIFETIME = { customer: 90 * DAY, staff: 12 * HOUR };

// A user's role never changes, so the session keeps a copy and a call needs no join.
const insertSession = query((db) =>
  db.insertInto('sessions').values(slotsFor(['token_hash', 'user_id', 'role', 'expires_at'])),
);

/** Resolves to the token, of which only a fingerprint is stored. */
export async function startSession(db, { id, role }) {
  const token = newToken();
  const expires_at = instant(LIFETIME[role]);
  await insertSession(db, { token_hash: fingerprint(token), user_id: id, role, expires_at });
  return token;
}

const selectSession = queryOne((db, $) =>
  db
    .selectFrom('sessions')
    .select(['token_hash', 'user_id', 'role'])
    .where('token_hash', '=', $.token_hash)
    .where('expires_at', '>', $.now),
);

/** Asks the database every time, so a session ends at once for every server process. */
export const findSession = (db, token) =>
  selectSession(db, { token_hash: fingerprint(token), now: instant() });

export const endSession = query((db, $) =>
  db.deleteFrom('sessions').where('token_hash', '=', $.token_hash),
);

export const endAllSessions = query((db, $) =>
  db.deleteFrom('sessions').where('user_id', '=', $.user_id),
);
