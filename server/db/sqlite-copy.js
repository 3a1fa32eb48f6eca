import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

// SQLite copies a database in one call that cannot be interrupted, so another process makes it.
// This one goes on answering calls and signals, and `signal` ends the copy.

const COPIER = fileURLToPath(new URL('sqlite-copier.js', import.meta.url));

const runCopier = (args, signal) =>
  promisify(execFile)(process.execPath, [COPIER, ...args], { signal }).catch((error) => {
    throw error.stdout ? Object.assign(new Error(), JSON.parse(error.stdout)) : error;
  });

/** Copies one moment of the database while writers carry on. */
export const copyDatabase = (path, target, signal) => runCopier([path, target], signal);

/** Replaces the file's contents with a fresh copy of them. Reads carry on, and writes wait. */
export const rewriteDatabase = (path, signal) => runCopier([path], signal);
