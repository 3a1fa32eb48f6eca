import fs from 'node:fs';
import { dirname } from 'node:path';
import { OperatorError } from '../operator-error.js';

// Care of the SQLite file itself: who can read it, and whether it is still the one that we opened.

const OWNER_ONLY = 0o600;
const WAL_MODE = { offset: 18, value: 2 };

/** The database, its write-ahead log and the log's index. */
export const filesOf = (path) => [path, `${path}-wal`, `${path}-shm`];

const stat = (file) => fs.statSync(file, { throwIfNoEntry: false });

export const sizeOf = (file) => stat(file)?.size ?? 0;

export function freeBytes(path) {
  const { bavail, bsize } = fs.statfsSync(dirname(path));
  return bavail * bsize;
}

export function createPrivately(path) {
  fs.mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  fs.closeSync(fs.openSync(path, 'a', OWNER_ONLY));
}

/** For a file that was copied into place. A log that SQLite creates later takes the same mode. */
export function keepPrivate(path) {
  for (const file of filesOf(path).filter(fs.existsSync)) fs.chmodSync(file, OWNER_ONLY);
}

/** Returns a check of the file's header. A served file is always in WAL mode; a backup never is. */
function walModeCheck(path) {
  // Never closed: closing any descriptor of a file drops all this process's locks on it.
  const descriptor = fs.openSync(path, 'r');
  const byte = Buffer.alloc(1);
  return () =>
    fs.readSync(descriptor, byte, 0, 1, WAL_MODE.offset) === 1 && byte[0] === WAL_MODE.value;
}

/** SQLite would replay the log that a killed server left over a backup copied into its place. */
export function requireOwnLog(path) {
  // Beside an empty file, SQLite discards the log itself.
  if (sizeOf(path) === 0 || sizeOf(`${path}-wal`) === 0 || walModeCheck(path)()) return;
  throw new OperatorError(
    `${path} was copied into place beside the log of another database, which would damage it. Put a backup in place with "seberang restore FILE".`,
  );
}

/**
 * Returns a check of whether the open database's files have been replaced, by name or by content.
 * SQLite does not notice, and would go on writing to files that nobody will open again.
 */
export function replacementCheck(path) {
  const inWalMode = walModeCheck(path);
  const identity = () => `${stat(path)?.ino} ${stat(`${path}-wal`)?.ino}`;
  const opened = identity();
  return () => identity() !== opened || !inWalMode();
}
