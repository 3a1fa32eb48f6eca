import { describeChanges } from '../../domain/booking-change.js';
import { SAILING_FIELDS, sailingForm, sailingChangeForm } from '../../domain/sailing.js';
import { lockAboard } from '../bookings/locks.js';
import { addUpdate } from '../bookings/timeline.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { newId } from '../db/values.js';
import { accepted } from '../http/input.js';
import { bookingsOnSailing, lockSailingOrThrow, wrongState } from '../sailings/queries.js';

const insertSailing = queryOne((qb) =>
  qb
    .insertInto('sailings')
    .values({ ...slotsFor(['id', 'route_id', ...SAILING_FIELDS]), state: 'planned' })
    .returning('id'),
);

/** Resolves to `{ id }`. */
export const addSailing = (db, input) =>
  insertSailing(db, { id: newId(), ...accepted(sailingForm, input) });

const findLastNote = queryOne((qb, $) =>
  qb.selectFrom('sailings').select('last_note').where('id', '=', $.id),
);
const updateSailing = query((qb, $) =>
  qb
    .updateTable('sailings')
    .set(slotsFor([...SAILING_FIELDS, 'previous_departs_on', 'previous_arrives_on', 'last_note']))
    .where('id', '=', $.id),
);

/** Changes a sailing and tells each booking at sea on it. A note can go by itself. */
export async function changeSailing(tx, session, id, input) {
  const before = await lockSailingOrThrow(tx, id);
  const { note, ...after } = accepted(sailingChangeForm, { ...before, ...input });
  const fields = SAILING_FIELDS.filter((field) => after[field] !== before[field]);
  // Without a request_id, the same note as last time is all that shows a repeat.
  const isNewNote =
    note && (input.request_id || note !== (await findLastNote(tx, { id })).last_note);
  if (fields.length === 0 && !isNewNote) return;

  const changes = describeChanges(before, after, fields);
  const ids = (await lockAboard(tx, id)).map((booking) => booking.id);
  await addUpdate(tx, ids, { kind: 'schedule', changes, note, actor_id: session.user_id });
  await updateSailing(tx, {
    ...after,
    id,
    previous_departs_on: changes.departs_on?.from ?? before.previous_departs_on,
    previous_arrives_on: changes.arrives_on?.from ?? before.previous_arrives_on,
    last_note: note,
  });
}

const deleteIfEmpty = query((qb, $) =>
  qb
    .deleteFrom('sailings')
    .where('id', '=', $.id)
    .where(({ not, exists }) => not(exists(bookingsOnSailing(qb))))
    .returning('id'),
);

export async function removeSailing(tx, id) {
  const sailing = await lockSailingOrThrow(tx, id);
  if (sailing.state !== 'planned') throw wrongState('sailingDeparted', sailing);
  const deleted = await deleteIfEmpty(tx, { id });
  if (deleted.length === 0) throw wrongState('sailingHasVehicles', sailing);
}
