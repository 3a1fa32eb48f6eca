import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { daysFromToday } from '../../domain/dates.js';
import { openDatabase } from '../db/open.js';
import { atOnce, expect, outcome, tally } from './support/client.js';
import { signIn, signUp } from './support/people.js';
import { spawnServe } from './support/processes.js';
import { racing } from './support/race.js';
import { stockedDatabase } from './support/world.js';
import { fillYard } from './support/yard.js';

// Two server processes on one database.

const { env, staff } = await stockedDatabase();
const servers = await atOnce(2, () => spawnServe({ ...env, MAX_ACTIVE_BOOKINGS: '20' }));
const db = await openDatabase(env.DATABASE_URL);
after(() => Promise.all([db.close(), ...servers.map((server) => server.stop())]));

const url = (n) => servers[n % 2].url;
const race = racing(url);
const clerk = await signIn(url(0), staff);
const yardOf = (count) => fillYard(db, clerk.profile.id, count);
const ROUNDS = 8;

test('departs that race each other and single updates give each booking one event', async () => {
  for (let round = 0; round < 3; round++) {
    const cars = await yardOf(24);
    const ships = await atOnce(2, () => clerk.addSailing());
    const [singles, departs] = await Promise.all([
      atOnce(6, (n) => clerk.at(url(n)).move(cars[n * 4], 'dispatched')),
      atOnce(4, (n) =>
        expect(
          clerk.at(url(n)).depart(ships[n % 3 ? 1 : 0], n % 2 ? cars : cars.toReversed()),
          200,
        ),
      ),
    ]);
    const winners = [
      ...singles.filter(({ status }) => status === 201).map(({ body }) => [body.booking.id, null]),
      ...departs.flatMap(({ sailing, moved }) => moved.map((id) => [id, sailing.id])),
    ];
    const now = await Promise.all(cars.map(clerk.read));
    assert.deepEqual(
      winners.sort(),
      now.map(({ id, sailing }) => [id, sailing?.id ?? null]).sort(),
    );
    for (const { events } of now) assert.equal(events.length, 3);
    for (const answer of singles) assert.match(outcome(answer), /^(201|409 invalid_transition)$/);
  }
});

test('arrivals, a delay and notes that race leave every timeline numbered without a gap', async () => {
  const [cars, ship] = [await yardOf(12), await clerk.addSailing()];
  await clerk.depart(ship, cars);
  const request_id = randomUUID();
  await atOnce(2, (n) => {
    const desk = clerk.at(url(n));
    return Promise.all([
      expect(desk.changeSailing(ship, { arrives_on: daysFromToday(20) }), 200),
      ...cars.map((car) => expect(desk.addNote(car, 'Bay 4', request_id), 201)),
      expect(desk.arrive(ship), 200),
    ]);
  });
  const revisions = new Set();
  for (const { events, updates, revision } of await Promise.all(cars.map(clerk.read))) {
    const sequences = [...events, ...updates]
      .map(({ sequence }) => sequence)
      .sort((one, other) => one - other);
    assert.deepEqual(
      sequences,
      Array.from({ length: revision }, (_, n) => n + 1),
    );
    assert.deepEqual([events.length, updates.filter(({ kind }) => kind === 'note').length], [4, 1]);
    revisions.add(revision);
  }
  assert.equal(revisions.size, 1, 'the delay reached some and not others');
});

test('a sailing is not removed from under a car that is being put on it', async () => {
  for (const [n, car] of (await yardOf(ROUNDS)).entries()) {
    const { id } = await clerk.addSailing();
    const answers = await race(
      n,
      (at) => clerk.at(at).call('DELETE', `/sailings/${id}`),
      (at) =>
        clerk.at(at).post(`/bookings/${car.id}/events`, { status: 'dispatched', sailing_id: id }),
    );
    const { sailing } = await clerk.read(car);
    assert.deepEqual(
      answers.map(outcome),
      sailing ? ['409 invalid_transition', '201'] : ['204', '422 invalid'],
    );
  }
});

test('a change that races a staff update comes before it, or is refused', async () => {
  const user = await signUp(url(0));
  for (let n = 0; n < ROUNDS; n++) {
    const booking = await user.book();
    const answers = await race(
      n,
      (at) => user.at(at).change(booking, { colour: 'Blue' }),
      (at) => clerk.at(at).move(booking, 'received_at_port'),
    );
    const { colour, events, updates } = await user.read(booking);
    const changes = updates.filter(({ kind }) => kind === 'amended');
    assert.deepEqual(
      [...answers.map(outcome), events[1].sequence, changes.length],
      colour === 'Blue' ? ['200', '201', 3, 1] : ['409 invalid_transition', '201', 2, 0],
    );
  }
});

test('of two changes that race, one is made and the other is shown it', async () => {
  const user = await signUp(url(0));
  for (let n = 0; n < ROUNDS; n++) {
    const booking = await user.book();
    const answers = await race(
      n,
      (at) => user.at(at).change(booking, { colour: 'Blue' }),
      (at) => clerk.at(at).change(booking, { colour: 'Black' }),
    );
    const { colour, revision } = await user.read(booking);
    assert.deepEqual(
      answers.map(outcome),
      colour === 'Blue' ? ['200', '409 stale'] : ['409 stale', '200'],
    );
    for (const { body } of answers) assert.equal(body.booking.colour, colour);
    assert.equal(revision, 2);
  }
});

test('a plate goes to one of the changes and the booking that race for it', async () => {
  for (let n = 0; n < ROUNDS; n++) {
    const user = await signUp(url(n));
    const [first, second] = await atOnce(2, () => user.book());
    const tries = [
      (at) => user.at(at).change(first, { plate: 'RACE 1' }),
      (at) => clerk.at(at).change(second, { plate: 'RACE 1' }),
      (at) => user.at(at).confirm({ plate: 'RACE 1' }),
    ];
    const answers = await atOnce(3, (each) => tries[(each + n) % 3](url(each)));
    assert.equal(tally(answers)['409 duplicate_plate'], 2);
    assert.equal((await user.list('q=RACE1')).length, 1);
  }
});

test('confirms that race stop exactly at the limit of active bookings', async () => {
  const user = await signUp(url(0));
  const answers = await atOnce(40, (n) => user.at(url(n)).confirm());
  assert.deepEqual(tally(answers), { 201: 20, '409 too_many_bookings': 20 });
});
