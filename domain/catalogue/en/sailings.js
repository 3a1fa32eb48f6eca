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
  noteHint: 'Every customer with a vehicle aboard sees this note.',
  keep: 'Go back',

  add: 'Add sailing',
  edit: 'Edit sailing',
  changeDate: 'Change date',
  save: 'Save sailing',
  subject: (vessel) => `the sailing of ${vessel}`,
  saved: (vessel) => `${vessel} saved`,
  unsaved: 'The timetable will stay as it is.',

  remove: 'Remove',
  removeTitle: (vessel) => `Remove ${vessel}?`,
  removeBody: (sailing) =>
    `Its sailing of ${common.date(sailing.departs_on)} leaves the timetable. No booking changes.`,
  confirmRemove: 'Yes, remove it',
  removeSubject: (vessel) => `the removal of ${vessel}`,
  removed: (vessel) => `${vessel} removed`,
};
