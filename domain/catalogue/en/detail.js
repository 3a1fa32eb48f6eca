import { common } from './common.js';

export const detail = {
  title: 'Your booking',
  titleFor: (booking) => `Booking for ${booking.plate}`,
  copyLabel: 'Copy booking ID',
  copied: 'Booking ID copied',
  quoted: 'Quoted price',
  timeline: 'Timeline',
  timeZone: 'Malaysian time',
  stages: {
    confirmed: 'Booked',
    received_at_port: 'At port',
    dispatched: 'At sea',
    arrived: 'Arrived',
    collected: 'Collected',
  },
  progress: (number, count, stage) => `Stage ${number} of ${count}: ${stage}`,
  vehicleAndFare: 'Vehicle and fare',
  next: {
    confirmed: (booking) =>
      `Next: bring your vehicle to ${common.origin(booking.route_id)} on ${common.date(booking.dropoff_date)} and quote your booking ID.`,
    received_at_port: (booking) =>
      `Next: we load your vehicle and sail for ${common.destination(booking.route_id)}.`,
    dispatched: (booking) => `Next: the ship docks at ${common.destination(booking.route_id)}.`,
    arrived: (booking) =>
      booking.collector_name
        ? `Next: you or ${booking.collector_name} can collect the vehicle at ${common.destination(booking.route_id)}.`
        : `Next: collect your vehicle at ${common.destination(booking.route_id)} in person, or name someone to collect it for you.`,
    collected: () => 'This shipment is complete. Safe travels!',
    cancelled: () => 'This booking will not sail. You can book the vehicle again at any time.',
  },
};
