import { addStaff } from '../../accounts/staff.js';
import { openDatabase } from '../../db/open.js';
import { setSampleFares } from '../../fares/samples.js';
import { client } from './client.js';
import { newDatabase, newFolder, onPostgres } from './databases.js';
import { signIn, signUp } from './people.js';
import { startServer } from './start.js';
import { fillYard } from './yard.js';

/** A server in this process on the database under test, and the people who call it. */
export async function startWorld(options) {
  const databaseUrl = onPostgres ? await newDatabase() : undefined;
  // An empty web root, so that no test depends on whether the web app has been built.
  const server = await startServer({ databaseUrl, webRoot: newFolder(), ...options });
  const clerk = await signIn(server.url, server.staff);
  return {
    ...server,
    stranger: client(server.url),
    clerk,
    fillYard: (count, changes) => fillYard(server.db, clerk.profile.id, count, changes),
    signUp: (changes) => signUp(server.url, changes),
    signIn: (credentials) => signIn(server.url, credentials),
  };
}

/** A world that lasts for one test. */
export async function worldFor(t, options) {
  const world = await startWorld(options);
  t.after(world.close);
  return world;
}

/** Readies a database for `serve`, with fares and a staff account. Resolves to its settings. */
export async function stockedDatabase(url) {
  const DATABASE_URL = url ?? (await newDatabase());
  const db = await openDatabase(DATABASE_URL);
  await setSampleFares(db);
  const email = 'clerk@example.com';
  const password = await addStaff(db, { email, full_name: 'Test Clerk', phone: '+60198765432' });
  await db.close();
  return { env: { DATABASE_URL }, staff: { email, password } };
}
