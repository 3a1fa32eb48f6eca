import { existsSync, renameSync } from 'node:fs';
import Database from 'better-sqlite3';
import { filesOf } from '../db/sqlite-file.js';
import { instant } from '../db/values.js';
import { OperatorError } from '../operator-error.js';

// The database that a restore replaces. It may be damaged, or in any format.

/**
 * `read(sql, ...values)` gives the rows, or undefined if they are damaged or the file's format has no
 * such table. `isSound()` is true until it has met damage.
 */
export function readerOf(connection) {
  const statements = new Map();
  let sound = true;
  function read(text, ...values) {
    try {
      if (!statements.has(text)) statements.set(text, connection.prepare(text));
      return statements.get(text).all(values);
    } catch (error) {
      if (!error.message.startsWith('no such')) sound = false;
    }
  }
  return { read, isSound: () => sound };
}

/** Keeps every other process out of the file until `release()`, and gives its reader. */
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
  return { ...readerOf(connection), release: () => connection.close() };
}

/** Moves the file aside, with any log of its own. Returns its new path. */
export function setAside(path) {
  const aside = `${path}.replaced-${instant().replace(/[-:.]/g, '')}`;
  for (const [index, file] of filesOf(path).entries()) {
    if (existsSync(file)) renameSync(file, filesOf(aside)[index]);
  }
  return aside;
}
