import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { BARE } from './bare.js';
import { sqlite as dialect } from './dialects.js';
import { BrokenReference, DatabaseUnavailable } from './errors.js';
import { groupCommit } from './group-commit.js';
import * as file from './sqlite-file.js';

export const PRAGMAS = [
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  // Savepoints would otherwise copy pages of personal data to a temporary file.
  'temp_store = MEMORY',
];

function translatingErrors(action) {
  try {
    return action();
  } catch (error) {
    if (error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY') throw new BrokenReference(error);
    const outage = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|PROTOCOL)/.test(error.code);
    throw outage ? new DatabaseUnavailable(error) : error;
  }
}

export function connectSqlite(path) {
  if (path !== ':memory:' && !existsSync(path)) file.createPrivately(path);
  const connection = new Database(path, { timeout: file.BUSY_TIMEOUT_MS });
  for (const pragma of PRAGMAS) connection.pragma(pragma);

  const statements = new Map();
  const run = (text, parameters = []) =>
    translatingErrors(() => {
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      const statement = statements.get(text);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    });

  const { whenFree, write } = groupCommit(run, () => connection.inTransaction);
  const maintain = (...steps) =>
    whenFree(() => translatingErrors(() => steps.forEach((step) => step(connection))));
  const inside = { dialect, execute: async ({ text }, parameters) => run(text, parameters) };

  return {
    dialect,
    [BARE]: new Kysely({ dialect: new SqliteDialect({ database: connection }) }),
    execute: ({ text }, parameters) =>
      (text.startsWith('select') ? whenFree : write)(() => run(text, parameters)),
    transaction: (work) => write(() => work(inside)),
    // Kysely's migrator takes no lock and opens no transaction on SQLite.
    whileMigrating: write,
    async afterMigrating() {
      file.keepPrivate(path);
      await file.switchToWal(connection);
    },
    emptyLog: () => maintain(file.emptyLog),
    eraseDeleted: () => maintain(file.rewriteIfSmall, file.emptyLog),
    close: () => whenFree(() => connection.close()),
  };
}
