import { CODE_ALPHABET } from './code.js';

// Staff search for any part of a code or plate, so each booking is indexed by every run of three
// characters in them. A shorter search needs no index when codes can hold it: they are random, so
// a page fills within a few thousand rows. The short runs that no code can hold are indexed too.
//
// FTS5's trigram tokenizer and pg_trgm index no short runs. With them, a search for "IO" would read
// every booking, which in a million takes over twice the goal of 100 ms.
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
  // Every code starts with RR, so that run costs the most to look up and narrows the least.
  if (text.length >= 3) return runs(text.replace(/^R(?=R...)/, ''), 3).join(' ');
  return isRare(text) ? text : '';
}
