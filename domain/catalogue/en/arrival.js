import { common } from './common.js';

const { date, shortDate } = common;

export const arrival = {
  sentences: {
    missed: (arrival) => `Your vehicle was due at the port on ${date(arrival.date)}.`,
    expected: ({ sailing }) =>
      `Expected on ${sailing.vessel}, leaving ${shortDate(sailing.departs_on)}, arriving about ${shortDate(sailing.arrives_on)}`,
    late_leaving: ({ sailing }) =>
      `${sailing.vessel} was due to leave on ${shortDate(sailing.departs_on)}. Your vehicle is still expected on it.`,
    no_ship: () => 'There is no arrival date for now. We will tell you when there is a ship.',
    aboard: ({ sailing }) =>
      `Aboard ${sailing.vessel}, expected on ${shortDate(sailing.arrives_on)}`,
    late: ({ sailing }) =>
      `${sailing.vessel} was due on ${shortDate(sailing.arrives_on)}. The port has not given a new date yet.`,
    ready: (arrival) => `Arrived on ${date(arrival.date)}`,
  },
  headlines: {
    missed: 'Drop-off missed',
    late_leaving: 'Late leaving',
    no_ship: 'Waiting for a ship',
    late: 'Running late',
    ready: 'Ready to collect',
  },
  /** Under the expected date, which these do not repeat. */
  ship: {
    expected: ({ vessel, departs_on }) => `On ${vessel}, leaving ${shortDate(departs_on)}`,
    aboard: ({ vessel }) => `Aboard ${vessel}`,
  },
  expected: 'Expected arrival',
  endedOn: { collected: 'Collected on', cancelled: 'Cancelled on' },
  earlier: (day) => `was ${shortDate(day)}`,
  changed: (day, earlier) => `${shortDate(day)} (was ${shortDate(earlier)})`,
  due: (day) => `due ${shortDate(day)}`,
  newDate: 'Choose a new date',
};
