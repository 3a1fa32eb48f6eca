import { checkPhone } from './phone.js';
import { accept, ifGiven, refuse } from './rule.js';
import { asWritten, characterCount, normalized, optionalText, tidy, withinLimit } from './text.js';

const NAME_LENGTH = { least: 2, most: 80 };
export const PASSWORD_LENGTH = { least: 8, most: 128 };
const EMAIL_LIMIT = 254;
export const REASON_LIMIT = 500;
export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const CODES_A_DAY = 5;
/** A reset mail's second code, which still works when the tries or the day's codes are used up. */
export const LONG_CODE_LENGTH = 20;
export const LONG_CODE_HOURS = 24;
/** How many accounts one call can ask about. */
export const MOST_ACCOUNT_IDS = 300;

/** A long code in groups of four, for copying by eye. */
export const spacedCode = (code) => code.replace(/\d{4}(?=\d)/g, '$& ');

export function checkName(typed) {
  const name = asWritten(typed);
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
  return withinLimit(normalized(typed, 'NFKC'), PASSWORD_LENGTH.most);
}

function checkNewPassword(typed) {
  const { least } = PASSWORD_LENGTH;
  if (typeof typed !== 'string' || characterCount(typed) < least) {
    return refuse('passwordTooShort', { least });
  }
  return checkPassword(typed);
}

function checkOtherPassword(typed, { current_password }) {
  const checked = checkNewPassword(typed);
  const isSame = checked.value && checked.value === checkPassword(current_password).value;
  return isSame ? refuse('samePassword') : checked;
}

const codeOfLength =
  (...lengths) =>
  (typed) => {
    const code = tidy(typed).replace(/[\s.\p{Pd}]/gu, '');
    if (lengths.includes(code.length) && /^\d+$/.test(code)) return accept(code);
    const distance = (length) => Math.abs(length - code.length);
    const [length] = [...lengths].sort((a, b) => distance(a) - distance(b));
    return refuse('resetCode', { length });
  };

export const signUpForm = {
  full_name: checkName,
  phone: checkPhone,
  email: checkEmail,
  password: checkNewPassword,
};
export const signInForm = { email: checkEmail, password: checkPassword };
export const forgotForm = { email: checkEmail };
export const resetForm = {
  email: checkEmail,
  code: codeOfLength(RESET_CODE_LENGTH, LONG_CODE_LENGTH),
  password: checkNewPassword,
};
export const passwordForm = { current_password: checkPassword, password: checkOtherPassword };
export const mailCodeForm = { code: codeOfLength(RESET_CODE_LENGTH) };
export const profileForm = { full_name: ifGiven(checkName), phone: ifGiven(checkPhone) };
export const deletionForm = { reason: optionalText(REASON_LIMIT) };
