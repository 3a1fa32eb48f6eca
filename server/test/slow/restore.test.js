import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { openDatabase } from '../../db/open.js';
import { filesOf } from '../../db/sqlite-file.js';
import { client, expect } from '../support/client.js';
import { newFolder, rowsOf, sqliteOnly } from '../support/databases.js';
import { assertSound, holds, installation, padTo } from '../support/files.js';
import { PASSWORD, signIn, signUp } from '../support/people.js';
import { CLI, MAIL_SETTINGS, runCli } from '../support/processes.js';
import { eventually } from '../support/time.js';
import { stockedDatabase } from '../support/world.js';
import { assertIntact, startWriteLoad } from '../support/write-load.js';

async function assertRefused(args, env, reason) {
  const { code, stderr } = await runCli(args, { ...env, ...MAIL_SETTINGS, PORT: '0' });
  assert.equal(code, 1);
  assert.match(stderr, reason);
  assert.doesNotMatch(stderr, /^ +at /m);
}

const assertGone = (url, { email, password = PASSWORD }) =>
  expect(client(url).post('/auth/login', { email, password }), '401 bad_credentials');

/** Overwrites the page that holds `text`. */
function damage(file, text) {
  const bytes = fs.readFileSync(file);
  const page = Math.floor(bytes.indexOf(text) / 4096) * 4096;
  fs.writeFileSync(file, bytes.fill(7, page, page + 4096));
}

