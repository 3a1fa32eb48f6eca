import { existsSync, realpathSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { BARE } from './bare.js';
import { sqlite as dialect } from './dialects.js';
import { BrokenReference, DatabaseUnavailable } from './errors.js';
import { groupCommit } from './group-commit.js';
import { FORMAT } from './migrate.js';
import { eraser } from './sqlite-erasure.js';
import * as file from './sqlite-file.js';
import { FORMAT_NAME, GUARD_DROPS } from './write-guard.js';

export const IN_MEMORY = ':memory:';

export const PRAGMAS = [
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  // Savepoints would otherwise copy pages of personal data to a temporary file.
  'temp_store = MEMORY',
];

/** The size that the log grows to between checkpoints. */
const ROOM_TO_WRITE_BYTES = 4 * 2 ** 20;
/** A check of this much takes about a second. A larger file gets one only if it was left open. */
const ALWAYS_CHECKED_BYTES = 200 * 2 ** 20;

// The last is write-guard.js refusing this release.
const OUTAGE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY|PROTOCOL|CONSTRAINT_TRIGGER)/;

function translate(error) {
  if (error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY') return new BrokenReference(error);
  return OUTAGE.test(error.code) ? new DatabaseUnavailable(error) : error;
}

/** All that a database needs, wherever it is kept. */
function connect(path, checkFiles) {
  const connection = new Database(path);
  for (const pragma of PRAGMAS) connection.pragma(pragma);
  connection.function(FORMAT_NAME.sqlite, { deterministic: true }, () => FORMAT);

  const statements = new Map();
  function run(text, parameters = []) {
    // A call whose client has gone can still be running when the server stops.
    if (!connection.open) throw new DatabaseUnavailable({ code: 'CLOSED' });
    try {
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      const statement = statements.get(text);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    } catch (error) {
      throw translate(error);
    }
  }

  const inTransaction = () => connection.inTransaction;
  // Closing removes the log, which would look like a replacement.
  const beforeCommit = () => connection.open && checkFiles();
  const commits = groupCommit({ run, inTransaction, beforeCommit });
  const { whenFree, write } = commits;
  const inside = { dialect, execute: async ({ text }, parameters) => run(text, parameters) };
  const nothingToDo = async () => {};

  const db = {
    dialect,
    [BARE]: new Kysely({ dialect: new SqliteDialect({ database: connection }) }),
    execute: ({ text, reads }, parameters) =>
      (reads ? whenFree : write)(() => run(text, parameters)),
    transaction: (work) => write(() => work(inside)),
    // Kysely's migrator takes no lock and opens no transaction on SQLite.
    whileMigrating: commits.writeWithoutTimeout,
    afterMigrating: nothingToDo,
    checkIntegrity: nothingToDo,
    isWritable: async () => !commits.lastWriteFailed(),
    eraseDeleted: nothingToDo,
    finishErasing: nothingToDo,
    close: () => whenFree(() => connection.close()),
  };
  async function dropGuard() {
    const drops = await whenFree(() => run(GUARD_DROPS));
    if (drops.length > 0) await write(() => drops.forEach(({ statement }) => run(statement)));
  }
  return { db, dropGuard, pragma: (text) => whenFree(() => run(`pragma ${text}`)) };
}

function connectFile(path) {
  if (!existsSync(path)) file.createPrivately(path);
  file.requireOwnLog(path);
  const wasClosed = !existsSync(`${realpathSync(path)}-wal`);
  let wereReplaced = () => false;
  function checkFiles() {
    if (!wereReplaced()) return;
    const message = 'its files were replaced while it was open';
    throw new DatabaseUnavailable({ code: 'FILES_REPLACED', message });
  }

  const { db, dropGuard, pragma } = connect(path, checkFiles);
  // A running backup keeps the log from being emptied, and then the next try does it.
  const erasure = eraser(db, path, () => {
    checkFiles();
    return pragma('wal_checkpoint(truncate)');
  });

  return {
    ...db,
    async afterMigrating({ wasCurrent }) {
      // Nobody has the file open, and an older release will refuse to open it.
      if (wasCurrent && wasClosed) await dropGuard();
      file.keepPrivate(path);
      await pragma('journal_mode = WAL');
      // Any read creates the log.
      await pragma('schema_version');
      wereReplaced = file.replacementCheck(path);
      // From here on, group-commit.js does the waiting.
      await pragma('busy_timeout = 0');
    },
    /** A `thorough` check also compares each index with its table. */
    async checkIntegrity({ thorough } = {}) {
      if (!thorough && wasClosed && file.sizeOf(path) > ALWAYS_CHECKED_BYTES) return;
      const [row] = await pragma(thorough ? 'integrity_check(1)' : 'quick_check(1)');
      const [finding] = Object.values(row);
      if (finding !== 'ok') throw Object.assign(new Error(finding), { code: 'SQLITE_CORRUPT' });
    },
    isWritable: async () =>
      (await db.isWritable()) && !wereReplaced() && file.freeBytes(path) > ROOM_TO_WRITE_BYTES,
    eraseDeleted: erasure.attempt,
    finishErasing: erasure.retry,
    close: () => erasure.stop().then(db.close),
  };
}

export const connectSqlite = (path) =>
  path === IN_MEMORY ? connect(path, () => {}).db : connectFile(path);
