import { common } from './common.js';

export const cancel = {
  action: 'Cancel booking',
  title: 'Cancel this booking?',
  body: (booking) => `${booking.plate} will not be shipped. This cannot be undone.`,
  confirm: 'Yes, cancel it',
  keep: 'Keep booking',
  done: 'Booking cancelled',
  subject: (booking) => `cancelling ${booking.plate}`,
  byPort: 'The port had already cancelled this booking.',
  elsewhere: 'This booking had already been cancelled from your account.',
  tooLate: (status) => `Not cancelled: this booking is now ${common.statuses[status]}.`,
};
