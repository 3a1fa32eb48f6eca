import { sql } from 'kysely';
import { query, queryOne } from '../db/query.js';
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

const selectNext = queryOne((qb, $) =>
  qb
    .selectFrom('mail_queue as mail')
    .selectAll()
    .select(sql`(select user_id from bookings where id = mail.booking_id)`.as('user_id'))
    .where('due_at', '<=', $.now)
    .where(
      'sequence',
      '=',
      sql`(select min(sequence) from mail_queue where booking_id = mail.booking_id)`,
    )
    .orderBy('due_at')
    .limit(1),
);

/** The mail that has been due for longest. None overtakes an earlier one about its booking. */
export const nextDue = (db) => selectNext(db, { now: instant() });

const isMail = ($) =>
  sql`booking_id = ${$.booking_id} and sequence = ${$.sequence} and kind = ${$.kind}`;

export const removeMail = query((qb, $) => qb.deleteFrom('mail_queue').where(isMail($)));

const updateDue = query((qb, $) =>
  qb.updateTable('mail_queue').set({ due_at: $.due_at }).where(isMail($)),
);

export const postponeMail = (db, mail, ms) => updateDue(db, { ...mail, due_at: instant(ms) });
