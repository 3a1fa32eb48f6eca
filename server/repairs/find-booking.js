import { queryOne } from '../db/query.js';

const findBy = (column) =>
  queryOne((qb, $) =>
    qb.selectFrom('bookings').select(['id', 'user_id']).where(column, '=', $[column]),
  );
const [findById, findByCode] = [findBy('id'), findBy('booking_code')];

/** The `{ id, user_id }` of the booking with an `id` or a `booking_code`, if there is one. */
export const findBooking = (db, which) => (which.id ? findById : findByCode)(db, which);
