import { daysFromToday } from './dates.js';
import { readTypedDate, withoutWeekday } from './typed-date.js';

const DIGITS_ALONE = /^\s*(\d\d)(\d\d)(\d\d|\d{4})?\s*$/;
/** While "2027" is being typed, its first two digits read as the year 2020. */
const HALF_TYPED_YEAR = /^2020-/;
/** A day with no year is its next one, unless it was as lately as this. */
const RECENT_DAYS = 30;

const inEitherOrder = (text) => readTypedDate(text) ?? readTypedDate(text, { monthFirst: true });

/**
 * What has been typed into a date field so far, as `YYYY-MM-DD`, or undefined. Beyond
 * `readTypedDate`, it takes a weekday, digits alone ("18012027") and no year ("18/1"). The day
 * comes first unless it can only be the month, since the field shows what it read in words.
 */
export function readDateEntry(typed, now) {
  const text = withoutWeekday(typed.normalize('NFKC')).replace(DIGITS_ALONE, '$1/$2/$3');
  const from = daysFromToday(-RECENT_DAYS, now);
  const year = Number(from.slice(0, 4));
  const withYears = [year, year + 1].map((each) => inEitherOrder(`${text} ${each}`));
  const date = inEitherOrder(text) ?? withYears.find((each) => each >= from);
  return date?.startsWith('20') && !HALF_TYPED_YEAR.test(date) ? date : undefined;
}
