import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysFromToday, today } from '../../domain/dates.js';
import { OperatorError } from '../operator-error.js';
import { undoMove } from '../repairs/undo-move.js';
import { undoStatus } from '../repairs/undo-status.js';
import { atOnce, expect } from './support/client.js';
import { startWorld } from './support/world.js';

// As in sequences.test.js, for slips and their repair. A car's `steps` are the statuses that stand,
// and a ship's `moves` hold the dates from before each.

const FLOW = ['confirmed', 'received_at_port', 'dispatched', 'arrived', 'collected'];
const STATES = ['planned', 'departed', 'arrived'];
const statusOf = (car) => car.steps.at(-1).status;
const isActive = (car) => FLOW.slice(0, 4).includes(statusOf(car));
const datesOf = ({ departs_on, arrives_on }) => ({ departs_on, arrives_on });
const seen = new Set();
let clock = 0;

/** A ship's move is told from its vehicles' own by the time, so no two may share a millisecond. */
function nextMillisecond() {
  for (const now = Date.now(); Date.now() === now;);
}

function step(car, status, more) {
  car.steps.push({ status, at: ++clock, ...more });
  car.wasUndone = false;
}

function strike(car) {
  if (car.steps.pop().status === 'dispatched') car.ship = undefined;
  car.wasUndone = true;
  car.corrections++;
}

/** Runs a command, which must be refused exactly if there is a `refusal`. */
async function command(db, name, refusal, work) {
  seen.add(`${name} ${refusal || 'done'}`);
  await (refusal ? assert.rejects(db.transaction(work), OperatorError) : db.transaction(work));
  return !refusal;
}

const ACTIONS = {
  async advance({ car, ship, flag }, { clerk }) {
    const status = isActive(car) && FLOW[FLOW.indexOf(statusOf(car)) + 1];
    if (!status) return;
    const boards = status === 'dispatched' && flag && ship.moves.length < 2;
    const body = { status, sailing_id: boards ? ship.id : null, note: `Note ${clock}` };
    await expect(clerk.post(`/bookings/${car.id}/events`, body), 201);
    if (boards) car.ship = ship;
    step(car, status);
  },

  async cancel({ car, flag }, { clerk, user }) {
    if (statusOf(car) !== 'confirmed') return;
    await expect((flag ? user : clerk).cancel(car, `Reason ${clock}`), 200);
    step(car, 'cancelled', { isOwn: flag });
  },

  async rebook({ car }, { cars, book }) {
    if (!cars.some((each) => each.plate === car.plate && isActive(each))) await book(car.plate);
  },

  async move({ ship, flag }, { clerk, cars }) {
    if (ship.moves.length === 2) return;
    const leaves = ship.moves.length === 0;
    const moving = cars.filter((car) =>
      leaves
        ? statusOf(car) === 'received_at_port'
        : statusOf(car) === 'dispatched' && car.ship === ship,
    );
    const real = flag && leaves && { departs_on: today(), arrives_on: daysFromToday(7) };
    const body = { booking_ids: moving.map(({ id }) => id), ...real };
    await expect(clerk.post(`/sailings/${ship.id}/${leaves ? 'depart' : 'arrive'}`, body), 200);
    ship.moves.push({ at: ++clock, dates: datesOf(ship) });
    Object.assign(ship, real, { wasUndone: false });
    for (const car of moving) step(Object.assign(car, { ship }), leaves ? 'dispatched' : 'arrived');
  },

  async change({ ship, flag, days }, { clerk }) {
    const arrives_on = daysFromToday(days);
    await expect(clerk.changeSailing(ship, { arrives_on, full: flag }), 200);
    ship.arrives_on = arrives_on;
  },

  async withdraw({ car }, { clerk, withdrawn }) {
    const { sequence, note } = (await clerk.read(car)).events.at(-1);
    const isOwn = car.steps.length === 1 || car.steps.at(-1).isOwn;
    seen.add(`withdraw ${isOwn ? 'own' : note ? 'done' : 'nothing'}`);
    const answer = clerk.call('DELETE', `/bookings/${car.id}/notes/${sequence}`);
    await expect(answer, isOwn ? '403 forbidden' : 200);
    if (note && !isOwn) withdrawn.push(JSON.stringify(note));
  },

  async undo({ car, flag }, { db, cars }) {
    const isTaken = cars.some((each) => each !== car && each.plate === car.plate && isActive(each));
    const refusal =
      (car.steps.length === 1 && 'first') ||
      (car.steps.at(-1).isOwn && 'own') ||
      (car.wasUndone && !flag && 'again') ||
      (isTaken && 'plate');
    const options = { reason: 'A slip', status: flag ? statusOf(car) : undefined };
    if (await command(db, 'undo', refusal, (tx) => undoStatus(tx, car, options))) strike(car);
  },

  async undoMove({ ship, flag }, { db, cars }) {
    const [last, status] = [ship.moves.at(-1), FLOW[ship.moves.length + 1]];
    const moved = cars.filter(
      (car) =>
        car.ship === ship && car.steps.some((each) => each.status === status && each.at > last?.at),
    );
    const refusal =
      (!last && 'planned') ||
      (ship.wasUndone && !flag && 'again') ||
      (moved.some((car) => statusOf(car) !== status) && 'gone on');
    const move = flag ? ['departure', 'arrival'][ship.moves.length - 1] : undefined;
    const work = (tx) => undoMove(tx, ship.id, { reason: 'A slip', move });
    if (!(await command(db, 'undoMove', refusal, work))) return;
    Object.assign(ship, ship.moves.pop().dates, { wasUndone: true });
    moved.forEach(strike);
  },
};

