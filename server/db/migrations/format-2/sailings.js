export const sailings = ({ uuid, ascii, date }) => [
  `create table sailings (
    id ${uuid} primary key,
    request_id ${uuid} unique,
    route_id ${ascii} not null references routes,
    vessel text not null,
    departs_on ${date} not null,
    arrives_on ${date} not null,
    previous_departs_on ${date},
    previous_arrives_on ${date},
    last_note text,
    state ${ascii} not null check (state in ('planned', 'departed', 'arrived')),
    arrived_at ${ascii}
  )`,
  `alter table bookings add column sailing_id ${uuid} references sailings`,
  'create index bookings_by_sailing on bookings (sailing_id, status) where sailing_id is not null',
];
