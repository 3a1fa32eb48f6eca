import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '../db/values.js';
import { createBooking } from '../shipping/create-booking.js';
import { atOnce, expect, refusedFields } from './support/client.js';
import { bookingDetails } from './support/people.js';
import { stopClock } from './support/time.js';
import { startWorld, worldFor } from './support/world.js';

const world = await startWorld();
const user = await world.signUp();
after(world.close);

test('a booking is confirmed at the table fare, with one event, and reads back the same', async () => {
  const booking = await user.book({
    plate: 'abc 1234',
    note: '  ',
    quoted_price_myr: '1.00',
    status: 'arrived',
  });
  const { plate, status, quoted_price_myr, note, events } = booking;
  assert.deepEqual(
    [plate, status, quoted_price_myr, note],
    ['ABC1234', 'confirmed', '1850.00', null],
  );
  assert.deepEqual(
    events.map((event) => [event.status, event.actor_id]),
    [['confirmed', user.profile.id]],
  );
  assert.deepEqual(await user.read(booking), booking);
});

test('a plate has one active booking per customer', async () => {
  const first = await user.book({ plate: 'VAB 1' });
  const { error } = await expect(
    user.confirm({ plate: 'vab-1', route_id: 'BKI-KLG' }),
    '409 duplicate_plate',
  );
  assert.equal(error.message, 'This vehicle already has an active shipment');
  assert.deepEqual(error.fields, { plate: error.message });
  await (await world.signUp()).book({ plate: 'VAB 1' });

  await world.clerk.advance(first, 'arrived');
  await expect(user.confirm({ plate: 'VAB 1' }), '409 duplicate_plate');
  await world.clerk.move(first, 'collected');
  await user.cancel(await user.book({ plate: 'VAB 1' }));
  await user.book({ plate: 'VAB 1' });
});

test('a repeated request gets the first booking, whatever has changed since', async (t) => {
  const pass = stopClock(t);
  const customer = await world.signUp();
  const details = bookingDetails({
    dropoff_date: new Date(Date.now() + 2 * DAY).toISOString().slice(0, 10),
  });
  const booking = await customer.book(details);
  async function repeatWith(changes) {
    const answer = await expect(
      customer.confirm({ ...details, ...changes }),
      '409 duplicate_request',
    );
    assert.deepEqual(answer.booking, booking);
  }

  await repeatWith({});
  await repeatWith({ request_id: details.request_id.toUpperCase() });
  await repeatWith({ route_id: 'KLG-BKI', plate: 'NEW 1' });
  await repeatWith({ plate: (await customer.book()).plate });
  await repeatWith({ plate: '!', expected_price_myr: '1.00' });
  await repeatWith({ size_class: null, make: 7, colour: undefined });
  await world.setRouteOpen('KLG-KCH', false);
  await repeatWith({});
  await world.setRouteOpen('KLG-KCH', true);
  pass(3 * DAY);
  await repeatWith({});
  assert.equal((await customer.list()).length, 2);
});

test("a request id belongs to one customer and never shows another's booking", async () => {
  const request_id = randomUUID();
  const [mine, theirs] = [
    await user.book({ request_id }),
    await (await world.signUp()).book({ request_id }),
  ];
  assert.notEqual(mine.id, theirs.id);
});

test('asking about a request id books nothing, and finds only your own booking', async () => {
  const [customer, request_id] = [await world.signUp(), randomUUID()];
  const ask = async (caller) =>
    (await expect(caller.get(`/booking-requests/${request_id}`), 200)).booking;
  assert.equal(await ask(customer), null);
  const booking = await customer.book({ request_id });
  assert.deepEqual(await ask(customer), booking);
  assert.equal(await ask(user), null);
});

test('the drop-off window is counted in Malaysia, with both ends included', async (t) => {
  stopClock(t, '2027-03-09T16:30Z');
  const customer = await world.signUp();
  const refusal = async (dropoff_date) =>
    (await refusedFields(customer.confirm({ dropoff_date }))).dropoff_date;
  assert.equal(await refusal('2027-03-10'), 'The drop-off date must be tomorrow or later');
  assert.equal(await refusal('2027-06-09'), 'The drop-off date must be within 90 days');
  assert.equal(await refusal('2027-04-31'), 'Choose a drop-off date');
  for (const dropoff_date of ['2027-03-11', '2027-06-08']) {
    assert.equal(
      (await customer.read(await customer.book({ dropoff_date }))).dropoff_date,
      dropoff_date,
    );
  }
});

test('every bad field is named at once', async () => {
  const changes = {
    route_id: 'BKI-KCH',
    size_class: 'big_bike',
    make: ' ',
    note: '🚗'.repeat(201),
  };
  assert.deepEqual(Object.keys(await refusedFields(user.confirm(changes))), Object.keys(changes));
  await user.book({ note: '🚗'.repeat(200) });
});

test('a booking code that is taken is replaced', async () => {
  const codes = [(await user.book()).booking_code, 'RR00000001'];
  const session = { user_id: user.profile.id, role: 'customer' };
  const booking = await createBooking(world.db, session, bookingDetails(), {
    newCode: () => codes.shift(),
  });
  assert.equal((await user.read(booking)).booking_code, 'RR00000001');
});

test('a customer may hold 100 active bookings, and a repeat is still answered at the limit', async (t) => {
  const { signUp } = await worldFor(t);
  const [dealer, details] = [await signUp(), bookingDetails()];
  const first = await dealer.book(details);
  await atOnce(99, () => dealer.book());
  assert.match((await expect(dealer.confirm(), '409 too_many_bookings')).error.message, /100/);
  await expect(dealer.confirm(details), '409 duplicate_request');
  await (await signUp()).book();
  await dealer.cancel(first);
  await dealer.book();
});
