import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Returns `inTurn(key, work)`, which runs the work for one key a piece at a time, and lets other
 * calls in between. So a crowd of costly calls from one account delays only that account.
 */
export function takingTurns() {
  const last = new Map();
  return (key, work) => {
    const result = last.has(key) ? last.get(key).then(nextTurn).then(work) : work();
    const leave = () => void (last.get(key) === ended && last.delete(key));
    const ended = result.then(leave, leave);
    last.set(key, ended);
    return result;
  };
}
