import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../db/values.js';
import { expect } from '../support/client.js';
import { rowsOf } from '../support/databases.js';
import { queueEmptied, titleOf } from '../support/mail-updates.js';
import { HANG, mailWorld, subscribe } from '../support/mail-world.js';
import { codeIn } from '../support/mailbox.js';
import { eventually, stopClock } from '../support/time.js';

const CARS = 1000;
const QUOTA = 400;
const DEAD = 10;

test("a full ship's mail gets past a quota, dead addresses, a hanging one and a refused mail", async (t) => {
  const start = Date.now();
  const pass = stopClock(t, start);
  const used = [];
  const hour = () => Math.floor((Date.now() - start) / HOUR);
  const dead = [];
  // The first address hangs, the second one's mail is refused, and every seventieth is dead.
  function replyToAll(address) {
    if (tried.length === 1) return HANG;
    if (tried.length % 70 === 0 && dead.length < DEAD && address !== email) {
      dead.push(address);
      return '550 5.1.1 No such user';
    }
    used[hour()] ??= 0;
    return ++used[hour()] > QUOTA && '550 5.4.5 Hourly sending quota exceeded';
  }
  const screen = ({ to }) => to === tried[1] && '554 5.7.1 Message rejected';
  const world = await mailWorld(t, { replyToAll, smtp: { screen } });
  const { clerk, db, mails, stranger, tried } = world;

  const cars = await world.fillYard(CARS);
  const sailing = await clerk.addSailing();
  const owners = cars.map(({ user_id }) => user_id);
  await subscribe(db, owners);
  const users = await rowsOf(db, 'users');
  const emails = users.filter(({ mail_updates }) => mail_updates).map((user) => user.email);
  const { email } = (await world.signUp()).profile;
  await expect(clerk.depart(sailing, cars), 200);

  await world.untilLogged('mail paused');
  await expect(stranger.post('/auth/forgot', { email }), 202);
  await world.untilLogged('reset mail failed');

  // Time moves only while the sender rests, and by as much as it says it will wait.
  const delivered = CARS - DEAD - 2 + 1;
  const count = (message) => world.logged(message).length;
  // While the code waits, each probe is the code and then an update.
  const isResting = () =>
    tried.length === mails.length + 1 + count('update mail failed') + count('reset mail failed') &&
    (tried.at(-1) !== email || count('reset mail failed') === 1);
  let [pauses, firstHour] = [0];
  while (mails.length < delivered) {
    await eventually(
      () => mails.length === delivered || (world.logged('mail paused')[pauses] && isResting()),
    );
    if (mails.length === delivered) break;
    firstHour ??= mails.length;
    pauses = world.logged('mail paused').length;
    pass(world.logged('mail paused').at(-1).wait_ms);
  }
  world.release();
  await queueEmptied(db);

  assert.equal(mails[firstHour].to, email);
  assert.match(codeIn(mails[firstHour]), /^\d{8}$/);
  const updates = mails.filter(({ to }) => to !== email);
  const good = emails.filter((each) => each !== tried[1] && !dead.includes(each));
  assert.deepEqual(updates.map(({ to }) => to).sort(), good.sort());
  assert.deepEqual([...new Set(updates.map(titleOf))], ['Dispatched']);
  assert.deepEqual([hour(), mails.length], [2, good.length + 1]);
  assert.equal(dead.length, DEAD);
  const refused = tried.length - mails.length;
  t.diagnostic(`${refused} refused attempts`);
  assert.ok(refused > DEAD && refused < 100, `${refused} refused attempts`);
});
