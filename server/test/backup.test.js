import assert from 'node:assert/strict';
import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { kyselyOf } from '../db/bare.js';
import { openDatabase } from '../db/open.js';
import { newFolder, sqliteOnly } from './support/databases.js';
import { signIn, signUp } from './support/people.js';
import { runCli, spawnServe } from './support/processes.js';
import { eventually } from './support/time.js';
import { stockedDatabase } from './support/world.js';
import { assertIntact, startWriteLoad } from './support/write-load.js';

test(
  'a backup taken under write load is private, whole, and can be served',
  sqliteOnly,
  async (t) => {
    const { env, staff } = await stockedDatabase();
    const live = await spawnServe(env);
    t.after(() => live.stop());
    const [user, clerk] = [await signUp(live.url), await signIn(live.url, staff)];
    const acknowledged = [];
    const load = startWriteLoad(user, clerk, acknowledged);
    await eventually(() => acknowledged.length > 100);

    const earlier = [...acknowledged];
    const file = join(newFolder(), "Monday's copy.db");
    const { code, stderr } = await runCli(['backup', file], env);
    assert.equal(code, 0, stderr);
    assert.ok(acknowledged.length > earlier.length, 'writes went on meanwhile');
    await load.stop();
    assert.equal(statSync(file).mode & 0o777, 0o600);

    // As a careless copy would leave it.
    chmodSync(file, 0o644);
    const restored = await spawnServe({ DATABASE_URL: `sqlite:${file}` });
    t.after(() => restored.stop());
    assert.equal(statSync(file).mode & 0o777, 0o600);
    const db = await openDatabase(`sqlite:${file}`);
    t.after(db.close);
    await assertIntact(db, earlier);
    assert.deepEqual((await sql`pragma integrity_check`.execute(kyselyOf(db))).rows, [
      { integrity_check: 'ok' },
    ]);
    assert.equal(
      (await clerk.at(restored.url).list(`q=${earlier[0].booking_code}`))[0].id,
      earlier[0].id,
    );
    await user.at(restored.url).book();
  },
);

test('a backup that cannot be made says why, and leaves no file', sqliteOnly, async () => {
  const { env } = await stockedDatabase();
  const folder = newFolder();
  writeFileSync(join(folder, 'kept.db'), 'An earlier file');
  for (const [file, settings, message] of [
    ['kept.db', env, /already exists/],
    ['missing/new.db', env, /Cannot back up/],
    ['new.db', {}, /no database at/],
    ['new.db', { DATABASE_URL: 'sqlite:kept.db' }, /not a database/],
    ['new.db', { DATABASE_URL: 'postgres://127.0.0.1:9/none' }, /pg_dump/],
  ]) {
    const { code, stderr } = await runCli(['backup', file], settings, folder);
    assert.equal(code, 1);
    assert.match(stderr, message);
  }
  assert.deepEqual(readdirSync(folder), ['kept.db']);
  assert.equal(readFileSync(join(folder, 'kept.db'), 'utf8'), 'An earlier file');
});
