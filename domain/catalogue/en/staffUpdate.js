import { common } from './common.js';

export const staffUpdate = {
  title: 'Update booking',
  nextState: 'Next state',
  noteHint: 'The customer sees this note.',
  save: 'Save update',
  change: 'Change booking',
  confirmTitle: (plate, status) => `Mark ${plate} as ${common.statuses[status]}?`,
  confirmBody: (booking) =>
    `${common.vehicleName(booking)}, booking ${booking.booking_code}. The customer will see it, and it cannot be undone.`,
  mayCollect: 'Hand over only to',
  namedCollector: 'Named collector',
  confirm: 'Yes, save',
  keep: 'Go back',
  subject: (plate, status) => `${plate} as ${common.statuses[status]}`,
  saved: (plate, status) => `${plate} saved as ${common.statuses[status]}`,
  moved: (status) =>
    `This booking is now ${common.statuses[status]}. It was moved from another screen.`,
  overtaken: (status) => `Not saved: this booking is now ${common.statuses[status]}.`,
  alreadyDone: (status) =>
    `Already done: this booking was marked as ${common.statuses[status]} from another screen.`,
  unsentNote: (note) => `Your note was not sent: “${note}”`,
  finished: 'This booking has ended and takes no more updates.',

  sendNote: 'Send the note only',
  noteSubject: (plate) => `the note on ${plate}`,
  noteSent: (plate) => `Note added to ${plate}`,

  sailing: 'Sailing',
  noSailing: 'Not named',
  sailingName: (sailing) => `${sailing.vessel}, ${common.shortDate(sailing.departs_on)}`,
  changeSailing: 'Move to another sailing',
  changeSailingBody: (plate) =>
    `For a vehicle that missed its ship. The customer is told the new dates for ${plate}.`,
  confirmMove: 'Yes, move it',
  sailingChanged: (plate, vessel) => `${plate} is now on ${vessel}`,

  wrongClass: (booking, usual) =>
    `Booked as ${common.sizeClasses[booking.size_class]}, but this model usually ships as ${common.sizeClasses[usual]}.`,
  correctClass: (usual) => `Correct to ${common.sizeClasses[usual]}`,
  corrected: (plate, usual) => `${plate} is now booked as ${common.sizeClasses[usual]}`,
};
