import { WEEKDAYS } from '../../domain/closed-days.js';
import { addDays } from '../../domain/dates.js';
import { tidy } from '../../domain/text.js';
import { readTypedDate, weekdayNamed } from '../../domain/typed-date.js';

const WEEKEND = /^(weekends?|hujung minggu)$/;
const AND = /\s*[,;&]\s*|\s+(?:and|dan)\s+|(?<=[a-z]{3})\s*\/\s*(?=[a-z]{3})/;
const UNTIL = /\s+(?:to|until|hingga|sehingga|\p{Pd})\s+|(?<=[a-z]{3})\p{Pd}(?=[a-z]{3})/u;

const weekdayIn = (typed) => weekdayNamed(typed.replace(/^(?:(?:every|setiap|hari) )+|['’.]/g, ''));

const weekdayAfter = (weekday) => WEEKDAYS[(WEEKDAYS.indexOf(weekday) + 1) % WEEKDAYS.length];

function span(first, last, after, most) {
  const days = [first];
  while (days.at(-1) !== last && days.length <= most) days.push(after(days.at(-1)));
  return days;
}

/** One day, or the days from one to another. */
function readSpan(typed, most) {
  if (WEEKEND.test(typed)) return WEEKDAYS.slice(-2);
  const [from, to = from, ...more] = typed.split(UNTIL);
  if (more.length > 0) return undefined;
  const weekdays = [from, to].map(weekdayIn);
  if (weekdays.every(Boolean)) return span(...weekdays, weekdayAfter, most);
  const [first, last] = [from, to].map((end) => readTypedDate(end));
  return first <= last ? span(first, last, (date) => addDays(date, 1), most) : undefined;
}

/**
 * The weekdays and dates in a text such as "Sabtu & Ahad" or "6/2/2027 to 9/2/2027", or undefined if
 * any part is neither. A span is cut off once it is longer than `most`.
 */
export function readDays(typed, most) {
  const text = tidy(typed).toLowerCase();
  // A comma can also be part of one date, as in "Feb 8, 2027".
  const parts = readSpan(text, most) ? [text] : text.split(AND).filter(Boolean);
  const spans = parts.map((part) => readSpan(part, most));
  return spans.every(Boolean) ? spans.flat() : undefined;
}
