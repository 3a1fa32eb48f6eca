// In this format the server writes a booking's first event itself, and a plate can change.
const TRIGGERS = {
  sqlite: [
    'drop trigger booking_added',
    `create trigger booking_added after insert on bookings begin
      insert into booking_search (rowid, search_terms) values (new.serial, new.search_terms);
    end`,
    `create trigger booking_renamed after update of search_terms on bookings
      when old.search_terms <> new.search_terms begin
      insert into booking_search (booking_search, rowid, search_terms)
        values ('delete', old.serial, old.search_terms);
      insert into booking_search (rowid, search_terms) values (new.serial, new.search_terms);
    end`,
  ],
  postgres: ['drop trigger booking_added on bookings', 'drop function booking_added'],
};

export const timeline = ({ dialect, uuid, ascii, clustered }) => [
  'alter table bookings add column collector_name text',
  'alter table bookings add column collector_phone text',
  // Most bookings have been collected, which took five events. The default spares rewriting them.
  'alter table bookings add column revision integer not null default 5',
  `update bookings
    set revision = case status
      when 'confirmed' then 1 when 'dispatched' then 3 when 'arrived' then 4 else 2 end
    where status in ('confirmed', 'received_at_port', 'dispatched', 'arrived', 'cancelled')`,
  // A server of the last release that was left running is then refused, and spoils nothing.
  ...(dialect === 'postgres' ? ['alter table bookings alter column revision drop default'] : []),
  `create table booking_updates (
    booking_id ${uuid} not null references bookings (id) on delete cascade,
    sequence integer not null,
    id ${uuid} not null,
    request_id ${uuid},
    kind text not null,
    changes text not null,
    note text,
    actor_id ${uuid} references users on delete set null,
    created_at ${ascii} not null,
    primary key (booking_id, sequence)
  ) ${clustered}`,
  'create index booking_updates_by_actor on booking_updates (actor_id)',
  ...TRIGGERS[dialect],
];
