import { sql } from 'kysely';
import { PAST_STATUSES } from '../../domain/status.js';

/** A booking as the API shows it. */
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
  'created_at',
  'updated_at',
];

export const literals = (values) => sql`(${sql.join(values.map((value) => sql.lit(value)))})`;

/** Worded like the index on active plates, which is used only by a query that repeats it. */
export const IS_ACTIVE = sql`status not in ${literals(PAST_STATUSES)}`;
