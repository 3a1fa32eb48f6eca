import { customerColumn, parseJsonColumns } from '../bookings/columns.js';
import { query } from '../db/query.js';

/** What a ship's lists show of a booking, beside its customer. */
export const VEHICLE = [
  'id',
  'booking_code',
  'plate',
  'vehicle_type',
  'make',
  'model',
  'colour',
  'size_class',
  'status',
];

const vehicles = (qb, dialect) =>
  qb
    .selectFrom('bookings')
    .select([...VEHICLE, customerColumn(qb, dialect)])
    .orderBy('plate')
    .orderBy('booking_code');

const selectYard = query((qb, $, dialect) =>
  vehicles(qb, dialect).where('route_id', '=', $.route_id).where('status', '=', 'received_at_port'),
);
const selectAboard = query((qb, $, dialect) =>
  vehicles(qb, dialect).where('sailing_id', '=', $.id),
);

/** The vehicles that are waiting on a sailing's route, by plate. */
export const listYard = async (db, sailing) =>
  (await selectYard(db, sailing)).map(parseJsonColumns);

/** Every vehicle that is or was on a sailing, by plate. */
export const listAboard = async (db, sailing) =>
  (await selectAboard(db, sailing)).map(parseJsonColumns);
