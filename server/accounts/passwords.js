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

/** Ends every session but the caller's. */
export async function changePassword(db, session, { current_password, password }) {
  const account = await findAccountById(db, { id: session.user_id });
  if (!account) throw accountDeleted();
  const attempt = { ...attemptOn(account.email, session.token_hash), trusted: true };
  // A repeat after a lost reply finds the new password already in place.
  if (!(await tryPassword(db, attempt, account.password_hash, [current_password, password]))) {
    throw invalid({ current_password: message('wrongPassword') });
  }
  const password_hash = await hashSecret(password);
  await db.transaction(async (tx) => {
    if (!(await lockUser(tx, account))) throw accountDeleted();
    // A reset, or a change on another device, has ended this session meanwhile.
    if (!(await sessionExists(tx, session))) throw unauthenticated();
    await endCodes(tx, account.id, 'reset');
    await replacePassword(tx, account, password_hash, session.token_hash);
  });
}
