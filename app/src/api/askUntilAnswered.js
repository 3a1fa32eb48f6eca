import { PROBE_MS } from '../config/timing';
import { whenOnline } from '../stores/connection';
import { currentUserId } from '../stores/session';
import { ApiError } from './ApiError';

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * Repeats `question` until the server answers it, for as long as it is `wanted()` and the same
 * person is signed in. Resolves with `{ reply }`, or undefined once it is given up.
 */
export async function askUntilAnswered(question, wanted = () => true) {
  const userId = currentUserId();
  for (;;) {
    await whenOnline();
    if (!wanted() || currentUserId() !== userId) return undefined;
    try {
      return { reply: await question() };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await pause(PROBE_MS);
    }
  }
}
