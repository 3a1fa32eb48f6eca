import { sql } from 'kysely';
import { queryOne } from '../db/query.js';
import { notFound } from '../http/errors.js';
import { BOOKING, parseJsonColumns, relatedColumns } from './columns.js';

/** An entry from before format 3 stores no name while its clerk still has an account. */
const actorName = sql`coalesce(actor_name,
  (select full_name from users where users.id = actor_id and role = 'staff'))`.as('actor_name');

const EVENTS = {
  table: 'status_events',
  columns: ['status', 'collected_by', 'collector_name'],
  forStaff: [actorName],
};
const UPDATES = {
  table: 'booking_updates',
  columns: ['kind', 'changes', 'cause'],
  forStaff: [actorName, 'entered_by'],
};

const entries = (qb, role, { table, columns, forStaff }) =>
  qb
    .selectFrom(table)
    .select(['id', 'sequence', ...columns, 'note', 'actor_id', 'created_at'])
    .$if(role === 'staff', (rows) => rows.select(forStaff))
    .whereRef('booking_id', '=', 'bookings.id')
    .orderBy('sequence');

const selectAs = (role) =>
  queryOne((qb, $, dialect) =>
    qb
      .selectFrom('bookings')
      .select([
        ...BOOKING,
        ...relatedColumns(qb, dialect, role, ['email']),
        dialect.jsonRows(entries(qb, role, EVENTS)).as('events'),
        dialect.jsonRows(entries(qb, role, UPDATES)).as('updates'),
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
