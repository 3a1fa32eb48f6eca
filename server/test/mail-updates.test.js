import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { daysFromToday } from '../../domain/dates.js';
import { catalogueOf } from '../../domain/language.js';
import { MINUTE } from '../db/values.js';
import { atOnce, expect, refusedFields, tally } from './support/client.js';
import { issueCode } from './support/codes.js';
import { dump, rowsOf } from './support/databases.js';
import {
  codesSent,
  fetchMailCode,
  mailsTo,
  queueEmptied,
  titleOf,
  turnOnUpdates,
} from './support/mail-updates.js';
import { mailWorld } from './support/mail-world.js';
import { eventually, stopClock } from './support/time.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { clerk, mails, db } = world;
after(world.close);

test('updates start only with the code mailed for them, and say where each active booking stands', async () => {
  const user = await world.signUp();
  await user.cancel(await user.book());
  await clerk.advance(await user.book(), 'received_at_port');
  await user.book();
  const code = await fetchMailCode(mails, user);
  const resetCode = (await issueCode(db, user.profile.id, 'reset')).code;

  for (const wrong of [undefined, resetCode]) {
    const change = { full_name: 'Other Name', mail_updates: true, code: wrong };
    assert.ok((await refusedFields(user.patch('/me', change))).code);
  }
  assert.deepEqual((await expect(user.get('/me'), 200)).profile, user.profile);
  await queueEmptied(db);
  assert.deepEqual(mailsTo(mails, user), []);

  // A double tap, and then a retry after a lost reply.
  const turnOn = () => user.patch('/me', { mail_updates: true, code });
  assert.deepEqual(tally(await atOnce(2, turnOn)), { 200: 2 });
  await queueEmptied(db);
  assert.equal((await expect(turnOn(), 200)).profile.mail_updates, true);
  await queueEmptied(db);
  assert.deepEqual(mailsTo(mails, user).map(titleOf).sort(), ['Confirmed', 'Received at Port']);

  await expect(user.patch('/me', { mail_updates: false }), 200);
  assert.ok((await refusedFields(turnOn())).code);
});

test("each of the port's entries is mailed once and in order, and none of the customer's own", async () => {
  await world.setOperator({ name: 'Kapal Contoh Sdn Bhd' });
  const user = await world.signUp();
  await turnOnUpdates(mails, user);
  await user.cancel(await user.book());
  const booking = await user.book({ plate: 'MEL 1' });
  const path = `/bookings/${booking.id}`;
  await expect(user.patch(path, { revision: 1, colour: 'Blue' }), 200);

  const [departs_on, arrives_on, later] = [2, 9, 11].map((days) => daysFromToday(days));
  const ship = { route_id: booking.route_id, vessel: 'MV Contoh', departs_on, arrives_on };
  const { sailing } = await expect(clerk.post('/sailings', ship), 201);
  const note = { request_id: randomUUID(), note: 'Bcc: other@example.com\n.\n<b>Gate 2</b>' };
  await clerk.advance(booking, 'received_at_port');
  await atOnce(2, () => clerk.post(`${path}/notes`, note));
  await atOnce(2, () =>
    clerk.post(`/sailings/${sailing.id}/depart`, { booking_ids: [booking.id] }),
  );
  await expect(clerk.patch(`/sailings/${sailing.id}`, { arrives_on: later, note: 'Storm' }), 200);
  await queueEmptied(db);

  const inbox = mailsTo(mails, user);
  assert.deepEqual(inbox.map(titleOf), [
    'Received at Port',
    'Note from the port',
    'Dispatched',
    'Arrival delayed',
  ]);
  assert.ok(inbox[1].text.includes(note.note));
  assert.equal(new Set(inbox.map(({ messageId }) => messageId)).size, 4);
  const { shortDate, instant } = catalogueOf('en');
  assert.equal(
    inbox[3].text,
    `Arrival delayed
${instant((await user.read(booking)).updated_at)}
The ship will arrive later than planned.
Arrival: ${shortDate(arrives_on)} → ${shortDate(later)}
Storm

Booking ID: ${booking.booking_code}
Plate: MEL1
Vehicle: Proton Saga
Route: Port Klang → Port Kuching
Status now: Dispatched
Aboard MV Contoh, expected on ${shortDate(later)}

The Seberang app has the whole timeline. To stop these e-mails, turn off e-mail updates on Profile.

Kapal Contoh Sdn Bhd
`,
  );
});

