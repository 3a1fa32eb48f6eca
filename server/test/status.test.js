import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { STAGES, STATUSES } from '../../domain/status.js';
import { expect } from './support/client.js';
import { stopClock } from './support/time.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { clerk } = world;
const user = await world.signUp();
after(world.close);

const ALLOWED = [
  'confirmed > received_at_port',
  'confirmed > cancelled',
  'received_at_port > dispatched',
  'dispatched > arrived',
  'arrived > collected',
];

async function bookingIn(status) {
  const booking = await user.book();
  await clerk.advance(booking, status);
  return booking;
}

test('staff can make exactly the allowed moves, and a refusal shows the booking unchanged', async () => {
  for (const from of STATUSES) {
    for (const to of STATUSES) {
      const before = await clerk.read(await bookingIn(from));
      const allowed = ALLOWED.includes(`${from} > ${to}`);
      const { booking } = await expect(
        clerk.move(before, to),
        allowed ? 201 : '409 invalid_transition',
      );
      if (allowed) assert.deepEqual([booking.status, booking.events.at(-1).status], [to, to]);
      else assert.deepEqual(booking, before);
    }
  }
});

test('a customer can cancel only while the booking is confirmed', async () => {
  for (const status of STATUSES.slice(1)) {
    const { booking } = await expect(
      user.cancel(await bookingIn(status)),
      '409 invalid_transition',
    );
    assert.equal(booking.status, status);
  }
});

test('a reason for cancelling is kept on the booking and on its event', async () => {
  const cancellers = [
    [user, (booking) => expect(user.cancel(booking, ' Plans  changed '), 200)],
    [clerk, (booking) => expect(clerk.move(booking, 'cancelled', 'Plans changed'), 201)],
  ];
  for (const [actor, cancel] of cancellers) {
    const { cancelled_reason, events, updated_at } = (await cancel(await user.book())).booking;
    const { note, actor_id, created_at } = events[1];
    assert.deepEqual(
      [cancelled_reason, note, actor_id, created_at],
      ['Plans changed', 'Plans changed', actor.profile.id, updated_at],
    );
  }
});

test('cancelling needs no body', async () => {
  const { booking } = await expect(user.post(`/bookings/${(await user.book()).id}/cancel`), 200);
  assert.deepEqual([booking.status, booking.cancelled_reason], ['cancelled', null]);
});

test('events keep their order even within one millisecond', async (t) => {
  stopClock(t);
  const booking = await user.book();
  await clerk.advance(booking, 'collected', 'Bay 4');
  const { events, cancelled_reason } = await user.read(booking);
  assert.deepEqual(
    events.map(({ status }) => status),
    STAGES,
  );
  assert.deepEqual([events[1].note, cancelled_reason], ['Bay 4', null]);
});

test("only staff are shown the customer's name, phone and e-mail", async () => {
  const booking = await user.book();
  assert.deepEqual((await clerk.read(booking)).customer, {
    full_name: 'Test Customer',
    phone: '+60123456789',
    email: user.profile.email,
  });
  assert.equal((await user.read(booking)).customer, undefined);
});
