import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrivalOf } from '../../domain/arrival.js';
import { DAY } from '../db/values.js';
import { expect } from './support/client.js';
import { january, lastNews, leavingOn, worldWithShips } from './support/timetable.js';

const remove = (clerk, { id }, body) => clerk.call('DELETE', `/sailings/${id}`, body);
const dates = ({ sailing, expected_sailing, previous_arrives_on }) => [
  (sailing ?? expected_sailing)?.arrives_on ?? null,
  previous_arrives_on,
];

test('a new booking has its ship, in lists too, and still exactly one entry', async (t) => {
  const { user, clerk, ships, book } = await worldWithShips(t);
  const booking = await book(13);
  assert.deepEqual(
    [booking.expected_sailing, booking.sailing, booking.revision, booking.updates],
    [ships[0], null, 1, []],
  );
  for (const caller of [user, clerk]) {
    assert.deepEqual((await caller.list())[0].expected_sailing, ships[0]);
  }
  assert.equal((await expect(user.cancel(booking), 200)).booking.expected_sailing, null);
});

test("a postponed ship, and then one called off, each tell the new date and the clerk's reason", async (t) => {
  const { user, clerk, ships, book } = await worldWithShips(t);
  const [booking, unaffected] = [await book(10), await book(25)];
  await expect(clerk.changeSailing(ships[0], { ...leavingOn(19), note: 'Monsoon' }), 200);
  assert.deepEqual(lastNews(await user.read(booking)), [
    'Arrival delayed',
    'The sailing was postponed.',
    'Departure: 14 Jan → 19 Jan',
    'Arrival: 22 Jan → 27 Jan',
    'Monsoon',
  ]);

  await expect(remove(clerk, ships[0], { note: 'Engine trouble' }), 204);
  const moved = await user.read(booking);
  assert.deepEqual(lastNews(moved, 'ms'), [
    'Dijangka tiba lewat',
    'Pelayaran dibatalkan.',
    'Kapal: Ship 14 → Ship 21',
    'Berlepas: 19 Jan → 21 Jan',
    'Tiba: 27 Jan → 29 Jan',
    'Engine trouble',
  ]);
  assert.deepEqual([moved.revision, ...dates(moved)], [3, january(29), january(27)]);
  assert.deepEqual(await user.read(unaffected), unaffected);
});

test('with no ship there is no date, until one is added', async (t) => {
  const { user, clerk, ships, book } = await worldWithShips(t);
  const booking = await book(25);
  await expect(remove(clerk, ships[2]), 204);
  const without = await user.read(booking);
  assert.deepEqual(dates(without), [null, january(36)]);
  assert.equal(lastNews(without).at(-1), 'Arrival: 5 Feb → no date yet');

  await clerk.addSailing(leavingOn(30));
  const found = await user.read(booking);
  assert.deepEqual(
    [lastNews(found)[0], ...dates(found)],
    ['Ship assigned', january(38), january(36)],
  );
});

test('a departure tells a car in the yard that it was left behind, and a missed drop-off that it has no ship', async (t) => {
  const { user, ships, book, pass, signIn, staff, ...world } = await worldWithShips(t);
  const [sails, left, missed] = [await book(10), await book(10), await book(10)];
  for (const car of [sails, left]) await world.clerk.move(car, 'received_at_port');
  pass(8 * DAY);
  await expect((await signIn(staff)).depart(ships[0], [sails], 'Deck 4'), 200);

  assert.deepEqual(lastNews(await user.read(sails)), ['Dispatched', 'Deck 4']);
  assert.deepEqual(lastNews(await user.read(left)), [
    'Arrival delayed',
    'The vehicle was left behind when its ship sailed.',
    'Ship: Ship 14 → Ship 21',
    'Departure: 14 Jan → 21 Jan',
    'Arrival: 22 Jan → 29 Jan',
  ]);
  const shipless = await user.read(missed);
  assert.deepEqual(
    [shipless.expected_sailing, shipless.updates[0].cause],
    [null, 'missed_dropoff'],
  );
  const { booking } = await expect(user.change(shipless, { dropoff_date: january(16) }), 200);
  assert.deepEqual(
    [booking.expected_sailing.id, booking.updates.map(({ kind }) => kind)],
    [ships[1].id, ['schedule', 'amended']],
  );
});

test('a car received early gets the next ship in the same notice, and sailing on it is no delay', async (t) => {
  const { user, clerk, ships, book } = await worldWithShips(t);
  const booking = await book(24);
  await clerk.move(booking, 'received_at_port');
  assert.deepEqual(lastNews(await user.read(booking)), [
    'Received at Port',
    'The vehicle came in time for an earlier ship.',
    'Ship: Ship 28 → Ship 14',
    'Departure: 28 Jan → 14 Jan',
    'Arrival: 5 Feb → 22 Jan',
  ]);
  await clerk.depart(ships[0], [booking]);
  assert.deepEqual(lastNews(await user.read(booking)), ['Dispatched']);
});

test('a ship that is late leaving keeps its cars and their date, and records the day that it goes', async (t) => {
  const { user, ships, book, pass, signIn, staff, ...world } = await worldWithShips(t);
  const booking = await book(10);
  await world.clerk.move(booking, 'received_at_port');
  pass(9 * DAY);
  const clerk = await signIn(staff);
  await clerk.addSailing(leavingOn(17));
  const waiting = await user.read(booking);
  assert.deepEqual([waiting.expected_sailing, waiting.updates], [ships[0], []]);
  assert.equal(arrivalOf(waiting).kind, 'late_leaving');

  const real = { booking_ids: [booking.id], ...leavingOn(15) };
  await expect(clerk.post(`/sailings/${ships[0].id}/depart`, real), 200);
  assert.deepEqual(lastNews(await user.read(booking)).slice(2), [
    'Departure: 14 Jan → 15 Jan',
    'Arrival: 22 Jan → 23 Jan',
  ]);
});

test('the earlier date is always one that this customer was given', async (t) => {
  const { user, clerk, ships, book } = await worldWithShips(t);
  await clerk.changeSailing(ships[1], leavingOn(22));
  const [latecomer, moved] = [await book(20), await book(10)];
  assert.deepEqual(dates(latecomer), [january(30), null]);

  await clerk.move(moved, 'received_at_port');
  await clerk.depart(ships[0], [moved]);
  await expect(clerk.change(await clerk.read(moved), { sailing_id: ships[1].id }), 200);
  assert.deepEqual(dates(await user.read(moved)), [january(30), january(22)]);
});

test('a full ship keeps its bookings without a word, and takes the rest when it has room again', async (t) => {
  const { user, clerk, ships, book } = await worldWithShips(t);
  const first = await book(10);
  assert.equal(
    (await expect(clerk.changeSailing(ships[0], { full: true }), 200)).sailing.full,
    true,
  );
  const second = await book(10);
  assert.equal(second.expected_sailing.id, ships[1].id);
  const kept = (await user.list()).find(({ id }) => id === first.id);
  assert.deepEqual([kept.revision, kept.expected_sailing.full], [1, true]);

  await clerk.changeSailing(ships[0], { full: false });
  assert.equal(lastNews(await user.read(second))[1], 'An earlier ship can take the vehicle.');
});
