const BOOKED_AT = `create function booked_at(customer uuid, newer bigint) returns text
  language plpgsql as $$ begin
    return (select created_at from bookings
      where user_id = customer order by serial desc limit 1 offset newer);
  end $$`;

export const accounts = ({ dialect }) => [
  'alter table sessions add column change_hash text',
  'create index requests_by_user on requests (user_id, expires_at, call)',
  ...(dialect === 'postgres' ? [BOOKED_AT] : []),
];
