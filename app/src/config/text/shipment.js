import { DROPOFF_DAYS_AHEAD } from '@seberang/domain/dates';
import { formatPrice, fromSen } from '@seberang/domain/money';
import { common } from './common';

function difference(extraSen) {
  if (extraSen === undefined) return '';
  if (extraSen === 0) return ' (same fare)';
  return ` (${formatPrice(fromSen(Math.abs(extraSen)))} ${extraSen > 0 ? 'more' : 'less'})`;
}

export const shipment = {
  steps: {
    title: 'New shipment',
    names: { Route: 'Route', Vehicle: 'Vehicle', Review: 'Review' },
    position: (number, count, name) => `Step ${number} of ${count}: ${name}`,
    next: 'Continue',
  },
  draft: {
    title: 'Your unfinished booking',
    resume: 'Continue booking',
    discard: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardBody: 'What you have entered will be removed. No booking is changed.',
    discardConfirm: 'Yes, discard',
    keep: 'Keep draft',
  },
  routeStep: {
    from: (vehicleType) => `${vehicleType === 'car' ? 'Cars' : 'Motorcycles'} from`,
    closed: 'Closed to new bookings',
    noFares: 'No fares on this route yet',
    unavailable: 'That route is no longer available. Choose another.',
    date: 'Preferred drop-off date',
    dateHint: `From tomorrow, up to ${DROPOFF_DAYS_AHEAD} days ahead`,
  },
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
    colours: {
      white: 'White',
      grey: 'Grey',
      red: 'Red',
      silver: 'Silver',
      black: 'Black',
      blue: 'Blue',
    },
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
  review: {
    heading: 'Check your booking',
    edit: 'Edit',
    editRoute: 'Edit route',
    editVehicle: 'Edit vehicle',
    payAtPort: 'Pay at the port',
    confirm: 'Confirm booking',
    offline: "You're offline, connect to confirm",
    changeDate: 'Change date',
    changeRoute: 'Change route',
    unsureTitle: 'Your booking may have gone through',
    unsure: "We didn't get an answer. Confirm again to find out; you won't be booked twice.",
    fareChanged: 'The fare has changed',
    fareChangedBody: 'Nothing has been booked yet. Would you like to book at the new fare?',
    oldFare: 'Old fare',
    newFare: 'New fare',
    confirmAt: (price) => `Confirm at ${formatPrice(price)}`,
    notNow: 'Not now',
    booked: 'Booking confirmed',
    editsIgnoredTitle: 'Your edits were not applied',
    editsIgnored:
      'Your first attempt had already gone through, and this is that booking. To change it, cancel it and book again.',
  },
};
