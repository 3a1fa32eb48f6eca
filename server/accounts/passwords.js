import { message } from '../../domain/rule.js';
import { accountDeleted, invalid, unauthenticated } from '../http/errors.js';
import { endCodes, findCode } from './codes.js';
import { refuseIfCommon } from './common-passwords.js';
import { attemptOn } from './login-failures.js';
import { completeSignIn, tryPassword } from './login.js';
import { hashSecret } from './secrets.js';
import { findLastChange, recordChange, sessionExists } from './sessions.js';
import { findAccount, findAccountById, findProfile, lockUser, replacePassword } from './users.js';

// An e-mail with no account goes through the same steps, so that timing reveals none.
const NOBODY = '00000000-0000-0000-0000-000000000000';

const wrongCode = () => invalid({ code: message('wrongResetCode') });

/** Ends every session. With an `address` it starts a new one, which no lock-out can prevent. */
export async function resetPassword(db, { email, code, password }, address) {
  const { id = NOBODY, role } = (await findAccount(db, { email })) ?? {};
  const codeId = await findCode(db, id, 'reset', code);
  if (!codeId) throw wrongCode();
  // Only now, or the refusal would show a stranger who is staff.
  await refuseIfCommon({ role }, password);
  const password_hash = await hashSecret(password);
  return db.transaction(async (tx) => {
    await lockUser(tx, { id });
    if (!(await endCodes(tx, id, 'reset')).includes(codeId)) throw wrongCode();
    await replacePassword(tx, { id, email }, password_hash);
    return address && completeSignIn(tx, await findProfile(tx, { id }), address);
  });
}

/**
 * Resolves to the hashes that `changePassword` stores, if the caller knows the current password.
 * The session keeps one of the change as a whole, by which a repeat with no request_id is known.
 */
export async function checkNewPassword(db, session, { current_password, password }) {
  const account = await findAccountById(db, { id: session.user_id });
  if (!account) throw accountDeleted();
  const change = JSON.stringify([current_password, password]);
  const last = (await findLastChange(db, session))?.change_hash;
  const guesses = [[account.password_hash, current_password], ...(last ? [[last, change]] : [])];
  const attempt = { ...attemptOn(account.email, session.token_hash), trusted: true };
  if (!(await tryPassword(db, attempt, guesses))) {
    throw invalid({ current_password: message('wrongPassword') });
  }
  await refuseIfCommon(account, password);
  const [password_hash, change_hash] = await Promise.all([
    hashSecret(password),
    hashSecret(change),
  ]);
  return { password_hash, change_hash };
}

/** Ends every session but the caller's. */
export async function changePassword(tx, session, { password_hash, change_hash }) {
  const id = session.user_id;
  if (!(await lockUser(tx, { id }))) throw accountDeleted();
  // A reset, or a change on another device, has ended this session meanwhile.
  if (!(await sessionExists(tx, session))) throw unauthenticated();
  await endCodes(tx, id, 'reset');
  await replacePassword(tx, await findProfile(tx, { id }), password_hash, session.token_hash);
  await recordChange(tx, { ...session, change_hash });
}
