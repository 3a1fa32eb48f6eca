import { accept, refuse } from './rule.js';
import { tidy } from './text.js';

// A price is a string with two decimals, "1850.00". Arithmetic is done in whole sen.
export const toSen = (price) => Math.round(Number(price) * 100);
export const fromSen = (sen) => (sen / 100).toFixed(2);

/** "RM 1,850", or "RM 1,850.50" when there are sen. */
export function formatPrice(price) {
  const [ringgit, sen] = fromSen(toSen(price)).split('.');
  const grouped = ringgit.replace(/\B(?=(\d{3})+$)/g, ',');
  return `RM ${grouped}${sen === '00' ? '' : `.${sen}`}`;
}

// Separators only between thousands, so that "1,85" and "1.850" are refused, not guessed at.
const TYPED_PRICE =
  /^(?:RM|MYR)? ?((?:\d{1,8}|\d{1,3}[, ]\d{3}|\d\d?(?:[, ]\d{3}){2})(?:\.\d\d?)?)$/i;

/** Accepts a price that fits the fare table's numeric(10,2). */
export function checkPrice(typed) {
  const amount = TYPED_PRICE.exec(tidy(typed))?.[1].replace(/[, ]/g, '');
  return Number(amount) > 0 ? accept(fromSen(toSen(amount))) : refuse('price');
}
