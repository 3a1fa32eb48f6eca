import { parsePhoneNumberFromString } from 'libphonenumber-js/core';
import metadata from './phone-metadata.js';
import { accept, refuse } from './rule.js';
import { tidy } from './text.js';

const parse = (text) => parsePhoneNumberFromString(text, 'MY', metadata);

/** Accepts one Malaysian mobile number, in E.164 form. */
export function checkPhone(typed) {
  const digits = tidy(typed).replace(/[\s().\u2212\p{Pd}]/gu, '');
  if (!digits) return refuse('phoneMissing');
  if (!/^\+?\d*$/.test(digits)) return refuse('phoneCharacters');
  const phone = parse(digits);
  return phone?.getType() === 'MOBILE' ? accept(phone.number) : refuse('phone');
}

/** "+60123456789" as Malaysians write it: "012-345 6789". */
export const formatPhone = (e164) => parse(e164)?.formatNational() ?? e164;
