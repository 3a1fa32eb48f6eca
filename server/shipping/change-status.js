import { message } from '../../domain/rule.js';
import { previousStatus } from '../../domain/status.js';
import { readBooking } from '../bookings/detail.js';
import { lockBookings } from '../bookings/locks.js';
import { moveBookings } from '../bookings/timeline.js';
import { conflict, invalid } from '../http/errors.js';
import { lockSailing, requireBoardable } from '../sailings/queries.js';

const REFUSALS = {
  customer: message('cannotCancel'),
  staff: message('wrongStep'),
};

/** Moves a booking on and writes the event, or refuses with the booking as it now stands. */
export async function changeStatus(tx, session, id, { status, note, sailing_id }) {
  if (sailing_id && status !== 'dispatched') {
    throw invalid({ sailing_id: message('sailingWithDispatch') });
  }
  const sailing = sailing_id && (await lockSailing(tx, sailing_id));
  await lockBookings(tx, [id]);
  const booking = await readBooking(tx, session, id);
  if (booking.status !== previousStatus(status)) {
    throw conflict('invalid_transition', REFUSALS[session.role], { extra: { booking } });
  }
  if (sailing_id) requireBoardable(sailing, booking);
  await moveBookings(tx, [id], { status, note, sailing_id, actor_id: session.user_id });
}
