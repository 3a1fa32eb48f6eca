import { message } from '../../domain/rule.js';
import { conflict } from '../http/errors.js';

// What keeps a booking light enough to read. A customer and the port each have a share of their
// own, so neither can use up the other's. No status, cancelling included, is ever held to these.

const MOST_CHANGES = 50;
const MOST_NOTES = 50;
/** Fifty changes of every field, in the widest characters, would come to over 200 KB. */
const KILOBYTES_OF_CHANGES = { customer: 90, staff: 20 };

const updatesOf = (booking, kind) => booking.updates.filter((update) => update.kind === kind);

export function requireRoomForChange({ role }, booking) {
  const own = updatesOf(booking, 'amended').filter(
    ({ actor_id }) => (actor_id === booking.user_id) === (role === 'customer'),
  );
  const kilobytes = Buffer.byteLength(JSON.stringify(own)) / 1024;
  if (own.length < MOST_CHANGES && kilobytes < KILOBYTES_OF_CHANGES[role]) return;
  throw conflict('too_many_changes', message('tooManyChanges', { role, count: own.length }));
}

export function requireRoomForNote(booking) {
  if (updatesOf(booking, 'note').length < MOST_NOTES) return;
  throw conflict('too_many_notes', message('tooManyNotes', { most: MOST_NOTES }));
}
