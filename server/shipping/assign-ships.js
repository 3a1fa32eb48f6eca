import { today } from '../../domain/dates.js';
import { expectedSailing, isWaiting, WAITING_STATUSES } from '../../domain/expected-sailing.js';
import { shipChange } from '../../domain/ship-change.js';
import { literals } from '../bookings/columns.js';
import { addUpdate } from '../bookings/timeline.js';
import { query } from '../db/query.js';
import { listPlannedAnd } from '../sailings/queries.js';

const SITUATION = [
  'route_id',
  'status',
  'dropoff_date',
  'received_on',
  'sailing_id',
  'given_sailing_id',
  'given_arrives_on',
];

const bookings = (qb) => qb.selectFrom('bookings').select(['id', 'user_id', ...SITUATION]);

const selectByIds = query((qb, $, { idIn }) => bookings(qb).where(idIn('id', $.ids)));
const selectWaiting = query((qb, $) =>
  bookings(qb).where('route_id', '=', $.route_id).where('status', 'in', literals(WAITING_STATUSES)),
);
const selectAboard = query((qb, $, { idIn }) =>
  bookings(qb).where(idIn('sailing_id', $.ids)).where('status', '=', 'dispatched'),
);

const sailingOf = ({ before, after }) => after ?? before;
const idsOf = (records) => records.map(({ id }) => id);
const byId = (records) => new Map(records.filter(Boolean).map((record) => [record.id, record]));

function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** The bookings that an action may bear on, each with the `step` that it has been through. */
async function findConcerned(db, { ids = [], step, edits, formerShips }) {
  const edited = edits.map(sailingOf);
  const lists = [];
  for (const route_id of new Set(edited.map((sailing) => sailing.route_id))) {
    lists.push(await selectWaiting(db, { route_id }));
  }
  if (edited.length > 0) lists.push(await selectAboard(db, { ids: JSON.stringify(idsOf(edited)) }));
  const named = ids.length > 0 ? await selectByIds(db, { ids: JSON.stringify(ids) }) : [];
  const found = byId([...lists.flat(), ...named.map((booking) => ({ ...booking, step }))]);
  for (const booking of found.values()) booking.former_id = formerShips?.get(booking.id);
  return [...found.values()];
}

/** The sailings that matter to `concerned`, by id, as they were before `edits` and are after. */
async function bothTimetables(db, concerned, edits) {
  const stored = await listPlannedAnd(db, {
    routeIds: concerned.map(({ route_id }) => route_id),
    ids: concerned.flatMap(({ sailing_id, given_sailing_id }) => [sailing_id, given_sailing_id]),
  });
  const edited = byId(edits.map(sailingOf));
  const unedited = stored.filter(({ id }) => !edited.has(id));
  const withEdits = (side) => byId([...unedited, ...edits.map((edit) => edit[side])]);
  return { before: withEdits('before'), after: withEdits('after') };
}

function shipToWaitFor(booking, sailings, day) {
  const ifItHad = (id) =>
    expectedSailing([...sailings.values()], { ...booking, expected_sailing: { id } }, day);
  const { former_id, given_sailing_id } = booking;
  const isRestored = former_id && ifItHad(former_id)?.id === former_id;
  return ifItHad(isRestored ? former_id : given_sailing_id);
}

/** The `ship` that a booking is to have, with the `changes` and their `cause`, or undefined. */
function changeOfShip(booking, { before, after }, day) {
  const { status, step = 'timetable', given_sailing_id } = booking;
  if (!isWaiting(status) && status !== 'dispatched') return;
  const [from, left] = [before.get(given_sailing_id), after.get(given_sailing_id)];
  const to = isWaiting(status) ? shipToWaitFor(booking, after, day) : after.get(booking.sailing_id);
  const change = shipChange(step, { booking, from, left, to, today: day });
  return change && { ...change, ship: to ?? null };
}

/** The update that a booking gets, or undefined if it has no news. */
function newsFor({ step, given_sailing_id }, change, { edits, changes, note }) {
  if (step === 'change') {
    return { ...change, kind: 'amended', changes: { ...changes, ...change?.changes } };
  }
  if (step) return change && { ...change, kind: 'schedule' };
  const isNoted = note && edits.some(({ after }) => after?.id === given_sailing_id);
  return (change || isNoted) && { ...change, kind: 'schedule', note };
}

/** Resolves to a list of `{ news, bookings }`, with each piece of news once. */
async function planNews(db, { edits = [], ...rest }) {
  const action = { edits, ...rest };
  const concerned = await findConcerned(db, action);
  if (concerned.length === 0) return [];
  const timetable = await bothTimetables(db, concerned, edits);
  const day = today();
  const situationOf = (booking) =>
    [booking.step, booking.former_id, ...SITUATION.map((name) => booking[name])].join();
  const plan = groupsOf(concerned, situationOf)
    .map((alike) => ({
      news: newsFor(alike[0], changeOfShip(alike[0], timetable, day), action),
      bookings: alike,
    }))
    .filter(({ news }) => news);
  return groupsOf(plan, ({ news }) => JSON.stringify(news)).map((same) => ({
    news: same[0].news,
    bookings: same.flatMap((each) => each.bookings),
  }));
}

function countTold(plan) {
  const told = plan.flatMap((each) => each.bookings);
  return { customers: new Set(told.map(({ user_id }) => user_id)).size, bookings: told.length };
}

/**
 * Gives bookings the ship that the rule or their dispatch gives them, and writes an update for each
 * whose ship or date is no longer the one that it was given. Nothing else does either. Call it once
 * for an action, after its other writes and with its timetable locked. The `action` has:
 *
 * - `ids` and `step`: the bookings that it has moved (`event`), changed (`change`) or put back
 *   (`undo`). A `change` always gets its `amended` update, which starts with `changes`.
 * - `edits`: a `{ before, after }` for each sailing that it adds, changes or removes. They bear on
 *   everything that waits on their routes or is aboard.
 * - `note`: the reason for the edits. It also reaches those on an edited ship who have no other news.
 * - `formerShips`: by booking id, the id of the ship that an undone step took from it. It gets that
 *   back if the rule allows, though it be full or late.
 * - `actor_id`, which is null for the operator.
 *
 * Resolves to how many `{ customers, bookings }` were told.
 */
export async function assignShips(tx, action) {
  const plan = await planNews(tx, action);
  for (const { news, bookings: told } of plan) {
    await addUpdate(tx, idsOf(told), { ...news, actor_id: action.actor_id });
  }
  return countTold(plan);
}

/** What `assignShips` would resolve to. It writes nothing, and the edits need not be saved. */
export const reachOf = async (db, action) => countTold(await planNews(db, action));
