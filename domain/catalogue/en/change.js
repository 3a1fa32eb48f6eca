import { formatPrice } from '../../money.js';
import { common } from './common.js';

export const change = {
  action: 'Change booking',
  title: 'Change booking',
  intro: 'The booking ID stays the same. So does the fare, unless the size class changes.',
  fixed: 'A different route or type of vehicle needs a new booking.',
  nothing: (status) =>
    `This booking is ${common.statuses[status]}, so there is nothing to change here.`,
  save: 'Save changes',
  saved: (booking) => `Changes to ${booking.plate} saved`,
  subject: (booking) => `changes to ${booking.plate}`,
  fareKept: 'Fare, as quoted',
  fareWas: (price) => `New fare, was ${formatPrice(price)}`,
  reprice: {
    title: 'A new class has a new fare',
    body: (booking) => `${booking.plate} will be priced at today's fare for its new class.`,
    was: (sizeClass) => `Old fare, ${common.sizeClasses[sizeClass]}`,
    now: (sizeClass) => `New fare, ${common.sizeClasses[sizeClass]}`,
    confirm: (price) => `Change at ${formatPrice(price)}`,
    keep: 'Go back',
  },
  meanwhile: {
    title: 'This booking was changed meanwhile',
    body: 'What you entered has not been saved. First check what has changed:',
    status: (status) => `It is now ${common.statuses[status]}`,
    action: "I've checked, carry on",
  },
  leave: {
    title: 'Leave without saving?',
    body: 'The booking will stay as it is.',
    confirm: 'Yes, leave',
    keep: 'Keep editing',
  },
  collector: {
    title: 'Who collects',
    you: 'You. Tap to name a representative.',
    youOr: (name) => `You or ${name}`,
    intro:
      'The port hands the vehicle to you, or to the representative you name here. Let them know that you have given us their name and number.',
    name: "Representative's full name",
    phone: "Representative's mobile number",
    remove: 'Remove representative',
  },
};
