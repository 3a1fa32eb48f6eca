import { badCredentials, rateLimited } from '../http/errors.js';
import { FAILURE_LIMIT, recentFailures, recordFailure } from './login-failures.js';
import { matchesSecret } from './secrets.js';
import { startSession } from './sessions.js';
import { findAccount, lockUser } from './users.js';

/** `own` is how many of the recorded failures belong to this attempt. */
async function refuseIfLockedOut(db, email, own = 0) {
  const failures = await recentFailures(db, email);
  if (failures.length - own < FAILURE_LIMIT) return;
  const wait = Date.parse(failures[FAILURE_LIMIT - 1].expires_at) - Date.now();
  throw rateLimited('tooManySignIns', wait);
}

/** The lock-out is checked again after the slow hash, so guessing in parallel gains no tries. */
export async function logIn(db, { email, password }) {
  await refuseIfLockedOut(db, email);
  const { password_hash, ...profile } = (await findAccount(db, { email })) ?? {};

  if (!(await matchesSecret(password_hash, password))) {
    await recordFailure(db, email);
    await refuseIfLockedOut(db, email, 1);
    throw badCredentials();
  }

  return db.transaction(async (tx) => {
    await refuseIfLockedOut(tx, email);
    // A reset or a removal may have come in while the password was being checked.
    if ((await lockUser(tx, profile))?.password_hash !== password_hash) throw badCredentials();
    return { token: await startSession(tx, profile), profile };
  });
}
