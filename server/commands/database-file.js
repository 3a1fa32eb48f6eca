import { requireFile, sqlitePath } from '../db/open.js';
import { OperatorError } from '../operator-error.js';
import { databaseUrl } from '../settings/read.js';

/** The path of the database, for a command that works on the file. It must exist. */
export function databaseFile(adviceForPostgres) {
  const url = databaseUrl(process.env);
  if (!sqlitePath(url))
    throw new OperatorError(`${adviceForPostgres}; this command is for SQLite.`);
  requireFile(url);
  return sqlitePath(url);
}
