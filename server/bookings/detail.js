import { queryOne } from '../db/query.js';
import { notFound } from '../http/errors.js';
import { BOOKING, parseJsonColumns, relatedColumns } from './columns.js';

const entries = (qb, table, columns) =>
  qb
    .selectFrom(table)
    .select(['id', 'sequence', ...columns, 'note', 'actor_id', 'created_at'])
    .whereRef('booking_id', '=', 'bookings.id')
    .orderBy('sequence');

const selectAs = (role) =>
  queryOne((qb, $, dialect) =>
    qb
      .selectFrom('bookings')
      .select([
        ...BOOKING,
        ...relatedColumns(qb, dialect, role),
        dialect.jsonRows(entries(qb, 'status_events', ['status'])).as('events'),
        dialect.jsonRows(entries(qb, 'booking_updates', ['kind', 'changes'])).as('updates'),
      ])
      .where('id', '=', $.id)
      .$if(role !== 'staff', (own) => own.where('user_id', '=', $.user_id)),
  );

const SELECT = { customer: selectAs('customer'), staff: selectAs('staff') };

/** One statement reads the booking and its timeline, so its status is always the last event's. */
export async function readBooking(db, { role, user_id }, id) {
  const row = await SELECT[role](db, { id, user_id });
  if (!row) throw notFound('bookingNotFound');
  const booking = parseJsonColumns(row);
  for (const update of booking.updates) update.changes = JSON.parse(update.changes);
  return booking;
}
