import { sql } from 'kysely';
import { query } from '../db/query.js';
import { readSailing } from './queries.js';

// A route's timetable decides the ship of every booking on it, so it is locked as a whole. A write
// to a sailing holds it alone, and a write to one booking shares it. See bookings/locks.js.

const hold = query((qb, $, { holdTimetable }) => qb.selectNoFrom(holdTimetable($.id).as('held')));
const raiseRevision = query((qb, $) =>
  qb
    .updateTable('routes')
    .set({ timetable_revision: sql`timetable_revision + 1` })
    .where('id', '=', $.id),
);

/** Keeps everyone else from changing these routes' sailings, and their bookings' ships or statuses. */
export async function lockTimetables(tx, routeIds) {
  for (const id of [...new Set(routeIds)].sort()) {
    await hold(tx, { id });
    await raiseRevision(tx, { id });
  }
}

/** Locks the timetable that a sailing is in, and resolves to the sailing as it then stands. */
export async function lockSailingOrThrow(tx, id) {
  await lockTimetables(tx, [(await readSailing(tx, id)).route_id]);
  return readSailing(tx, id);
}
