import { locationOf, openDatabase, requirePersistent } from '../db/open.js';
import { databaseUrl } from '../settings/read.js';

export async function init() {
  const url = databaseUrl(process.env);
  requirePersistent(url);
  let created = false;
  const db = await openDatabase(url, { beforeCreating: () => (created = true) });
  await db.close();
  console.log(`${created ? 'Created a' : 'There is already a'} database at ${locationOf(url)}.`);
}
