import { destinationOf, originOf, ROUTE_IDS } from './routes.js';

/** The lists that a port's desk works from. `dropoff` is how the drop-off date compares with today. */
const LISTS = {
  due: { status: 'confirmed', portOf: originOf, dropoff: '=' },
  overdue: { status: 'confirmed', portOf: originOf, dropoff: '<' },
  in_yard: { status: 'received_at_port', portOf: originOf },
  to_collect: { status: 'arrived', portOf: destinationOf },
};

export const DESK_LISTS = Object.keys(LISTS);

/** Which bookings are in one of a port's lists. */
export function deskFilter(port, list) {
  const { status, portOf, dropoff } = LISTS[list];
  return {
    statuses: [status],
    routes: ROUTE_IDS.filter((route) => portOf(route) === port),
    dropoff,
  };
}
