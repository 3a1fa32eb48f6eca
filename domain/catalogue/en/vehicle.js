import { formatPrice, fromSen } from '../../money.js';
import { common } from './common.js';

function difference(extraSen) {
  if (extraSen === undefined) return '';
  if (extraSen === 0) return ' (same fare)';
  return ` (${formatPrice(fromSen(Math.abs(extraSen)))} ${extraSen > 0 ? 'more' : 'less'})`;
}

export const vehicle = {
  vehicleStep: {
    earlier: 'Ship one again',
    plate: 'Registration plate',
    plateExample: 'e.g. ABC 1234',
    examples: {
      car: { make: 'e.g. Perodua', model: 'e.g. Myvi' },
      motorcycle: { make: 'e.g. Yamaha', model: 'e.g. Y15ZR' },
    },
    suggestions: 'Suggested cars',
    otherColour: 'Tap one below, or type it',
    commonColours: 'Common colours',
    noteExample: 'Anything the port should know',
    viewBooking: (code) => `View ${code}`,
    next: 'Review booking',
  },
  size: {
    choose: 'Compare sizes',
    unsure: "Not sure? Type your car's model below and we'll suggest one.",
    suggestedFor: (car) => `The usual class for the ${common.vehicleName(car)}`,
    title: 'Choose a size class',
    suggested: 'Suggested',
    rules: {
      small_car: 'Hatchbacks up to about 4.2 m',
      sedan: 'Saloons and longer hatchbacks',
      big_car: 'SUVs, MPVs, pickups and vans',
      small_bike: 'Up to 250 cc',
      big_bike: 'Above 250 cc',
    },
    examples: {
      small_car: 'Axia, Myvi, Iriz',
      sedan: 'Bezza, Saga, City, Vios',
      big_car: 'Ativa, Alza, X50, Hilux',
    },
    advice: ({ car, extraSen }) =>
      `${/^[AEIOU]/.test(car.make) ? 'An' : 'A'} ${common.vehicleName(car)} usually ships as ${common.sizeClasses[car.size_class]}${difference(extraSen)}`,
    usualUnavailable: 'That class is not available on this route.',
    switchTo: (sizeClass) => `Switch to ${common.sizeClasses[sizeClass]}`,
    noFare: 'No fare',
    fareFor: (sizeClass) => `Fare for ${common.sizeClasses[sizeClass]}`,
  },
};
