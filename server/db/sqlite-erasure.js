import { findUnerased, markErased } from './removals.js';
import { rewriteDatabase } from './sqlite-copy.js';
import { freeBytes, sizeOf } from './sqlite-file.js';
import { DAY, HOUR, instant } from './values.js';

const SMALL_FILE_BYTES = 32 * 2 ** 20;
/** 3 a.m. in Malaysia, as a time of day in UTC. */
const NIGHT = 19 * HOUR;

const lastNight = () => instant(-((Date.now() - NIGHT) % DAY));

/**
 * secure_delete zeroes a deleted row, but not its old copies in the log, nor the stray one that
 * SQLite sometimes leaves when it moves rows between pages. Only a rewrite drops those. Writes wait
 * for it, so a small file is rewritten at once and a large one the next night.
 */
export function eraser(db, path, emptyLog) {
  const stopping = new AbortController();
  let latest = Promise.resolve();

  async function erase(largeToo) {
    if (stopping.signal.aborted) return;
    await emptyLog();
    const { first, last } = await findUnerased(db);
    const size = sizeOf(path);
    if (!first || (size > SMALL_FILE_BYTES && !(largeToo && first < lastNight()))) return;
    // It is copied to a temporary file, and from there to the log.
    if (freeBytes(path) < 2 * size) {
      throw Object.assign(new Error('No room to rewrite the database'), { code: 'ENOSPC' });
    }
    await rewriteDatabase(path, stopping.signal);
    await markErased(db, { last, now: instant() });
  }

  function enqueue(largeToo) {
    const erasing = latest.then(() => erase(largeToo));
    latest = erasing.catch(() => {});
    return erasing;
  }

  return {
    /** Call this after a removal. It never fails the call: what it cannot do is left to `retry`. */
    attempt: () => enqueue(false).catch(() => {}),
    retry: () => enqueue(true).catch((error) => stopping.signal.aborted || Promise.reject(error)),
    stop() {
      stopping.abort();
      return latest;
    },
  };
}
