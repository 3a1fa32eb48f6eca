import { checkPhone } from './phone.js';
import { tidyPlate } from './plate.js';
import { tidy } from './text.js';

const CODE_OR_PLATE = /^[A-Z0-9]{1,10}$/;
// An ID by itself or in a sentence, in groups or not.
const WHOLE_CODE = /(?<![A-Z0-9])RR(?:[ .\p{Pd}]?[A-Z0-9]){8}(?![A-Z0-9])/iu;
export const LONGEST_NAME = 80;

/** How many words of a name are looked for. */
export const MOST_WORDS = 6;

/** No ID holds an O, I or L, so each was meant for the digit that it looks like. */
const asCode = (text) => text.replace(/O/g, '0').replace(/[IL]/g, '1');

/** The booking ID that was typed, read out or pasted; undefined if there is no whole one. */
export function wholeCode(typed) {
  const found = WHOLE_CODE.exec(tidy(typed));
  return found ? asCode(tidyPlate(found[0])) : undefined;
}

/**
 * What to look for in booking IDs and plates: `text` in either, and `code` in IDs alone, so that
 * a plate keeps its O. Each is undefined when nothing could match it.
 */
export function readCodeOrPlate(typed) {
  const tidied = tidyPlate(typed).replace(/^#/, '');
  const text = CODE_OR_PLATE.test(tidied) ? tidied : undefined;
  // IDs are read out in fours. Anything shorter would match too many by chance.
  const code = wholeCode(typed) ?? (text?.length >= 4 ? asCode(text) : undefined);
  return { text, code: code === text ? undefined : code };
}

/**
 * A name as it is searched: in lower case, without accents or apostrophes. The server stores this
 * form, so changing it needs a migration.
 */
export const foldName = (name) =>
  tidy(name.replace(/['‘’`´ʼ＇]/g, ''))
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/**
 * What to look for in people: a whole mobile number as `phone`, or the `words` of a name, each to
 * be found anywhere in its folded form. The longest come first, since they rule out the most.
 */
export function readCustomer(typed) {
  const { value: phone } = checkPhone(typed);
  const name = tidy(typed);
  if (phone || /[%_\\]/.test(name) || name.length > LONGEST_NAME) return { phone };
  const words = foldName(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  if (!words.some((word) => /\p{L}/u.test(word))) return {};
  return { words: words.sort((one, other) => other.length - one.length).slice(0, MOST_WORDS) };
}

/**
 * The desk's one box, which also finds whoever is named to collect. A name is not looked for in
 * what is plainly an ID or a plate.
 */
export function readDeskSearch(typed) {
  const isPlate = /\d/.test(tidy(typed)) && !/\p{L}{4}/u.test(typed);
  const { phone, words: read } = readCustomer(typed);
  const words = isPlate || wholeCode(typed) ? undefined : read;
  return { ...readCodeOrPlate(typed), phone, words, collectorPhone: phone, collectorWords: words };
}

function hasWords(name, words) {
  const folded = foldName(name ?? '');
  return words.every((word) => folded.includes(word));
}

/**
 * A test for bookings that finds what the server's search finds. Blank text matches all. A booking
 * that carries its `customer`, as staff's do, is also found by their name or number, or by its
 * collector's.
 */
export function bookingMatcher(typed) {
  if (!tidy(typed)) return () => true;
  const { text, code, phone, words } = readDeskSearch(typed);
  const isSought = (name, number) =>
    (phone && number === phone) || (words && hasWords(name, words));
  return ({ booking_code, plate, customer, collector_name, collector_phone }) =>
    Boolean(
      (text && (booking_code.includes(text) || plate.includes(text))) ||
      (code && booking_code.includes(code)) ||
      (customer &&
        (isSought(customer.full_name, customer.phone) ||
          isSought(collector_name, collector_phone))),
    );
}
