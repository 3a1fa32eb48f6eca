import { routeForm, vehicleForm } from '@seberang/domain/booking';
import { refuse } from '@seberang/domain/rule';
import { fareOf, lowestFare } from './tariff';

// The shared rules for route and class, narrowed to what the tariff on screen has a fare for.

export const bookableRoute = (tariff) => (routeId) => {
  const result = routeForm.route_id(routeId);
  const gone = result.value && tariff && !lowestFare(tariff, routeId);
  return gone ? refuse('routeUnavailable') : result;
};

export const bookableClass = (tariff) => (sizeClass, fields) => {
  const result = vehicleForm.size_class(sizeClass, fields);
  const gone = result.value && tariff && !fareOf(tariff, fields.route_id, sizeClass);
  return gone ? refuse('noFare') : result;
};
