import { IS_ACTIVE } from '../bookings/columns.js';
import { query, queryOne, slotsFor } from '../db/query.js';
import { instant, newId } from '../db/values.js';

// Completing a request clears its user, so a request that has one is pending.

const requests = (qb) =>
  qb
    .selectFrom('deletion_requests as request')
    .select(['request.id', 'reason', 'state', 'request.created_at'])
    .select(({ exists }) =>
      exists(
        qb
          .selectFrom('bookings')
          .select('plate')
          .whereRef('bookings.user_id', '=', 'request.user_id')
          .where(IS_ACTIVE),
      ).as('has_active_shipment'),
    );

const selectByUser = queryOne((qb, $) => requests(qb).where('user_id', '=', $.user_id));
const selectById = queryOne((qb, $) => requests(qb).where('request.id', '=', $.id));
const selectPending = query((qb) =>
  requests(qb)
    // With an inner join, SQLite would start from every user.
    .leftJoin('users', 'users.id', 'request.user_id')
    .select(['full_name', 'phone', 'email'])
    .where('state', '=', 'pending')
    .orderBy('request.created_at')
    .orderBy('request.id'),
);
const insertRequest = queryOne((qb) =>
  qb
    .insertInto('deletion_requests')
    .values({ ...slotsFor(['id', 'user_id', 'reason', 'created_at']), state: 'pending' })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ state: 'pending' }))
    .returning('id'),
);

// SQLite answers with 0 or 1.
const present = (row) =>
  row ? { ...row, has_active_shipment: Boolean(row.has_active_shipment) } : null;

export const findPendingRequest = (db, user_id) => selectByUser(db, { user_id }).then(present);

export const findRequest = (db, id) => selectById(db, { id }).then(present);

export async function listPendingRequests(db) {
  return (await selectPending(db)).map(({ full_name, phone, email, ...request }) => ({
    ...present(request),
    customer: { full_name, phone, email },
  }));
}

/** Resolves to `{ id, added }`. A request that is already pending is left as it is. */
export async function addRequest(tx, user_id, reason) {
  const id = newId();
  const pending = await insertRequest(tx, { id, user_id, reason, created_at: instant() });
  return { id: pending.id, added: pending.id === id };
}

/** Resolves to undefined unless the request was the user's, and pending. */
export const withdrawRequest = queryOne((qb, $) =>
  qb
    .deleteFrom('deletion_requests')
    .where('id', '=', $.id)
    .where('user_id', '=', $.user_id)
    .returning('id'),
);
