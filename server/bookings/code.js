import { randomInt } from 'node:crypto';

/** Without I, L, O and U, which are misread or misheard at a port counter. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function newBookingCode() {
  let code = 'RR';
  while (code.length < 10) code += CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return code;
}
