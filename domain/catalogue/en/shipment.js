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
    waiting:
      'You have a booking that is not finished. Carry on with it, or remove it and start afresh.',
    afresh: 'Start afresh',
    discardUnsure:
      'What you have entered will be removed. If your booking did go through, it stays booked and will show on Home.',
    discard: 'Discard draft',
    discardTitle: 'Discard this draft?',
    discardBody: 'What you have entered will be removed. No booking is changed.',
    discardConfirm: 'Yes, discard',
    keep: 'Keep draft',
  },
  fareCheck: { title: 'Check a fare', whereTo: 'Where is it going?', book: 'Book this' },

  routeStep: {
    from: (price) => `from ${price}`,
    lowest: ({ vehicleType, price }) =>
      `${vehicleType === 'car' ? 'Cars' : 'Motorcycles'} from ${formatPrice(price)}`,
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
    payLater: 'Nothing to pay now. You pay the fare at the port.',
    confirm: 'Confirm booking',
    offline: "You're offline, connect to confirm",
    changeDate: 'Change date',
    changeRoute: 'Change route',
    changeClass: 'Change size class',
    unsureTitle: 'Your booking may have gone through',
    unsure:
      "We didn't get an answer, and will find out as soon as we can. You won't be booked twice.",
    missedTitle: 'Not booked yet',
    missed: "Your booking didn't reach us. Confirm again; you won't be booked twice.",
    earlierTitle: 'Your earlier booking went through',
    earlier: ({ plate, booking_code }) =>
      `${plate} is booked as ${booking_code}. What you changed after confirming is not part of it, and is kept in this draft.`,
    viewEarlier: 'View that booking',
    bookedFor: (booking) =>
      `${booking.plate} is booked for ${formatPrice(booking.quoted_price_myr)}`,
    subject: (plate) => `the booking for ${plate}`,
    fareChanged: 'The fare has changed',
    fareChangedBody: 'Nothing has been booked yet. Would you like to book at the new fare?',
    oldFare: 'Old fare',
    newFare: 'New fare',
    confirmAt: (price) => `Confirm at ${formatPrice(price)}`,
    notNow: 'Not now',
    booked: 'Booking confirmed',
  },
};
