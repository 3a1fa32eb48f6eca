import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

// Care of the SQLite file itself: who can read it, and what lingers in it.

export const BUSY_TIMEOUT_MS = 5000;
const OWNER_ONLY = 0o600;
const REWRITE_LIMIT_BYTES = 32 * 2 ** 20;

export function createPrivately(path) {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  closeSync(openSync(path, 'a', OWNER_ONLY));
}

/** For a file that was copied into place. A log that SQLite creates later takes the same mode. */
export function keepPrivate(path) {
  for (const file of [path, `${path}-wal`, `${path}-shm`].filter(existsSync)) {
    chmodSync(file, OWNER_ONLY);
  }
}

/** This switch ignores the busy timeout when another process is making it too. */
export async function switchToWal(connection, triesLeft = 50) {
  try {
    connection.pragma('journal_mode = WAL');
  } catch (error) {
    if (error.code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await sleep(100);
    await switchToWal(connection, triesLeft - 1);
  }
}

/**
 * The log keeps old copies of pages until it is emptied. A running backup prevents that, and is
 * not waited for, since every call would wait too: the next sweep tries again.
 */
export function emptyLog(connection) {
  connection.pragma('busy_timeout = 200');
  try {
    connection.pragma('wal_checkpoint(truncate)');
  } finally {
    connection.pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
  }
}

/**
 * secure_delete zeroes a deleted row, but not the stray copy that SQLite sometimes leaves when it
 * moves rows between pages. Only a rewrite drops those, and every call waits for it, so it is
 * done while the file is small enough for that to pass unnoticed.
 */
export function rewriteIfSmall(connection) {
  const setting = (name) => connection.pragma(name, { simple: true });
  if (setting('page_count') * setting('page_size') <= REWRITE_LIMIT_BYTES)
    connection.exec('vacuum');
}
