import { LONG_LIFETIME, SHORT_LIFETIME } from './accounts/codes.js';
import { query } from './db/query.js';
import { instant } from './db/values.js';

const deleteExpired = (table) =>
  query((qb, $) => qb.deleteFrom(table).where('expires_at', '<=', $.now));

const STEPS = [
  deleteExpired('sessions'),
  deleteExpired('deleted_sessions'),
  deleteExpired('login_failures'),
  deleteExpired('known_addresses'),
  deleteExpired('requests'),
  // Only its count of failures gives up a code that waits to be mailed, so a fast clock loses none.
  query((qb, $) =>
    qb.deleteFrom('mailed_codes').where('created_at', '<=', $.dayAgo).where('due_at', 'is', null),
  ),
  query((qb, $) =>
    qb
      .updateTable('mailed_codes')
      .set({ code_hash: null })
      .where('code_hash', 'is not', null)
      .where('due_at', 'is', null)
      .where('created_at', '<=', $.oldestLiveCode),
  ),
];

/** Clears away what has expired. A lookup that must not find an expired row checks the time too. */
export async function sweepExpired(db) {
  const times = {
    now: instant(),
    dayAgo: instant(-LONG_LIFETIME),
    oldestLiveCode: instant(-SHORT_LIFETIME),
  };
  for (const step of STEPS) await step(db, times);
}
