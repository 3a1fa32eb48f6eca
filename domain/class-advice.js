import { mayChange } from './booking-change.js';
import { toSen } from './money.js';
import { recogniseVehicle } from './vehicle-search.js';
import { fareOf } from './tariff.js';

/**
 * Advice for fields whose class is not a usual one for their vehicle, or undefined.
 * `extraSen` is what switching would add; it is undefined when either class has no fare.
 */
export function classAdvice(tariff, fields) {
  const vehicle = fields.size_class && recogniseVehicle(fields);
  if (!vehicle?.size_class || vehicle.size_class === fields.size_class) return undefined;
  const usual = fareOf(tariff, fields.route_id, vehicle.size_class);
  const chosen = fareOf(tariff, fields.route_id, fields.size_class);
  const extraSen = usual && chosen ? toSen(usual) - toSen(chosen) : undefined;
  return { vehicle, canSwitch: Boolean(usual), extraSen };
}

/** The vehicle's usual class, when it is booked in another and the desk can still correct that. */
export function usualClassOf(booking) {
  if (!mayChange('staff', booking.status, 'size_class')) return undefined;
  const vehicle = recogniseVehicle(booking);
  if (!vehicle) return undefined;
  // A name sold in several bodies is right in the class of any of them.
  const classes = vehicle.size_class
    ? [vehicle.size_class]
    : vehicle.options.map((one) => one.size_class);
  return classes.includes(booking.size_class) ? undefined : classes[0];
}
