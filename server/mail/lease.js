import { query, queryOne } from '../db/query.js';
import { instant, newId } from '../db/values.js';

/** How long the others wait when the process that was sending is killed. */
export const LEASE_MS = 15_000;

const takeLease = queryOne((qb, $) =>
  qb
    .updateTable('mail_lease')
    .set({ holder: $.holder, expires_at: $.expires_at })
    .where((eb) => eb('holder', '=', $.holder).or('expires_at', '<=', $.now))
    .returning('expires_at'),
);
const releaseLease = query((qb, $) =>
  qb.updateTable('mail_lease').set({ expires_at: '' }).where('holder', '=', $.holder),
);

/**
 * Returns `withLease(work)`, which runs `work(isHeld)` unless another process is in its own. The
 * lease is renewed meanwhile, since one mail can take longer than it lasts.
 */
export function mailLease(db) {
  const holder = newId();
  let heldUntil = '';
  const isHeld = () => instant() < heldUntil;
  async function take() {
    const lease = await takeLease(db, { holder, now: instant(), expires_at: instant(LEASE_MS) });
    heldUntil = lease?.expires_at ?? '';
  }

  return async function withLease(work) {
    await take();
    if (!isHeld()) return;
    // A renewal that fails lets the lease run out, which `isHeld` then tells.
    const renewal = setInterval(() => take().catch(() => {}), LEASE_MS / 3);
    try {
      return await work(isHeld);
    } finally {
      clearInterval(renewal);
      await releaseLease(db, { holder });
    }
  };
}
