const MALAYSIA_OFFSET_MS = 8 * 60 * 60 * 1000;

const SQL = {
  sqlite: {
    dayBefore: (date) => `date(${date}, '-1 day')`,
    dayInMalaysia: (instant) => `date(${instant}, '+8 hours')`,
    earlierArrival: `changes ->> '$.arrives_on.from'`,
  },
  postgres: {
    dayBefore: (date) => `${date} - 1`,
    dayInMalaysia: (instant) => `(${instant}::timestamp + interval '8 hours')::date`,
    earlierArrival: `(changes::json #>> '{arrives_on,from}')::date`,
  },
};

// A lock on a row would let a stream of new bookings keep a clerk waiting. These queue in turn.
const TIMETABLE_LOCKS = [
  `create function hold_timetable(route text) returns void language sql as $$
    select pg_advisory_xact_lock(3, hashtext(route)) $$`,
  `create function share_timetable(route text) returns integer language plpgsql as $$ begin
    perform pg_advisory_xact_lock_shared(3, hashtext(route));
    return (select timetable_revision from routes where id = route collate "C");
  end $$`,
];

/** Each active booking gets the ship and the dates that format 2's app showed for it. */
function shipsAsShown({ dayInMalaysia, earlierArrival }) {
  const today = new Date(Date.now() + MALAYSIA_OFFSET_MS).toISOString().slice(0, 10);
  const firstShip = `(select id, arrives_on from sailings
    where route_id = bookings.route_id and state = 'planned'
      and departs_on > bookings.dropoff_date and departs_on >= '${today}'
    order by departs_on, id limit 1)`;
  const receivedOn = `(select ${dayInMalaysia('created_at')} from status_events
    where booking_id = bookings.id and status = 'received_at_port')`;
  return [
    `update bookings set (given_sailing_id, given_arrives_on) = ${firstShip}
      where status = 'confirmed' and dropoff_date >= '${today}'`,
    `update bookings
      set (given_sailing_id, given_arrives_on) = ${firstShip}, received_on = ${receivedOn}
      where status = 'received_at_port'`,
    `update bookings
      set received_on = ${receivedOn},
        given_sailing_id = sailing_id,
        given_arrives_on = (select arrives_on from sailings where id = bookings.sailing_id),
        previous_arrives_on = (select ${earlierArrival} from booking_updates
          where booking_id = bookings.id
            and ${earlierArrival} <> (select arrives_on from sailings where id = bookings.sailing_id)
          order by sequence desc limit 1)
      where status in ('dispatched', 'arrived')`,
  ];
}

export const sailings = ({ dialect, uuid, date }) => [
  `alter table sailings add column cutoff_on ${date}`,
  `update sailings set cutoff_on = ${SQL[dialect].dayBefore('departs_on')}`,
  'alter table sailings add column "full" integer not null default 0',
  'alter table sailings add column revision integer not null default 1',
  'alter table sailings add column before_departure text',
  'alter table sailings add column before_arrival text',
  'create index sailings_by_route on sailings (route_id, state)',
  'alter table routes add column timetable_revision integer not null default 0',
  ...(dialect === 'postgres' ? TIMETABLE_LOCKS : []),

  `alter table bookings add column received_on ${date}`,
  `alter table bookings add column given_sailing_id ${uuid} references sailings on delete set null`,
  `alter table bookings add column given_arrives_on ${date}`,
  `alter table bookings add column previous_arrives_on ${date}`,
  ...shipsAsShown(SQL[dialect]),
  `create index bookings_by_given_sailing on bookings (given_sailing_id, status)
    where given_sailing_id is not null`,
];
