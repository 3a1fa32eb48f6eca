import { sql } from 'kysely';
import { statusNoteForm } from '../../domain/booking.js';
import { datesFrom } from '../../domain/sailing-desk.js';
import { sailingChangeForm, sailingForm } from '../../domain/sailing.js';
import { query, slotsFor } from '../db/query.js';
import { instant, newId } from '../db/values.js';
import { accepted } from '../http/input.js';
import { assignShips } from './assign-ships.js';

// An edit is a sailing `before` and `after`. A new one has no `before`, a removed one no `after`.
// The clerk's `note` comes with it.

const PARTICULARS = ['vessel', 'departs_on', 'arrives_on', 'cutoff_on'];
const EDITABLE = [...PARTICULARS, 'full', 'state'];

export const addition = (input) => ({
  after: { ...accepted(sailingForm, input), id: newId(), full: false, state: 'planned' },
  ...accepted(statusNoteForm, input),
});

/** What `input` leaves out stays, except that the cut-off moves with the departure. */
export function changeOf(before, input) {
  const given = Object.fromEntries(Object.entries(input).filter(([, one]) => one !== undefined));
  const { cutoff_on } = datesFrom(before, given.departs_on);
  const { note, ...fields } = accepted(sailingChangeForm, { ...before, cutoff_on, ...given });
  return { before, after: { ...before, ...fields }, note };
}

export const changesSomething = ({ before, after }) =>
  EDITABLE.some((field) => before?.[field] !== after?.[field]);

const insertSailing = query((qb) =>
  qb.insertInto('sailings').values(slotsFor(['id', 'route_id', ...EDITABLE])),
);
const updateSailing = query((qb, $) =>
  qb
    .updateTable('sailings')
    .set(slotsFor([...EDITABLE, 'previous_departs_on', 'previous_arrives_on']))
    .set({
      revision: sql`revision + 1`,
      arrived_at: sql`case when ${$.state} = 'arrived' then coalesce(arrived_at, ${$.now}) end`,
    })
    .where('id', '=', $.id),
);
const deleteSailing = query((qb, $) => qb.deleteFrom('sailings').where('id', '=', $.id));

function store(tx, { before, after }) {
  const row = { ...after, full: Number(after.full) };
  if (!before) return insertSailing(tx, row);
  const previous = (date) =>
    before[date] === after[date] ? before[`previous_${date}`] : before[date];
  return updateSailing(tx, {
    ...row,
    previous_departs_on: previous('departs_on'),
    previous_arrives_on: previous('arrives_on'),
    now: instant(),
  });
}

/**
 * Saves any number of edits as one action, so that no booking gets two updates from them. Their
 * timetables must be locked. `action` and the result are those of `assignShips`.
 */
export async function saveEdits(tx, edits, action) {
  for (const edit of edits) if (edit.after && changesSomething(edit)) await store(tx, edit);
  const told = await assignShips(tx, { ...action, edits });
  for (const { before, after } of edits) if (!after) await deleteSailing(tx, before);
  return told;
}
