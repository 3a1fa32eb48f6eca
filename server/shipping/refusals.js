import { message } from '../../domain/rule.js';
import { IS_ACTIVE } from '../bookings/columns.js';
import { queryOne } from '../db/query.js';
import { findOfferedFare } from '../fares/queries.js';
import { conflict, noFare } from '../http/errors.js';

// What several writes to a booking are held to.

export const staleBooking = (booking) =>
  conflict('stale', message('stale'), { extra: { booking } });

const findActive = queryOne((qb, $) =>
  qb
    .selectFrom('bookings')
    .select('id')
    .where('user_id', '=', $.user_id)
    .where('plate', '=', $.plate)
    .where(IS_ACTIVE),
);

/** A plate stays free only while the customer is locked. */
export async function requireFreePlate(db, { user_id, plate }) {
  if (!(await findActive(db, { user_id, plate }))) return;
  const reason = message('duplicatePlate');
  throw conflict('duplicate_plate', reason, { fields: { plate: reason } });
}

/** Resolves to today's fare, unless there is none or it is not the one that the caller saw. */
export async function requireFare(db, { route_id, size_class, expected_price_myr }) {
  const fare = await findOfferedFare(db, { route_id, size_class });
  if (!fare) throw noFare();
  if (expected_price_myr && expected_price_myr !== fare.price_myr) {
    const reason = message('fareChanged', { price: fare.price_myr });
    throw conflict('fare_changed', reason, { extra: fare });
  }
  return fare.price_myr;
}
