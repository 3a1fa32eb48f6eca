import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { kyselyOf } from '../db/bare.js';
import { DAY, HOUR, MINUTE } from '../db/values.js';
import { updates } from '../mail/updates.js';
import { sweepExpired } from '../sweep.js';
import { atOnce, expect } from './support/client.js';
import { dump, newDatabase, rowsOf } from './support/databases.js';
import { codesSent, mailsTo, queueEmptied, titleOf } from './support/mail-updates.js';
import { HANG, mailWorld, subscribe } from './support/mail-world.js';
import { codeIn } from './support/mailbox.js';
import { eventually, stopClock } from './support/time.js';

const cancelOne = async (world, user) => world.clerk.advance(await user.book(), 'cancelled');
const forgot = ({ stranger }, { profile: { email } }) =>
  expect(stranger.post('/auth/forgot', { email }), 202);
const reset = ({ stranger }, { profile: { email } }, code) =>
  expect(stranger.post('/auth/reset', { email, code, password: 'a new password' }), 204);
const untilFailed = ({ db }, count, table = 'mail_queue') =>
  eventually(async () => (await rowsOf(db, table)).some(({ failures }) => failures === count));
const reasons = (world) => world.logged('update mail given up').map(({ reason }) => reason);

/** Queues one mail each for `count` new customers, all at once. */
async function shipload(world, count) {
  const cars = await world.fillYard(count);
  const sailing = await world.clerk.addSailing();
  await subscribe(
    world.db,
    cars.map(({ user_id }) => user_id),
  );
  await expect(world.clerk.depart(sailing, cars), 200);
}

test('a mail that is refused for good is tried once, and holds back nothing', async (t) => {
  const screen = ({ text }) => text.includes('Buy now') && '554 5.7.1 Looks like spam';
  const world = await mailWorld(t, { smtp: { screen } });
  const [user, dead] = await atOnce(2, () => world.customer());
  world.replies.set(dead.profile.email, '550 5.1.1 No such user');
  const booking = await user.book();
  await cancelOne(world, dead);
  await world.clerk.addNote(booking, 'Buy now');
  await world.clerk.advance(booking, 'arrived');
  await queueEmptied(world.db);
  assert.deepEqual(world.mails.map(titleOf), ['Received at Port', 'Dispatched', 'Arrived']);
  assert.deepEqual([world.tried.length, reasons(world)], [5, ['refused', 'refused']]);
});

test('a mail that is put off holds back nothing, and is given up only by its count of tries', async (t) => {
  const pass = stopClock(t);
  const screen = ({ text }) => text.includes('Gate 2') && '451 4.3.0 Could not scan it';
  const world = await mailWorld(t, { smtp: { screen } });
  const booking = await (await world.customer()).book();
  await world.clerk.addNote(booking, 'Gate 2');
  await world.clerk.advance(booking, 'received_at_port');
  await eventually(async () => (await rowsOf(world.db, 'mail_queue')).length === 1);
  assert.deepEqual(world.mails.map(titleOf), ['Received at Port']);

  pass(4 * DAY);
  await untilFailed(world, 2);
  const failures = updates.mostFailures - 1;
  await kyselyOf(world.db).updateTable('mail_queue').set({ failures }).execute();
  pass(HOUR);
  await queueEmptied(world.db);
  assert.deepEqual([world.tried.length, reasons(world)], [4, ['put off']]);
});

for (const reply of ['421 4.7.0 Try again later', '550 5.4.5 Daily quota exceeded', '451 Oops']) {
  test(`"${reply}" for every mail pauses the queue with growing waits, and drops none`, async (t) => {
    const pass = stopClock(t);
    let refusing = true;
    const world = await mailWorld(t, { replyToAll: () => refusing && reply });
    await shipload(world, 20);
    const waits = [];
    for (let pauses = 1; pauses <= 3; pauses++) {
      waits.push((await world.untilLogged('mail paused', pauses)).wait_ms);
      if (pauses < 3) pass(waits.at(-1));
    }
    assert.deepEqual(waits, [5000, 15_000, 45_000]);
    assert.ok(world.tried.length <= 12, `${world.tried.length} attempts`);

    refusing = false;
    await eventually(() => pass(MINUTE) ?? world.mails.length === 20);
    await queueEmptied(world.db);
    assert.equal(new Set(world.mails.map(({ to }) => to)).size, 20);
  });
}

