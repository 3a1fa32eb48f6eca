export const desk = () => [
  `create index bookings_by_dropoff on bookings (route_id, status, dropoff_date, serial)
    where status = 'confirmed'`,
  // A search for part of a name reads this too, which is far smaller than the table.
  'create index users_by_phone on users (phone, full_name, id)',
];
