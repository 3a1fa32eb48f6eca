import { messages } from './messages.js';
import { accept, refuse } from './rule.js';

// Controls (NUL too), format marks, variation selectors, fillers and unpaired surrogates.
const INVISIBLE = /(?!\s)\p{Cc}|[\p{Cf}\p{Cs}\p{Default_Ignorable_Code_Point}]/gu;

/** Typed or pasted text in the one form that is stored, counted and compared. */
export function tidy(typed) {
  if (typeof typed !== 'string') return '';
  return typed.replace(INVISIBLE, '').normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Length in characters, where `String.length` counts UTF-16 units. */
export const characterCount = (text) => Array.from(text).length;

export function withinLimit(text, most) {
  const length = characterCount(text);
  return length > most ? refuse(messages.tooLong(most, length)) : accept(text);
}

export const requiredText = (what, most) => (typed) => {
  const text = tidy(typed);
  return text ? withinLimit(text, most) : refuse(messages.required(what));
};

/** Blank becomes null. */
export const optionalText = (most) => (typed) => {
  const text = tidy(typed);
  return text ? withinLimit(text, most) : accept(null);
};
