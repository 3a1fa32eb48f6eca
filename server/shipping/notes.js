import { staffNoteForm } from '../../domain/booking.js';
import { message } from '../../domain/rule.js';
import { timelineOf } from '../../domain/timeline.js';
import { readBooking } from '../bookings/detail.js';
import { lockBookings } from '../bookings/locks.js';
import { addUpdate } from '../bookings/timeline.js';
import { query } from '../db/query.js';
import { ApiError, notFound } from '../http/errors.js';
import { accepted } from '../http/input.js';
import { requireRoomForNote } from './caps.js';

/** Adds a note from the port to a booking's timeline. */
export async function addNote(tx, session, id, input) {
  const { note } = accepted(staffNoteForm, input);
  await lockBookings(tx, [id]);
  requireRoomForNote(await readBooking(tx, session, id));
  await addUpdate(tx, [id], { kind: 'note', note, actor_id: session.user_id });
}

const eraseNoteIn = (table) =>
  query((qb, $) =>
    qb
      .updateTable(table)
      .set({ note: null })
      .where('booking_id', '=', $.id)
      .where('sequence', '=', $.sequence),
  );
const eraseEventNote = eraseNoteIn('status_events');
const eraseUpdateNote = eraseNoteIn('booking_updates');
const eraseReason = query((qb, $) =>
  qb.updateTable('bookings').set({ cancelled_reason: null }).where('id', '=', $.id),
);

/**
 * Erases the note that the port wrote on one entry, and adds an update that says so. An entry with
 * no note is left as it is, so two clerks who withdraw one note tell the customer once. Mail
 * is worded when it is sent, so none that waits holds the note.
 */
export async function withdrawNote(tx, session, id, sequence) {
  await lockBookings(tx, [id]);
  const timeline = timelineOf(await readBooking(tx, session, id));
  const entry = timeline.find((each) => each.sequence === sequence);
  if (!entry) throw notFound('entryNotFound');
  if (entry.by === 'customer') throw new ApiError(403, 'forbidden', message('customersNote'));
  if (!entry.note) return;

  await (entry.kind === 'status' ? eraseEventNote : eraseUpdateNote)(tx, { id, sequence });
  if (entry.status === 'cancelled') await eraseReason(tx, { id });
  await addUpdate(tx, [id], { kind: 'withdrawn', actor_id: session.user_id });
}
