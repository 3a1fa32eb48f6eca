import { query } from '../db/query.js';

// A write holds the rows that it decides by until its transaction ends. To rule out deadlocks they
// are taken in one order: the caller, the customer (both `lockUser`), the sailing, bookings by id.

const inOrder = (qb) =>
  qb.selectFrom('bookings').select(['id', 'route_id', 'status', 'sailing_id']).orderBy('id');

const selectByIds = query((qb, $, { locked, idIn }) =>
  locked(inOrder(qb).where(idIn('id', $.ids))),
);
const selectAboard = query((qb, $, { locked }) =>
  locked(inOrder(qb).where('sailing_id', '=', $.sailing_id).where('status', '=', 'dispatched')),
);

/** Resolves to where each of the bookings stands, leaving out any that do not exist. */
export const lockBookings = (tx, ids) => selectByIds(tx, { ids: JSON.stringify(ids) });

/** The same for the bookings that are at sea on a sailing. */
export const lockAboard = (tx, sailing_id) => selectAboard(tx, { sailing_id });