describe('SQLite files', sqliteOnly, () => {
  test('the drill: back up under load, make changes, kill the server, restore', async (t) => {
    const { env, staff, path, server, user, clerk, seberang, backUp, serve } =
      await installation(t);
    const leaving = await signUp(server.url, { full_name: 'Leaving Person' });
    const theirs = await leaving.book();
    const added = await seberang(
      ...'staff add old@example.com --name Old --phone 0123456789'.split(' '),
    );
    const formerStaff = { email: 'old@example.com', password: added.trim().split('\n').at(-1) };
    const formerClerk = await signIn(server.url, formerStaff);
    const signedOut = await signIn(server.url, user.profile);

    const acknowledged = [];
    const load = startWriteLoad(user, clerk, acknowledged);
    await eventually(() => acknowledged.length > 100);
    const earlier = [...acknowledged];
    const file = await backUp();
    assert.ok(acknowledged.length > earlier.length, 'writes went on meanwhile');

    await expect(signedOut.post('/auth/logout'), 204);
    await seberang('staff', 'remove', formerStaff.email);
    await leaving.cancel(theirs);
    await expect(clerk.complete(await leaving.askForDeletion()), 200);
    await assertRefused(['restore', file], env, /in use\. Stop the server/);
    await server.stop('SIGKILL');
    await load.stop();

    const report = await seberang('restore', file);
    assert.match(report, /1 of the staff and 1 of the customers/);
    assert.ok(!holds(path, 'Leaving Person'));
    const { url } = await serve();
    for (const ended of [signedOut, formerClerk, leaving]) {
      const body = await expect(ended.at(url).get('/me'), '401 unauthenticated');
      assert.equal(body.account_deleted === true, ended !== signedOut);
    }
    await assertGone(url, formerStaff);
    await assertGone(url, leaving.profile);
    await (await signIn(url, staff)).advance(await (await signUp(url)).book(), 'collected');

    const aside = /kept as (.+)\. Delete/.exec(report)[1];
    for (const [kept, writes] of [
      [path, earlier],
      [aside, acknowledged],
    ]) {
      const db = await openDatabase(`sqlite:${kept}`);
      t.after(db.close);
      await assertSound(db);
      await assertIntact(db, writes);
    }
  });

  test('after the wrong backup, the right one loses nobody and brings nobody back', async (t) => {
    const { server, seberang, backUp, serve } = await installation(t);
    const older = await backUp();
    const [staying, leaving] = [await signUp(server.url), await signUp(server.url)];
    const newer = await backUp();
    await seberang('customers', 'delete', leaving.profile.email);
    await server.stop();

    await seberang('restore', older);
    await seberang('restore', newer);
    const { url } = await serve();
    await signIn(url, staying.profile);
    await assertGone(url, leaving.profile);
  });

  test('a backup copied over a killed server is refused at start, and restore mends it', async (t) => {
    const { env, path, server, user, seberang, backUp, serve } = await installation(t);
    const booking = await user.book();
    const file = await backUp();
    await user.book();
    await server.stop('SIGKILL');
    fs.copyFileSync(file, path);

    for (const args of [['serve'], ['backup', `${file}.2`]]) {
      await assertRefused(args, env, /log of another database.*seberang restore/);
    }
    assert.ok(fs.readFileSync(path).equals(fs.readFileSync(file)), 'the copy was changed');
    await seberang('restore', file);
    const restored = await signIn((await serve()).url, user.profile);
    assert.deepEqual(
      (await restored.list()).map(({ id }) => id),
      [booking.id],
    );
  });

  test('damage is refused at start and in a backup, and an unreadable file is replaced', async (t) => {
    const { env, path, server, user, seberang, backUp } = await installation(t);
    await user.book({ note: 'On the damaged page' });
    const [good, bad] = [await backUp(), await backUp()];
    await server.stop();
    for (const file of [bad, path]) damage(file, 'On the damaged page');
    await assertRefused(['serve'], env, /damaged.*seberang restore/s);

    const empty = join(newFolder(), 'empty.db');
    fs.writeFileSync(empty, '');
    await assertRefused(['restore', bad], env, /Cannot restore .*malformed/);
    await assertRefused(['restore', empty], env, /not a Seberang database/);
    await assertRefused(['restore', `${empty}.missing`], env, /no backup at/);
    await assertRefused(['restore', path], env, /the database itself/);
    assert.deepEqual(fs.readdirSync(dirname(path)), [basename(path)]);

    fs.writeFileSync(path, 'Not a database any more');
    assert.match(await seberang('restore', good), /could not say who.*customers delete/);
    assert.match(await seberang('staff', 'list'), /clerk@example\.com/);

    // The file is lost altogether, and only a log is left.
    fs.renameSync(path, `${path}-wal`);
    await seberang('init');
    assert.match(await seberang('restore', good), /could not say who/);
  });

  test('a backup whose index disagrees with its table is refused', async () => {
    const { env, staff } = await stockedDatabase();
    const file = join(newFolder(), 'copy.db');
    await runCli(['backup', file], env);
    const bytes = fs.readFileSync(file);
    bytes.write('x', bytes.indexOf(staff.email));
    fs.writeFileSync(file, bytes);
    await assertRefused(['restore', file], env, /Cannot restore .*index/);
  });

  test("an older format's backup is restored without the sessions that it holds", async (t) => {
    const { env } = await stockedDatabase();
    const stored = fs.readFileSync(join(import.meta.dirname, '../fixtures/format-1/sqlite.gz'));
    const file = join(newFolder(), 'old.db');
    fs.writeFileSync(file, gunzipSync(stored));
    assert.equal((await runCli(['restore', file], env)).code, 0);
    const db = await openDatabase(env.DATABASE_URL);
    t.after(db.close);
    assert.equal((await rowsOf(db, 'bookings')).length, 6);
    assert.deepEqual(await rowsOf(db, 'sessions'), []);
  });

  const REPLACEMENTS = {
    'copied over': (file, path) => fs.copyFileSync(file, path),
    'removed and put back': (file, path) => {
      for (const each of filesOf(path)) fs.rmSync(each);
      fs.copyFileSync(file, path);
    },
    'left without its log': (file, path) => fs.rmSync(`${path}-wal`),
  };
  for (const [how, replace] of Object.entries(REPLACEMENTS)) {
    test(`a running server refuses writes once its file is ${how}`, async (t) => {
      const { path, user, backUp } = await installation(t);
      replace(await backUp(), path);
      assert.equal((await expect(user.get('/health'), 200)).writable, false);
      await expect(user.confirm(), '503 unavailable');
    });
  }

  test('a backup that is told to stop leaves nothing', async () => {
    const { env } = await stockedDatabase();
    await padTo(200)(env.DATABASE_URL);
    const folder = newFolder();
    const backup = spawn(process.execPath, [CLI, 'backup', join(folder, 'copy.db')], { env });
    await eventually(() => fs.readdirSync(folder).length > 0);
    backup.kill('SIGTERM');
    assert.deepEqual(await once(backup, 'close'), [143, null]);
    assert.deepEqual(fs.readdirSync(folder), []);
  });
});
