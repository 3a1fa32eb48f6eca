import { AsyncLocalStorage } from 'node:async_hooks';

/**
 * Makes the wrong handle throw. Inside a transaction, a query on `db` would wait for that same
 * transaction on SQLite, and escape it on PostgreSQL. After one, its `tx` belongs to someone else.
 */
export function guardTransactions(db) {
  const current = new AsyncLocalStorage();
  let running = 0;

  const outsideOnly =
    (method) =>
    (...args) =>
      current.getStore()?.open
        ? Promise.reject(new Error('Inside a transaction, use its tx in place of db'))
        : method(...args);

  async function runGuarded(work, { dialect, execute }) {
    const scope = { open: true };
    const whileOpen = (...args) =>
      scope.open ? execute(...args) : Promise.reject(new Error('This transaction has ended'));
    running++;
    try {
      return await current.run(scope, work, { dialect, execute: whileOpen });
    } finally {
      scope.open = false;
      // Before Node 24, following a context slows every promise in the process while it is on.
      if (--running === 0) current.disable();
    }
  }

  return {
    ...db,
    execute: outsideOnly(db.execute),
    transaction: outsideOnly((work) => db.transaction((tx) => runGuarded(work, tx))),
  };
}
