import { staffNoteForm } from '../../domain/booking.js';
import { queryOne } from '../db/query.js';
import { accepted } from '../http/input.js';
import { readBooking } from '../bookings/detail.js';
import { lockBookings } from '../bookings/locks.js';
import { addUpdate } from '../bookings/timeline.js';

const findRepeat = queryOne((qb, $) =>
  qb
    .selectFrom('booking_updates')
    .select('id')
    .where('booking_id', '=', $.id)
    .where('request_id', '=', $.request_id),
);

/** Adds a note from the port to a booking's timeline, once for each `request_id`. */
export const addNote = (db, session, id, { request_id, ...input }) =>
  db.transaction(async (tx) => {
    await lockBookings(tx, [id]);
    if (!(await findRepeat(tx, { id, request_id }))) {
      const { note } = accepted(staffNoteForm, input);
      await addUpdate(tx, [id], { kind: 'note', note, request_id, actor_id: session.user_id });
    }
    return readBooking(tx, session, id);
  });
