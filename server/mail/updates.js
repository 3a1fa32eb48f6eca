import { arrivalOf, wordArrival } from '../../domain/arrival.js';
import { timelineOf, wordEntry } from '../../domain/timeline.js';
import { findProfile } from '../accounts/users.js';
import { readBooking } from '../bookings/detail.js';
import { fingerprint } from '../db/values.js';
import { findOperator } from '../operator/queries.js';
import { listSailings } from '../sailings/queries.js';
import { composeMail } from './compose.js';

const lines = (...parts) => parts.filter(Boolean).join('\n');

function newsOf(text, booking, { kind, sequence }) {
  if (kind === 'summary') return { title: text.statuses[booking.status], news: text.mail.summary };
  const entry = timelineOf(booking).find((each) => each.sequence === sequence);
  const { title, lines: details } = wordEntry(text, entry);
  return { title, news: lines(title, text.instant(entry.created_at), ...details) };
}

/** The news is as it was written. What follows is as of now, since a mail can wait for days. */
function wordUpdate(text, booking, sailings, queued) {
  const { title, news } = newsOf(text, booking, queued);
  const { labels, mail } = text;
  const summary = lines(
    mail.detail(labels.bookingId, booking.booking_code),
    mail.detail(labels.plate, booking.plate),
    mail.detail(labels.vehicle, text.vehicleName(booking)),
    mail.detail(labels.route, text.route(booking.route_id)),
    mail.statusNow(text.statuses[booking.status]),
    wordArrival(text, arrivalOf(booking, sailings)),
  );
  return {
    subject: mail.updateSubject({ ...booking, title }),
    body: [news, summary, mail.howToStop].join('\n\n'),
  };
}

/**
 * The mail for a row of the queue, with an `id` that is the same at every attempt. Resolves to
 * undefined if its customer has just turned updates off.
 */
export async function composeUpdate(db, queued) {
  const { booking_id, user_id, sequence, kind, created_at } = queued;
  const user = await findProfile(db, { id: user_id });
  if (!user?.mail_updates) return;
  const booking = await readBooking(db, { role: user.role, user_id }, booking_id);
  const sailings = await listSailings(db);
  const word = (text) => wordUpdate(text, booking, sailings, queued);
  return {
    id: fingerprint([booking_id, sequence, kind, created_at].join(' ')),
    ...composeMail(user, await findOperator(db), word),
  };
}
