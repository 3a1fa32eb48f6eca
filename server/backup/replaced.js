import { existsSync, renameSync } from 'node:fs';
import Database from 'better-sqlite3';
import { filesOf } from '../db/sqlite-file.js';
import { instant } from '../db/values.js';
import { OperatorError } from '../operator-error.js';

// The database that a restore replaces. It may be damaged, or in any format.

function readRemovals(connection) {
  try {
    // A file that "init" has just made has no record of the removals in the one that was lost.
    const known = 'select 1 from users union all select 1 from removed_users';
    if (!connection.prepare(known).get()) return undefined;
    const rowsOf = (table) => connection.prepare(`select * from ${table}`).all();
    return { users: rowsOf('removed_users'), sessions: rowsOf('deleted_sessions') };
  } catch {
    return undefined;
  }
}

/**
 * Keeps every other process out of the file until `release()`. `removals` is undefined when they
 * cannot be read.
 */
export function takeOver(path) {
  const connection = new Database(path, { fileMustExist: true, timeout: 1000 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    if (error.code.startsWith('SQLITE_BUSY')) {
      connection.close();
      throw new OperatorError(`${path} is in use. Stop the server, then restore.`);
    }
    if (!/^SQLITE_(CORRUPT|NOTADB)/.test(error.code)) throw error;
  }
  return { removals: readRemovals(connection), release: () => connection.close() };
}

/** Moves the file aside, with any log of its own. Returns its new path. */
export function setAside(path) {
  const aside = `${path}.replaced-${instant().replace(/[-:.]/g, '')}`;
  for (const [index, file] of filesOf(path).entries()) {
    if (existsSync(file)) renameSync(file, filesOf(aside)[index]);
  }
  return aside;
}
