import { formatPrice, fromSen } from '../../money.js';
import { common } from './common.js';

function difference(extraSen) {
  if (extraSen === undefined) return '';
  if (extraSen === 0) return ' (same fare)';
  return ` (${formatPrice(fromSen(Math.abs(extraSen)))} ${extraSen > 0 ? 'more' : 'less'})`;
}

export const size = {
  choose: 'Compare sizes',
  unsure: "Not sure? Type the model and we'll fill this in.",
  suggestedFor: (vehicle) => `The usual class for the ${common.vehicleName(vehicle)}`,
  title: 'Choose a size class',
  suggested: 'Suggested',
  rules: {
    small_car: 'Hatchbacks and two-door cars up to about 4.2\u00a0m',
    sedan: 'Sedans, station wagons, and longer hatchbacks and coupes',
    big_car: 'SUVs, crossovers, MPVs, pickups and vans',
    small_bike: 'Up to 250 cc',
    big_bike: 'Above 250 cc',
  },
  examples: {
    small_car: 'Axia, Myvi, Iriz',
    sedan: 'Bezza, Saga, City, Vios',
    big_car: 'Ativa, Alza, X50, Hilux',
    small_bike: 'Y15ZR, RS150R, EX5, NVX',
    big_bike: 'MT-09, Z900, Versys 650',
  },
  advice: ({ vehicle, extraSen }) =>
    `${/^[AEIOU]/.test(vehicle.make) ? 'An' : 'A'} ${common.vehicleName(vehicle)} usually ships as ${common.sizeClasses[vehicle.size_class]}${difference(extraSen)}`,
  otherType: (vehicle) =>
    vehicle.vehicle_type === 'car'
      ? `The ${common.vehicleName(vehicle)} is a car.`
      : `The ${common.vehicleName(vehicle)} is a motorcycle.`,
  moveTo: { car: 'Move it to Car', motorcycle: 'Move it to Motorcycle' },
  usualUnavailable: 'That class is not available on this route.',
  switchTo: (sizeClass) => `Switch to ${common.sizeClasses[sizeClass]}`,
  noFare: 'Not offered',
  fareFor: (sizeClass) => `Fare for ${common.sizeClasses[sizeClass]}`,
};
