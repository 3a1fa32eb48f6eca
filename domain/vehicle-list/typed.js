import { tidy } from '../text.js';

// A pasted advertisement names its vehicle early.
const MOST_CHARACTERS = 100;
const PIECE = /\ball[ -]?new\b|\p{L}+|\d\.\d+|\d+/giu;
const FILLER = /^(all.?new|new|used|recon|baru|baharu|kereta|motor|motosikal|\d\.\d+)$/;
const YEAR = /^(19[5-9]|20[0-3])\d$/;

/** The text without accents, which the places of its pieces refer to. */
export const plain = (typed) =>
  tidy(typed).slice(0, MOST_CHARACTERS).normalize('NFD').replace(/\p{M}/gu, '');

/** Runs of letters and runs of digits, less litres and filler: "New HR-V 1.5" is hr, v. */
export function piecesOf(text) {
  let lastEnd = -1;
  return Array.from(text.matchAll(PIECE), ({ 0: written, index: start }) => {
    const joined = start === lastEnd;
    lastEnd = start + written.length;
    return { key: written.toLowerCase(), start, end: lastEnd, joined };
  }).filter(({ key }) => !FILLER.test(key));
}

export const keyOf = (pieces) => pieces.map(({ key }) => key).join('');
export const withoutYears = (pieces) => pieces.filter(({ key }) => !YEAR.test(key));
export const hasDigit = (text) => /\d/.test(text);

/** The runs of pieces that begin at `from` and might be a name, longest first. */
export function spansFrom(pieces, from) {
  const spans = [];
  for (let to = Math.min(pieces.length, from + 6); to > from; to -= 1) {
    spans.push({ from, to, key: keyOf(pieces.slice(from, to)) });
  }
  return spans;
}

/** Whether a listed key begins with the typed one. A # in the list stands for any digit. */
export function begins(listed, key) {
  if (key.length > listed.length) return false;
  for (let at = 0; at < key.length; at += 1) {
    if (listed[at] !== key[at] && !(listed[at] === '#' && hasDigit(key[at]))) return false;
  }
  return true;
}

/** One letter wrong, missing, added or swapped. */
export function differsByLetter(listed, key) {
  if (listed === key || Math.abs(listed.length - key.length) > 1) return false;
  let at = 0;
  while (listed[at] === key[at]) at += 1;
  const [right, typed] = [listed.slice(at), key.slice(at)];
  if (/[\d#]/.test(right.charAt(0) + typed.charAt(0))) return false;
  return (
    right.slice(1) === typed.slice(1) ||
    right.slice(1) === typed ||
    right === typed.slice(1) ||
    right === typed[1] + typed[0] + typed.slice(2)
  );
}

const SHORTEST_TO_MISSPELL = 5;

/** A long name with one letter amiss. An unfinished name is no slip. */
export const isSlipFor = (listed, key) =>
  listed.length >= SHORTEST_TO_MISSPELL && !listed.startsWith(key) && differsByLetter(listed, key);
