import { OperatorError } from '../operator-error.js';
import { migrate } from './migrate.js';
import { connectPostgres } from './postgres.js';
import { connectSqlite } from './sqlite.js';
import { guardTransactions } from './transaction-guard.js';

/** The file that a `sqlite:` URL names; undefined for any other URL. */
export const sqlitePath = (url) => /^sqlite:(?:\/\/)?(.+)$/i.exec(url)?.[1];

/**
 * Opens a database, migrated to the current format. Queries (see query.js) take it as their first
 * argument. `db.transaction(work)` hands `work` a stand-in to query, and commits when it resolves.
 * Keep slow things, such as hashing, outside `work`: on SQLite everyone waits for it.
 */
export async function openDatabase(url, { inspect, queryTimeoutMs } = {}) {
  const path = sqlitePath(url);
  let db;
  try {
    db = path ? connectSqlite(path) : connectPostgres(url, { queryTimeoutMs });
    await migrate(db, inspect);
    return guardTransactions(db);
  } catch (error) {
    await db?.close();
    if (error instanceof OperatorError) throw error;
    const reason = error.message || error.code;
    throw new OperatorError(`Cannot open ${path ?? 'the PostgreSQL database'}: ${reason}`, {
      cause: error,
    });
  }
}
