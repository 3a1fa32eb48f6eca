import assert from 'node:assert/strict';
import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../../db/open.js';
import { fingerprint } from '../../db/values.js';
import { expect } from '../support/client.js';
import { issueCode } from '../support/codes.js';
import { newFolder, rowsOf, sqliteOnly } from '../support/databases.js';
import { holds, installation } from '../support/files.js';
import { signIn } from '../support/people.js';
import { runCli, spawnServe } from '../support/processes.js';
import { stockedDatabase } from '../support/world.js';

test(
  'a backup is private, holds no sessions or codes, and can be served',
  sqliteOnly,
  async (t) => {
    const { user, clerk, staff, path, server, backUp } = await installation(t);
    const booking = await user.book();
    await user.put('/device-token', { token: 'local:their-install', platform: 'ios' });
    const db = await openDatabase(`sqlite:${path}`);
    await issueCode(db, user.profile.id, 'reset');
    const [{ code_hash }] = await rowsOf(db, 'mailed_codes');
    await db.close();

    const file = await backUp();
    await server.stop();
    const secrets = [fingerprint(user.token), fingerprint(clerk.token), 'their-install', code_hash];
    const foundIn = (where) => secrets.filter((secret) => holds(where, secret));
    assert.deepEqual([foundIn(path), foundIn(file)], [secrets, []]);
    assert.deepEqual(readdirSync(dirname(file)), ["Monday's copy.db"]);
    assert.equal(statSync(file).mode & 0o777, 0o600);

    // As a careless copy would leave it.
    chmodSync(file, 0o644);
    const served = await spawnServe({ DATABASE_URL: `sqlite:${file}` });
    t.after(() => served.stop());
    assert.equal(statSync(file).mode & 0o777, 0o600);
    await expect(user.at(served.url).get('/me'), '401 unauthenticated');
    const found = await (await signIn(served.url, staff)).list(`q=${booking.booking_code}`);
    assert.equal(found[0].id, booking.id);
  },
);

test('a backup that cannot be made says why, and leaves no file', sqliteOnly, async () => {
  const { env } = await stockedDatabase();
  const folder = newFolder();
  writeFileSync(join(folder, 'kept.db'), 'An earlier file');
  for (const [file, settings, message] of [
    ['kept.db', env, /already exists/],
    ['missing/new.db', env, /Cannot back up/],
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
