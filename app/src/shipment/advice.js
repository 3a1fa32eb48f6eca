import { toSen } from '@seberang/domain/money';
import { recogniseCar } from './carSearch';
import { fareOf } from './tariff';

/** The listed car that the draft names. Motorcycles have no list. */
export const usualCar = (fields) =>
  fields.vehicle_type === 'car' ? recogniseCar(fields) : undefined;

/**
 * Advice for a draft whose class is not the usual one for its car, or undefined.
 * `extraSen` is what switching would add; it is undefined when either class has no fare.
 */
export function classAdvice(tariff, fields) {
  const car = usualCar(fields);
  if (!car || !fields.size_class || car.size_class === fields.size_class) return undefined;
  const usual = fareOf(tariff, fields.route_id, car.size_class);
  const chosen = fareOf(tariff, fields.route_id, fields.size_class);
  const extraSen = usual && chosen ? toSen(usual) - toSen(chosen) : undefined;
  return { car, canSwitch: Boolean(usual), extraSen };
}
