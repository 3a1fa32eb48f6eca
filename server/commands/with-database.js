import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { openDatabase, sqlitePath } from '../db/open.js';
import { databaseUrl } from '../settings/read.js';

/** Makes a command's action from `action(db, ...arguments)`. */
export const withDatabase =
  (action) =>
  async (...args) => {
    const url = databaseUrl(process.env);
    const path = sqlitePath(url);
    // Said aloud, since the usual cause is a wrong folder or a forgotten DATABASE_URL.
    if (path && !existsSync(path)) console.error(`Creating a new database at ${resolve(path)}`);
    const db = await openDatabase(url);
    try {
      await action(db, ...args);
    } finally {
      await db.close();
    }
  };
