import { setTimeout as sleep } from 'node:timers/promises';
import { batch } from './batch.js';
import { DatabaseUnavailable } from './errors.js';

const LOCK_WAIT_MS = 5000;

/**
 * Runs the transactions that arrive together under a single SQLite commit, so they share one
 * fsync. Each has a savepoint and fails alone, and none is answered before the commit is on disk.
 * `beforeCommit()` may refuse a commit by throwing.
 */
export function groupCommit({ run, inTransaction, beforeCommit }) {
  let writing = null;
  let refused = false;

  /**
   * The connection is shared, so all else waits rather than see what is not yet committed. Another
   * process's lock is waited for here too: SQLite's own wait would stop every call.
   */
  async function whenFree(work, timeoutMs = LOCK_WAIT_MS) {
    for (let waited = 0, pause = 1; ; waited += pause, pause = Math.min(pause * 2, 50)) {
      while (writing) await writing;
      try {
        return await work();
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || waited >= timeoutMs) throw error;
      }
      await sleep(pause);
    }
  }

  async function attempt(transaction) {
    run('savepoint work');
    try {
      transaction.result = await transaction.work();
    } catch (error) {
      // Some failures, such as a full disk, make SQLite roll back the whole group.
      if (!inTransaction()) throw error;
      run('rollback to work');
      transaction.error = error;
    }
    run('release work');
  }

  async function commit(group) {
    let finish;
    writing = new Promise((resolve) => (finish = resolve));
    try {
      beforeCommit();
      run('begin immediate');
      for (const transaction of group) await attempt(transaction);
      run('commit');
      refused = group.some(({ error }) => error instanceof DatabaseUnavailable);
    } finally {
      writing = null;
      finish();
      if (inTransaction()) run('rollback');
    }
  }

  const joinGroup = batch((group) =>
    whenFree(() => commit(group)).catch((error) => {
      refused = true;
      throw error;
    }),
  );

  const writeWith = (submit) => async (work) => {
    const transaction = { work };
    await submit(transaction);
    if (transaction.error) throw transaction.error;
    return transaction.result;
  };

  return {
    whenFree,
    write: writeWith(joinGroup),
    writeWithoutTimeout: writeWith((transaction) =>
      whenFree(() => commit([transaction]), Infinity),
    ),
    lastWriteFailed: () => refused,
  };
}
