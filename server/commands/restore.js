import { existsSync, realpathSync, renameSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { catchUp } from '../backup/catch-up.js';
import { setAside, takeOver } from '../backup/replaced.js';
import { snapshot } from '../backup/snapshot.js';
import { withTempFile } from '../backup/temp-file.js';
import { fillPostgres, requireEmpty } from '../db/fill-postgres.js';
import { locationOf, openDatabase, requireFile, sqlitePath } from '../db/open.js';
import { OperatorError } from '../operator-error.js';
import { databaseUrl } from '../settings/read.js';
import { keepHeapSmall } from './small-heap.js';

const WARNING =
  'People who were removed may be back, and later passwords and choices may be undone. Check "staff list", repeat the deletions in the log with "customers delete", and confirm each pending deletion request with its customer.';

/** Checks the copy and brings it up to this release's format, and then runs `work(db)` on it. */
async function withUpgraded(copy, work) {
  const inspect = (opened) => opened.checkIntegrity({ thorough: true });
  const db = await openDatabase(`sqlite:${copy}`, { inspect });
  return work(db).finally(db.close);
}

function report({ removed, kept, isComplete }) {
  if (isComplete || removed.staff + removed.customer > 0) {
    console.log(
      `Removed again, as they had been since the backup: ${removed.staff} of the staff and ${removed.customer} of the customers.`,
    );
  }
  const counts = Object.entries(kept).filter(([, count]) => count > 0);
  if (counts.length > 0) {
    const list = counts.map(([what, count]) => `${what} (${count})`).join(', ');
    console.log(`Kept as they were changed after the backup: ${list}.`);
  }
  if (isComplete) return;
  console.log(
    `Warning: the replaced file could not say who has been removed in all the time since the backup. ${WARNING}`,
  );
}

async function replaceFile(file, url) {
  // A link to the database stays, and leads to the restored file.
  const path = realpathSync(sqlitePath(url));
  if (realpathSync(file) === path) {
    throw new OperatorError('it is the database itself. Name a backup that is kept elsewhere.');
  }
  const { outcome, aside } = await withTempFile(path, async (copy, signal) => {
    const replaced = takeOver(path);
    const bringUpToDate = (lineage) =>
      withUpgraded(copy, (db) => catchUp(db, lineage, replaced).finally(db.eraseDeleted));
    const outcome = await snapshot(file, copy, { signal })
      .then(bringUpToDate)
      .finally(replaced.release);
    const aside = setAside(path);
    renameSync(copy, path);
    return { outcome, aside };
  });
  console.log(`Restored ${file} to ${path}. Everyone must sign in again.`);
  report(outcome);
  console.log(`The replaced file is kept as ${aside}. Delete it once you are satisfied.`);
}

async function moveToPostgres(file, url) {
  const db = await openDatabase(url, { inspect: requireEmpty });
  await withTempFile(join(tmpdir(), 'seberang'), async (copy, signal) => {
    console.error('Checking the backup');
    await snapshot(file, copy, { signal });
    await withUpgraded(copy, (source) => fillPostgres(db, source, console.error));
  }).finally(db.close);
  console.log(`Restored ${file} to ${locationOf(url)}. Everyone must sign in again.`);
  console.log(`Warning: if the server ran after this backup, nothing of that is here. ${WARNING}`);
}

export async function restore(name) {
  const url = databaseUrl(process.env);
  requireFile(url);
  keepHeapSmall();
  const file = resolve(name);
  if (!existsSync(file)) throw new OperatorError(`There is no backup at ${file}.`);
  await (sqlitePath(url) ? replaceFile : moveToPostgres)(file, url).catch((error) => {
    // Advice on opening a SQLite file would be about the temporary copy.
    const { message } = error.cause?.code?.startsWith('SQLITE') ? error.cause : error;
    throw new OperatorError(`Cannot restore ${file}: ${message}`);
  });
}
