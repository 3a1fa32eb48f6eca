import { message } from '../../domain/rule.js';
import { invalid } from '../http/errors.js';

/** Staff read every record, so theirs must not be among the first that anyone would guess. */
export async function refuseIfCommon({ role }, password) {
  if (role !== 'staff') return;
  // Most servers never need the list, so it takes no memory until one does.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.trim().toLowerCase())) {
    throw invalid({ password: message('commonPassword') });
  }
}
