import { existsSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';
import { snapshot } from '../backup/snapshot.js';
import { withTempFile } from '../backup/temp-file.js';
import { requireOwnLog } from '../db/sqlite-file.js';
import { OperatorError } from '../operator-error.js';
import { databaseFile } from './database-file.js';

export async function backup(name) {
  const source = databaseFile('Back up PostgreSQL with pg_dump');
  const file = resolve(name);
  requireOwnLog(source);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);

  await withTempFile(file, async (copy, signal) => {
    await snapshot(source, copy, signal);
    renameSync(copy, file);
  }).catch((error) => {
    throw new OperatorError(`Cannot back up ${source} to ${file}: ${error.message}`);
  });
  console.log(`Backed up ${source} to ${file}.`);
}
