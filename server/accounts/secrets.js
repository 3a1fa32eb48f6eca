import { hash as digest, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Argon2id, which is this library's default, at OWASP's recommended cost.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// A hash holds 19 MB and one of Node's four worker threads, so only two run at a time.
const lanes = [Promise.resolve(), Promise.resolve()];
function inTurn(work) {
  const result = lanes.shift().then(work);
  lanes.push(result.catch(() => {}));
  return result;
}

/** For what can be guessed: passwords and reset codes. */
export const hashSecret = (secret) => inTurn(() => hash(secret, COST));

// Well formed, with a salt and digest of zeros, which nothing hashes to.
const DECOY = `$argon2id$v=19$m=${COST.memoryCost},t=${COST.timeCost},p=${COST.parallelism}$${'A'.repeat(22)}$${'A'.repeat(43)}`;

/** Takes as long when there is no hash to compare with, so that timing reveals no account. */
export const matchesSecret = (secretHash, secret) =>
  inTurn(() => verify(secretHash ?? DECOY, secret));

/** For lookup keys that should not be stored as they are. */
export const fingerprint = (text) => digest('sha256', text, 'base64url');

export const newToken = () => randomBytes(32).toString('base64url');

export const newPassword = () => randomBytes(12).toString('hex');
