import { sql } from 'kysely';
import { query, queryOne, slotsFor } from '../db/query.js';
import { OperatorError } from '../operator-error.js';
import { lockSailingOrThrow } from '../sailings/locks.js';
import { listPlannedAnd, readSailing } from '../sailings/queries.js';
import { saveEdits } from '../shipping/sailing-edits.js';
import { changesOfLeftBehind, changesWithEvents, formerShips } from './former-ships.js';
import { strikeOut } from './strike-out.js';

/** The move that put a sailing in each state. `column` holds when, and the dates before it. */
const LAST_MOVE = {
  departed: {
    move: 'departure',
    column: 'before_departure',
    status: 'dispatched',
    back: 'planned',
  },
  arrived: { move: 'arrival', column: 'before_arrival', status: 'arrived', back: 'departed' },
};

export const MOVES = Object.values(LAST_MOVE).map(({ move }) => move);

/** Stands in a move's column once it is undone, until the ship makes that move again. */
const UNDONE = '{"undone":true}';
const MOST_NAMED = 5;

const findMoves = queryOne((qb, $) =>
  qb.selectFrom('sailings').select(['before_departure', 'before_arrival']).where('id', '=', $.id),
);
const updateHistory = query((qb, $) =>
  qb
    .updateTable('sailings')
    .set(slotsFor(['before_departure', 'before_arrival']))
    .set(slotsFor(['previous_departs_on', 'previous_arrives_on']))
    .where('id', '=', $.id),
);

const selectMoved = query((qb, $) =>
  qb
    .selectFrom('bookings')
    .innerJoin('status_events as event', 'event.booking_id', 'bookings.id')
    .leftJoin('users', 'users.id', 'event.actor_id')
    .select(['booking_id', 'booking_code', 'plate', 'bookings.status'])
    .select(sql`coalesce(actor_name, full_name)`.as('actor_name'))
    .where('sailing_id', '=', $.id)
    .where('event.status', '=', $.status)
    .where('event.created_at', '>=', $.since)
    .orderBy('plate'),
);

/** Why the sailing's last move may not be undone, if there is a reason. */
function objectionTo({ state }, moves, meant) {
  if (state === 'planned') return 'is planned, so it has no departure or arrival to undo.';
  const { move } = LAST_MOVE[state];
  if (meant && meant !== move) return `has its ${move} as its last move, not its ${meant}.`;
  if (meant || moves.before_arrival !== UNDONE) return;
  return 'has already had its arrival undone. If its departure was a mistake too, add --move departure.';
}

function nameGoneOn(vehicles) {
  const named = vehicles.slice(0, MOST_NAMED).map((each) => `${each.booking_code} (${each.plate})`);
  const more = vehicles.length > MOST_NAMED ? ` and ${vehicles.length - MOST_NAMED} more` : '';
  return `has vehicles that have gone on to a later status: ${named.join(', ')}${more}. If those were mistakes too, use "bookings undo" on each first.`;
}

/**
 * Undoes a sailing's departure or arrival, and that status of every vehicle that has had it on
 * this ship since. A departure goes straight after an arrival only if `move` names it. Resolves to
 * the `move`, the `sailing` as it now stands, and how many `vehicles` were put back.
 */
export async function undoMove(tx, id, { reason, move: meant }) {
  const before = await lockSailingOrThrow(tx, id).catch((error) => {
    if (error.code !== 'not_found') throw error;
    throw new OperatorError(`There is no sailing ${id}. "sailings list" shows the ids.`);
  });
  const refusal = (why) =>
    new OperatorError(`${before.vessel} (${before.route_id}) ${why} Nothing was changed.`);
  const moves = await findMoves(tx, { id });
  const objection = objectionTo(before, moves, meant);
  if (objection) throw refusal(objection);

  const { move, column, status, back } = LAST_MOVE[before.state];
  // A move from before format 3 changed no date, and its time was not kept.
  const { at: since = '', ...dates } = JSON.parse(moves[column] ?? '{}');
  const moved = await selectMoved(tx, { id, status, since });
  const goneOn = moved.filter((vehicle) => vehicle.status !== status);
  if (goneOn.length > 0) throw refusal(nameGoneOn(goneOn));

  const after = { ...before, ...dates, state: back };
  const ids = moved.map(({ booking_id }) => booking_id);
  const { route_id } = before;
  const planned = await listPlannedAnd(tx, { routeIds: [route_id] });
  const former = new Map([
    ...formerShips(await changesOfLeftBehind(tx, { route_id, since }), [after]),
    ...formerShips(await changesWithEvents(tx, ids), planned),
  ]);
  await strikeOut(tx, status, moved, reason);
  const action = { ids, step: 'undo', formerShips: former, note: reason, actor_id: null };
  await saveEdits(tx, [{ before, after }], action);
  // After the save, which would keep the mistaken dates as the previous ones.
  await updateHistory(tx, { ...after, ...moves, before_arrival: null, [column]: UNDONE });
  return { move, sailing: await readSailing(tx, id), vehicles: ids.length };
}
