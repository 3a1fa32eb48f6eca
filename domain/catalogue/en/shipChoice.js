import { common } from './common.js';

const { day, origin, shortDate } = common;

export const shipChoice = {
  title: 'Or pick a ship by its arrival',
  arrives: ({ arrives_on }) => `Expected ${day(arrives_on)}`,
  dropOffBy: (date) => `Drop off by ${day(date)}`,
  noDayLeft: 'No drop-off day is left',
  ship: ({ vessel, departs_on }) => `${vessel}, leaving ${shortDate(departs_on)}`,
  own: 'Current ship',
  full: ({ departs_on }) => `The ship leaving ${shortDate(departs_on)} is full.`,
  none: 'No ship takes this date yet. You can still book it, and we will tell you when one does.',
  shut: ({ route_id, dropoff_date }) => `${origin(route_id)} is shut on ${day(dropoff_date)}.`,
  dueWhenShut: ({ route_id, dropoff_date }) =>
    `${origin(route_id)} is shut on ${day(dropoff_date)}, your drop-off day.`,
  nearest: (date) => `Change to ${day(date)}`,
  changedTitle: 'The arrival has changed',
  changed: ({ was, now }) =>
    now
      ? `You were shown ${day(was)}. Your vehicle is now expected on ${day(now)}.`
      : `You were shown ${day(was)}, but that ship can no longer take your vehicle. We will tell you when there is another.`,
  seeShips: 'See the ships',
};
