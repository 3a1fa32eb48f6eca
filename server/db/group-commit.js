import { gather } from './gather.js';

/**
 * Runs the transactions that arrive together under a single SQLite commit, so they share one
 * fsync. Each has a savepoint and fails alone, and none is answered before the commit is on disk.
 */
export function groupCommit(run, inTransaction) {
  let writing = null;

  /** The connection is shared, so all else waits rather than see what is not yet committed. */
  async function whenFree(work) {
    while (writing) await writing;
    return work();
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
      run('begin immediate');
      for (const transaction of group) await attempt(transaction);
      run('commit');
    } finally {
      writing = null;
      finish();
      if (inTransaction()) run('rollback');
    }
  }

  const joinGroup = gather((group) => whenFree(() => commit(group)));

  async function write(work) {
    const transaction = { work };
    await joinGroup(transaction);
    if (transaction.error) throw transaction.error;
    return transaction.result;
  }

  return { whenFree, write };
}
