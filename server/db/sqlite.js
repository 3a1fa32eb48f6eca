import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { sqlite as dialect } from './dialects.js';
import { BrokenReference, DatabaseUnavailable } from './errors.js';
import { groupCommit } from './group-commit.js';

const BUSY_TIMEOUT_MS = 5000;

export const PRAGMAS = [
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  // Savepoints would otherwise copy pages of personal data to a temporary file.
  'temp_store = MEMORY',
];

function translate(error) {
  if (error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY') return new BrokenReference(error);
  const outage = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|PROTOCOL)/.test(error.code);
  return outage ? new DatabaseUnavailable(error) : error;
}

/** SQLite gives its -wal and -shm files the permissions of the database file. */
function createPrivately(path) {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  closeSync(openSync(path, 'a', 0o600));
}

/** This switch ignores the busy timeout when another process is making it too. */
async function switchToWal(connection, triesLeft = 50) {
  try {
    connection.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw translate(error);
    await sleep(100);
    await switchToWal(connection, triesLeft - 1);
  }
}

export function connectSqlite(path) {
  if (path !== ':memory:' && !existsSync(path)) createPrivately(path);
  const connection = new Database(path, { timeout: BUSY_TIMEOUT_MS });
  for (const pragma of PRAGMAS) connection.pragma(pragma);

  const statements = new Map();
  const prepared = (text) =>
    statements.get(text) ?? statements.set(text, connection.prepare(text)).get(text);

  function run(text, parameters = []) {
    try {
      const statement = prepared(text);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    } catch (error) {
      throw translate(error);
    }
  }

  const { read, write } = groupCommit(run, () => connection.inTransaction);
  const inside = { dialect, execute: async ({ text }, parameters) => run(text, parameters) };

  return {
    dialect,
    kysely: new Kysely({ dialect: new SqliteDialect({ database: connection }) }),
    execute: ({ text }, parameters) =>
      (text.startsWith('select') ? read : write)(() => run(text, parameters)),
    transaction: (work) => write(() => work(inside)),
    // Kysely's migrator takes no lock and opens no transaction on SQLite.
    whileMigrating: write,
    afterMigrating: () => switchToWal(connection),
    // Deleted rows are zeroed in the file, but their old pages stay in the log until it is emptied.
    eraseDeleted: () => read(() => run('pragma wal_checkpoint(truncate)')),
    close: () => read(() => connection.close()),
  };
}
