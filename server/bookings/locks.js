import { query } from '../db/query.js';

// A write holds the rows that it decides by until its transaction ends. To rule out deadlocks they
// are taken in one order: the customer, the sailing (see `lockSailing`), then bookings by id.

const selectCustomer = query((qb, $, { locked }) =>
  locked(qb.selectFrom('users').select('id').where('id', '=', $.user_id)),
);

/** Makes one customer's plates and count of bookings stand still. */
export const lockCustomer = (tx, user_id) => selectCustomer(tx, { user_id });

const inOrder = (qb) =>
  qb
    .selectFrom('bookings')
    .select(['id', 'user_id', 'route_id', 'status', 'sailing_id'])
    .orderBy('id');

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
