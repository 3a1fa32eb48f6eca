import { toSen } from '@seberang/domain/money';
import { recogniseVehicle } from '@seberang/domain/vehicle-search';
import { fareOf } from './tariff';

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
