import { accept, refuse } from './rule.js';

// Controls (NUL too), format marks, variation selectors, fillers and unpaired surrogates.
const INVISIBLE = /(?!\s)\p{Cc}|[\p{Cf}\p{Cs}\p{Default_Ignorable_Code_Point}]/gu;

// What an invisible character is part of: a region's flag, a keycap, and an emoji or a letter
// outside ASCII with the selector and the joiner that shape it. NFC turns the three others that are
// left out into ASCII.
const SHAPED = [
  /\u{1f3f4}[\u{e0061}-\u{e007a}]{4,6}\u{e007f}/u,
  /[\d#*]\ufe0f\u20e3/u,
  /[^\s!-~\u037e\u1fef\u212a][\ufe00-\ufe0f\u{e0100}-\u{e01ef}]?[\u200c\u200d]?/u,
];
const STRAY_OR_SHAPED = new RegExp(
  `${INVISIBLE.source}|(${SHAPED.map(({ source }) => source).join('|')})`,
  'gu',
);

const LINE_BREAK = /[\n\r\v\f\x85\u2028\u2029]/;

/** In UTF-16 units, and more than any field takes. */
const LONGEST_NORMALIZED = 1024;

/** Normalizing a run of accents takes the square of its length, so overlong text is left as it is. */
export const normalized = (text, form) =>
  text.length > LONGEST_NORMALIZED ? text : text.normalize(form);

const singleSpaced = (text) => text.replace(/\s+/g, ' ').trim();
const withoutStrays = (line) => singleSpaced(line.replace(STRAY_OR_SHAPED, '$1'));

/** Typed or pasted text in the one form that is compared or parsed: "３ ㎡" is "3 m2". */
export function tidy(typed) {
  if (typeof typed !== 'string') return '';
  return singleSpaced(normalized(typed.replace(INVISIBLE, ''), 'NFKC'));
}

/** Free text, such as a name, as it is stored: on one line, with every character that can be seen. */
export const asWritten = (typed) =>
  typeof typed === 'string' ? normalized(withoutStrays(typed), 'NFC') : '';

/** The same for a note, which keeps its line breaks but no blank lines. */
export function tidyLines(typed) {
  if (typeof typed !== 'string') return '';
  return normalized(typed.split(LINE_BREAK).map(withoutStrays).filter(Boolean).join('\n'), 'NFC');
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
  const text = asWritten(typed);
  return text ? withinLimit(text, most) : refuse(missing);
};

/** A note or a reason. Blank becomes null. */
export const optionalText = (most) => (typed) => {
  const text = tidyLines(typed);
  return text ? withinLimit(text, most) : accept(null);
};
