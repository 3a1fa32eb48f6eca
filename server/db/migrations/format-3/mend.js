import { sql } from 'kysely';

// A 0.1.0 server that was left running on format 2 made bookings with no first event, and wrote
// events without raising the revision, at a sequence that a later entry would want too.

const FIRST_EVENTS = `insert into status_events
    (booking_id, sequence, id, status, actor_id, created_at)
  select id, 1, id, 'confirmed', user_id, created_at from bookings
  where not exists (select 1 from status_events where booking_id = bookings.id and sequence = 1)`;

const OUT_OF_STEP = sql`
  select id from bookings where exists
    (select 1 from status_events where booking_id = bookings.id and sequence > bookings.revision)
  union select booking_id from booking_updates join status_events using (booking_id, sequence)`;

const entriesIn = (db, table, id) =>
  db
    .selectFrom(table)
    .select(['sequence', 'created_at', sql.lit(table).as('table')])
    .where('booking_id', '=', id)
    .orderBy('sequence')
    .execute();

/** Both kinds of entry in order of time, each with its new sequence as `to`. None goes down. */
function renumbered(events, updates) {
  const entries = [];
  while (events.length + updates.length > 0) {
    const eventIsNext = !updates[0] || events[0]?.created_at <= updates[0].created_at;
    const entry = (eventIsNext ? events : updates).shift();
    entries.push({ ...entry, to: Math.max(entry.sequence, (entries.at(-1)?.to ?? 0) + 1) });
  }
  return entries;
}

async function renumber(db, id) {
  const entries = renumbered(
    await entriesIn(db, 'status_events', id),
    await entriesIn(db, 'booking_updates', id),
  );
  // Of two entries with one sequence, only the update can have queued a mail.
  const isMailed = ({ table, sequence }) =>
    table === 'booking_updates' || entries.filter((e) => e.sequence === sequence).length === 1;
  for (const entry of entries.toReversed()) {
    for (const table of isMailed(entry) ? [entry.table, 'mail_queue'] : [entry.table]) {
      await db
        .updateTable(table)
        .set({ sequence: entry.to })
        .where('booking_id', '=', id)
        .where('sequence', '=', entry.sequence)
        .execute();
    }
  }
  const revision = entries.at(-1).to;
  await db
    .updateTable('bookings')
    .set({ revision })
    .where('id', '=', id)
    .where('revision', '<', revision)
    .execute();
}

export const mend = () => [
  FIRST_EVENTS,
  async (db) => {
    for (const { id } of (await OUT_OF_STEP.execute(db)).rows) await renumber(db, id);
  },
];
