import { existsSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';
import { snapshot } from '../backup/snapshot.js';
import { withTempFile } from '../backup/temp-file.js';
import { requireFile, sqlitePath } from '../db/open.js';
import { requireOwnLog } from '../db/sqlite-file.js';
import { instant } from '../db/values.js';
import { OperatorError } from '../operator-error.js';
import { databaseUrl } from '../settings/read.js';

export async function backup(name) {
  const url = databaseUrl(process.env);
  const source = sqlitePath(url);
  if (!source)
    throw new OperatorError('Back up PostgreSQL with pg_dump; this command is for SQLite.');
  requireFile(url);
  const file = resolve(name);
  requireOwnLog(source);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);

  await withTempFile(file, async (copy, signal) => {
    await snapshot(source, copy, { signal, copiedAt: instant() });
    renameSync(copy, file);
  }).catch((error) => {
    throw new OperatorError(`Cannot back up ${source} to ${file}: ${error.message}`);
  });
  console.log(`Backed up ${source} to ${file}.`);
}
