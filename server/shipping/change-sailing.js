import { statusNoteForm } from '../../domain/booking.js';
import { query, queryOne } from '../db/query.js';
import { accepted } from '../http/input.js';
import { lockSailingOrThrow, lockTimetables } from '../sailings/locks.js';
import { readSailing, requireRevision, wrongState } from '../sailings/queries.js';
import { reachOf } from './assign-ships.js';
import { addition, changeOf, changesSomething, saveEdits } from './sailing-edits.js';

/** Resolves to `{ id }`. */
export async function addSailing(tx, session, input) {
  const { note, ...edit } = addition(input);
  await lockTimetables(tx, [edit.after.route_id]);
  await saveEdits(tx, [edit], { note, actor_id: session.user_id });
  return { id: edit.after.id };
}

const findLastNote = queryOne((qb, $) =>
  qb.selectFrom('sailings').select('last_note').where('id', '=', $.id),
);
const setLastNote = query((qb, $) =>
  qb.updateTable('sailings').set({ last_note: $.note }).where('id', '=', $.id),
);

/** Changes a sailing and tells each booking that this bears on. A note can go by itself. */
export async function changeSailing(tx, session, id, input) {
  const { note, ...edit } = changeOf(await lockSailingOrThrow(tx, id), input);
  // Without a request_id, the same note as last time is all that shows a repeat.
  const isNewNote =
    note && (input.request_id || note !== (await findLastNote(tx, { id })).last_note);
  if (!changesSomething(edit) && !isNewNote) return;
  requireRevision(edit.before, input);
  await saveEdits(tx, [edit], { note, actor_id: session.user_id });
  await setLastNote(tx, { id, note });
}

const findVehicle = queryOne((qb, $) =>
  qb.selectFrom('bookings').select('id').where('sailing_id', '=', $.id).limit(1),
);

export const hasVehicles = async (db, sailing) => Boolean(await findVehicle(db, sailing));

async function removal(db, before, input) {
  if (before.state !== 'planned') throw wrongState('sailingDeparted', before);
  if (await hasVehicles(db, before)) throw wrongState('sailingHasVehicles', before);
  return { before, ...accepted(statusNoteForm, input) };
}

/** Removes a planned sailing. Those waiting for it get their next ship. */
export async function removeSailing(tx, session, id, input) {
  const { note, ...edit } = await removal(tx, await lockSailingOrThrow(tx, id), input);
  requireRevision(edit.before, input);
  await saveEdits(tx, [edit], { note, actor_id: session.user_id });
}

async function editAskedAbout(db, { id, remove, ...input }) {
  if (!id) return addition(input);
  const before = await readSailing(db, id);
  return remove ? removal(db, before, input) : changeOf(before, input);
}

/** How many `{ customers, bookings }` an addition, a change or a removal would tell. */
export async function sailingReach(db, input) {
  const { note, ...edit } = await editAskedAbout(db, input);
  return reachOf(db, { edits: [edit], note });
}
