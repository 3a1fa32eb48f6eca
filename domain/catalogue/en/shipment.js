import { DROPOFF_DAYS_AHEAD } from '../../dates.js';
import { formatPrice } from '../../money.js';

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
    date: 'Preferred drop-off date',
    dateHint: `From tomorrow, up to ${DROPOFF_DAYS_AHEAD} days ahead`,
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
