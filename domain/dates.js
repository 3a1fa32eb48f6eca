import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { currentTime } from './clock.js';
import { accept, refuse } from './rule.js';

dayjs.extend(utc);

export const DROPOFF_DAYS_AHEAD = 90;

const DAY_MS = 86_400_000;
// Malaysia is UTC+8 all year, so its clock is a shifted UTC clock and no device zone is consulted.
const MALAYSIA_OFFSET_MS = 8 * 3_600_000;

const malaysianClock = (instant) => new Date(new Date(instant).getTime() + MALAYSIA_OFFSET_MS);
const calendarDate = (clock) => clock.toISOString().slice(0, 10);

/** The date in Malaysia `days` from now, or before now when negative. */
export const daysFromToday = (days, now = currentTime()) =>
  calendarDate(malaysianClock(now + days * DAY_MS));

export const addDays = (date, days) => daysFromToday(days, Date.parse(date));

export const today = (now) => daysFromToday(0, now);

/** The first and last day on which a vehicle booked at `now` may be dropped off. */
export const dropoffWindow = (now = currentTime()) => ({
  earliest: daysFromToday(1, now),
  latest: daysFromToday(DROPOFF_DAYS_AHEAD, now),
});

export function isCalendarDate(date) {
  if (typeof date !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(date)) return false;
  const midnight = new Date(date);
  return !Number.isNaN(midnight.getTime()) && calendarDate(midnight) === date;
}

export function checkDropoffDate(date, now = currentTime()) {
  if (!isCalendarDate(date)) return refuse('date');
  const { earliest, latest } = dropoffWindow(now);
  if (date < earliest) return refuse('dateTooEarly');
  if (date > latest) return refuse('dateTooLate', { days: DROPOFF_DAYS_AHEAD });
  return accept(date);
}

/** A catalogue's ways of writing dates, with the names of a dayjs locale. */
export const dateFormats = (locale) => ({
  /** "Thu, 7 Jan 2027" */
  date: (date) => dayjs.utc(date).locale(locale).format('ddd, D MMM YYYY'),
  /** "Thu, 7 Jan" */
  day: (date) => dayjs.utc(date).locale(locale).format('ddd, D MMM'),
  /** "7 Jan" */
  shortDate: (date) => dayjs.utc(date).locale(locale).format('D MMM'),
  /** "7 Jan 2027, 3:05 pm", in Malaysian time. */
  instant: (instant) =>
    dayjs.utc(malaysianClock(instant)).locale(locale).format('D MMM YYYY, h:mm a'),
});

/** Date pickers work in the device's zone. Noon is on the same day however its clocks change. */
export const toPickerDate = (date) => dayjs(date).hour(12).toDate();
export const fromPickerDate = (picked) => dayjs(picked).format('YYYY-MM-DD');
