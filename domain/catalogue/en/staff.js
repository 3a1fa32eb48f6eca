import { common } from './common.js';

export const staff = {
  queue: {
    title: 'Staff queue',
    state: 'State',
    allStates: 'All states',
    allRoutes: 'All routes',
    empty: 'No bookings found',
    emptyBody:
      'New bookings appear here by themselves. If you expected one, check the search and filters.',
  },
  update: {
    title: 'Update booking',
    call: (phone) => `Call ${phone}`,
    nextState: 'Next state',
    noteHint: 'The customer sees this note.',
    save: 'Save update',
    confirmTitle: (status) => `Mark as ${common.statuses[status]}?`,
    confirmBody: (booking) =>
      `${booking.booking_code}, plate ${booking.plate}. The customer will see it, and it cannot be undone.`,
    confirm: 'Yes, save',
    keep: 'Go back',
    saved: (status) => `Saved as ${common.statuses[status]}`,
    overtaken: (status) => `Not saved: this booking is now ${common.statuses[status]}.`,
    finished: 'This booking has ended and takes no more updates.',
  },
  deletions: {
    title: 'Deletion requests',
    empty: 'No pending requests',
    emptyBody: 'Customers who ask for their data to be deleted are listed here.',
    asked: (instant) => `Asked ${common.instant(instant)}`,
    reason: 'Reason',
    heldUp: 'This customer has an active shipment, so the request has to wait.',
    complete: 'Complete deletion',
    confirmTitle: 'Delete this customer?',
    confirmBody: (name) => `The account and bookings of ${name} will be removed for good.`,
    confirm: 'Yes, delete',
    keep: 'Not now',
    deleted: (name) => `Data of ${name} deleted`,
    withdrawn: (name) => `Not deleted: ${name} has withdrawn the request`,
    subject: (name) => `the deletion of ${name}`,
  },
};
