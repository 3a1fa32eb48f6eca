import { query, slotsFor } from '../db/query.js';
import { instant, MINUTE } from '../db/values.js';
import { fingerprint } from './secrets.js';

// Failures are counted by e-mail, whether or not it has an account, so a lock-out reveals none.

export const FAILURE_LIMIT = 10;
const WINDOW = 15 * MINUTE;

const insertFailure = query((db) =>
  db.insertInto('login_failures').values(slotsFor(['email_hash', 'expires_at'])),
);
const selectFailures = query((db, $) =>
  db
    .selectFrom('login_failures')
    .select('expires_at')
    .where('email_hash', '=', $.email_hash)
    .where('expires_at', '>', $.now)
    .orderBy('expires_at', 'desc'),
);
const deleteFailures = query((db, $) =>
  db.deleteFrom('login_failures').where('email_hash', '=', $.email_hash),
);

export const recordFailure = (db, email) =>
  insertFailure(db, { email_hash: fingerprint(email), expires_at: instant(WINDOW) });

/** The failures that still count, newest first. */
export const recentFailures = (db, email) =>
  selectFailures(db, { email_hash: fingerprint(email), now: instant() });

export const clearFailures = (db, email) => deleteFailures(db, { email_hash: fingerprint(email) });
