import { mayChange } from './booking-change.js';
import { toSen } from './money.js';
import { ownVehicle } from './shape-answer.js';
import { fareOf } from './tariff.js';

/**
 * The vehicle that `fields` name, when their class is not a usual one for it. A name that is sold in
 * several bodies is right in the class of any of them, and is otherwise taken for the first.
 */
function misclassedVehicle(fields) {
  const named = fields.size_class && ownVehicle(fields);
  if (!named) return undefined;
  const meant = named.size_class ? [named] : named.options;
  return meant.some(({ size_class }) => size_class === fields.size_class) ? undefined : meant[0];
}

/**
 * What to tell a customer whose class looks wrong, or undefined.
 * `extraSen` is what switching would add; it is undefined when either class has no fare.
 */
export function classAdvice(tariff, fields) {
  const vehicle = misclassedVehicle(fields);
  if (!vehicle) return undefined;
  const usual = fareOf(tariff, fields.route_id, vehicle.size_class);
  const chosen = fareOf(tariff, fields.route_id, fields.size_class);
  const extraSen = usual && chosen ? toSen(usual) - toSen(chosen) : undefined;
  return { vehicle, canSwitch: Boolean(usual), extraSen };
}

/** The vehicle's usual class, when it is booked in another and the desk can still correct that. */
export const usualClassOf = (booking) =>
  mayChange('staff', booking.status, 'size_class')
    ? misclassedVehicle(booking)?.size_class
    : undefined;
