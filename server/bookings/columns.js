import { sql } from 'kysely';
import { WAITING_STATUSES } from '../../domain/expected-sailing.js';
import { PAST_STATUSES } from '../../domain/status.js';
import { SAILING } from '../sailings/queries.js';

/** The columns of a booking that the API shows. */
export const BOOKING = [
  'id',
  'booking_code',
  'user_id',
  'route_id',
  'vehicle_type',
  'size_class',
  'plate',
  'make',
  'model',
  'colour',
  'note',
  'dropoff_date',
  'quoted_price_myr',
  'status',
  'cancelled_reason',
  'collector_name',
  'collector_phone',
  'previous_arrives_on',
  'revision',
  'created_at',
  'updated_at',
];

export const literals = (values) => sql`(${sql.join(values.map((value) => sql.lit(value)))})`;

/** The index on active plates is used only by a query with this exact condition, so keep it so. */
export const IS_ACTIVE = sql`status not in ${literals(PAST_STATUSES)}`;

/** A booking keeps the ship that it was last given, which is its expected one only while it waits. */
export const EXPECTED_SAILING_ID = sql`case when bookings.status in ${literals(WAITING_STATUSES)}
  then bookings.given_sailing_id end`;

/** A `customer` column of JSON, for a query on `bookings`. */
export const customerColumn = (qb, { jsonObject }, more = []) =>
  jsonObject(
    qb
      .selectFrom('users')
      .select(['full_name', 'phone', ...more])
      .whereRef('users.id', '=', 'bookings.user_id'),
  ).as('customer');

/** The columns of JSON that `role` is shown beside a booking's own, with `more` of its customer. */
export function relatedColumns(qb, dialect, role, more) {
  const sailing = (id) =>
    dialect.jsonWithFlag(qb.selectFrom('sailings').where('sailings.id', '=', id), SAILING, 'full');
  const columns = [
    sailing(sql.ref('bookings.sailing_id')).as('sailing'),
    sailing(EXPECTED_SAILING_ID).as('expected_sailing'),
  ];
  return role === 'staff' ? [...columns, customerColumn(qb, dialect, more)] : columns;
}

export function parseJsonColumns(row) {
  for (const name of ['sailing', 'expected_sailing', 'customer', 'events', 'updates'])
    row[name] &&= JSON.parse(row[name]);
  return row;
}
