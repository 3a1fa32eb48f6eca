import { findUnerased, markErased } from './removals.js';
import { rewriteDatabase } from './sqlite-copy.js';
import { freeBytes, sizeOf } from './sqlite-file.js';
import { DAY, HOUR, instant } from './values.js';

const SMALL_FILE_BYTES = 32 * 2 ** 20;
/** 3 a.m. in Malaysia, as a time of day in UTC. */
const NIGHT = 19 * HOUR;
const NIGHT_LASTS = 2 * HOUR;

/** Whether it is night, and `removedAt` was before it began. A missed night waits for the next. */
function isDueTonight(removedAt) {
  const sinceNightfall = (Date.now() - NIGHT) % DAY;
  return sinceNightfall < NIGHT_LASTS && removedAt < instant(-sinceNightfall);
}

/**
 * secure_delete zeroes a deleted row, but not its old copies in the log, nor the stray one that
 * SQLite sometimes leaves when it moves rows between pages. Only a rewrite drops those. Writes wait
 * for it, so a small file is rewritten at once and a large one the next night.
 */
export function eraser(db, path, emptyLog) {
  const stopping = new AbortController();
  let latest = Promise.resolve();

  async function erase({ largeToo, log }) {
    if (stopping.signal.aborted) return;
    await emptyLog();
    const { first, last } = await findUnerased(db);
    const size = sizeOf(path);
    const isLarge = size > SMALL_FILE_BYTES;
    if (!first || (isLarge && !(largeToo && isDueTonight(first)))) return;
    // It is copied to a temporary file, and from there to the log.
    if (freeBytes(path) < 2 * size) {
      throw Object.assign(new Error('No room to rewrite the database'), { code: 'ENOSPC' });
    }
    const started = Date.now();
    log?.info({ bytes: size }, 'rewrite started');
    await rewriteDatabase(path, stopping.signal);
    log?.info({ ms: Date.now() - started }, 'rewrite finished');
    await markErased(db, { last, now: instant() });
  }

  function enqueue(options) {
    const erasing = latest.then(() => erase(options));
    latest = erasing.catch(() => {});
    return erasing;
  }

  return {
    /** Call this after a removal. It never fails the call: what it cannot do is left to `retry`. */
    attempt: () => enqueue({ largeToo: false }).catch(() => {}),
    retry: (log) =>
      enqueue({ largeToo: true, log }).catch(
        (error) => stopping.signal.aborted || Promise.reject(error),
      ),
    stop() {
      stopping.abort();
      return latest;
    },
  };
}
