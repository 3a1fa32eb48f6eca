import { sql } from 'kysely';
import { query } from '../db/query.js';
import { instant } from '../db/values.js';
import { queueEntries } from '../mail/queue.js';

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
const insertInto = (table, { copied = [], given }) =>
  query((qb, $, { idIn, randomId }) =>
    qb
      .insertInto(table)
      .columns(['booking_id', 'sequence', 'created_at', ...copied, 'id', ...given])
      .expression(
        qb
          .selectFrom('bookings')
          .select(['id', 'revision', 'updated_at', ...copied, randomId.as('entry_id')])
          .select(given.map((name) => $[name].as(`entry_${name}`)))
          .where(idIn('id', $.ids)),
      ),
  );

const insertEvents = insertInto('status_events', {
  copied: ['status'],
  given: ['note', 'actor_id'],
});
const insertUpdates = insertInto('booking_updates', {
  given: ['kind', 'changes', 'note', 'actor_id', 'request_id'],
});

/** `entry.ids` is a JSON array of the bookings, whose revisions are the new entries' sequences. */
async function record(tx, advanceBookings, insertEntries, entry) {
  await advanceBookings(tx, { ...entry, now: instant() });
  await insertEntries(tx, entry);
  await queueEntries(tx, entry);
}

/** Writes the one event of a booking that has just been inserted. */
export const startTimeline = (tx, { id, user_id }) =>
  insertEvents(tx, { ids: JSON.stringify([id]), note: null, actor_id: user_id });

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
export const addUpdate = (
  tx,
  ids,
  { kind, changes = {}, note = null, actor_id, request_id = null },
) =>
  record(tx, advanceRevision, insertUpdates, {
    ids: JSON.stringify(ids),
    kind,
    changes: JSON.stringify(changes),
    note,
    actor_id,
    request_id,
  });
