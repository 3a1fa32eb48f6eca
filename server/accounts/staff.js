import { OperatorError } from '../operator-error.js';
import { hashSecret, newPassword } from './secrets.js';
import { createUser, findAccount, removeUser, replacePassword } from './users.js';

/** Resolves to the new account's random password. */
export async function addStaff(db, details) {
  const password = newPassword();
  const password_hash = await hashSecret(password);
  if (!(await createUser(db, { ...details, password_hash, role: 'staff' }))) {
    throw new OperatorError(`${details.email} already has an account.`);
  }
  return password;
}

/** Like `addStaff`, but an existing staff account is kept and gets the new password. */
export async function renewStaff(db, details) {
  const account = await findAccount(db, details);
  if (account?.role !== 'staff') return addStaff(db, details);
  const password = newPassword();
  const password_hash = await hashSecret(password);
  await db.transaction((tx) => replacePassword(tx, account, password_hash));
  return password;
}

/** The entries that they wrote keep their name, and lose the link to the account. */
export async function removeStaff(db, email) {
  const account = await findAccount(db, { email });
  if (account?.role !== 'staff') throw new OperatorError(`${email} is not a staff account.`);
  await db.transaction((tx) => removeUser(tx, account.id));
  await db.eraseDeleted();
}
