import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { kyselyOf } from '../../db/bare.js';
import { addSailing, changeSailing, removeSailing } from '../../shipping/change-sailing.js';
import { expect } from '../support/client.js';
import { sailingDetails } from '../support/people.js';
import { eventually } from '../support/time.js';
import { january, leavingOn, worldWithShips } from '../support/timetable.js';

const waitingForLocks = (db) =>
  sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
    .execute(kyselyOf(db))
    .then(({ rows }) => rows.length);

/** Each edit, and the arrival that it leaves for a vehicle that comes by 10 January. */
const EDITS = {
  added: [(tx, by) => addSailing(tx, by, sailingDetails(leavingOn(12))), 20],
  postponed: [(tx, by, id) => changeSailing(tx, by, id, leavingOn(16)), 24],
  filled: [(tx, by, id) => changeSailing(tx, by, id, { full: true }), 29],
  removed: [(tx, by, id) => removeSailing(tx, by, id, {}), 29],
};

for (const [name, [edit, arrival]] of Object.entries(EDITS)) {
  test(`a booking that is made, changed or received while a ship is being ${name} goes by the result`, async (t) => {
    const { db, clerk, user, ships, book, signUp } = await worldWithShips(t);
    const [changed, received, newcomer] = [await book(25), await book(25), await signUp()];
    const dropoff_date = january(10);

    const { calls } = await db.transaction(async (tx) => {
      await edit(tx, { user_id: null }, ships[0].id);
      const calls = [
        expect(newcomer.confirm({ dropoff_date }), 201),
        expect(user.change(changed, { dropoff_date }), 200),
        expect(clerk.move(received, 'received_at_port'), 201),
      ];
      await eventually(async () => (await waitingForLocks(db)) === calls.length);
      return { calls };
    });
    const bookings = (await Promise.all(calls)).map(({ booking }) => booking);
    for (const { expected_sailing } of bookings)
      assert.equal(expected_sailing.arrives_on, january(arrival));
    assert.equal(bookings[0].revision, 1);
  });
}
