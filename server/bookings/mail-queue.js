import { sql } from 'kysely';
import { query, queryOne } from '../db/query.js';
import { dueTimes, isDue, retryQueries } from '../db/retries.js';
import { instant } from '../db/values.js';
import { IS_ACTIVE } from './columns.js';

// E-mail updates that wait to be sent. A row only points at a booking's timeline, so it holds
// nothing personal and goes when the booking does. Its `kind` is "entry", for the event or update
// with its sequence, or "summary", for the booking as it is now.

const insertFor = (kind, choose) =>
  query((qb, $, dialect) =>
    qb
      .insertInto('mail_queue')
      .columns(['booking_id', 'sequence', 'kind', 'created_at', 'due_at'])
      .expression(
        choose(qb.selectFrom('bookings'), $, dialect).select([
          'id',
          'revision',
          sql.lit(kind).as('kind'),
          $.now.as('queued_at'),
          $.now.as('due_at'),
        ]),
      )
      .onConflict((conflict) => conflict.doNothing()),
  );

const insertEntries = insertFor('entry', (bookings, $, { idIn }) =>
  bookings
    .where(idIn('id', $.ids))
    .where('user_id', 'is distinct from', $.actor_id)
    .where(sql`(select mail_updates from users where users.id = bookings.user_id) = 1`),
);
const insertSummaries = insertFor('summary', (bookings, $) =>
  bookings.where('user_id', '=', $.user_id).where(IS_ACTIVE),
);

/** Queues the newest entry of each booking in the JSON array `ids`, unless it is its owner's doing. */
export const queueEntries = (tx, { ids, actor_id }) =>
  insertEntries(tx, { ids, actor_id, now: instant() });

export const queueSummaries = (tx, user_id) => insertSummaries(tx, { user_id, now: instant() });

export const dropQueued = query((qb, $) =>
  qb
    .deleteFrom('mail_queue')
    .where(
      'booking_id',
      'in',
      qb.selectFrom('bookings').select('id').where('user_id', '=', $.user_id),
    ),
);

const selectNext = queryOne((qb, $, { idIn }) => {
  const owner = sql`(select user_id from bookings where id = mail.booking_id)`;
  const earlier = qb
    .selectFrom('mail_queue as earlier')
    .select('sequence')
    .whereRef('earlier.booking_id', '=', 'mail.booking_id')
    .whereRef('earlier.sequence', '<', 'mail.sequence')
    .where(isDue('earlier', $));
  const ofBusyCustomer = qb
    .selectFrom('bookings')
    .select('id')
    .whereRef('id', '=', 'mail.booking_id')
    .where(idIn('user_id', $.busy));
  return qb
    .selectFrom('mail_queue as mail')
    .selectAll()
    .select(owner.as('user_id'))
    .where(isDue('mail', $))
    .where(({ not, exists }) => not(exists(earlier)))
    .where(({ not, exists }) => not(exists(ofBusyCustomer)))
    .orderBy('due_at')
    .limit(1);
});

/**
 * The mail that has been due for longest, leaving out the customers in `busy`. Those that are due
 * about one booking go in order.
 */
export const nextUpdate = (db, busy) =>
  selectNext(db, { ...dueTimes(), busy: JSON.stringify(busy) });

const isMail = ($) =>
  sql`booking_id = ${$.booking_id} and sequence = ${$.sequence} and kind = ${$.kind}`;

export const updateRetries = retryQueries('mail_queue', isMail);

export const removeUpdate = query((qb, $) => qb.deleteFrom('mail_queue').where(isMail($)));
