import { accept, refuse } from './rule.js';

// Controls (NUL too), format marks, variation selectors, fillers and unpaired surrogates.
const INVISIBLE = /(?!\s)\p{Cc}|[\p{Cf}\p{Cs}\p{Default_Ignorable_Code_Point}]/gu;

const LINE_BREAK = /[\n\r\v\f\x85\u2028\u2029]/;

/** Typed or pasted text in the one form that is stored, counted and compared. */
export function tidy(typed) {
  if (typeof typed !== 'string') return '';
  return typed.replace(INVISIBLE, '').normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** The same for a note, which keeps its line breaks but no blank lines. */
export function tidyLines(typed) {
  if (typeof typed !== 'string') return '';
  return typed.split(LINE_BREAK).map(tidy).filter(Boolean).join('\n');
}

/** Words that are read as one, such as a price or a date, kept on one line of a sentence. */
export const unbroken = (words) => words.replaceAll(' ', '\u00a0');

/** Length in characters, where `String.length` counts UTF-16 units. */
export const characterCount = (text) => Array.from(text).length;

export function withinLimit(text, most) {
  const length = characterCount(text);
  return length > most ? refuse('tooLong', { most, length }) : accept(text);
}

export const requiredText = (missing, most) => (typed) => {
  const text = tidy(typed);
  return text ? withinLimit(text, most) : refuse(missing);
};

/** A note or a reason. Blank becomes null. */
export const optionalText = (most) => (typed) => {
  const text = tidyLines(typed);
  return text ? withinLimit(text, most) : accept(null);
};
