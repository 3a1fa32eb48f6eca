import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { lockUser } from '../../accounts/users.js';
import { lockBookings } from '../../bookings/locks.js';
import { kyselyOf } from '../../db/bare.js';
import { deleteCustomer } from '../../deletion/complete.js';
import { expect } from '../support/client.js';
import { rowsOf } from '../support/databases.js';
import { eventually } from '../support/time.js';
import { worldFor } from '../support/world.js';

const waitingForLock = sql`select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

for (const [other, carryOn] of [
  ['a change to a booking', (tx, booking) => lockBookings(tx, [booking.id])],
  ['"customers delete"', (tx, booking) => deleteCustomer(tx, booking.user_id)],
]) {
  test(`a deletion waits for ${other} that holds the customer, and neither deadlocks`, async (t) => {
    const { db, clerk, signUp } = await worldFor(t);
    const user = await signUp();
    const booking = await user.book();
    await user.cancel(booking);
    const request = await user.askForDeletion();

    let completing;
    await db.transaction(async (tx) => {
      await lockUser(tx, user.profile);
      completing = clerk.complete(request);
      await eventually(async () => (await waitingForLock.execute(kyselyOf(db))).rows.length > 0);
      await carryOn(tx, booking);
    });
    assert.equal((await expect(completing, 200)).deletion_request.state, 'done');
    assert.deepEqual(await rowsOf(db, 'bookings'), []);
  });
}
