import { queryOne } from '../db/query.js';
import { notFound } from '../http/errors.js';
import { BOOKING } from './columns.js';

function withEvents(db, $, { jsonRows }) {
  const events = db
    .selectFrom('status_events')
    .select(['id', 'status', 'note', 'actor_id', 'created_at'])
    .whereRef('booking_id', '=', 'bookings.id')
    .orderBy('sequence');
  return db
    .selectFrom('bookings')
    .select(BOOKING.map((column) => `bookings.${column}`))
    .select(jsonRows(events).as('events'))
    .where('bookings.id', '=', $.id);
}

const selectOwn = queryOne((db, $, dialect) =>
  withEvents(db, $, dialect).where('user_id', '=', $.user_id),
);
const selectWithCustomer = queryOne((db, $, dialect) =>
  withEvents(db, $, dialect)
    .innerJoin('users', 'users.id', 'bookings.user_id')
    .select(['full_name', 'phone']),
);

async function findForStaff(db, { id }) {
  const row = await selectWithCustomer(db, { id });
  if (!row) return undefined;
  const { full_name, phone, ...booking } = row;
  return { ...booking, customer: { full_name, phone } };
}

/** One statement reads the booking and its events, so its status is always the last event's. */
export async function readBooking(db, { role, user_id }, id) {
  const booking = await (role === 'staff' ? findForStaff : selectOwn)(db, { id, user_id });
  if (!booking) throw notFound('bookingNotFound');
  booking.events = JSON.parse(booking.events);
  return booking;
}
