import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MOST_ADDRESSES } from '../accounts/login-failures.js';
import { completeSignIn } from '../accounts/login.js';
import { DAY, HOUR } from '../db/values.js';
import { MOST_IDS, once, settle } from '../requests/once.js';
import { atOnce, client, expect, tally } from './support/client.js';
import { rowsOf } from './support/databases.js';
import { heaviestBooking, untilRefused, widest } from './support/heavy-booking.js';
import { bookingDetails } from './support/people.js';
import { stopClock } from './support/time.js';
import { worldFor } from './support/world.js';

const MALAY = { 'accept-language': 'ms' };
const countOf = async (db, table, { profile }) =>
  (await rowsOf(db, table)).filter(({ user_id }) => user_id === profile.id).length;

test('after 50 changes a customer can still drop a representative and cancel, and staff can correct', async (t) => {
  const { signUp, clerk } = await worldFor(t);
  const user = await signUp();
  const collector = { collector_name: 'Wakil Contoh', collector_phone: '0123456789' };
  const named = (await expect(user.change(await user.book(), collector), 200)).booking;
  const full = await untilRefused(named, 'too_many_changes', (now) =>
    user.change(now, { note: widest(200, now.revision) }),
  );
  assert.equal(full.updates.length, 50);
  const again = (headers) =>
    user.call('PATCH', `/bookings/${full.id}`, { revision: full.revision, note: 'x' }, headers);
  assert.match((await again()).body.error.message, /changed this booking 50 times/);
  assert.match((await again(MALAY)).body.error.message, /50 kali/);

  const { booking } = await expect(clerk.change(full, { colour: 'Blue' }), 200);
  await expect(user.change(booking, { collector_name: null, collector_phone: null }), 200);
  await expect(user.cancel(booking), 200);
});

test('a booking at every cap, in the widest characters, is under 200 KB and can be cancelled', async (t) => {
  const { signUp, clerk } = await worldFor(t);
  await clerk.addSailing();
  await expect(clerk.patch('/me', { full_name: widest(80) }), 200);
  const user = await signUp({ full_name: widest(80) });
  const booking = await heaviestBooking(user, clerk);
  assert.equal(booking.updates.filter(({ kind }) => kind === 'note').length, 50);
  await expect(user.cancel(booking, widest(500)), 200);
  const bytes = Buffer.byteLength(JSON.stringify(await clerk.read(booking)));
  assert.ok(bytes > 150_000 && bytes < 200_000, `${bytes} bytes`);
});

async function bookAndCancel(user, count) {
  for (let left = count; left > 0; left -= 50) {
    await atOnce(Math.min(left, 50), async () => expect(user.cancel(await user.book()), 200));
  }
}

test('a customer makes 300 bookings in a day, however they arrive, and more the day after', async (t) => {
  const pass = stopClock(t);
  const { signUp } = await worldFor(t);
  const [dealer, details] = [await signUp(), bookingDetails()];
  const first = await dealer.book(details);
  pass(HOUR);
  await bookAndCancel(dealer, 289);
  const answers = await atOnce(20, () => dealer.confirm());
  assert.deepEqual(tally(answers), { 201: 10, '429 rate_limited': 10 });
  const refused = answers.find(({ status }) => status === 429);
  assert.match(refused.body.error.message, /in a day \(300\).* 23 hours/);
  assert.equal(refused.headers.get('retry-after'), String(23 * 3600));
  const inMalay = await dealer.call('POST', '/bookings', bookingDetails(), MALAY);
  assert.match(inMalay.body.error.message, /sehari \(300\).* 23 jam/);

  await expect(dealer.confirm(details), '409 duplicate_request');
  await expect(dealer.cancel(first), 200);
  await (await signUp()).book();
  pass(DAY - HOUR);
  await dealer.book();
  await expect(dealer.confirm(), '429 rate_limited');
});

test("a day's bookings are never capped below the active ones", async (t) => {
  const dealer = await (await worldFor(t, { maxActiveBookings: 305 })).signUp();
  const [first] = await atOnce(305, () => dealer.book());
  await expect(dealer.cancel(first), 200);
  assert.match((await expect(dealer.confirm(), '429 rate_limited')).error.message, /305/);
});

test('an account keeps its newest 50 sessions with their device tokens, and 100 addresses', async (t) => {
  const pass = stopClock(t);
  const { db, url, signUp } = await worldFor(t);
  const [user, other] = [await signUp(), await signUp()];
  const devices = [];
  for (let n = 0; n < MOST_ADDRESSES + 5; n++) {
    pass(1);
    const { token } = await db.transaction((tx) =>
      completeSignIn(tx, user.profile, `address ${n}`),
    );
    devices.push(client(url, token));
    await expect(devices[n].put('/device-token', { token: `local:${n}`, platform: 'web' }), 204);
  }
  await expect(devices.at(-51).get('/me'), '401 unauthenticated');
  await expect(devices.at(-50).get('/me'), 200);
  await expect(other.get('/me'), 200);
  assert.equal(await countOf(db, 'device_tokens', user), 50);
  assert.equal(await countOf(db, 'known_addresses', user), MOST_ADDRESSES);
});

test('an account keeps its newest request ids, and a cancel is still made and settled', async (t) => {
  const pass = stopClock(t);
  const { db, signUp } = await worldFor(t);
  const user = await signUp();
  function newRequest() {
    pass(1);
    return { user_id: user.profile.id, request_id: randomUUID(), call: 'PATCH /me', target: '' };
  }
  await db.transaction(async (tx) => {
    for (let n = 0; n <= MOST_IDS.made; n++) await once(tx, newRequest(), () => ({}));
  });
  for (let n = 0; n <= MOST_IDS.closed; n++) await settle(db, newRequest());

  const { id } = await user.book();
  const cancel = (request_id) => user.post(`/bookings/${id}/cancel`, { request_id });
  const isDone = async (request_id) =>
    (await user.post(`/requests/${request_id}/settle`)).body.done;
  const [lost, made] = [randomUUID(), randomUUID()];
  assert.equal(await isDone(lost), false);
  await expect(cancel(lost), '409 abandoned');
  await expect(cancel(made), 200);
  assert.equal(await isDone(made), true);
  assert.equal(await countOf(db, 'requests', user), MOST_IDS.made + MOST_IDS.closed);
});

test('asking for deletion over and over leaves one request', async (t) => {
  const { db, signUp } = await worldFor(t);
  const user = await signUp();
  for (let n = 0; n < 3; n++) {
    await expect(
      user.call('DELETE', `/deletion-requests/${(await user.askForDeletion()).id}`),
      204,
    );
  }
  await atOnce(3, () => user.post('/deletion-requests', {}));
  assert.equal((await rowsOf(db, 'deletion_requests')).length, 1);
});
