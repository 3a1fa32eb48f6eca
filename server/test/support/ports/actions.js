import { daysFromToday, today } from '../../../../domain/dates.js';
import { undoMove } from '../../../repairs/undo-move.js';
import { undoStatus } from '../../../repairs/undo-status.js';
import { bookingDetails } from '../people.js';

// What people do at the ports. Each action takes the state that was last seen and gives a call, or
// nothing if there is nobody to do it to. A call with `reach` can be asked about beforehand. The
// operator's repairs give a `write` to run on the database instead.

export const ROUTES = ['KLG-KCH', 'BKI-KLG'];

const after = (date, days) => daysFromToday(days, Date.parse(date));
const having = (records, field, value) => records.filter((each) => each[field] === value);
const on = (record, call) => record && call(record);

const event = (booking, status, more) => ({
  path: `/bookings/${booking.id}/events`,
  body: { status, ...more },
});
const change = ({ id, revision }, changes, by) => ({
  method: 'PATCH',
  path: `/bookings/${id}`,
  body: { revision, ...changes },
  by,
});
const edit = ({ id }, body) => ({
  method: 'PATCH',
  path: `/sailings/${id}`,
  body,
  reach: { id, ...body },
});

export function actionsWith({ pick, between, chance }) {
  const car = ({ bookings }, status, test = () => true) =>
    pick(having(bookings, 'status', status).filter(test));
  const ship = ({ sailings }, state, test = () => true) =>
    pick(having(sailings, 'state', state).filter(test));
  const shipFor = ({ sailings }, { route_id }) => pick(having(sailings, 'route_id', route_id));
  const note = () => (chance(0.3) ? `Reason ${between(1, 1e9)}` : undefined);
  const dropoff = () => daysFromToday(between(1, 14));
  const receive = (test) => (seen) =>
    on(car(seen, 'confirmed', test), (one) => event(one, 'received_at_port'));
  const editPlanned = (changes) => (seen) =>
    on(ship(seen, 'planned'), (one) => edit(one, { ...changes(one), note: note() }));

  const ofBookings = {
    book: ({ customers }) => ({
      path: '/bookings',
      body: bookingDetails({ route_id: pick(ROUTES), dropoff_date: dropoff() }),
      by: pick(customers),
    }),
    changeDate: (seen) =>
      on(car(seen, 'confirmed'), (one) =>
        change(one, { dropoff_date: dropoff() }, chance(0.7) ? one.user_id : undefined),
      ),
    nameRepresentative: ({ bookings }) =>
      on(pick(bookings), (one) => {
        const collector_phone = `019${between(2_000_000, 9_999_999)}`;
        return change(one, { collector_name: 'Wakil Contoh', collector_phone }, one.user_id);
      }),
    receiveOnTime: receive(({ dropoff_date }) => dropoff_date === today()),
    receiveEarly: receive(({ dropoff_date }) => dropoff_date > today()),
    receiveLate: receive(({ dropoff_date }) => dropoff_date < today()),
    cancel: (seen) =>
      on(
        car(
          seen,
          'confirmed',
          ({ dropoff_date }) => dropoff_date < daysFromToday(-8) || chance(0.05),
        ),
        ({ id, user_id }) => ({ path: `/bookings/${id}/cancel`, by: user_id }),
      ),
    dispatchOne: (seen) =>
      on(car(seen, 'received_at_port'), (one) => {
        const { id } = pick([one.expected_sailing, shipFor(seen, one), null]) ?? {};
        return event(one, 'dispatched', { sailing_id: id });
      }),
    moveToShip: (seen) =>
      on(car(seen, 'dispatched'), (one) =>
        on(shipFor(seen, one), ({ id }) => change(one, { sailing_id: id })),
      ),
    arriveOne: (seen) =>
      on(
        car(seen, 'dispatched', ({ sailing }) => !sailing || sailing.state === 'arrived'),
        (one) => event(one, 'arrived'),
      ),
    handOver: (seen) => on(car(seen, 'arrived'), (one) => event(one, 'collected')),
  };

  const ofSailings = {
    add() {
      const departs_on = daysFromToday(between(0, 18));
      const body = {
        route_id: pick(ROUTES),
        vessel: `Ship ${between(1, 3)}`,
        departs_on,
        arrives_on: after(departs_on, between(4, 6)),
        cutoff_on: chance(0.5) ? after(departs_on, -between(0, 3)) : undefined,
      };
      return { path: '/sailings', body, reach: body };
    },
    reschedule: editPlanned(({ departs_on, arrives_on }) => {
      const days = pick([-2, -1, 1, 2, 7]);
      return { departs_on: after(departs_on, days), arrives_on: after(arrives_on, days) };
    }),
    moveCutoff: editPlanned(({ departs_on }) => ({ cutoff_on: after(departs_on, -between(0, 6)) })),
    fill: editPlanned(({ full }) => ({ full: !full })),
    swapVessel: editPlanned(() => ({ vessel: `Ship ${between(1, 3)}` })),
    delayAtSea: (seen) =>
      on(ship(seen, 'departed'), (one) =>
        edit(one, { arrives_on: after(one.arrives_on, 1), note: note() }),
      ),
    callOff: (seen) =>
      on(ship(seen, 'planned'), ({ id }) => ({
        method: 'DELETE',
        path: `/sailings/${id}`,
        body: { note: note() },
        reach: { id, remove: true },
      })),
    depart: (seen) =>
      on(
        ship(seen, 'planned', ({ departs_on }) => departs_on <= daysFromToday(chance(0.2) ? 4 : 0)),
        ({ id, route_id }) => {
          const yard = having(
            having(seen.bookings, 'status', 'received_at_port'),
            'route_id',
            route_id,
          );
          const loaded = yard.filter((one) => chance(one.expected_sailing?.id === id ? 0.7 : 0.2));
          const real = chance(0.6) && { departs_on: today(), arrives_on: daysFromToday(5) };
          const booking_ids = loaded.map((one) => one.id);
          return { path: `/sailings/${id}/depart`, body: { booking_ids, ...real } };
        },
      ),
    arrive: (seen) =>
      on(
        ship(seen, 'departed', ({ arrives_on }) => arrives_on <= daysFromToday(1)),
        ({ id }) => {
          const aboard = seen.bookings.filter(({ sailing }) => sailing?.id === id);
          const some = aboard.filter(() => chance(0.8)).map((one) => one.id);
          const body = chance(0.5) ? { booking_ids: some, arrives_on: today() } : {};
          return { path: `/sailings/${id}/arrive`, body };
        },
      ),
  };

  const reason = 'A slip';
  const repairs = {
    undoStatus: ({ bookings }) =>
      on(pick(bookings.filter(({ status }) => status !== 'confirmed')), ({ id, status }) => ({
        write: (tx) => undoStatus(tx, { id }, { reason, status }),
      })),
    undoDeparture: (seen) =>
      on(ship(seen, 'departed'), ({ id }) => ({
        write: (tx) => undoMove(tx, id, { reason, move: 'departure' }),
      })),
  };

  const weighted = (actions, weights) =>
    Object.keys(actions).flatMap((name) => Array(weights[name] ?? 1).fill([name, actions[name]]));
  return {
    repairs: weighted(repairs, { undoStatus: 2 }),
    ofBookings: weighted(ofBookings, {
      book: 5,
      receiveOnTime: 5,
      changeDate: 2,
      handOver: 6,
      cancel: 2,
      arriveOne: 2,
    }),
    ofSailings: weighted(ofSailings, { add: 3, depart: 4, arrive: 3, reschedule: 2 }),
  };
}
