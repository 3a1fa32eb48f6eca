import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addStaff, removeStaff } from '../accounts/staff.js';
import { expect, refusedFields } from './support/client.js';
import { lastNews } from './support/timetable.js';
import { worldFor } from './support/world.js';

const REPRESENTATIVE = { collector_name: 'Wakil Contoh', collector_phone: '019-876 5432' };
const entriesOf = ({ events, updates }) => [...events, ...updates];

test("only staff see the clerk's name on an entry, as it was then, also after the clerk has left", async (t) => {
  const { clerk, staff, db, signUp, signIn } = await worldFor(t);
  const user = await signUp();
  const booking = await user.book();
  await user.change(booking, { colour: 'Blue' });
  await clerk.move(booking, 'received_at_port');
  await clerk.addNote(booking, 'Bay 4');
  await expect(clerk.patch('/me', { full_name: 'Another Name' }), 200);
  assert.ok(entriesOf(await user.read(booking)).every((entry) => !('actor_name' in entry)));

  const details = { email: 'second@example.com', full_name: 'Second Clerk', phone: '+60198765432' };
  const colleague = await signIn({ ...details, password: await addStaff(db, details) });
  await removeStaff(db, staff.email);
  const { full_name } = clerk.profile;
  assert.deepEqual(
    entriesOf(await colleague.read(booking)).map(({ actor_name }) => actor_name),
    [null, full_name, null, full_name],
  );
});

test('a handover records who took the vehicle, if the clerk saw the booking as it is', async (t) => {
  const { clerk, signUp } = await worldFor(t);
  const user = await signUp();
  const booking = await user.book();
  const send = (body) =>
    clerk.post(`/bookings/${booking.id}/events`, { status: 'collected', ...body });
  await expect(send({ status: 'received_at_port', collected_by: 'customer' }), '422 invalid');
  await clerk.advance(booking, 'arrived');
  const seen = await clerk.read(booking);
  assert.deepEqual(await refusedFields(send({ collected_by: 'collector' })), {
    collected_by: 'This booking names no representative',
  });

  await expect(user.change(seen, REPRESENTATIVE), 200);
  const stale = await expect(
    send({ collected_by: 'customer', revision: seen.revision }),
    '409 stale',
  );
  assert.equal(stale.booking.collector_name, 'Wakil Contoh');
  await expect(send({ collected_by: 'collector', revision: stale.booking.revision }), 201);
  assert.deepEqual(lastNews(await user.read(booking)), [
    'Collected',
    'Handed over to the representative, Wakil Contoh',
  ]);
});

test('a cancel that gives an old revision is shown the change first', async (t) => {
  const { clerk, signUp } = await worldFor(t);
  const user = await signUp();
  const booking = await user.book();
  await user.change(booking, { colour: 'Blue' });
  const cancel = (revision) => clerk.post(`/bookings/${booking.id}/cancel`, { revision });
  await expect(cancel(1), '409 stale');
  await expect(cancel(2), 200);
});
