import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closedDays, isOpenOn, nearestOpenDay, openByDefault } from '../closed-days.js';

// 9 January 2027 is a Saturday.
const january = (day) => `2027-01-${String(day).padStart(2, '0')}`;
const WEEKEND = ['Sat', 'Sun'];
const days = (first, last) => ({ earliest: january(first), latest: january(last) });

test('a port is shut on its weekdays and its dates', () => {
  const open = [8, 9, 10, 11, 12].map((day) => isOpenOn([...WEEKEND, january(11)], january(day)));
  assert.deepEqual(open, [true, false, false, false, true]);
});

test("a route goes by its drop-off port's days, and no route by those of every port", () => {
  const ports = { KLG: { closed: WEEKEND }, KCH: { closed: ['Sun'] }, BKI: { closed: WEEKEND } };
  assert.deepEqual(closedDays({ ports }, 'KLG-KCH'), WEEKEND);
  assert.deepEqual(closedDays({ ports }, 'KCH-KLG'), ['Sun']);
  assert.deepEqual(closedDays({ ports }, null), ['Sun']);
  assert.deepEqual(closedDays(null, 'KLG-KCH'), []);
});

test('the nearest open day can be booked, and is the earlier of two', () => {
  const nearest = (closed, day, window) => nearestOpenDay(closed, january(day), window);
  assert.equal(nearest(WEEKEND, 9, days(7, 31)), january(8));
  assert.equal(nearest(WEEKEND, 10, days(7, 31)), january(11));
  assert.equal(nearest(['Sun'], 10, days(7, 31)), january(9));
  assert.equal(nearest(WEEKEND, 9, days(9, 31)), january(11));
  assert.equal(nearest(WEEKEND, 31, days(7, 31)), january(29));
  assert.equal(nearest(WEEKEND, 9, days(9, 10)), undefined);
});

test('a default moves off a closed day, but one that has lapsed stays to be refused', () => {
  assert.equal(openByDefault(WEEKEND, january(9), days(9, 31)), january(11));
  assert.equal(openByDefault(WEEKEND, january(9), days(10, 31)), january(9));
  assert.equal(openByDefault(WEEKEND, '', days(10, 31)), '');
});
