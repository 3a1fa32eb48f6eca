import { createHmac, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { enqueue } from './hash-queue.js';

// Argon2id, which is this library's default, at OWASP's recommended cost.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** For what can be guessed: passwords and short codes. The `salt` is random unless it is given. */
export const hashSecret = (secret, { salt, mustRun } = {}) =>
  enqueue(() => hash(secret, { ...COST, salt: salt && Buffer.from(salt) }), { mustRun });

// Well formed, with a salt and digest of zeros, which nothing hashes to.
const DECOY = `$argon2id$v=19$m=${COST.memoryCost},t=${COST.timeCost},p=${COST.parallelism}$${'A'.repeat(22)}$${'A'.repeat(43)}`;

/** Takes as long when there is no hash to compare with, so that timing reveals no account. */
export const matchesSecret = (secretHash, secret) =>
  enqueue(() => verify(secretHash ?? DECOY, secret));

export const newToken = () => randomBytes(32).toString('base64url');

export const newPassword = () => randomBytes(12).toString('hex');

// Never stored, so nothing in the database gives a code away.
const CODE_KEY = randomBytes(32);

/** `length` digits that cannot be guessed, and are the same for a `name` while this process runs. */
export function codeFor(name, length) {
  const number = BigInt(`0x${createHmac('sha256', CODE_KEY).update(name).digest('hex')}`);
  return String(number % 10n ** BigInt(length)).padStart(length, '0');
}
