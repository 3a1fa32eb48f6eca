import { sql } from 'kysely';
import { query, queryOne } from '../db/query.js';
import { instant, newId } from '../db/values.js';

/** How long the others wait when the process that was sending is killed. */
export const LEASE_MS = 15_000;

const readLease = queryOne((qb) => qb.selectFrom('mail_lease').selectAll());
const takeLease = queryOne((qb, $) =>
  qb
    .updateTable('mail_lease')
    .set({ holder: $.holder, expires_at: $.expires_at, renewals: sql`renewals + 1` })
    .where((eb) => eb('holder', '=', $.holder).or('renewals', '=', $.renewals))
    .returning('holder'),
);
const releaseLease = query((qb, $) =>
  qb.updateTable('mail_lease').set({ expires_at: '' }).where('holder', '=', $.holder),
);

/**
 * Returns `withLease(work)`, which runs `work(isHeld)` unless another process is in its own. The
 * holder keeps renewing the lease. Another takes it once it has seen no renewal for a while by its
 * own stopwatch, so no clock has to be right.
 */
export function mailLease(db) {
  const holder = newId();
  let held = false;
  let seen = {};

  function isFree(lease) {
    if (lease.holder === holder || !lease.expires_at) return true;
    const mark = `${lease.renewals} ${lease.expires_at}`;
    if (mark !== seen.mark) seen = { mark, at: performance.now() };
    return performance.now() - seen.at >= LEASE_MS;
  }
  async function take(renewals = -1) {
    held = Boolean(await takeLease(db, { holder, renewals, expires_at: instant(LEASE_MS) }));
  }

  return async function withLease(work) {
    const lease = await readLease(db);
    if (!isFree(lease)) return;
    await take(lease.renewals);
    if (!held) return;
    const renewal = setInterval(() => take().catch(() => (held = false)), LEASE_MS / 3);
    try {
      await work(() => held);
    } finally {
      clearInterval(renewal);
      await releaseLease(db, { holder });
    }
  };
}