test('an address that alone draws a refusal of the whole service stops no other mail', async (t) => {
  const pass = stopClock(t);
  const world = await mailWorld(t);
  const [odd, user] = await atOnce(2, () => world.customer());
  world.replies.set(odd.profile.email, '421 Closing');
  await forgot(world, odd);
  await untilFailed(world, 1, 'mailed_codes');
  await world.clerk.advance(await user.book(), 'dispatched');
  pass(5000);
  await queueEmptied(world.db);
  assert.deepEqual(world.mails.map(titleOf), ['Received at Port', 'Dispatched']);
});

test('a code waits out a quota, goes first, and has its ten minutes from then', async (t) => {
  const pass = stopClock(t);
  let refusing = true;
  const world = await mailWorld(t, { replyToAll: () => refusing && '452 4.4.5 Hourly quota' });
  const user = await world.customer();
  await cancelOne(world, user);
  await world.untilLogged('mail paused');
  await forgot(world, user);
  await untilFailed(world, 1, 'mailed_codes');
  const stored = await dump(world.db);

  refusing = false;
  pass(HOUR);
  await queueEmptied(world.db);
  const code = codeIn(world.mails[0]);
  assert.equal(titleOf(world.mails[1]), 'Cancelled');
  assert.ok(!stored.includes(code));
  pass(9 * MINUTE);
  await reset(world, user, code);
});

test('a code that waits is not sent once the password has been changed', async (t) => {
  const world = await mailWorld(t);
  const user = await world.signUp({ password: 'the old password' });
  world.replies.set(user.profile.email, HANG);
  await forgot(world, user);
  await eventually(() => world.tried.length);
  const change = { current_password: 'the old password', password: 'a new password' };
  await expect(user.post('/me/password', change), 204);
  world.release();
  await world.close();
  assert.deepEqual(world.mails, []);
});

test('an address that hangs delays no other mail, nor a code asked of another process', async (t) => {
  const databaseUrl = await newDatabase();
  const world = await mailWorld(t, { databaseUrl });
  const [slow, user] = await atOnce(2, () => world.customer());
  world.replies.set(slow.profile.email, HANG);
  await atOnce(8, () => cancelOne(world, slow));
  await eventually(() => world.tried.length);

  await cancelOne(world, user);
  const second = await mailWorld(t, { databaseUrl });
  await forgot(second, user);
  await eventually(() => world.mails.length === 2);
  assert.deepEqual([world.tried.length, second.tried], [3, []]);
  await codesSent(world.db);
  const mail = world.mails.find(({ subject }) => subject.includes('code'));
  await reset(second, user, codeIn(mail));

  world.release();
  await queueEmptied(world.db);
  assert.equal(mailsTo([...world.mails, ...second.mails], slow).length, 8);
});

test('a mail that is taken but never confirmed is sent twice at most, with one Message-ID', async (t) => {
  const pass = stopClock(t);
  const [sockets, ids] = [[], []];
  async function onData(stream) {
    ids.push(/^Message-ID:\s+(\S+)/m.exec(await readText(stream))[1]);
    sockets.pop().destroy();
  }
  const world = await mailWorld(t, { smtp: { onData, onSocket: (each) => sockets.push(each) } });
  await cancelOne(world, await world.customer());
  await untilFailed(world, 1);
  pass(MINUTE);
  await queueEmptied(world.db);
  assert.deepEqual([ids, reasons(world)], [[ids[0], ids[0]], ['unconfirmed']]);
});

test('a clock that is four days fast for a moment loses and strands no mail', async (t) => {
  const now = Date.now();
  stopClock(t, now);
  const world = await mailWorld(t);
  const user = await world.customer();
  const booking = await user.book();
  world.replies.set(user.profile.email, HANG);
  await world.clerk.advance(booking, 'dispatched');
  await eventually(() => world.tried.length);

  t.mock.timers.setTime(now + 4 * DAY);
  world.release();
  world.replies.set(user.profile.email, '450 4.2.1 Try later');
  await untilFailed(world, 1);
  world.replies.clear();
  t.mock.timers.setTime(now);
  await queueEmptied(world.db);
  assert.deepEqual(world.mails.map(titleOf), ['Received at Port', 'Dispatched']);
});

test('a sweep while the clock is fast leaves a code that is on its way good', async (t) => {
  const now = Date.now();
  stopClock(t, now);
  const world = await mailWorld(t);
  const user = await world.customer();
  world.replies.set(user.profile.email, HANG);
  await forgot(world, user);
  await eventually(() => world.tried.length);

  t.mock.timers.setTime(now + 4 * DAY);
  await sweepExpired(world.db);
  t.mock.timers.setTime(now);
  world.replies.clear();
  world.release();
  await eventually(() => world.mails.length);
  await reset(world, user, codeIn(world.mails[0]));
});
