import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { atOnce, expect } from './support/client.js';
import { startWorld } from './support/world.js';

// Random runs of actions, checked against a model that is written from the rules and shares no
// code with the server.

const world = await startWorld();
const { clerk } = world;
after(world.close);

const FLOW = ['confirmed', 'received_at_port', 'dispatched', 'arrived', 'collected'];
const statusOf = (booking) => booking.timeline.at(-1);
const isUnderWay = (booking) => FLOW.slice(0, 4).includes(statusOf(booking));
const mayMove = (from, to) =>
  to === 'cancelled'
    ? from === 'confirmed'
    : from !== 'cancelled' && FLOW[FLOW.indexOf(from) + 1] === to;
const newCustomer = async () => ({ api: await world.signUp(), bookings: [] });
const seen = new Set();

async function check(answering, outcome) {
  seen.add(String(outcome));
  return expect(answering, outcome);
}

const ACTIONS = {
  async book({ api, bookings }, { plate, request, price }, model) {
    const request_id = model.requestIds[request];
    const answering = api.confirm({ plate, request_id, expected_price_myr: price });
    const original = bookings.find((each) => each.request_id === request_id);
    if (original) {
      assert.equal((await check(answering, '409 duplicate_request')).booking.id, original.id);
    } else if (bookings.some((each) => each.plate === plate && isUnderWay(each))) {
      await check(answering, '409 duplicate_plate');
    } else if (!model.fare) {
      await check(answering, '422 no_fare');
    } else if (price && price !== model.fare) {
      await check(answering, '409 fare_changed');
    } else {
      const { id } = (await check(answering, 201)).booking;
      bookings.unshift({ id, request_id, plate, price: model.fare, timeline: ['confirmed'] });
    }
  },

  async cancel(customer, { nth }, model) {
    const booking = model.nthBooking(nth);
    if (!booking) return;
    const answering = customer.api.cancel(booking);
    if (!customer.bookings.includes(booking)) return check(answering, '404 not_found');
    if (statusOf(booking) !== 'confirmed') return check(answering, '409 invalid_transition');
    await check(answering, 200);
    booking.timeline.push('cancelled');
  },

  async move(customer, { nth, status }, model) {
    const booking = model.nthBooking(nth);
    if (!booking) return;
    const to = status ?? FLOW[booking.timeline.length % FLOW.length];
    const allowed = mayMove(statusOf(booking), to);
    await check(clerk.move(booking, to), allowed ? 201 : '409 invalid_transition');
    if (allowed) booking.timeline.push(to);
  },

  async changeFare(customer, { price }, model) {
    model.fare = price;
    await (price ? world.setFare : world.unsetFare)('KLG-KCH', 'sedan', price);
  },

  async leave(customer) {
    const { body } = await customer.api.post('/deletion-requests');
    const waits = customer.bookings.some(isUnderWay);
    assert.equal(body.deletion_request.has_active_shipment, waits);
    await check(clerk.complete(body.deletion_request), waits ? '409 active_shipment' : 200);
    if (waits) return;
    await check(customer.api.get('/me'), '401 unauthenticated');
    for (const { id } of customer.bookings)
      await check(clerk.get(`/bookings/${id}`), '404 not_found');
    Object.assign(customer, await newCustomer());
  },
};

async function assertAgrees({ api, bookings }) {
  const ids = (list) => list.map(({ id }) => id);
  assert.deepEqual(ids(await api.list('status=active')), ids(bookings.filter(isUnderWay)));
  assert.deepEqual(
    ids(await api.list('status=past')),
    ids(bookings.filter((each) => !isUnderWay(each))),
  );
  for (const booking of bookings) {
    const { status, events, quoted_price_myr } = await api.read(booking);
    assert.deepEqual(
      [status, events.map((event) => event.status), quoted_price_myr],
      [statusOf(booking), booking.timeline, booking.price],
    );
  }
}

const WEIGHTS = { book: 6, move: 8, cancel: 3, changeFare: 1, leave: 1 };
const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  who: fc.nat(1),
  nth: fc.nat(20),
  plate: fc.constantFrom('A1', 'B2', 'C3'),
  request: fc.nat(7),
  price: fc.constantFrom('1850.00', '1900.50', undefined),
  status: fc.oneof(fc.constant(undefined), fc.constantFrom(...FLOW, 'cancelled')),
});

test('random sequences of actions keep every rule', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const customers = await atOnce(2, newCustomer);
      const model = {
        requestIds: Array.from({ length: 8 }, () => randomUUID()),
        nthBooking(nth) {
          const all = customers.flatMap(({ bookings }) => bookings);
          return all[nth % all.length];
        },
      };
      await ACTIONS.changeFare(null, { price: '1850.00' }, model);
      for (const each of steps) await ACTIONS[each.action](customers[each.who], each, model);
      for (const customer of customers) await assertAgrees(customer);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 25 });
  assert.equal(seen.size, 10, `the runs met only ${[...seen]}`);
});
