import { busy } from '../http/errors.js';

// A few seconds of work. Past either limit, the last in line would give up before their turn.
export const HASH_QUEUE_LIMIT = 200;
const LONGEST_WAIT_MS = 5000;

// A hash holds 19 MB and one of Node's four worker threads, so only two run at a time.
const lanes = [Promise.resolve(), Promise.resolve()];
let queued = 0;

export function refuseIfBusy() {
  if (queued >= HASH_QUEUE_LIMIT) throw busy();
}

/**
 * Runs a hash in its turn, or refuses with a 503. `mustRun` waives both limits, for a caller that
 * asked `refuseIfBusy` earlier and has since promised a mail or used up one of a code's tries.
 */
export async function enqueue(work, { mustRun } = {}) {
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
