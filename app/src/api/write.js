import { PROBE_MS } from '../config/timing';
import { whenOnline } from '../stores/connection';
import { currentUserId } from '../stores/session';
import { ApiError } from './ApiError';

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Repeats a read-only `question` until the server answers it, for as long as it is `wanted()` and
 * the same person is signed in. Resolves with `{ answer }`, or undefined once it is given up.
 */
async function askUntilAnswered(question, wanted) {
  const userId = currentUserId();
  for (;;) {
    await whenOnline();
    if (!wanted() || currentUserId() !== userId) return undefined;
    try {
      return { answer: await question() };
    } catch (error) {
      if (!error.leavesDoubt && error.code !== 'rate_limited') throw error;
      await pause(PROBE_MS);
    }
  }
}

const failed = (error) => {
  if (!(error instanceof ApiError)) throw error;
  return { outcome: error.leavesDoubt ? 'unknown' : 'refused', error };
};

/** Makes one attempt. Resolves with its `outcome`: done with a `result`, refused, or unknown. */
export const attempt = (perform) =>
  perform().then((result) => ({ outcome: 'done', result }), failed);

/**
 * Finds out how an attempt with an unknown outcome ended, by asking and never by repeating it.
 * `check()` resolves with the write's result, or with nothing if it did not happen.
 */
export const settle = (check, wanted) =>
  askUntilAnswered(check, wanted).then(
    (asked) =>
      asked &&
      (asked.answer
        ? { outcome: 'done', result: asked.answer }
        : { outcome: 'refused', error: new ApiError('unsaved') }),
    failed,
  );
