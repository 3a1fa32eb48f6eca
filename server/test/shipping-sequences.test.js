import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { daysFromToday } from '../../domain/dates.js';
import { atOnce, expect } from './support/client.js';
import { startWorld } from './support/world.js';

// As in sequences.test.js, for sailings, changes and notes. Any call may be sent twice, as after a
// lost reply, and the model takes no notice of that.

const world = await startWorld();
const { clerk } = world;
after(world.close);

const FLOW = ['confirmed', 'received_at_port', 'dispatched', 'arrived', 'collected'];
const ROUTES = ['KLG-KCH', 'KLG-KCH', 'KLG-BKI'];
const statusOf = ({ timeline }) => timeline.findLast((entry) => FLOW.includes(entry));
const isAtSeaOn = (ship) => (car) => car.ship === ship && statusOf(car) === 'dispatched';
const ids = (cars) => cars.map(({ id }) => id).sort();
const seen = new Set();

/** Resolves to the first answer's body. */
async function check({ action, twice }, send, outcome) {
  seen.add(`${action} ${outcome}`);
  const body = await expect(send(), outcome);
  if (twice) await expect(send(), outcome);
  return body;
}

function change(step, caller, changes, { isSame, isOpen, refusal }) {
  const { car, stale } = step;
  const revision = car.timeline.length - Number(stale);
  const send = () => caller.change({ id: car.id, revision }, changes);
  const outcome = isSame
    ? 200
    : !isOpen
      ? '409 invalid_transition'
      : stale
        ? '409 stale'
        : refusal || 200;
  const isMade = outcome === 200 && !isSame;
  if (isMade) car.timeline.push('amended');
  return check(step, send, outcome).then(() => isMade);
}

const ACTIONS = {
  async advance({ car }) {
    const next = FLOW[FLOW.indexOf(statusOf(car)) + 1];
    if (!next) return;
    await expect(clerk.move(car, next), 201);
    car.timeline.push(next);
  },

  async depart(step) {
    const { ship, some } = step;
    const send = () => clerk.depart(ship, some);
    if (ship.state === 'arrived') return check(step, send, '409 invalid_transition');
    const boarding = some.filter(
      (car) => car.route_id === ship.route_id && statusOf(car) === 'received_at_port',
    );
    assert.deepEqual((await check(step, send, 200)).moved.sort(), ids(boarding));
    for (const car of boarding)
      Object.assign(car, { ship }).timeline.push('dispatched', 'schedule');
    if (some.length === 0 || some.some((car) => car.ship === ship)) ship.state = 'departed';
  },

  async arrive(step, { cars }) {
    const { ship } = step;
    const send = () => clerk.arrive(ship);
    if (ship.state === 'planned') return check(step, send, '409 invalid_transition');
    const aboard = cars.filter(isAtSeaOn(ship));
    assert.deepEqual((await check(step, send, 200)).moved.sort(), ids(aboard));
    for (const car of aboard) car.timeline.push('arrived');
    ship.state = 'arrived';
  },

  async delay(step, { cars }) {
    const { ship, days } = step;
    const arrives_on = daysFromToday(days);
    await check(step, () => clerk.changeSailing(ship, { arrives_on }), 200);
    if (arrives_on === ship.arrives_on) return;
    for (const car of cars.filter(isAtSeaOn(ship))) car.timeline.push('schedule');
    ship.arrives_on = arrives_on;
  },

  async note(step) {
    const request_id = randomUUID();
    await check(step, () => clerk.addNote(step.car, 'A note', request_id), 201);
    step.car.timeline.push('note');
  },

  async replate(step, { cars, user }) {
    const { car, plate, byStaff } = step;
    const isTaken = cars.some((each) => each.plate === plate && statusOf(each) !== 'collected');
    const isMade = await change(
      step,
      byStaff ? clerk : user,
      { plate },
      {
        isSame: plate === car.plate,
        isOpen: FLOW.slice(0, byStaff ? 2 : 1).includes(statusOf(car)),
        refusal: isTaken && '409 duplicate_plate',
      },
    );
    if (isMade) car.plate = plate;
  },

  async transfer(step) {
    const { car, ship } = step;
    const isMade = await change(
      step,
      clerk,
      { sailing_id: ship.id },
      {
        isSame: ship === car.ship,
        isOpen: statusOf(car) === 'dispatched',
        refusal: (ship.route_id !== car.route_id || ship.state === 'arrived') && '422 invalid',
      },
    );
    if (isMade) car.ship = ship;
  },
};

async function assertAgrees(user, car) {
  const { status, plate, sailing, revision, events, updates } = await user.read(car);
  const timeline = [];
  for (const entry of [...events, ...updates])
    timeline[entry.sequence - 1] = entry.status ?? entry.kind;
  assert.deepEqual(
    [status, plate, timeline, revision, events.length + updates.length],
    [statusOf(car), car.plate, car.timeline, car.timeline.length, car.timeline.length],
  );
  const shown = (ship) => [ship?.id, ship?.state, ship?.arrives_on];
  assert.deepEqual(shown(sailing), shown(car.ship));
}

const WEIGHTS = { advance: 5, depart: 2, arrive: 1, delay: 2, note: 1, replate: 3, transfer: 3 };
const anyStep = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  car: fc.nat(4),
  ship: fc.nat(2),
  some: fc.subarray([0, 1, 2, 3, 4]),
  plate: fc.constantFrom('A0', 'A1', 'B1', 'B2'),
  days: fc.integer({ min: 11, max: 13 }),
  byStaff: fc.boolean(),
  stale: fc.constantFrom(false, false, false, true),
  twice: fc.boolean(),
});

test('random sequences of sailings, changes and retries keep every rule', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 20, maxLength: 50, size: 'max' }),
    async (steps) => {
      const user = await world.signUp();
      const ships = await atOnce(3, (n) => clerk.addSailing({ route_id: ROUTES[n] }));
      // So no car has a date until it sails. The simulation of the ports covers those that wait.
      for (const ship of ships) await expect(clerk.changeSailing(ship, { full: true }), 200);
      const cars = await atOnce(5, (n) => user.book({ plate: `A${n}`, route_id: ROUTES[n % 3] }));
      for (const car of cars) car.timeline = ['confirmed'];
      for (const { car, ship, some, ...step } of steps) {
        const chosen = { car: cars[car], ship: ships[ship], some: some.map((n) => cars[n]) };
        await ACTIONS[step.action]({ ...step, ...chosen }, { user, cars });
      }
      for (const car of cars) await assertAgrees(user, car);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 20 });
  assert.equal(seen.size, 14, `the runs met only ${[...seen]}`);
});
