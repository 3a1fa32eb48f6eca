import { common } from './common.js';

const platesOf = (attempts) =>
  [...new Set(attempts.map(({ fields }) => fields?.plate ?? 'your earlier vehicle'))].join(' or ');

export const draft = {
  title: 'Your unfinished booking',
  resume: 'Continue booking',
  waiting:
    'You have a booking that is not finished. Carry on with it, or remove it and start again.',
  afresh: 'Start again',
  /** The best name there is for a vehicle that may be only partly entered. */
  vehicle: (fields) =>
    common.vehicleName(fields) || fields.plate || common.vehicleTypes[fields.vehicle_type],
  which: 'Which vehicle are you booking?',
  waitingOrChecked: (fields, checked) =>
    `You have a booking that is not finished (${draft.vehicle(fields)}), and a fare that you checked (${draft.vehicle(checked.fields)}). The one that you don't choose is removed.`,
  bookInstead: (fields) => `Book instead: ${draft.vehicle(fields)}`,
  resumeWith: (fields) => `Continue: ${draft.vehicle(fields)}`,
  staysBooked: (attempts) =>
    `If your booking for ${platesOf(attempts)} does go through, it stays booked and will show on Home.`,
  discard: 'Discard draft',
  discardTitle: 'Discard this draft?',
  discardBody: 'What you have entered will be removed. No booking is changed.',
  discardConfirm: 'Yes, discard',
  keep: 'Keep draft',
};
