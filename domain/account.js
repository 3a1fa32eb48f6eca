import { checkPhone } from './phone.js';
import { accept, ifGiven, refuse } from './rule.js';
import { characterCount, optionalText, tidy, withinLimit } from './text.js';

const NAME_LENGTH = { least: 2, most: 80 };
export const PASSWORD_LENGTH = { least: 8, most: 128 };
const EMAIL_LIMIT = 254;
export const REASON_LIMIT = 500;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 10;

export function checkName(typed) {
  const name = tidy(typed);
  const { least, most } = NAME_LENGTH;
  if (characterCount(name) < least) return refuse('nameTooShort', { least });
  if (!/\p{L}/u.test(name)) return refuse('nameNeedsLetter');
  return withinLimit(name, most);
}

// One bare address: nothing that a mail header would read as a name, a list or a comment.
const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;

export function checkEmail(typed) {
  const email = tidy(typed).toLowerCase();
  if (email.length > EMAIL_LIMIT) return withinLimit(email, EMAIL_LIMIT);
  return EMAIL.test(email) ? accept(email) : refuse('email');
}

/** Spaces in a password count. NFKC lets different keyboards type the same one. */
function checkPassword(typed) {
  if (typeof typed !== 'string' || !typed) return refuse('passwordMissing');
  return withinLimit(typed.normalize('NFKC'), PASSWORD_LENGTH.most);
}

function checkNewPassword(typed) {
  const { least } = PASSWORD_LENGTH;
  if (typeof typed !== 'string' || characterCount(typed) < least) {
    return refuse('passwordTooShort', { least });
  }
  return checkPassword(typed);
}

function checkResetCode(typed) {
  const code = tidy(typed).replace(/[\s.\p{Pd}]/gu, '');
  return code.length === RESET_CODE_LENGTH && /^\d+$/.test(code)
    ? accept(code)
    : refuse('resetCode', { length: RESET_CODE_LENGTH });
}

export const signUpForm = {
  full_name: checkName,
  phone: checkPhone,
  email: checkEmail,
  password: checkNewPassword,
};
export const signInForm = { email: checkEmail, password: checkPassword };
export const forgotForm = { email: checkEmail };
export const resetForm = { email: checkEmail, code: checkResetCode, password: checkNewPassword };
export const profileForm = { full_name: ifGiven(checkName), phone: ifGiven(checkPhone) };
export const deletionForm = { reason: optionalText(REASON_LIMIT) };
