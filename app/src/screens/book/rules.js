import { routeForm, vehicleForm } from '@seberang/domain/booking';
import { refuse } from '@seberang/domain/rule';
import { fareOf, isClosed } from '@seberang/domain/tariff';

// The shared rules for route, class and plate, narrowed to what the app knows can be booked.

export const bookableRoute = (tariff) => (route_id) => {
  const result = routeForm.route_id(route_id);
  return result.value && isClosed(tariff, { route_id }) ? refuse('routeUnavailable') : result;
};

/** A closed route is not the vehicle's fault. */
export const bookableClass = (tariff) => (sizeClass, fields) => {
  const result = vehicleForm.size_class(sizeClass, fields);
  const gone = result.value && tariff && !fareOf(tariff, fields.route_id, sizeClass);
  return gone && !isClosed(tariff, fields) ? refuse('noFare') : result;
};

/** The server has the last word on a plate that is on none of the `active` bookings. */
export const bookablePlate = (active) => (typed) => {
  const result = vehicleForm.plate(typed);
  return active?.some(({ plate }) => plate === result.value) ? refuse('duplicatePlate') : result;
};
