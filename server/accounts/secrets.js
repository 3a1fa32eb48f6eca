import { hash as digest, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { busy } from '../http/errors.js';

// Argon2id, which is this library's default, at OWASP's recommended cost.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// A few seconds of work. Past either limit, the last in line would give up before their turn.
export const HASH_QUEUE_LIMIT = 200;
const LONGEST_WAIT_MS = 5000;

// A hash holds 19 MB and one of Node's four worker threads, so only two run at a time.
const lanes = [Promise.resolve(), Promise.resolve()];
let queued = 0;

export function refuseIfBusy() {
  if (queued >= HASH_QUEUE_LIMIT) throw busy();
}

async function enqueue(work, { mustRun } = {}) {
  if (!mustRun) refuseIfBusy();
  queued += 1;
  const deadline = mustRun ? Infinity : performance.now() + LONGEST_WAIT_MS;
  const result = lanes.shift().then(() => {
    if (performance.now() > deadline) throw busy();
    return work();
  });
  lanes.push(result.catch(() => {}));
  return result.finally(() => (queued -= 1));
}

/**
 * For what can be guessed: passwords and short codes. The `salt` is random unless it is given.
 * `mustRun` waives the queue's limits, for a caller that is past the point of refusing and asked
 * `refuseIfBusy` before it.
 */
export const hashSecret = (secret, { salt, mustRun } = {}) =>
  enqueue(() => hash(secret, { ...COST, salt: salt && Buffer.from(salt) }), { mustRun });

// Well formed, with a salt and digest of zeros, which nothing hashes to.
const DECOY = `$argon2id$v=19$m=${COST.memoryCost},t=${COST.timeCost},p=${COST.parallelism}$${'A'.repeat(22)}$${'A'.repeat(43)}`;

/** Takes as long when there is no hash to compare with, so that timing reveals no account. */
export const matchesSecret = (secretHash, secret) =>
  enqueue(() => verify(secretHash ?? DECOY, secret));

/** For lookup keys that should not be stored as they are. */
export const fingerprint = (text) => digest('sha256', text, 'base64url');

export const newToken = () => randomBytes(32).toString('base64url');

export const newPassword = () => randomBytes(12).toString('hex');

export const newCode = (length) => Array.from({ length }, () => randomInt(10)).join('');
