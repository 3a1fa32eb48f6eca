import { describeChanges } from '../../domain/booking-change.js';
import { SAILING_FIELDS, sailingForm, sailingChangeForm } from '../../domain/sailing.js';
import { lockAboard } from '../bookings/locks.js';
import { addUpdate } from '../bookings/timeline.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { newId } from '../db/values.js';
import { accepted } from '../http/input.js';
import { bookingsOnSailing, lockSailingOrThrow, SAILING, wrongState } from '../sailings/queries.js';

const insertSailing = queryOne((qb) =>
  qb
    .insertInto('sailings')
    .values({ ...slotsFor(['id', 'request_id', 'route_id', ...SAILING_FIELDS]), state: 'planned' })
    .onConflict((existing) => existing.column('request_id').doNothing())
    .returning(SAILING),
);
const findRequested = queryOne((qb, $) =>
  qb.selectFrom('sailings').select(SAILING).where('request_id', '=', $.request_id),
);

/** Resolves to the new sailing, or to the first one when `request_id` is repeated. */
export async function addSailing(db, { request_id = null, ...input }) {
  return (
    (await findRequested(db, { request_id })) ??
    (await insertSailing(db, { id: newId(), request_id, ...accepted(sailingForm, input) })) ??
    // The first request was still under way a moment ago.
    findRequested(db, { request_id })
  );
}

const findLastNote = queryOne((qb, $) =>
  qb.selectFrom('sailings').select('last_note').where('id', '=', $.id),
);
const updateSailing = queryOne((qb, $) =>
  qb
    .updateTable('sailings')
    .set(slotsFor([...SAILING_FIELDS, 'previous_departs_on', 'previous_arrives_on', 'last_note']))
    .where('id', '=', $.id)
    .returning(SAILING),
);

/**
 * Changes a sailing and tells each booking at sea on it. A note can go by itself. A repeat has
 * nothing left to change and the same note as last time, so it writes nothing.
 */
export const changeSailing = (db, session, id, input) =>
  db.transaction(async (tx) => {
    const before = await lockSailingOrThrow(tx, id);
    const { note, ...after } = accepted(sailingChangeForm, { ...before, ...input });
    const fields = SAILING_FIELDS.filter((field) => after[field] !== before[field]);
    const { last_note } = await findLastNote(tx, { id });
    if (fields.length === 0 && (!note || note === last_note)) return before;

    const changes = describeChanges(before, after, fields);
    const ids = (await lockAboard(tx, id)).map((booking) => booking.id);
    await addUpdate(tx, ids, { kind: 'schedule', changes, note, actor_id: session.user_id });
    return updateSailing(tx, {
      ...after,
      id,
      previous_departs_on: changes.departs_on?.from ?? before.previous_departs_on,
      previous_arrives_on: changes.arrives_on?.from ?? before.previous_arrives_on,
      last_note: note,
    });
  });

const deleteIfEmpty = query((qb, $) =>
  qb
    .deleteFrom('sailings')
    .where('id', '=', $.id)
    .where(({ not, exists }) => not(exists(bookingsOnSailing(qb))))
    .returning('id'),
);

export const removeSailing = (db, id) =>
  db.transaction(async (tx) => {
    const sailing = await lockSailingOrThrow(tx, id);
    if (sailing.state !== 'planned') throw wrongState('sailingDeparted', sailing);
    const deleted = await deleteIfEmpty(tx, { id });
    if (deleted.length === 0) throw wrongState('sailingHasVehicles', sailing);
  });
