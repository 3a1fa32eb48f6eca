import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadTimetable } from '../timetable/load.js';
import { expect } from './support/client.js';
import { january, leavingOn, worldWithShips } from './support/timetable.js';

test('a file from before a postponement adds no second ship, unless it lists both days', async (t) => {
  const { db, clerk, ships, user, book } = await worldWithShips(t);
  const [{ route_id, vessel }] = ships;
  const row = (day) => [route_id, vessel, january(day), january(day + 8)].join();
  const load = (...days) =>
    loadTimetable(db, ['route,vessel,departs,arrives', ...days.map(row)].join('\n'), {});
  const booking = await book(10);
  const arrival = async () => (await user.read(booking)).expected_sailing.arrives_on;
  await expect(clerk.changeSailing(ships[0], leavingOn(16)), 200);

  const { steps } = await load(14);
  assert.equal(steps[0].leftOut, 'its departure has been changed to 2027-01-16');
  assert.equal(await arrival(), january(24));

  await load(14, 16);
  assert.equal(await arrival(), january(22));
});
