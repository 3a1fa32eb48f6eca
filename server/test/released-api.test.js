import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { daysFromToday } from '../../domain/dates.js';
import { worldFor } from './support/world.js';

// Programs written to the docs of earlier releases. They share no shapes or helpers with the server,
// so that they cannot follow a change to them.

const FIELDS =
  `id booking_code user_id route_id vehicle_type size_class plate make model colour note
  dropoff_date quoted_price_myr status cancelled_reason created_at updated_at`.split(/\s+/);
const EVENT_FIELDS = ['id', 'status', 'note', 'actor_id', 'created_at'];
const SAILING_FIELDS = `id route_id vessel departs_on arrives_on state previous_departs_on
  previous_arrives_on`.split(/\s+/);
const missing = (fields, record) => fields.filter((field) => !(field in record));

const callerOf =
  ({ url }) =>
  async (token, path, body, method = body ? 'POST' : 'GET') => {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    return { status: response.status, ...(response.status !== 204 && (await response.json())) };
  };

test('a program written to 0.1.0 works beside sailings, changes and notes', async (t) => {
  const world = await worldFor(t);
  const call = callerOf(world);
  const account = { email: 'old@example.com', password: 'an old program' };
  await call('', '/auth/signup', { ...account, full_name: 'Old Program', phone: '012-345 6789' });
  const [{ token }, { token: staff }] = [
    await call('', '/auth/login', account),
    await call('', '/auth/login', world.staff),
  ];

  const request = (plate, more) => ({
    ...{ request_id: randomUUID(), route_id: 'KLG-KCH', dropoff_date: daysFromToday(1), plate },
    ...{ vehicle_type: 'car', size_class: 'sedan', make: 'Proton', model: 'Saga', colour: 'Red' },
    ...more,
  });
  const first = request('abc-1234', { expected_price_myr: '1850.00', unknown_field: 1 });
  const { status, booking } = await call(token, '/bookings', first);
  assert.deepEqual([status, booking.plate, booking.events.length], [201, 'ABC1234', 1]);
  const repeat = await call(token, '/bookings', first);
  assert.deepEqual(
    [repeat.status, repeat.error.code, repeat.booking],
    [409, 'duplicate_request', booking],
  );
  const taken = 'This vehicle already has an active shipment';
  assert.deepEqual(await call(token, '/bookings', request('ABC 1234')), {
    status: 409,
    error: { code: 'duplicate_plate', message: taken, fields: { plate: taken } },
  });
  const cheap = await call(token, '/bookings', request('ABC 2', { expected_price_myr: '1.00' }));
  assert.deepEqual([cheap.error.code, cheap.price_myr], ['fare_changed', '1850.00']);
  const { booking: second } = await call(token, '/bookings', request('ABC 2'));
  const cancelled = await call(token, `/bookings/${second.id}/cancel`, { reason: 'Sold' });
  assert.equal(cancelled.booking.cancelled_reason, 'Sold');

  // The newer calls are used between the program's own.
  const path = `/bookings/${booking.id}`;
  const move = async (to) =>
    assert.equal((await call(staff, `${path}/events`, { status: to })).status, 201);
  const ship = await world.clerk.addSailing();
  await world.clerk.change(booking, { colour: 'Blue' });
  await move('received_at_port');
  await move('dispatched');
  await world.clerk.change(await world.clerk.read(booking), { sailing_id: ship.id });
  await move('arrived');
  await world.clerk.addNote(booking, 'Bay 4');

  const { booking: now } = await call(staff, path);
  assert.deepEqual(
    now.events.map((event) => event.status),
    ['confirmed', 'received_at_port', 'dispatched', now.status],
  );
  assert.deepEqual(
    [now.revision, now.customer],
    [8, { full_name: 'Old Program', phone: '+60123456789', email: account.email }],
  );
  assert.deepEqual([...missing(FIELDS, now), ...missing(EVENT_FIELDS, now.events[0])], []);
  const late = await call(token, `${path}/cancel`, {});
  assert.deepEqual([late.error.code, late.booking.status], ['invalid_transition', 'arrived']);

  for (const caller of [token, staff]) {
    const page = await call(caller, '/bookings?q=abc&status=&limit=1');
    const last = await call(caller, `/bookings?q=abc&status=&limit=1&cursor=${page.next_cursor}`);
    assert.deepEqual(
      [page.bookings[0].id, last.bookings[0].id, last.next_cursor],
      [second.id, booking.id, null],
    );
    assert.deepEqual(missing(FIELDS, last.bookings[0]), []);
  }
});

test('a program written to 0.2.0 runs a ship with no cut-offs, revisions or real dates', async (t) => {
  const world = await worldFor(t);
  const call = callerOf(world);
  const { token } = await call('', '/auth/login', world.staff);
  const booking = await (await world.signUp()).book({ dropoff_date: daysFromToday(1) });
  const dates = (days) => ({
    departs_on: daysFromToday(days),
    arrives_on: daysFromToday(days + 8),
  });
  const add = async () =>
    (await call(token, '/sailings', { route_id: 'KLG-KCH', vessel: 'MV Lama', ...dates(9) }))
      .sailing;

  const [spare, ship] = [await add(), await add()];
  assert.equal((await call(token, `/sailings/${spare.id}`, undefined, 'DELETE')).status, 204);
  const path = `/sailings/${ship.id}`;
  const { sailing } = await call(token, path, dates(3), 'PATCH');
  assert.deepEqual(
    [missing(SAILING_FIELDS, sailing), sailing.previous_departs_on],
    [[], ship.departs_on],
  );

  const received = await call(token, `/bookings/${booking.id}/events`, {
    status: 'received_at_port',
  });
  assert.equal(received.booking.sailing, null);
  const { yard, aboard } = await call(token, `${path}/vehicles`);
  assert.deepEqual([yard.length, aboard], [1, []]);
  const departure = await call(token, `${path}/depart`, { booking_ids: [yard[0].id] });
  assert.deepEqual(
    [departure.moved, departure.sailing.departs_on],
    [[booking.id], sailing.departs_on],
  );

  const delay = { arrives_on: daysFromToday(15), note: 'Rough seas' };
  for (let times = 0; times < 2; times++) await call(token, path, delay, 'PATCH');
  assert.deepEqual((await call(token, `${path}/arrive`, {})).moved, [booking.id]);
  const { events, updates, revision } = (await call(token, `/bookings/${booking.id}`)).booking;
  assert.deepEqual([events.length, revision], [4, 4 + updates.length]);
  assert.deepEqual(
    updates.filter(({ note }) => note).map(({ kind, changes }) => [kind, changes]),
    [['schedule', { arrives_on: { from: sailing.arrives_on, to: delay.arrives_on } }]],
  );
});
