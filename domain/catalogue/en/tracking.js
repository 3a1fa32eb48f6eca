import { common } from './common.js';

export const tracking = {
  home: {
    greeting: (name) => `Hello, ${name}`,
    newShipment: 'New shipment',
    active: 'Active shipments',
    empty: 'No active shipments',
    emptyBody:
      'Tap New shipment to book your car or motorcycle. You see the fare before you confirm.',
  },
  history: {
    title: 'History',
    tabs: { active: 'Active', past: 'Past' },
    search: 'Search by booking ID or plate',
    searchExample: 'Booking ID or plate',
    empty: 'No shipments yet',
    emptyBody: {
      active: 'Shipments under way are listed here.',
      past: 'Collected and cancelled shipments are listed here.',
    },
    noMatch: 'No matching shipments',
    noMatchBody: 'Check the booking ID or plate, or look in the other tab.',
  },
  detail: {
    title: 'Your booking',
    copy: 'Copy',
    copyLabel: 'Copy booking ID',
    copied: 'Booking ID copied',
    quoted: 'Quoted price',
    timeline: 'Timeline',
    timeZone: 'Malaysian time',
    current: 'Now',
    progress: (number, count) => `Stage ${number} of ${count}`,
    next: {
      confirmed: (booking) =>
        `Next: bring your vehicle to ${common.origin(booking.route_id)} on ${common.date(booking.dropoff_date)} and quote your booking ID.`,
      received_at_port: (booking) =>
        `Next: we load your vehicle and sail for ${common.destination(booking.route_id)}.`,
      dispatched: (booking) => `Next: the ship docks at ${common.destination(booking.route_id)}.`,
      arrived: (booking) =>
        `Next: collect your vehicle at ${common.destination(booking.route_id)} with your booking ID.`,
      collected: () => 'This shipment is complete. Safe travels!',
      cancelled: () => 'This booking will not sail. You can book the vehicle again at any time.',
    },
  },
  cancel: {
    action: 'Cancel booking',
    title: 'Cancel this booking?',
    body: (booking) => `${booking.plate} will not be shipped. This cannot be undone.`,
    confirm: 'Yes, cancel it',
    keep: 'Keep booking',
    done: 'Booking cancelled',
    tooLate: (status) => `Not cancelled: this booking is now ${common.statuses[status]}.`,
  },
  notification: (booking, event) => ({
    title: `${booking.booking_code}: ${common.statuses[event.status]}`,
    body: event.note ?? `${common.vehicleName(booking)}, ${common.route(booking.route_id)}`,
  }),
};
