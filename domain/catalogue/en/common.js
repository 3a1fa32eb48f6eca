import { colourWords } from '../../colours.js';
import { dateFormats } from '../../dates.js';
import { destinationOf, originOf } from '../../routes.js';

const ports = { KLG: 'Port Klang', BKI: 'Port Kota Kinabalu', KCH: 'Port Kuching' };
const origin = (routeId) => ports[originOf(routeId)];
const destination = (routeId) => ports[destinationOf(routeId)];

export const common = {
  language: { tag: 'en-MY', name: 'English', mark: 'EN', label: 'Language' },
  ...dateFormats('en'),
  brand: 'Seberang',
  back: 'Back',
  close: 'Close',
  loading: 'Loading',
  refresh: 'Refresh',
  retry: 'Try again',
  loadMore: 'Load more',
  clearSearch: 'Clear search',
  datePicker: { confirm: 'Confirm', cancel: 'Cancel' },
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  counter: (length, most) => `${length}/${most}`,
  lastUpdated: (instant) => `Last updated ${common.instant(instant)}`,
  offline: "You're offline. Trying to reconnect…",
  outOfReach: "We can't reach Seberang. Trying again…",
  tabs: {
    Home: 'Home',
    History: 'History',
    Profile: 'Profile',
    Queue: 'Queue',
    Sailings: 'Sailings',
    Deletions: 'Deletions',
  },
  failure: {
    title: "Couldn't load this",
    stale: (instant) => `Couldn't refresh. Last updated ${common.instant(instant)}`,
    notSaved: (subject) => `Not saved: ${subject}`,
  },
  crash: {
    title: 'Something went wrong',
    body: 'Your bookings and your draft are safe.',
    action: 'Back to the start',
  },
  insecureBuild: {
    title: 'This app has no secure server',
    body: 'It was built without an HTTPS address, so it will not send your details anywhere. Please ask the operator for a new version.',
  },

  ports,
  origin,
  destination,
  route: (routeId) => `${origin(routeId)} → ${destination(routeId)}`,
  vehicleName: ({ make, model }) => `${make} ${model}`.trim(),
  ...colourWords({
    White: 'White',
    Grey: 'Grey',
    Red: 'Red',
    Silver: 'Silver',
    Black: 'Black',
    Blue: 'Blue',
  }),
  /** A colour with no label beside it. */
  paint: (stored) => common.colour(stored),
  vehicleTypes: { car: 'Car', motorcycle: 'Motorcycle' },
  sizeClasses: {
    small_car: 'Small',
    sedan: 'Sedan',
    big_car: 'Big Car',
    small_bike: 'Small Bike',
    big_bike: 'Big Bike',
  },
  statuses: {
    confirmed: 'Confirmed',
    received_at_port: 'Received at Port',
    dispatched: 'Dispatched',
    arrived: 'Arrived',
    collected: 'Collected',
    cancelled: 'Cancelled',
  },
  labels: {
    bookingId: 'Booking ID',
    route: 'Route',
    from: 'From',
    to: 'To',
    dropoff: 'Drop-off',
    vehicle: 'Vehicle',
    vehicleType: 'Vehicle type',
    sizeClass: 'Size class',
    status: 'Status',
    plate: 'Plate',
    make: 'Make',
    model: 'Model',
    colour: 'Colour',
    note: 'Note',
    optionalNote: 'Note (optional)',
    optionalReason: 'Reason (optional)',
    fare: 'Fare',
    name: 'Full name',
    phone: 'Mobile number',
    email: 'E-mail',
    password: 'Password',
  },
};
