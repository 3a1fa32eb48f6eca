import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { daysFromToday } from '../../domain/dates.js';
import { atOnce, expect } from './support/client.js';
import { dump } from './support/databases.js';
import { holdMail, signUpForMail } from './support/held-mail.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { clerk, db } = world;
after(world.close);

const withdraw = ({ id }, sequence) => clerk.call('DELETE', `/bookings/${id}/notes/${sequence}`);
const kindsOf = ({ updates }) => updates.map(({ kind }) => kind);

test('a withdrawn note is in no table, is not mailed, and is announced once', async () => {
  const [user, sendMail] = [await signUpForMail(world), await holdMail(world)];
  const booking = await user.book();
  await expect(clerk.addNote(booking, 'Meant for someone else'), 201);
  await expect(clerk.addNote(booking, 'Bay 4'), 201);

  await atOnce(2, () => expect(withdraw(booking, 2), 200));
  const now = await user.read(booking);
  assert.deepEqual(
    now.updates.map(({ sequence, kind, note }) => [sequence, kind, note]),
    [
      [2, 'note', null],
      [3, 'note', 'Bay 4'],
      [4, 'withdrawn', null],
    ],
  );
  assert.equal(now.revision, 4);
  const mails = await sendMail(user);
  assert.equal(mails.length, 2);
  assert.match(mails.join(), /Bay 4.*withdr/is);
  assert.doesNotMatch(mails.join(), /someone else/);
  assert.ok(!(await dump(db)).includes('Meant for someone else'));
});

test("a cancellation's reason goes from the booking too, and the cancellation is still mailed", async () => {
  const [user, sendMail] = [await signUpForMail(world), await holdMail(world)];
  const booking = await user.book();
  await expect(clerk.cancel(booking, 'A wrong reason'), 200);
  const { booking: now } = await expect(withdraw(booking, 2), 200);
  assert.deepEqual([now.status, now.cancelled_reason], ['cancelled', null]);
  const mails = await sendMail(user);
  assert.match(mails[0], /^.*Cancelled/);
  assert.doesNotMatch(mails.join(), /wrong reason/);
  assert.ok(!(await dump(db)).includes('A wrong reason'));
});

test("a ship's note is withdrawn from one booking, which keeps its new date", async () => {
  const ship = await clerk.addSailing({ route_id: 'KLG-BKI' });
  const [one, other] = await world.fillYard(2, { route_id: 'KLG-BKI' });
  await expect(clerk.depart(ship, [one, other]), 200);
  await expect(clerk.changeSailing(ship, { arrives_on: daysFromToday(20), note: 'Storm' }), 200);
  const delay = (await clerk.read(one)).updates.at(-1);

  const { booking } = await expect(withdraw(one, delay.sequence), 200);
  assert.deepEqual(booking.updates.at(-2), { ...delay, note: null });
  assert.deepEqual(kindsOf(booking).slice(-2), ['schedule', 'withdrawn']);
  assert.equal((await clerk.read(other)).updates.at(-1).note, 'Storm');
});

test("the customer's own words, an entry with no note and one that is not there are left alone", async () => {
  const user = await world.signUp();
  const [booking, received] = [await user.book(), await user.book()];
  await expect(user.cancel(booking, 'My own reason'), 200);
  await expect(clerk.move(received, 'received_at_port'), 201);
  const before = await dump(db);
  await expect(withdraw(booking, 2), '403 forbidden');
  await expect(withdraw(received, 2), 200);
  for (const sequence of [99, 0, -1, 1.5, 'two', '9'.repeat(30)]) {
    await expect(withdraw(booking, sequence), '404 not_found');
  }
  assert.equal(await dump(db), before);
});
