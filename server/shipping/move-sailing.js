import { today } from '../../domain/dates.js';
import { moveForm } from '../../domain/sailing-desk.js';
import { findBookings, lockAboard } from '../bookings/locks.js';
import { moveBookings } from '../bookings/timeline.js';
import { query } from '../db/query.js';
import { instant } from '../db/values.js';
import { accepted } from '../http/input.js';
import { lockSailingOrThrow } from '../sailings/locks.js';
import { requireRevision, wrongState } from '../sailings/queries.js';
import { changeOf, saveEdits } from './sailing-edits.js';

const DATES = [
  'departs_on',
  'arrives_on',
  'cutoff_on',
  'previous_departs_on',
  'previous_arrives_on',
];

/** Stores in `column` when a ship moved and the dates that it had, for the operator's undo. */
function rememberIn(column) {
  const update = query((qb, $) =>
    qb.updateTable('sailings').set(column, $.was).where('id', '=', $.id),
  );
  return (tx, sailing) => {
    const dates = Object.fromEntries(DATES.map((name) => [name, sailing[name]]));
    return update(tx, { id: sailing.id, was: JSON.stringify({ at: instant(), ...dates }) });
  };
}

const DEPARTURE = {
  remember: rememberIn('before_departure'),
  realDate: 'departs_on',
  state: 'departed',
  status: 'dispatched',
  refusals: { arrived: 'sailingArrived' },
  reasonToSkip(booking, sailing) {
    if (booking.route_id !== sailing.route_id) return 'other_route';
    if (booking.sailing_id === sailing.id) return 'already_moved';
    return booking.status === 'received_at_port' ? null : 'wrong_status';
  },
};

const ARRIVAL = {
  remember: rememberIn('before_arrival'),
  realDate: 'arrives_on',
  state: 'arrived',
  status: 'arrived',
  refusals: { planned: 'sailingNotDeparted' },
  reasonToSkip(booking, sailing) {
    if (booking.sailing_id !== sailing.id) return 'not_aboard';
    return booking.status === 'dispatched' ? null : 'already_moved';
  },
};

/** The sailing with the real dates of its move, if any are given. */
function withRealDates(sailing, { departs_on, arrives_on }) {
  if (!departs_on && !arrives_on) return sailing;
  // A ship that was departed ahead of its listed day, with no dates, can still arrive today.
  const leftSooner =
    sailing.state !== 'planned' && arrives_on <= today() && today() < sailing.departs_on;
  return changeOf(sailing, {
    departs_on: departs_on ?? (leftSooner ? arrives_on : undefined),
    arrives_on,
  }).after;
}

/** Makes the call that takes a ship and its vehicles through `step`. */
const moveSailing =
  (step) =>
  async (tx, session, id, { booking_ids, note, ...input }) => {
    const sailing = await lockSailingOrThrow(tx, id);
    const refusal = step.refusals[sailing.state];
    if (refusal) throw wrongState(refusal, sailing);
    requireRevision(sailing, input);
    const after = { ...withRealDates(sailing, input), state: step.state };
    if (input[step.realDate]) accepted(moveForm(step.realDate), after);

    const bookings = await (booking_ids ? findBookings(tx, booking_ids) : lockAboard(tx, id));
    const byId = new Map(bookings.map((booking) => [booking.id, booking]));
    const [moved, skipped] = [[], []];
    for (const each of new Set(booking_ids ?? byId.keys())) {
      const reason = byId.has(each) ? step.reasonToSkip(byId.get(each), sailing) : 'not_found';
      if (reason) skipped.push({ id: each, reason });
      else moved.push(each);
    }
    // A list with none of this ship's vehicles was meant for another, and there is no way back.
    const isAllWrong =
      skipped.length > 0 && skipped.every(({ reason }) => reason !== 'already_moved');
    if (moved.length === 0 && isAllWrong) return { moved, skipped };

    if (sailing.state !== step.state) await step.remember(tx, sailing);
    const actor_id = session.user_id;
    await moveBookings(tx, moved, { status: step.status, note, sailing_id: id, actor_id });
    await saveEdits(tx, [{ before: sailing, after }], { ids: moved, step: 'event', actor_id });
    return { moved, skipped };
  };

export const depart = moveSailing(DEPARTURE);

/** Without `booking_ids`, everything aboard arrives. */
export const arrive = moveSailing(ARRIVAL);
