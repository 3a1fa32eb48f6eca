import { common } from './common.js';

export const sailings = {
  title: 'Sailings',
  one: 'Sailing',
  states: { planned: 'Planned', departed: 'At sea', arrived: 'Arrived' },
  empty: 'No sailings yet',
  emptyBody: 'Add one to give customers their dates, and to move a whole ship at once.',
  vessel: 'Vessel',
  departs: 'Departure date',
  arrives: 'Arrival date',
  cutoff: 'Last drop-off day',
  full: 'Full',
  fullHint: 'It keeps the bookings that it has, and takes no others.',
  reason: 'Reason or note (optional)',
  noteHint: 'Each customer who is told reads this.',
  keep: 'Go back',

  cutoffOn: (date) => `Drop off by ${common.shortDate(date)}`,
  waiting: (count) => `${count} waiting`,
  aboard: (count) => `${count} aboard`,
  troubles: {
    lateLeaving: () => 'Late leaving',
    lateArriving: () => 'Late arriving',
    leftAboard: (count) => `${count} still aboard`,
  },

  reach: {
    counting: 'Counting the customers who will be told…',
    failed: "Couldn't count them, but each customer affected will be told",
    nobody: 'No customer needs to be told',
    told: (count) => `${count} ${count === 1 ? 'customer' : 'customers'} will be told`,
  },
  meanwhile: {
    title: 'This sailing was changed from another screen',
    moved: {
      planned: (vessel) => `${vessel} is planned again`,
      departed: (vessel) => `${vessel} has been marked as at sea`,
      arrived: (vessel) => `${vessel} has been marked as arrived`,
    },
    changed: (field, from, to) => `${field}: ${from} → ${to}`,
    full: 'It is now full',
    notFull: 'It is no longer full',
    action: "I've checked, carry on",
  },

  add: 'Add sailing',
  edit: 'Change sailing',
  changeDate: 'Change date',
  save: 'Save sailing',
  subject: (vessel) => `the sailing of ${vessel}`,
  saved: (vessel) => `${vessel} saved`,
  unsaved: 'What you entered will be lost.',

  remove: 'Remove',
  removeTitle: (vessel) => `Remove this sailing of ${vessel}?`,
  removeBody: (sailing) =>
    `It was to leave on ${common.date(sailing.departs_on)}. Bookings waiting for it move to the next ship, if there is one.`,
  confirmRemove: 'Yes, remove it',
  removeSubject: (vessel) => `removing the sailing of ${vessel}`,
  removed: (vessel) => `Sailing of ${vessel} removed`,
};
