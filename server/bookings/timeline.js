import { sql } from 'kysely';
import { query, queryOne } from '../db/query.js';
import { instant } from '../db/values.js';
import { queueEntries } from './mail-queue.js';

// Every event and update is written here, for one booking or a whole ship at a time. An entry takes
// its sequence from the booking's revision, so the caller must hold the bookings (see locks.js).

const advance = (qb, $, { idIn }) =>
  qb
    .updateTable('bookings')
    .set({ revision: sql`revision + 1`, updated_at: $.now })
    .where(idIn('id', $.ids));

const advanceRevision = query(advance);
const advanceStatus = query((qb, $, dialect) =>
  advance(qb, $, dialect).set({
    status: $.status,
    cancelled_reason: $.cancelled_reason,
    sailing_id: sql`coalesce(${$.sailing_id}, sailing_id)`,
  }),
);

/** Gives each booking an entry at its revision, with columns `copied` from it and others `given`. */
const entriesIn =
  (table, { copied = [], given }) =>
  (qb, $, { idIn, randomId }) =>
    qb
      .insertInto(table)
      .columns(['booking_id', 'sequence', 'created_at', ...copied, 'id', ...given])
      .expression((rows) =>
        rows
          .selectFrom('bookings')
          .select(['id', 'revision', 'updated_at', ...copied, randomId.as('entry_id')])
          .select(given.map((name) => $[name].as(`entry_${name}`)))
          .where(idIn('id', $.ids)),
      );

const firstEvent = entriesIn('status_events', { copied: ['status'], given: ['actor_id'] });
const insertFirstEvent = query(firstEvent);
const insertEvents = query(
  entriesIn('status_events', { copied: ['status'], given: ['note', 'actor_id'] }),
);
const insertUpdates = query(
  entriesIn('booking_updates', { given: ['kind', 'changes', 'note', 'actor_id'] }),
);

/** `entry.ids` is a JSON array of the bookings, whose revisions are the new entries' sequences. */
async function record(tx, advanceBookings, insertEntries, entry) {
  await advanceBookings(tx, { ...entry, now: instant() });
  await insertEntries(tx, entry);
  await queueEntries(tx, entry);
}

/**
 * Declares a query that inserts one booking or none, as `build` says, with its first event. It
 * resolves to something truthy if it inserted one.
 */
export function withFirstEvent(build) {
  const insertBooking = queryOne((qb, $, dialect) => build(qb, $, dialect).returning('id'));
  // A transaction's round trips would put a create on PostgreSQL under its goal of twice the
  // baseline. Here the new row stands in for the table that the event is copied from.
  const insertBoth = queryOne((qb, $, dialect) => {
    const added = qb.with('bookings', () => build(qb, $, dialect).returningAll());
    return firstEvent(added, $, dialect).returning('id');
  });

  return (db, booking) => {
    const values = { ...booking, ids: JSON.stringify([booking.id]), actor_id: booking.user_id };
    if (db.dialect.insertsInWith) return insertBoth(db, values);
    return db.transaction(async (tx) => {
      const added = await insertBooking(tx, values);
      if (added) await insertFirstEvent(tx, values);
      return added;
    });
  };
}

/** Moves bookings to `status`, with an event each. A `sailing_id` puts them on that ship. */
export const moveBookings = (tx, ids, { status, note, actor_id, sailing_id = null }) =>
  record(tx, advanceStatus, insertEvents, {
    ids: JSON.stringify(ids),
    status,
    cancelled_reason: status === 'cancelled' ? note : null,
    sailing_id,
    note,
    actor_id,
  });

/** Adds the same update to each booking. `changes` maps a field to `{ from, to }`. */
export const addUpdate = (tx, ids, { kind, changes = {}, note = null, actor_id }) =>
  record(tx, advanceRevision, insertUpdates, {
    ids: JSON.stringify(ids),
    kind,
    changes: JSON.stringify(changes),
    note,
    actor_id,
  });
