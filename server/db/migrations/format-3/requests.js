const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export function requests({ uuid, ascii }) {
  const expiry = new Date(Date.now() + WEEK_MS).toISOString();
  return [
    `create table requests (
      user_id ${uuid} not null references users on delete cascade,
      request_id ${uuid} not null,
      call ${ascii} not null,
      target ${ascii} not null,
      expires_at ${ascii} not null,
      ids text not null,
      primary key (user_id, request_id, call, target)
    )`,
    'create index requests_by_expiry on requests (expires_at)',

    `insert into requests (user_id, request_id, call, target, expires_at, ids)
      select actor_id, request_id, 'POST /bookings/:id/notes', cast(booking_id as text),
        '${expiry}', '{}'
      from booking_updates where request_id is not null and actor_id is not null`,
    'alter table booking_updates drop column request_id',

    // Format 2 did not record who added a sailing, so its id counts for every member of staff.
    `insert into requests (user_id, request_id, call, target, expires_at, ids)
      select users.id, request_id, 'POST /sailings', '', '${expiry}',
        '{"id":"' || cast(sailings.id as text) || '"}'
      from users cross join sailings where role = 'staff' and request_id is not null`,
    // SQLite cannot drop a unique column, so this one stays, empty.
    'update sailings set request_id = null',
  ];
}
