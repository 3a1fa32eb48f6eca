import { destinationOf, originOf } from './routes.js';

/** What Enter saves for each outcome that is counter work. It does nothing for any other. */
const SAVES = {
  receive: 'received_at_port',
  receiveEarly: 'received_at_port',
  handOver: 'collected',
};

function outcomeOf({ status, route_id, dropoff_date }, port, today) {
  const isHere = (portOf) => !port || portOf(route_id) === port;
  switch (status) {
    case 'confirmed':
      if (!isHere(originOf)) return 'leavesElsewhere';
      return dropoff_date > today ? 'receiveEarly' : 'receive';
    case 'received_at_port':
      return isHere(originOf) ? 'alreadyReceived' : 'waitsElsewhere';
    case 'dispatched':
      return 'atSea';
    case 'arrived':
      return isHere(destinationOf) ? 'handOver' : 'arrivedElsewhere';
    case 'collected':
      return 'alreadyCollected';
    default:
      return 'cancelled';
  }
}

/**
 * What the desk at `port` may do with a booking by Enter alone: receive a vehicle that leaves from
 * there, or hand over one that has arrived there. `status` is what Enter saves. Without one, the
 * `outcome` names why not. A desk with no port works for every port.
 */
export function counterWork(booking, port, today) {
  const outcome = outcomeOf(booking, port, today);
  return { outcome, status: SAVES[outcome] };
}
