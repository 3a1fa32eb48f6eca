import { openDatabase } from '../db/open.js';
import { databaseUrl } from '../settings/read.js';

/** Makes a command's action from `action(db, ...arguments)`. */
export const withDatabase =
  (action) =>
  async (...args) => {
    const url = databaseUrl(process.env);
    const db = await openDatabase(url, { mustExist: true });
    try {
      await action(db, ...args);
    } finally {
      await db.close();
    }
  };