async function assertCarAgrees(car, { user, withdrawn }) {
  const booking = await user.read(car);
  const { status, events, updates, revision, sailing, expected_sailing } = booking;
  assert.deepEqual(
    [status, events.map((event) => event.status), sailing?.id],
    [statusOf(car), car.steps.map((each) => each.status), car.ship?.id],
  );
  assert.equal(updates.filter(({ kind }) => kind === 'undone').length, car.corrections);
  assert.equal(revision, events.length + updates.length + car.corrections);
  assert.equal(booking.cancelled_reason, status === 'cancelled' ? events.at(-1).note : null);
  for (const note of withdrawn) assert.ok(!JSON.stringify(booking).includes(note));
  assert.equal(expected_sailing?.state ?? 'planned', 'planned');

  let told = car.expected_sailing?.arrives_on ?? null;
  for (const { from, to } of updates.flatMap(({ changes }) => changes.arrives_on ?? [])) {
    assert.equal(from, told);
    told = to;
  }
  if (FLOW.slice(0, 3).includes(status)) {
    assert.equal((sailing ?? expected_sailing)?.arrives_on ?? null, told);
  }
}

async function assertAgrees(model) {
  const { clerk, cars, ships } = model;
  await Promise.all(cars.map((car) => assertCarAgrees(car, model)));
  const count = (status) => cars.filter((car) => statusOf(car) === status).length;
  const counts = async (port) => (await expect(clerk.get(`/desk?port=${port}`), 200)).counts;
  assert.deepEqual(
    [(await counts('KLG')).in_yard, (await counts('KCH')).to_collect],
    [count('received_at_port'), count('arrived')],
  );
  for (const ship of ships) {
    const { sailing } = await expect(clerk.get(`/sailings/${ship.id}/vehicles`), 200);
    assert.deepEqual([sailing.state, datesOf(sailing)], [STATES[ship.moves.length], datesOf(ship)]);
    const manifest = await expect(clerk.get(`/sailings/${ship.id}/manifest`), 200);
    assert.deepEqual(
      [...(manifest.match(/RR\w{8}/g) ?? [])].sort(),
      cars.flatMap((car) => (car.ship === ship ? car.booking_code : [])).sort(),
    );
  }
}

const WEIGHTS = {
  advance: 8,
  undo: 5,
  move: 3,
  undoMove: 4,
  cancel: 2,
  rebook: 3,
  change: 2,
  withdraw: 2,
};
const anyStep = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  car: fc.nat(11),
  ship: fc.nat(1),
  days: fc.integer({ min: 12, max: 14 }),
  flag: fc.boolean(),
  twice: fc.boolean(),
});

async function play(world, steps) {
  const user = await world.signUp();
  const ships = await atOnce(2, async (n) => ({
    ...(await world.clerk.addSailing({ departs_on: daysFromToday(3 + n) })),
    moves: [],
  }));
  const cars = [];
  async function book(plate) {
    const booking = await user.book({ plate, dropoff_date: daysFromToday(1) });
    cars.push({ ...booking, steps: [{ status: 'confirmed' }], corrections: 0 });
  }
  for (const plate of ['A1', 'B2', 'C3']) await book(plate);
  const model = { ...world, user, ships, cars, book, withdrawn: [] };
  for (const { action, car, ship, twice, ...rest } of steps) {
    nextMillisecond();
    const chosen = { ...rest, car: cars[car % cars.length], ship: ships[ship] };
    await ACTIONS[action](chosen, model);
    if (!action.startsWith('undo')) continue;
    if (twice) await ACTIONS[action]({ ...chosen, flag: false }, model);
    await assertAgrees(model);
  }
  await assertAgrees(model);
}

test('after any undo, the statuses, dates, counts and manifests are right', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 30, maxLength: 60, size: 'max' }),
    async (steps) => {
      const world = await startWorld();
      await play(world, steps).finally(world.close);
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 8 });
  assert.equal(seen.size, 12, `the runs met only ${[...seen]}`);
});
