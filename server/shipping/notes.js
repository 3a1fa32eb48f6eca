import { staffNoteForm } from '../../domain/booking.js';
import { lockBookings } from '../bookings/locks.js';
import { addUpdate } from '../bookings/timeline.js';
import { accepted } from '../http/input.js';

/** Adds a note from the port to a booking's timeline, if there is such a booking. */
export async function addNote(tx, session, id, input) {
  const { note } = accepted(staffNoteForm, input);
  await lockBookings(tx, [id]);
  await addUpdate(tx, [id], { kind: 'note', note, actor_id: session.user_id });
}
