import { existsSync, realpathSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';
import { repeatRemovals } from '../backup/repeat-removals.js';
import { setAside, takeOver } from '../backup/replaced.js';
import { snapshot } from '../backup/snapshot.js';
import { withTempFile } from '../backup/temp-file.js';
import { openDatabase } from '../db/open.js';
import { OperatorError } from '../operator-error.js';
import { databaseFile } from './database-file.js';

/** Brings the copy up to this release's format, and resolves to the removals repeated in it. */
async function prepare(copy, removals) {
  const inspect = (opened) => opened.checkIntegrity({ thorough: true });
  const db = await openDatabase(`sqlite:${copy}`, { inspect });
  try {
    const counts = await repeatRemovals(db, removals);
    await db.eraseDeleted();
    return counts;
  } finally {
    await db.close();
  }
}

export async function restore(name) {
  // A link to the database stays, and leads to the restored file.
  const path = realpathSync(databaseFile('Restore PostgreSQL with pg_restore'));
  const file = resolve(name);
  if (!existsSync(file)) throw new OperatorError(`There is no backup at ${file}.`);
  if (realpathSync(file) === path) {
    throw new OperatorError(
      `${file} is the database itself. Name a backup that is kept elsewhere.`,
    );
  }

  const { counts, aside } = await withTempFile(path, async (copy, signal) => {
    const { removals, release } = takeOver(path);
    const repeated = await snapshot(file, copy, signal)
      .then(() => prepare(copy, removals))
      .finally(release);
    const aside = setAside(path);
    renameSync(copy, path);
    return { counts: removals && repeated, aside };
  }).catch((error) => {
    const { message } = error.cause ?? error;
    throw new OperatorError(`Cannot restore ${file}: ${message}`);
  });

  console.log(`Restored ${file} to ${path}. Everyone must sign in again.`);
  console.log(
    counts
      ? `Removed again, as they had been since the backup: ${counts.staff} of the staff and ${counts.customer} of the customers.`
      : 'The replaced file could not say who has been removed since the backup. Check "staff list", and repeat the deletions in the log with "customers delete".',
  );
  console.log(`The replaced file is kept as ${aside}. Delete it once you are satisfied.`);
}
