import { isDeepStrictEqual } from 'node:util';
import { newsOf, saysNothing } from '../../domain/timeline.js';
import { findProfile } from '../accounts/users.js';
import { readBooking } from '../bookings/detail.js';
import { nextUpdate, removeUpdate, updateRetries } from '../bookings/mail-queue.js';
import { LONGEST_WAIT_MS } from '../db/retries.js';
import { fingerprint } from '../db/values.js';
import { findOperator } from '../operator/queries.js';
import { composeMail } from './compose.js';
import { wordUpdate } from './word-update.js';

/** Enough for a mail program to find the thread, without a header that grows with the timeline. */
const MOST_REFERENCES = 10;

const idOf = (...parts) => fingerprint(parts.join(' '));

/** The entries that a row is about, unless they have been struck out or were a note, now withdrawn. */
function entriesOf(booking, { sequence }) {
  const [entries] = newsOf(booking, sequence - 1);
  return entries?.[0].sequence === sequence && !saysNothing(entries[0]) ? entries : undefined;
}

/** An `id` that is the same at every attempt, and the mails that this one `follows`. */
function threadOf(booking, { booking_id, sequence, kind, created_at }) {
  const earlier = newsOf(booking)
    .map(([first]) => first)
    .filter((entry) => entry.by === 'port' && entry.sequence < sequence);
  return {
    id: idOf(booking_id, sequence, ...(kind === 'summary' ? [created_at] : [])),
    // The first stands for the booking, so its mails keep together when some were never sent.
    follows: [
      idOf(booking_id),
      ...earlier.slice(-MOST_REFERENCES).map((entry) => idOf(booking_id, entry.sequence)),
    ],
  };
}

/** The queue of e-mail updates, as delivery.js takes it. */
export const updates = {
  ...updateRetries,
  next: nextUpdate,
  finish: removeUpdate,
  // About three days.
  longestWait: LONGEST_WAIT_MS,
  mostFailures: 78,
  describe: ({ booking_id, sequence, kind }) => ({
    key: `${booking_id} ${sequence} ${kind}`,
    name: 'update',
    ids: { booking_id },
  }),

  /** Reads the timeline at each attempt, and resolves to undefined if there is nothing to send. */
  async compose({ db, publicUrl }, queued) {
    const { booking_id, user_id, kind } = queued;
    const user = await findProfile(db, { id: user_id });
    if (!user?.mail_updates) return;
    const read = () => readBooking(db, { role: user.role, user_id }, booking_id);
    const booking = await read();
    const entries = kind === 'entry' && entriesOf(booking, queued);
    if (kind === 'entry' && !entries) return;

    const operator = await findOperator(db);
    const link = publicUrl && `${publicUrl}/app/bookings/${booking_id}`;
    const about = { booking, entries, operator, link, language: user.language };
    return {
      mail: {
        ...threadOf(booking, queued),
        ...composeMail(user, operator, (text) => wordUpdate(text, about)),
      },
      // A note can be withdrawn while the mail server keeps this mail waiting.
      isCurrent: async () =>
        !entries || isDeepStrictEqual(entriesOf(await read(), queued), entries),
    };
  },
};
