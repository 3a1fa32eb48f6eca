import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sqlitePath } from '../db/open.js';
import { OperatorError } from '../operator-error.js';
import { databaseUrl } from '../settings/read.js';

/** Copies one moment of the database while writers carry on. It never migrates the original. */
function copy(source, target) {
  const connection = new Database(source, { fileMustExist: true });
  try {
    connection.pragma('synchronous = FULL');
    connection.prepare('vacuum into ?').run(target);
  } finally {
    connection.close();
  }
}

export function backup(file) {
  const source = sqlitePath(databaseUrl(process.env));
  if (!source)
    throw new OperatorError('Back up PostgreSQL with pg_dump; this command is for SQLite.');
  if (!existsSync(source))
    throw new OperatorError(`There is no database at ${source}. Check DATABASE_URL.`);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);

  // Only a finished copy gets the name that was asked for.
  const partial = `${file}.${process.pid}.partial`;
  try {
    writeFileSync(partial, '', { mode: 0o600, flag: 'wx' });
    copy(source, partial);
    renameSync(partial, file);
  } catch (error) {
    if (existsSync(partial)) rmSync(partial);
    throw new OperatorError(`Cannot back up to ${file}: ${error.message}`);
  }
  console.log(`Backed up ${source} to ${file}.`);
}
