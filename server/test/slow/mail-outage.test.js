import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../../db/open.js';
import { LEASE_MS } from '../../mail/lease.js';
import { atOnce, expect } from '../support/client.js';
import { queueEmptied, turnOnUpdates } from '../support/mail-updates.js';
import { HANG, mailWorld } from '../support/mail-world.js';
import { startMailbox } from '../support/mailbox.js';
import { signIn, signUp } from '../support/people.js';
import { spawnServe } from '../support/processes.js';
import { eventually } from '../support/time.js';
import { stockedDatabase } from '../support/world.js';

/** A served database whose one customer has updates on. Its mail server has since gone down. */
async function afterMailWentDown(t) {
  const { env, staff } = await stockedDatabase();
  const mailbox = await startMailbox();
  async function serve() {
    const server = await spawnServe({ ...env, SMTP_URL: mailbox.url });
    t.after(() => server.stop('SIGKILL'));
    return server;
  }
  async function bringMailUp(options) {
    const revived = await startMailbox({ ...options, port: Number(new URL(mailbox.url).port) });
    t.after(revived.close);
    return revived;
  }

  const first = await serve();
  const [user, clerk] = [await signUp(first.url), await signIn(first.url, staff)];
  await turnOnUpdates(mailbox.mails, user);
  await mailbox.close();
  const db = await openDatabase(env.DATABASE_URL);
  t.after(db.close);
  return { first, user, clerk, db, serve, bringMailUp };
}

test('with the mail server down and Seberang killed, each mail arrives once from two processes', async (t) => {
  const { first, user, clerk, db, serve, bringMailUp } = await afterMailWentDown(t);
  const expected = [];
  for (const booking of await atOnce(10, () => user.book())) {
    await clerk.advance(booking, 'dispatched');
    for (const title of ['Received at Port', 'Dispatched']) {
      expected.push(`${booking.plate}: ${title} (${booking.booking_code})`);
    }
  }
  await eventually(() => first.output().includes('update mail failed'));
  await first.stop('SIGKILL');

  await atOnce(2, serve);
  const { mails } = await bringMailUp();
  await queueEmptied(db);
  assert.deepEqual(mails.map(({ subject }) => subject).sort(), expected.sort());
});

test('a mail cut off by a kill is sent by another process, with the same Message-ID', async (t) => {
  const { first, user, clerk, db, serve, bringMailUp } = await afterMailWentDown(t);
  const ids = [];
  await bringMailUp({
    async onData(stream, session, confirm) {
      ids.push(/^Message-ID:\s+(<.+@example.com>)/m.exec(await readText(stream))[1]);
      if (ids.length > 1) confirm();
    },
  });
  const booking = await user.book();
  await clerk.advance(booking, 'cancelled');
  await eventually(() => ids.length === 1);

  // While the mail server keeps the first process waiting, calls are served and no other sends.
  const second = await serve();
  await user.book();
  await user.at(second.url).book();
  assert.equal(ids.length, 1);

  await first.stop('SIGKILL');
  await queueEmptied(db);
  assert.deepEqual(ids, [ids[0], ids[0]]);
});

test('a mail server that confirms late gets an update once, and its reset code works', async (t) => {
  const { user, clerk, db, serve, bringMailUp } = await afterMailWentDown(t);
  const delivered = [];
  await bringMailUp({
    async onData(stream, session, confirm) {
      delivered.push(await readText(stream));
      await sleep(LEASE_MS + 3000);
      confirm();
    },
  });
  await serve();
  const { email } = user.profile;
  await user.post('/auth/forgot', { email });
  await clerk.advance(await user.book(), 'cancelled');
  await queueEmptied(db);

  assert.equal(delivered.length, 2);
  const [, code] = /Your code is (\d+)/.exec(delivered.join());
  await expect(user.post('/auth/reset', { email, code, password: 'a new password' }), 204);
});

test('more hanging addresses than go at a time do not stop the rest, nor a shutdown', async (t) => {
  const world = await mailWorld(t);
  const users = await atOnce(7, () => world.customer());
  for (const user of users.slice(0, -1)) world.replies.set(user.profile.email, HANG);
  for (const user of users) await world.clerk.advance(await user.book(), 'cancelled');
  assert.equal((await eventually(() => world.mails[0])).to, users.at(-1).profile.email);
  await world.close();
  assert.deepEqual([world.mails.length, world.logged('update mail given up')], [1, []]);
});
