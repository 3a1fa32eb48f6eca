import { common } from './common.js';

const entered = (time, clerk) =>
  [time && ` on ${time}`, clerk && ` by ${clerk}`].filter(Boolean).join('');

export const staffUpdate = {
  title: 'Update booking',
  nextStatus: 'Next status',
  noteHint: 'The customer sees this note.',
  damageHint: 'Note any dents, scratches or missing parts. The customer sees this note.',
  save: 'Save update',
  change: 'Change booking',
  confirmTitle: (plate, status) => `Mark ${plate} as ${common.statuses[status]}?`,
  confirmBody: (booking) =>
    `${common.vehicleName(booking)}, booking ${booking.booking_code}. The customer will see it, and it cannot be undone.`,
  mayCollect: 'Hand over only to',
  representative: 'Representative',
  handover: {
    toOwner: 'Yes, the owner took it',
    toRepresentative: (name) => `Yes, ${name} took it`,
    keys: 'Enter records the representative, and Shift+Enter the owner.',
  },
  confirm: 'Yes, save',
  keep: 'Go back',
  subject: (plate, status) => `${plate} as ${common.statuses[status]}`,
  saved: (plate, status) => `${plate} saved as ${common.statuses[status]}`,
  moved: (status) =>
    `This booking is now ${common.statuses[status]}. It was moved from another screen.`,
  overtaken: (status) => `Not saved: this booking is now ${common.statuses[status]}.`,
  alreadyDone: (status) =>
    `Already done: this booking was marked as ${common.statuses[status]} from another screen.`,
  changed: 'This booking was changed while you had it open. Check it, then choose the next status.',
  changedUnsaved:
    'Not saved: this booking has just been changed. Check it, then choose the next status.',
  why: {
    alreadyReceived: (time, clerk) => `Already received${entered(time, clerk)}`,
    alreadyCollected: (time, clerk) => `Already handed over${entered(time, clerk)}`,
    leavesElsewhere: (routeId) => `This one leaves from ${common.origin(routeId)}`,
    waitsElsewhere: (routeId) => `This one is waiting for its ship at ${common.origin(routeId)}`,
    arrivedElsewhere: (routeId) => `This one is to be collected at ${common.destination(routeId)}`,
    atSea: (date) => (date ? `At sea until ${date}` : 'At sea, with no arrival date'),
    cancelled: 'This one was cancelled',
  },
  early: (date) => `Early: its drop-off date is ${date}.`,
  unsentNote: (note) => `Your note was not sent: “${note}”`,
  finished: 'This booking has ended and takes no more updates.',

  sendNote: 'Send the note only',
  noteSubject: (plate) => `the note on ${plate}`,
  noteSent: (plate) => `Note added to ${plate}`,
  noteKept: (plate) => `Your note on ${plate} is not sent. Open that booking to finish it.`,
  leave: {
    title: 'Leave without sending the note?',
    body: 'The note that you typed will be lost.',
    confirm: 'Yes, leave',
    keep: 'Keep the note',
  },
  withdrawal: {
    action: 'Withdraw note',
    spokenAction: (note) => `Withdraw note: ${note}`,
    title: (plate) => `Withdraw this note on ${plate}?`,
    body: 'Its text is erased, and the customer sees that a note was withdrawn. An e-mail that has already gone cannot be taken back.',
    confirm: 'Yes, withdraw',
    subject: (plate) => `withdrawing the note on ${plate}`,
    done: (plate) => `Note withdrawn from ${plate}`,
  },

  sailing: 'Sailing',
  expectedSailing: 'Expected sailing',
  noShip: 'No sailing is named, so the customer will get no arrival date.',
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
