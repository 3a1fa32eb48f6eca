import { message } from '../../domain/rule.js';
import { previousStatus } from '../../domain/status.js';
import { readBooking } from '../bookings/detail.js';
import { lockBooking } from '../bookings/locks.js';
import { moveBookings } from '../bookings/timeline.js';
import { conflict, invalid } from '../http/errors.js';
import { requireBoardable } from '../sailings/queries.js';
import { assignShips } from './assign-ships.js';
import { staleBooking } from './refusals.js';

const REFUSALS = {
  customer: message('cannotCancel'),
  staff: message('wrongStep'),
};

/** Moves a booking on and writes the event, or refuses with the booking as it now stands. */
export async function changeStatus(tx, session, id, input) {
  const { status, note, sailing_id, collected_by, revision } = input;
  if (sailing_id && status !== 'dispatched') {
    throw invalid({ sailing_id: message('sailingWithDispatch') });
  }
  if (collected_by && status !== 'collected') {
    throw invalid({ collected_by: message('takerWithCollected') });
  }
  await lockBooking(tx, id);
  const booking = await readBooking(tx, session, id);
  if (booking.status !== previousStatus(status)) {
    throw conflict('invalid_transition', REFUSALS[session.role], { extra: { booking } });
  }
  if ((revision ?? booking.revision) !== booking.revision) throw staleBooking(booking);
  if (sailing_id) await requireBoardable(tx, sailing_id, booking);
  const collector_name = collected_by === 'collector' ? booking.collector_name : null;
  if (collected_by === 'collector' && !collector_name) {
    throw invalid({ collected_by: message('noRepresentative') });
  }

  const actor_id = session.user_id;
  await moveBookings(tx, [id], {
    status,
    note,
    sailing_id,
    collected_by,
    collector_name,
    actor_id,
  });
  await assignShips(tx, { ids: [id], step: 'event', actor_id });
}
