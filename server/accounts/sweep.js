import { RESET_CODE_MINUTES } from '../../domain/account.js';
import { query } from '../db/query.js';
import { DAY, instant, MINUTE } from '../db/values.js';

const deleteExpired = (table) =>
  query((db, $) => db.deleteFrom(table).where('expires_at', '<=', $.now));

const STEPS = [
  deleteExpired('sessions'),
  deleteExpired('login_failures'),
  query((db, $) => db.deleteFrom('reset_codes').where('created_at', '<=', $.dayAgo)),
  query((db, $) =>
    db
      .updateTable('reset_codes')
      .set({ code_hash: null })
      .where('code_hash', 'is not', null)
      .where('created_at', '<=', $.oldestLiveCode),
  ),
];

/** Clears away what has expired. Nothing depends on when this runs: each lookup checks the time. */
export async function sweepExpired(db) {
  const times = {
    now: instant(),
    dayAgo: instant(-DAY),
    oldestLiveCode: instant(-RESET_CODE_MINUTES * MINUTE),
  };
  for (const step of STEPS) await step(db, times);
  await db.emptyLog();
}
