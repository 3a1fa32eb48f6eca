import { sql } from 'kysely';
import { message } from '../../domain/rule.js';
import { previousStatus } from '../../domain/status.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { instant, newId } from '../db/values.js';
import { conflict } from '../http/errors.js';
import { readBooking } from './detail.js';

// Of two changes that race, only one still finds the booking in the status that it starts from.
const updateStatus = queryOne((db, $) =>
  db
    .updateTable('bookings')
    .set({ status: $.status, cancelled_reason: $.cancelled_reason, updated_at: $.created_at })
    .where('id', '=', $.booking_id)
    .where('status', '=', $.from)
    .where('user_id', '=', sql`coalesce(${$.owner_id}, user_id)`)
    .returning('id'),
);

const insertEvent = query((db, $) =>
  db.insertInto('status_events').values({
    ...slotsFor(['booking_id', 'id', 'status', 'note', 'actor_id', 'created_at']),
    sequence: db
      .selectFrom('status_events')
      .select(sql`max(sequence) + 1`.as('next'))
      .where('booking_id', '=', $.booking_id),
  }),
);

const REFUSALS = {
  customer: message('cannotCancel'),
  staff: message('wrongStep'),
};

/** Moves a booking on and writes the event, or refuses with the booking as it now stands. */
export function changeStatus(db, session, booking_id, { status, note }) {
  const change = {
    id: newId(),
    booking_id,
    from: previousStatus(status) ?? null,
    status,
    note,
    cancelled_reason: status === 'cancelled' ? note : null,
    actor_id: session.user_id,
    owner_id: session.role === 'staff' ? null : session.user_id,
    created_at: instant(),
  };
  return db.transaction(async (tx) => {
    const moved = await updateStatus(tx, change);
    if (moved) await insertEvent(tx, change);
    const booking = await readBooking(tx, session, booking_id);
    if (moved) return booking;
    throw conflict('invalid_transition', REFUSALS[session.role], { extra: { booking } });
  });
}
