import { message } from '../../domain/rule.js';
import { accountDeleted, invalid, unauthenticated } from '../http/errors.js';
import { endCodes, findCode } from './codes.js';
import { attemptOn } from './login-failures.js';
import { completeSignIn, tryPassword } from './login.js';
import { hashSecret } from './secrets.js';
import { sessionExists } from './sessions.js';
import { findAccount, findAccountById, findProfile, lockUser, replacePassword } from './users.js';

// An e-mail with no account goes through the same steps, so that timing reveals none.
const NOBODY = '00000000-0000-0000-0000-000000000000';

const wrongCode = () => invalid({ code: message('wrongResetCode') });

/** Ends every session. With an `address` it starts a new one, which no lock-out can prevent. */
export async function resetPassword(db, { email, code, password }, address) {
  const { id = NOBODY } = (await findAccount(db, { email })) ?? {};
  const codeId = await findCode(db, id, 'reset', code);
  if (!codeId) throw wrongCode();
  const password_hash = await hashSecret(password);
  return db.transaction(async (tx) => {
    await lockUser(tx, { id });
    if (!(await endCodes(tx, id, 'reset')).includes(codeId)) throw wrongCode();
    await replacePassword(tx, { id, email }, password_hash);
    return address && completeSignIn(tx, await findProfile(tx, { id }), address);
  });
}

/** Resolves to the new password's hash, if the caller knows the current one. */
export async function checkNewPassword(db, session, { current_password, password }) {
  const account = await findAccountById(db, { id: session.user_id });
  if (!account) throw accountDeleted();
  const attempt = { ...attemptOn(account.email, session.token_hash), trusted: true };
  // A repeat without a request_id finds the new password already in place.
  if (!(await tryPassword(db, attempt, account.password_hash, [current_password, password]))) {
    throw invalid({ current_password: message('wrongPassword') });
  }
  return hashSecret(password);
}

/** Ends every session but the caller's. */
export async function changePassword(tx, session, password_hash) {
  const id = session.user_id;
  if (!(await lockUser(tx, { id }))) throw accountDeleted();
  // A reset, or a change on another device, has ended this session meanwhile.
  if (!(await sessionExists(tx, session))) throw unauthenticated();
  await endCodes(tx, id, 'reset');
  await replacePassword(tx, await findProfile(tx, { id }), password_hash, session.token_hash);
}
