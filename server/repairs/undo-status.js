import { catalogueOf } from '../../domain/language.js';
import { isActive, STAGES } from '../../domain/status.js';
import { lockUser } from '../accounts/users.js';
import { readBooking } from '../bookings/detail.js';
import { lockBooking } from '../bookings/locks.js';
import { OperatorError } from '../operator-error.js';
import { listPlannedAnd } from '../sailings/queries.js';
import { assignShips } from '../shipping/assign-ships.js';
import { requireFreePlate } from '../shipping/refusals.js';
import { findBooking } from './find-booking.js';
import { changesWithEvents, formerShips } from './former-ships.js';
import { strikeOut } from './strike-out.js';

const { statuses } = catalogueOf('en');
const AS_STAFF = { role: 'staff' };

/** Why the booking's newest event may not be struck out, if there is a reason. */
function objectionTo({ status, user_id, events, updates }, meant) {
  const [event, name] = [events.at(-1), statuses[status]];
  if (meant && meant !== status) return `is ${name}, not ${statuses[meant]}.`;
  if (status === STAGES[0]) return `is ${name}, which is its first status.`;
  if (event.actor_id === user_id) return 'was cancelled by its customer, who can book again.';
  const undone = updates.findLast(({ kind }) => kind === 'undone');
  if (meant || !undone || undone.sequence < event.sequence) return;
  const struck = statuses[undone.changes.status.from];
  return `has already had ${struck} struck out. If ${name} was a mistake too, add --status ${status}.`;
}

/**
 * Strikes out the newest status of the booking with an `id` or a `booking_code`. A second status in
 * a row goes only if `status` names it, so a command that is run twice does no harm. Resolves to
 * the struck `event` and the `booking` as it now stands.
 */
export async function undoStatus(tx, which, { reason, status }) {
  const found = await findBooking(tx, which);
  // The customer is locked so that no other booking of theirs takes the plate meanwhile.
  if (!found || !(await lockUser(tx, { id: found.user_id }))) {
    throw new OperatorError(`There is no booking ${which.id ?? which.booking_code}.`);
  }
  const { id } = found;
  await lockBooking(tx, id);
  const booking = await readBooking(tx, AS_STAFF, id);
  const refusal = (why) =>
    new OperatorError(`${booking.booking_code} (${booking.plate}) ${why} Nothing was changed.`);
  const objection = objectionTo(booking, status);
  if (objection) throw refusal(objection);
  if (!isActive(booking.status)) {
    await requireFreePlate(tx, booking).catch((error) => {
      if (error.code !== 'duplicate_plate') throw error;
      throw refusal('cannot be made active, since its customer has booked that plate again.');
    });
  }

  const event = booking.events.at(-1);
  const former = formerShips(
    await changesWithEvents(tx, [id]),
    await listPlannedAnd(tx, { routeIds: [booking.route_id] }),
  );
  await strikeOut(tx, event.status, [{ ...event, booking_id: id }], reason);
  await assignShips(tx, { ids: [id], step: 'undo', formerShips: former, actor_id: null });
  return { event, booking: await readBooking(tx, AS_STAFF, id) };
}
