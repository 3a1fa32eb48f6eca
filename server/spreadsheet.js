import { stringify } from 'csv-stringify/sync';
import { monthNamed } from '../domain/typed-date.js';

// A spreadsheet rewrites text that looks like a number, a time or a date: the plates 1E5 and
// JUN2020, or a Saab 9-3. An apostrophe stops that, but stays in view, so nothing else gets one.

const NUMBER_OR_TIME = new RegExp(
  `^(?:${[
    /0\d+/,
    /\d{12,}/,
    /\d+\.(?:\d*0)?/,
    /\d+(?:\.\d+)?(?:e[+-]?\d+|%)/,
    /\(\d+\)/,
    /\d{1,4}(?:[-/:]\d{1,4}){1,2}/,
    /(?:0?\d|1[0-2]) [ap]m?/,
  ]
    .map(({ source }) => source)
    .join('|')})$`,
  'i',
);

// Beside a month, a number is a day or a year only with up to two digits, or from 1900.
const DAY_OR_YEAR = '(?:\\d\\d?|19\\d\\d|[2-9]\\d{3})';
const MAYBE_DATE = new RegExp(
  `^(?=.*\\d)(?:${DAY_OR_YEAR}[ /-]?)?([a-z]+)(?:[ /-]?${DAY_OR_YEAR})?$`,
  'i',
);

const isAltered = (text) =>
  NUMBER_OR_TIME.test(text) || monthNamed(MAYBE_DATE.exec(text)?.[1] ?? '') > 0;

/** A cell that the spreadsheet should read as a number or a date. Never use it for typed text. */
export const asValue = (value) => ({ value });

/** Rows as lines of CSV. A string stays text when the file is opened, and null is an empty cell. */
export const csvLines = (rows) =>
  stringify(rows, {
    cast: { string: (text) => (isAltered(text) ? `'${text}` : text), object: ({ value }) => value },
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where Excel splits on semicolons, one in bare text would start a cell of its own.
    quoted: true,
  });

/** A file's first line. Without the byte-order mark, Excel takes it for Windows' own encoding. */
export const csvHeading = (names) => `\ufeff${csvLines([names])}`;
