import { CODE_ALPHABET } from './code.js';

// Staff search for any part of a code or plate, so each booking is indexed by every run of three
// characters in them. A shorter search needs no index when codes can hold it: they are random, so
// a page fills within a few thousand rows. The short runs that no code can hold are indexed too.
//
// The terms are stored, so changing them needs a migration.

const NOT_IN_CODES = new RegExp(`[^${CODE_ALPHABET}]`);

function runs(text, length) {
  const found = [];
  for (let at = 0; at + length <= text.length; at++) found.push(text.slice(at, at + length));
  return found;
}

const isRare = (text) => NOT_IN_CODES.test(text);

/** The terms that a booking is indexed under, separated by spaces. */
export function termsOfBooking(code, plate) {
  const short = isRare(plate) ? [...runs(plate, 1), ...runs(plate, 2)].filter(isRare) : [];
  return [...runs(code, 3), ...runs(plate, 3), ...short].join(' ');
}

/** The terms that every match for `text` has; empty when the index cannot help. */
export function termsOfSearch(text) {
  if (text.length >= 3) return runs(text, 3).join(' ');
  return isRare(text) ? text : '';
}
