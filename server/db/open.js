import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { OperatorError } from '../operator-error.js';
import { migrate } from './migrate.js';
import { connectPostgres, describePostgres } from './postgres.js';
import { connectSqlite, IN_MEMORY } from './sqlite.js';
import { guardTransactions } from './transaction-guard.js';

/** The full path of the file that a `sqlite:` URL names; undefined for any other URL. */
export function sqlitePath(url) {
  const path = /^sqlite:(?:\/\/)?\s*(.+)$/i.exec(url)?.[1];
  return path && path !== IN_MEMORY ? resolve(path) : path;
}

/** Where a database is, in words that hold no password. */
export const locationOf = (url) => sqlitePath(url) ?? describePostgres(url);

const noDatabase = (url) =>
  new OperatorError(
    `There is no Seberang database at ${locationOf(url)}. Check the folder and DATABASE_URL, or create one with "seberang init".`,
  );

export function requirePersistent(url) {
  if (sqlitePath(url) !== IN_MEMORY) return;
  throw new OperatorError(
    'A database in memory is lost when the program stops. Name a file in DATABASE_URL.',
  );
}

/** For a SQLite URL, refuses a file that is not there. */
export function requireFile(url) {
  requirePersistent(url);
  const path = sqlitePath(url);
  if (path && !existsSync(path)) throw noDatabase(url);
}

function adviceOn({ code, message }) {
  if (/^SQLITE_(CORRUPT|NOTADB)/.test(code)) {
    return ' If this is the right file, it is damaged: put a backup in its place with "seberang restore FILE".';
  }
  if (/SSL|certificate/.test(message)) {
    return ' PostgreSQL on another machine is reached over verified TLS. End DATABASE_URL with ?sslrootcert=FILE to trust its authority, or ?sslmode=disable to do without.';
  }
  return '';
}

/**
 * Opens a database, migrated to the current format. Queries (see query.js) take it as their first
 * argument. `db.transaction(work)` hands `work` a stand-in to query, and commits when it resolves.
 * Keep slow things, such as hashing, outside `work`: on SQLite everyone waits for it.
 *
 * A missing database is created, unless it `mustExist`. Other options are those of `migrate`.
 */
export async function openDatabase(url, { mustExist, queryTimeoutMs, ...options } = {}) {
  if (mustExist) requireFile(url);
  const path = sqlitePath(url);
  const refuseNew = () => Promise.reject(noDatabase(url));
  let db;
  try {
    db = path ? connectSqlite(path) : connectPostgres(url, { queryTimeoutMs });
    await migrate(db, { ...options, ...(mustExist && { beforeCreating: refuseNew }) });
    return guardTransactions(db);
  } catch (error) {
    await db?.close();
    if (error instanceof OperatorError) throw error;
    const reason = `${error.message || error.code}.${adviceOn(error)}`;
    throw new OperatorError(`Cannot open ${locationOf(url)}: ${reason}`, { cause: error });
  }
}
