import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { kyselyOf } from '../../db/bare.js';
import { openDatabase, sqlitePath } from '../../db/open.js';
import { newFolder } from './databases.js';
import { signIn, signUp } from './people.js';
import { runCli, spawnServe } from './processes.js';
import { stockedDatabase } from './world.js';

// For tests of what happens to a SQLite file.

/** A server in a process of its own, with a customer, a clerk and the operator's commands. */
export async function installation(t, prepare) {
  const { env, staff } = await stockedDatabase();
  await prepare?.(env.DATABASE_URL);
  async function serve() {
    const server = await spawnServe(env);
    t.after(() => server.stop());
    return server;
  }
  async function seberang(...args) {
    const { code, stdout, stderr } = await runCli(args, env);
    assert.equal(code, 0, stderr);
    return stdout;
  }
  const server = await serve();
  return {
    env,
    staff,
    server,
    serve,
    seberang,
    path: sqlitePath(env.DATABASE_URL),
    user: await signUp(server.url),
    clerk: await signIn(server.url, staff),
    async backUp() {
      const file = join(newFolder(), "Monday's copy.db");
      await seberang('backup', file);
      return file;
    },
  };
}

export async function assertSound(db) {
  const { rows } = await sql`pragma integrity_check`.execute(kyselyOf(db));
  assert.deepEqual(rows, [{ integrity_check: 'ok' }]);
  assert.deepEqual((await sql`pragma foreign_key_check`.execute(kyselyOf(db))).rows, []);
}

/** Grows the file by a table of zeroes. */
export const padTo = (megabytes) => async (url) => {
  const db = await openDatabase(url);
  const size = sql.lit(megabytes * 2 ** 20);
  await sql`create table padding as select zeroblob(${size})`.execute(kyselyOf(db));
  await db.close();
};

/** Only for a file that this process has not open as a database, whose locks it would drop. */
export const holds = (file, text) => readFileSync(file).includes(text);