test("an update is in the profile's language, and names the ship that a vehicle is expected on", async () => {
  const route_id = 'BKI-KLG';
  const ship = {
    route_id,
    vessel: 'MV Jangka',
    departs_on: daysFromToday(5),
    arrives_on: daysFromToday(12),
  };
  await expect(clerk.post('/sailings', ship), 201);
  const user = await world.signUp();
  await user.book({ route_id, dropoff_date: daysFromToday(2) });
  await user.patch('/me', { language: 'ms' });
  await turnOnUpdates(mails, user);
  const { text } = await eventually(() => mailsTo(mails, user)[0]);
  assert.ok(text.includes(catalogueOf('ms').arrival.sentences.expected({ sailing: ship })), text);
  assert.doesNotMatch(text, /booking|the |now/i);
});

test('a sixth code in a day is refused with the limit and the wait', async (t) => {
  const pass = stopClock(t);
  const user = await world.signUp();
  for (let n = 0; n < 5; n++) {
    await fetchMailCode(mails, user);
    await expect(user.post('/me/mail-code'), 202);
    pass(MINUTE);
  }
  const { error } = await expect(user.post('/me/mail-code'), '429 rate_limited');
  assert.equal(error.message, 'We send at most 5 codes a day. Try again in 24 hours');
  assert.deepEqual(mailsTo(mails, user), []);
});

test('turning updates off drops what is queued, and a deletion leaves nothing in any table', async (t) => {
  const own = await mailWorld(t);
  const [quiet, leaver, stayer] = [
    await own.customer(),
    await own.customer({ full_name: 'Leaving Soon' }),
    await own.customer(),
  ];
  const bookings = [];
  for (const user of [quiet, leaver, stayer]) {
    own.replies.set(user.profile.email, '450 4.2.1 Try later');
    bookings.push(await user.book());
  }
  const collector = { collector_name: 'Their Collector', collector_phone: '+60171112222' };
  await expect(leaver.patch(`/bookings/${bookings[1].id}`, { revision: 1, ...collector }), 200);
  for (const booking of bookings) await own.clerk.advance(booking, 'cancelled');
  assert.equal((await rowsOf(own.db, 'mail_queue')).length, 3);

  const { id, email, full_name } = leaver.profile;
  const traces = [id, email, full_name, bookings[1].id, ...Object.values(collector)];
  const tracesLeft = () =>
    dump(own.db).then((all) => traces.filter((trace) => all.includes(trace)));
  assert.deepEqual(await tracesLeft(), traces);

  await expect(quiet.patch('/me', { mail_updates: false }), 200);
  await expect(own.clerk.complete(await leaver.askForDeletion()), 200);
  assert.deepEqual(
    (await rowsOf(own.db, 'mail_queue')).map(({ booking_id }) => booking_id),
    [bookings[2].id],
  );
  assert.deepEqual(await tracesLeft(), []);
});

test('turning updates on and off keeps to a code a minute and five a day', async (t) => {
  const pass = stopClock(t);
  const own = await mailWorld(t);
  const user = await own.signUp();
  await user.book();
  for (let n = 0; n < 5; n++) {
    await turnOnUpdates(own.mails, user);
    await queueEmptied(own.db);
    await expect(user.patch('/me', { mail_updates: false }), 200);
    await expect(user.post('/me/mail-code'), 202);
    await codesSent(own.db);
    pass(MINUTE);
  }
  await expect(user.post('/me/mail-code'), '429 rate_limited');
  assert.deepEqual(own.mails.map(titleOf), Array(5).fill('Confirmed'));
});
