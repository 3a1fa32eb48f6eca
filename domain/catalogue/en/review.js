import { formatPrice } from '../../money.js';
import { common } from './common.js';

export const review = {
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
  missed: "This booking didn't reach us. It is safe to confirm again; you won't be booked twice.",
  sentVehicle: (fields) => `${common.vehicleName(fields)} · ${fields.plate}`,
  sentTrip: ({ route_id, dropoff_date }, price) =>
    `${common.route(route_id)}\n${common.date(dropoff_date)} · ${formatPrice(price)}`,
  earlierTitle: 'Your earlier booking went through',
  earlier: ({ plate, booking_code }) =>
    `${plate} is booked as ${booking_code}. What you changed after confirming is not part of it, and is kept in this draft.`,
  viewEarlier: 'View that booking',
  bookedFor: (booking) => `${booking.plate} is booked for ${formatPrice(booking.quoted_price_myr)}`,
  bothBooked: (booking, earlier) =>
    `${review.bookedFor(booking)}. Your earlier booking for ${earlier.plate} went through too.`,
  subject: (plate) => `the booking for ${plate}`,
  fareChanged: 'The fare has changed',
  fareChangedBody: 'Nothing has been booked yet. Would you like to book at the new fare?',
  oldFare: 'Old fare',
  newFare: 'New fare',
  confirmAt: (price) => `Confirm at ${formatPrice(price)}`,
  notNow: 'Not now',
  booked: 'Booking confirmed',
};
