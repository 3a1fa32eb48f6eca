import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isOpenOn, WEEKDAYS } from '../closed-days.js';
import { addDays } from '../dates.js';
import { expectedSailing } from '../expected-sailing.js';
import { shipChoice } from '../ship-choice.js';

// Today is Wednesday 6 January 2027.
const january = (day) => addDays('2026-12-31', day);
const today = january(6);
const window = { earliest: january(7), latest: addDays(today, 90) };
const route_id = 'KLG-KCH';
const ship = (leaves, more) => ({
  id: `ship-${leaves}`,
  route_id,
  state: 'planned',
  departs_on: january(leaves),
  cutoff_on: january(leaves - 2),
  ...more,
});
const TUESDAYS = [12, 19, 26, 33, 40].map((leaves) => ship(leaves));

const choiceOn = (day, more) =>
  shipChoice({
    sailings: TUESDAYS,
    closed: ['Sat', 'Sun'],
    trip: { route_id, dropoff_date: january(day) },
    today,
    window,
    ...more,
  });
const idsOf = ({ ships }) => ships.map(({ sailing }) => sailing.id);

test("a ship's last drop-off day is open, and picking the trip's own ship keeps the date", () => {
  const { ships, chosen } = choiceOn(7);
  assert.equal(chosen.id, 'ship-12');
  assert.deepEqual(
    ships.map(({ lastDay, date }) => [lastDay, date]),
    [
      [january(8), january(7)],
      [january(15), january(15)],
      [january(22), january(22)],
    ],
  );
});

test('a ship beyond the three is shown when the date gives it', () => {
  assert.deepEqual(idsOf(choiceOn(35)), ['ship-12', 'ship-19', 'ship-26', 'ship-40']);
});

test('a ship that is full, or has no open day left, is not offered', () => {
  const sailings = [ship(12), ship(19, { full: true }), ship(26), ship(33), ship(40)];
  const choice = choiceOn(11, { sailings, closed: ['Thu', 'Fri', 'Sat', 'Sun'] });
  assert.deepEqual(idsOf(choice), ['ship-26', 'ship-33', 'ship-40']);
  assert.deepEqual(choice.full, [sailings[1]]);
});

test('a booking keeps its own ship when that is full or late, whatever the timetable says', () => {
  const full = ship(19, { full: true });
  const booking = { dropoff_date: january(13), expected_sailing: full };
  assert.equal(choiceOn(14, { booking }).chosen, full);
  const away = choiceOn(20, { booking });
  assert.equal(away.ships.find(({ sailing }) => sailing === full).date, january(13));

  const late = ship(5);
  const overdue = choiceOn(3, { booking: { dropoff_date: january(3), expected_sailing: late } });
  assert.equal(overdue.chosen, late);
  assert.deepEqual(overdue.ships[0], { sailing: late, date: undefined, lastDay: undefined });
});

test('the first three ships that any open day gives are offered, each with such a day', () => {
  const sailing = fc.tuple(fc.integer({ min: 1, max: 110 }), fc.nat(12), fc.boolean());
  const shut = fc.subarray([...WEEKDAYS, january(8), january(15)], { maxLength: 6 });
  const bookable = Array.from({ length: 90 }, (_, day) => addDays(window.earliest, day));
  function holds(rows, closed) {
    const sailings = rows.map(([leaves, before, full], index) =>
      ship(leaves, { id: `${index}`, cutoff_on: january(leaves - before), full }),
    );
    const shipOn = (dropoff_date) => expectedSailing(sailings, { route_id, dropoff_date }, today);
    const openDays = bookable.filter((day) => isOpenOn(closed, day));
    const reachable = [...new Set(openDays.map(shipOn))].filter(Boolean);
    const { ships } = choiceOn(0, { sailings, closed });
    assert.deepEqual(
      ships.map((each) => each.sailing),
      reachable.slice(0, 3),
    );
    for (const each of ships) {
      assert.ok(openDays.includes(each.date) && each.date <= each.lastDay);
      assert.equal(shipOn(each.date), each.sailing);
    }
  }
  fc.assert(fc.property(fc.array(sailing, { maxLength: 12 }), shut, holds), { seed: 19 });
});
