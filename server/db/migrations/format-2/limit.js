const ACTIVE_BOOKINGS = `create function active_bookings(customer uuid) returns integer
  language plpgsql as $$ begin
    perform from users where id = customer for no key update;
    return (select count(*) from bookings
      where user_id = customer and status not in ('collected', 'cancelled'));
  end $$`;

export const limit = ({ dialect }) => (dialect === 'postgres' ? [ACTIVE_BOOKINGS] : []);
