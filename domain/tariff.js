import { toSen } from './money.js';
import { CLASSES_BY_TYPE, VEHICLE_TYPES } from './vehicles.js';

// A tariff is `{ routes, fares }`, as the API gives them. Every price on screen comes from here.

export const isOpen = (tariff, routeId) =>
  tariff.routes.some((route) => route.id === routeId && route.active);

/** The fare, or undefined when that class cannot be booked on that route. */
export function fareOf(tariff, routeId, sizeClass) {
  if (!isOpen(tariff, routeId)) return undefined;
  return tariff.fares.find((fare) => fare.route_id === routeId && fare.size_class === sizeClass)
    ?.price_myr;
}

/** The route's lowest fare for each vehicle type that it takes, as `{ vehicleType, price }`. */
export const lowestFares = (tariff, routeId) =>
  VEHICLE_TYPES.flatMap((vehicleType) => {
    const [price] = CLASSES_BY_TYPE[vehicleType]
      .map((sizeClass) => fareOf(tariff, routeId, sizeClass))
      .filter(Boolean)
      .sort((a, b) => toSen(a) - toSen(b));
    return price ? { vehicleType, price } : [];
  });

const takesBookings = (tariff, routeId) => lowestFares(tariff, routeId).length > 0;

/** Whether the chosen route takes no vehicle at all. */
export const isClosed = (tariff, { route_id }) =>
  Boolean(tariff && route_id) && !takesBookings(tariff, route_id);

/** Whether the route, or the class once there is one, cannot be booked. */
export const isUnbookable = (tariff, { route_id, size_class }) =>
  route_id && size_class ? !fareOf(tariff, route_id, size_class) : isClosed(tariff, { route_id });

/** The tariff with one fare replaced, or removed when `price` is undefined. */
export function withFare(tariff, { route_id, size_class }, price) {
  const others = tariff.fares.filter(
    (fare) => fare.route_id !== route_id || fare.size_class !== size_class,
  );
  const fares = price ? [...others, { route_id, size_class, price_myr: price }] : others;
  return { ...tariff, fares };
}
