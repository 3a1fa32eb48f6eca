import { query } from '../db/query.js';

// A write holds what it decides by until its transaction ends. To rule out deadlocks it locks in
// one order: the caller, the customer (both `lockUser`), the route's timetable, bookings by id.

const inOrder = (qb) =>
  qb.selectFrom('bookings').select(['id', 'route_id', 'status', 'sailing_id']).orderBy('id');

const selectByIds = query((qb, $, { idIn }) => inOrder(qb).where(idIn('id', $.ids)));
const lockByIds = query((qb, $, { locked, idIn }) => locked(inOrder(qb).where(idIn('id', $.ids))));
const selectAboard = query((qb, $, { locked }) =>
  locked(inOrder(qb).where('sailing_id', '=', $.sailing_id).where('status', '=', 'dispatched')),
);
const shareTimetableOf = query((qb, $, { shareTimetable }) =>
  qb
    .selectFrom('bookings')
    .select((eb) => shareTimetable(eb.ref('bookings.route_id')).as('revision'))
    .where('id', '=', $.id),
);

/** Resolves to where each of the bookings stands, leaving out any that do not exist. */
export const findBookings = (db, ids) => selectByIds(db, { ids: JSON.stringify(ids) });

/** The same, and locks them. That is enough only for a write that changes no status, ship or date. */
export const lockBookings = (tx, ids) => lockByIds(tx, { ids: JSON.stringify(ids) });

/** The same for the bookings that are at sea on a sailing. */
export const lockAboard = (tx, sailing_id) => selectAboard(tx, { sailing_id });

/** Locks a booking, and keeps its route's sailings as they are. */
export async function lockBooking(tx, id) {
  await shareTimetableOf(tx, { id });
  await lockBookings(tx, [id]);
}
