// A scanner is a keyboard. What it types is told from a person's typing by the booking ID's shape.

/** In capitals, or all in small letters under Caps Lock. Spare Rs before it are not part of it. */
const IDS = /R{2,}[0-9A-HJKMNP-TV-Z]{8}|r{2,}[0-9a-hjkmnp-tv-z]{8}/g;
const ID_LENGTH = 10;

/** "Arrangement" has the shape too. In a word, a double R follows a vowel. */
const IN_A_WORD = /^([aeiouy][a-z]+|[AEIOUY][A-Z]+)$/;
const CAPITALISED = /^[AEIOUY][a-z]+$/;

/** A symbology identifier such as `]Q1`, or a mark that a scanner was set to send first. */
const PREFIX = /(\][A-Za-z][0-9A-Za-z]|[~#*@$%^|])$/;
/** Fewer characters than this, with nothing before them, are a scanner's own code for the symbology. */
const SHORTEST_TEXT = 4;

function isWord(text, at) {
  const withLetterBefore = text.slice(Math.max(at - 1, 0), at + ID_LENGTH);
  const startsWord = !/\p{L}/u.test(text[at - 2] ?? '');
  return IN_A_WORD.test(withLetterBefore) || (startsWord && CAPITALISED.test(withLetterBefore));
}

/**
 * The scan in typed `text`, if any: its booking `code`, and the `start` and `end` of all that the
 * scanner typed. It is `unsure` while one more character could show its first R to be a spare.
 */
export function findScan(text) {
  for (const { 0: found, index } of text.matchAll(IDS)) {
    const after = index + found.length;
    const at = after - ID_LENGTH;
    if (isWord(text, at)) continue;
    const code = text.slice(at, after).toUpperCase();
    return {
      code,
      start: at < SHORTEST_TEXT ? 0 : text.slice(0, at).replace(PREFIX, '').length,
      end: after + /^[\r\n\t]*/.exec(text.slice(after))[0].length,
      unsure: code.startsWith('RRR') && after === text.length,
    };
  }
  return undefined;
}
