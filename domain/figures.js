import { unbroken } from './text.js';

const PRICE = /RM \d/;
const DATE = /\b\d\d? [A-Z][a-z]{2,3}\b( \d{4}\b)?/;
const TIME = /\d:\d\d [a-z]/;
const PHONE = /\b0\d\d?-\d{3,4} \d{3,4}\b/;
const FIGURE = new RegExp([PRICE, DATE, TIME, PHONE].map(({ source }) => source).join('|'), 'g');

/** Keeps each price, date, time and phone number on one line. U+2060 holds a hyphen. */
export const wholeFigures = (words) =>
  words.replace(FIGURE, (figure) => unbroken(figure).replace('-', '-\u2060'));
