/**
 * Runs the transactions that arrive in one turn of the event loop under a single SQLite commit,
 * so they share one fsync. Each has a savepoint and fails alone, and none is answered before the
 * commit is on disk.
 */
export function groupCommit(run, inTransaction) {
  let waiting = [];
  let writing = null;

  async function attempt({ work, resolve, reject }) {
    run('savepoint work');
    let answer;
    try {
      const result = await work();
      answer = () => resolve(result);
    } catch (error) {
      // Some failures, such as a full disk, make SQLite roll back the whole group.
      if (!inTransaction()) throw error;
      run('rollback to work');
      answer = () => reject(error);
    }
    run('release work');
    return answer;
  }

  async function commit(group) {
    const answers = [];
    try {
      run('begin immediate');
      for (const transaction of group) answers.push(await attempt(transaction));
      run('commit');
      for (const answer of answers) answer();
    } catch (error) {
      for (const { reject } of group) reject(error);
      if (inTransaction()) run('rollback');
    }
  }

  function flush() {
    if (writing) return writing.then(flush);
    writing = commit(waiting).finally(() => (writing = null));
    waiting = [];
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.push({ work, resolve, reject }) === 1) setImmediate(flush);
      }),

    /** The connection is shared, so a read waits rather than see what is not yet committed. */
    async read(work) {
      while (writing) await writing;
      return work();
    },
  };
}
