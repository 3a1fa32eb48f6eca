import { WEEKDAYS } from './closed-days.js';
import { isCalendarDate } from './dates.js';
import { tidy } from './text.js';

/** Each month's names in English and Malay. Any start of one, from three letters, names it too. */
const MONTH_NAMES = [
  ['january', 'januari'],
  ['february', 'februari'],
  ['march', 'mac'],
  ['april'],
  ['may', 'mei'],
  ['june'],
  ['july', 'julai'],
  ['august', 'ogos', 'ogs'],
  ['september'],
  ['october', 'oktober'],
  ['november'],
  ['december', 'disember'],
];

/** The same for the weekdays, from Monday. */
const WEEKDAY_NAMES = [
  ['mondays', 'isnin'],
  ['tuesdays', 'selasa'],
  ['wednesdays', 'weds', 'rabu'],
  ['thursdays', 'khamis', 'kamis'],
  ['fridays', 'jumaat', 'jumat'],
  ['saturdays', 'sabtu'],
  ['sundays', 'ahad', 'ahd', 'minggu'],
];

function placeAmong(lists, word) {
  const start = word.toLowerCase();
  if (start.length < 3) return -1;
  return lists.findIndex((names) => names.some((name) => name.startsWith(start)));
}

/** The month that a word names, from 1; 0 if it names none. */
export const monthNamed = (word) => 1 + placeAmong(MONTH_NAMES, word);

/** The one of WEEKDAYS that a word names, if any. */
export const weekdayNamed = (word) => WEEKDAYS[placeAmong(WEEKDAY_NAMES, word)];

/** A typed date without the weekday that it starts with, if it does. */
export const withoutWeekday = (text) =>
  text.replace(/^\s*(\p{L}+)/u, (whole, word) => (weekdayNamed(word) ? '' : whole));

const twoDigits = (number) => String(number).padStart(2, '0');

function dateOf(year, month, day) {
  const date = `${year.length === 2 ? '20' : ''}${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isCalendarDate(date) ? date : undefined;
}

/**
 * A date as people type it: "2027-02-04", "4/2/2027", "4 Feb 2027", "Feb 4, 2027" or "4-Mac-27".
 * Numbers alone have the day first, as in Malaysia, unless `monthFirst`. Undefined if it is no date.
 */
export function readTypedDate(typed, { monthFirst = false } = {}) {
  const text = tidy(typed).replace(/(?<=\d)(?:st|nd|rd|th|hb)\b/i, '');
  const parts = text.match(/\d+|[^\d\s,./\p{Pd}]+/gu) ?? [];
  if (parts.length !== 3) return undefined;
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return dateOf(first, monthNamed(second) || second, third);
  if (monthNamed(first)) return dateOf(third, monthNamed(first), second);
  if (monthNamed(second)) return dateOf(third, monthNamed(second), first);
  return monthFirst ? dateOf(third, first, second) : dateOf(third, second, first);
}
