import { badCredentials } from '../http/errors.js';
import {
  attemptOn,
  isKnownAddress,
  recordFailure,
  refuseIfLockedOut,
  rememberAddress,
} from './login-failures.js';
import { matchesSecret } from './secrets.js';
import { startSession } from './sessions.js';
import { findAccount, lockUser } from './users.js';

/** The answer to whoever has proved that the account is theirs. */
export async function completeSignIn(tx, profile, address) {
  await rememberAddress(tx, profile, address);
  return { token: await startSession(tx, profile), profile };
}

/**
 * Resolves to whether one of the `guesses`, each a hash and a secret, is right. The lock-out is
 * checked again after the slow hash, so guessing in parallel gains no tries.
 */
export async function tryPassword(db, attempt, guesses) {
  await refuseIfLockedOut(db, attempt);
  let right = false;
  for (const [hash, secret] of guesses) right ||= await matchesSecret(hash, secret);
  if (!right) await recordFailure(db, attempt);
  await refuseIfLockedOut(db, attempt, right ? 0 : 1);
  return right;
}

export async function logIn(db, { email, password }, address) {
  const trusted = await isKnownAddress(db, email, address);
  const attempt = { ...attemptOn(email, address), trusted };
  const { password_hash, ...profile } = (await findAccount(db, { email })) ?? {};
  if (!(await tryPassword(db, attempt, [[password_hash, password]]))) throw badCredentials();

  return db.transaction(async (tx) => {
    await refuseIfLockedOut(tx, attempt);
    // A reset or a removal may have come in while the password was being checked.
    if ((await lockUser(tx, profile))?.password_hash !== password_hash) throw badCredentials();
    return completeSignIn(tx, profile, address);
  });
}
