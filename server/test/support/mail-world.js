import { kyselyOf } from '../../db/bare.js';
import { refusal } from './mailbox.js';
import { eventually } from './time.js';
import { worldFor } from './world.js';

export const HANG = 'hang';

/** Turns updates on for these users, with no code and no summaries. */
export const subscribe = (db, ids) =>
  kyselyOf(db).updateTable('users').set({ mail_updates: 1 }).where('id', 'in', ids).execute();

/**
 * A world whose mail server gives an address its reply in `replies`, or else the one from
 * `replyToAll()`. `tried` lists the address of every attempt. A `HANG` lasts until `release()`.
 */
export async function mailWorld(t, { smtp, replyToAll, ...options } = {}) {
  const [replies, tried, hanging, lines] = [new Map(), [], [], []];
  function onRcptTo({ address }, session, done) {
    tried.push(address);
    const reply = replies.get(address) ?? replyToAll?.(address);
    if (reply === HANG) hanging.push(done);
    else done(reply ? refusal(reply) : null);
  }
  function release() {
    for (const [address, reply] of replies) if (reply === HANG) replies.delete(address);
    for (const done of hanging.splice(0)) done();
  }
  t.after(release);
  const logStream = { write: (line) => lines.push(JSON.parse(line)) };
  const world = await worldFor(t, { smtp: { onRcptTo, ...smtp }, logStream, ...options });
  const logged = (message) => lines.filter(({ msg }) => msg === message);

  return {
    ...world,
    replies,
    tried,
    release,
    logged,
    /** Resolves to the line in which `message` is logged for the `count`th time. */
    untilLogged: (message, count = 1) => eventually(() => logged(message)[count - 1]),
    /** Signs up a customer who has updates on. */
    async customer(details) {
      const user = await world.signUp(details);
      await subscribe(world.db, [user.profile.id]);
      return user;
    },
  };
}
