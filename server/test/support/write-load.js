import assert from 'node:assert/strict';
import { STAGES } from '../../../domain/status.js';
import { atOnce, expect } from './client.js';
import { rowsOf } from './databases.js';

const WRITERS = 8;
const ROUNDS_AT_MOST = 5000;

/**
 * Books and moves shipments until `stop()`, or a failure that matches `ending`. Every success is
 * pushed to `acknowledged`.
 */
export function startWriteLoad(customer, clerk, acknowledged, ending = /fetch failed|terminated/) {
  let stopped = false;
  async function write() {
    for (let round = 0; round < ROUNDS_AT_MOST && !stopped; round++) {
      const booking = await customer.book();
      acknowledged.push(booking);
      if (round % 3 === 1) acknowledged.push((await expect(customer.cancel(booking), 200)).booking);
      for (const status of round % 3 === 2 ? STAGES.slice(1) : []) {
        acknowledged.push((await expect(clerk.move(booking, status), 201)).booking);
      }
    }
  }
  const writers = atOnce(WRITERS, () =>
    write().catch((error) => assert.match(error.message, ending)),
  );
  return {
    stop() {
      stopped = true;
      return writers;
    },
  };
}

/** Nothing acknowledged is missing, and each booking's status is that of its last event. */
export async function assertIntact(db, acknowledged) {
  const timelines = new Map(
    (await rowsOf(db, 'bookings')).map((row) => [row.id, { row, entries: [] }]),
  );
  for (const table of ['status_events', 'booking_updates']) {
    for (const entry of await rowsOf(db, table)) {
      timelines.get(entry.booking_id).entries[entry.sequence - 1] = entry;
    }
  }
  for (const { row, entries } of timelines.values()) {
    const expected =
      row.status === 'cancelled'
        ? [STAGES[0], row.status]
        : STAGES.slice(0, STAGES.indexOf(row.status) + 1);
    assert.deepEqual(
      Array.from(entries)
        .filter((entry) => !entry?.kind)
        .map((event) => event?.status),
      expected,
    );
  }
  for (const { id, booking_code, events } of acknowledged) {
    assert.equal(timelines.get(id)?.row.booking_code, booking_code, 'a booking was lost');
    assert.equal(
      timelines.get(id).entries[events.at(-1).sequence - 1]?.id,
      events.at(-1).id,
      'an event was lost',
    );
  }
}
