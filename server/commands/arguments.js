import { InvalidArgumentError } from 'commander';
import { checkEmail, checkName } from '../../domain/account.js';
import { wholeCode } from '../../domain/booking-search.js';
import { staffNoteForm } from '../../domain/booking.js';
import { catalogueOf, wordMessage } from '../../domain/language.js';
import { checkPrice } from '../../domain/money.js';
import { checkPhone } from '../../domain/phone.js';
import { ROUTE_IDS } from '../../domain/routes.js';
import { accept, refuse } from '../../domain/rule.js';
import { STATUSES } from '../../domain/status.js';
import { tidy } from '../../domain/text.js';
import { readTypedDate } from '../../domain/typed-date.js';
import { SIZE_CLASSES } from '../../domain/vehicles.js';
import { routeNamed } from '../timetable/route-names.js';

/** Turns a rule into one of commander's argument parsers. */
const parser = (rule) => (typed) => {
  const { value, error } = rule(typed);
  if (error) throw new InvalidArgumentError(`${wordMessage(catalogueOf('en'), error)}.`);
  return value;
};

const letters = (text) =>
  tidy(text)
    .toLowerCase()
    .replace(/[\s_/>→\p{Pd}]/gu, '');

/** Ignores case and separators, so "Big Car" is understood. */
const looselyOneOf = (choices) => (typed) => {
  const choice = choices.find((each) => letters(each) === letters(typed));
  return choice ? accept(choice) : refuse('notAChoice', { choices });
};

export const email = parser(checkEmail);
export const name = parser(checkName);
export const phone = parser(checkPhone);
export const price = parser(checkPrice);
export const oneOf = (choices) => parser(looselyOneOf(choices));

export const route = parser((typed) => {
  const id = routeNamed(typed);
  return id ? accept(id) : refuse('notAChoice', { choices: ROUTE_IDS });
});

// People say "Received" for short.
export const status = (typed) =>
  oneOf(STATUSES)(letters(typed) === 'received' ? 'received_at_port' : typed);

// The app calls small_car "Small".
export const sizeClass = parser((typed) =>
  looselyOneOf(SIZE_CLASSES)(letters(typed) === 'small' ? 'small_car' : typed),
);

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** An id pasted from the log may still have its quotes. */
function uuidIn(typed) {
  const id = tidy(typed).toLowerCase().replace(/[",]/g, '');
  return UUID.test(id) ? id : undefined;
}

function orAdvice(value, advice) {
  if (!value) throw new InvalidArgumentError(advice);
  return value;
}

/** `{ id }` or `{ email }`. */
export function emailOrId(typed) {
  const id = uuidIn(typed);
  return id ? { id } : { email: email(typed) };
}

/** `{ id }` or `{ booking_code }`. */
export function booking(typed) {
  const id = uuidIn(typed);
  if (id) return { id };
  return {
    booking_code: orAdvice(wholeCode(typed), 'A booking ID is RR and eight letters and digits.'),
  };
}

/** `{ email }`, or a booking as above. */
export const emailOrBooking = (typed) =>
  tidy(typed).includes('@') ? { email: email(typed) } : booking(typed);

export const sailingId = (typed) =>
  orAdvice(uuidIn(typed), 'Give the whole id, as "sailings list" shows it.');

export const reason = (typed) =>
  orAdvice(tidy(typed), 'Say what went wrong.') && parser(staffNoteForm.note)(typed);

export const date = (typed) =>
  orAdvice(
    readTypedDate(typed),
    'Give a real date, such as 2027-01-31, 31/1/2027 (day first) or "31 Jan 2027".',
  );
