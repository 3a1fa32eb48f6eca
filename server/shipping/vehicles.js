import { customerColumn, EXPECTED_SAILING_ID, parseJsonColumns } from '../bookings/columns.js';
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
    .select([
      ...VEHICLE,
      EXPECTED_SAILING_ID.as('expected_sailing_id'),
      customerColumn(qb, dialect),
    ])
    .orderBy('plate')
    .orderBy('booking_code');

const selectYard = query((qb, $, dialect) =>
  vehicles(qb, dialect).where('route_id', '=', $.route_id).where('status', '=', 'received_at_port'),
);
const selectDue = query((qb, $, dialect) =>
  vehicles(qb, dialect).where('given_sailing_id', '=', $.id).where('status', '=', 'confirmed'),
);
const selectAboard = query((qb, $, dialect) =>
  vehicles(qb, dialect).where('sailing_id', '=', $.id),
);

/** The vehicles that are expected on a sailing and have yet to be dropped off, by plate. */
export const listDue = async (db, sailing) => (await selectDue(db, sailing)).map(parseJsonColumns);

/** The vehicles that are waiting on a sailing's route, by plate. */
export const listYard = async (db, sailing) =>
  (await selectYard(db, sailing)).map(parseJsonColumns);

/** Every vehicle that is or was on a sailing, by plate. */
export const listAboard = async (db, sailing) =>
  (await selectAboard(db, sailing)).map(parseJsonColumns);
