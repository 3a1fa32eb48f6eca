import assert from 'node:assert/strict';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { kyselyOf } from '../../db/bare.js';
import { openDatabase, sqlitePath } from '../../db/open.js';
import { client, expect } from '../support/client.js';
import { newFolder, rowsOf, sqliteOnly } from '../support/databases.js';
import { holds, installation } from '../support/files.js';
import { PASSWORD, signIn, signUp } from '../support/people.js';
import { runCli } from '../support/processes.js';
import { stockedDatabase } from '../support/world.js';

const NEW_PASSWORD = 'another long password';

async function restore(file, env) {
  const { code, stdout, stderr } = await runCli(['restore', file], env);
  assert.equal(code, 0, stderr);
  return stdout;
}

async function withDb({ DATABASE_URL }, work) {
  const db = await openDatabase(DATABASE_URL);
  return work(db).finally(db.close);
}

const setUser = (env, { id }, values) =>
  withDb(env, (db) => kyselyOf(db).updateTable('users').set(values).where('id', '=', id).execute());

const changePassword = (user) =>
  expect(user.post('/me/password', { current_password: PASSWORD, password: NEW_PASSWORD }), 204);

describe('what a restore knows of the time since the backup', sqliteOnly, () => {
  test('later choices stand, also after a second restore', async (t) => {
    const { env, path, staff, server, user, clerk, seberang, backUp, serve } =
      await installation(t);
    const [other, leaving] = [await signUp(server.url), await signUp(server.url)];
    await setUser(env, user.profile, { mail_updates: 1 });
    const request = await user.askForDeletion();
    const booking = await other.book();
    const collector = { collector_name: 'Former Friend', collector_phone: '017-123 4567' };
    await expect(other.change(booking, collector), 200);
    await expect(clerk.move(booking, 'received_at_port', 'Meant for someone else'), 201);
    await expect(clerk.addNote(booking, 'This one stays'), 201);
    await setUser(env, other.profile, { mail_updates: 1 });
    const file = await backUp();

    await expect(user.call('DELETE', `/deletion-requests/${request.id}`), 204);
    await changePassword(user);
    await expect(user.patch('/me', { mail_updates: false, full_name: 'José Baru' }), 200);
    const nobody = { collector_name: null, collector_phone: null };
    await expect(other.change(await other.read(booking), nobody), 200);
    await expect(clerk.call('DELETE', `/bookings/${booking.id}/notes/3`), 200);
    const later = await other.askForDeletion();
    await seberang('customers', 'delete', leaving.profile.email);
    await server.stop();
    // One address is corrected, and passes to another account.
    await setUser(env, other.profile, { email: 'corrected@example.com' });
    await setUser(env, user.profile, { email: other.profile.email });

    for (const time of ['first', 'second']) {
      const report = await restore(file, env);
      assert.match(report, /0 of the staff and 1 of the customers/, time);
      assert.match(report, /accounts \(2\), deletion requests \(2\), withdrawn notes \(1\), repr/);
      assert.doesNotMatch(report, /Warning/);
    }
    assert.ok(!holds(path, 'Meant for someone else'));
    assert.deepEqual(await withDb(env, (db) => rowsOf(db, 'mail_queue')), []);
    const { url } = await serve();
    const { email } = other.profile;
    const oldPassword = client(url).post('/auth/login', { email, password: PASSWORD });
    await expect(oldPassword, '401 bad_credentials');
    const { profile } = await signIn(url, { email, password: NEW_PASSWORD });
    assert.deepEqual([profile.full_name, profile.mail_updates], ['José Baru', false]);
    const desk = await signIn(url, staff);
    const { deletion_requests } = await expect(desk.get('/deletion-requests'), 200);
    assert.deepEqual(
      deletion_requests.map(({ id, customer }) => [id, customer.email]),
      [[later.id, 'corrected@example.com']],
    );
    const { collector_name, events, updates } = await desk.read(booking);
    assert.deepEqual([collector_name, events[1].note], [null, null]);
    assert.equal(updates.find(({ kind }) => kind === 'note').note, 'This one stays');
  });

  test('a new machine warns every time, and vouches only for its own backups', async (t) => {
    const file = await (await installation(t)).backUp();
    const { env } = await stockedDatabase();
    for (const time of ['first', 'second']) {
      const report = await restore(file, env);
      assert.match(report, /Warning: .*may be back/, time);
      assert.doesNotMatch(report, /Removed again/);
    }
    const own = join(newFolder(), 'own.db');
    await runCli(['backup', own], env);
    await runCli(['staff', 'remove', 'clerk@example.com'], env);
    assert.doesNotMatch(await restore(own, env), /Warning/);
    assert.match(await restore(file, env), /1 of the staff.*Warning/s);
  });

  test('a file that is older than the backup gives no all-clear, and reverses nothing', async (t) => {
    const { env, path, server, user, backUp } = await installation(t);
    const monday = await backUp();
    const { env: standby } = await stockedDatabase();
    await restore(monday, standby);
    await changePassword(user);
    const friday = await backUp();
    await server.stop();
    const hashIn = async (each) =>
      (await withDb(each, (db) => rowsOf(db, 'users'))).find(({ id }) => id === user.profile.id)
        .password_hash;
    const latest = await hashIn(env);

    copyFileSync(monday, path);
    for (const each of [standby, env]) {
      assert.match(await restore(friday, each), /Warning/);
      assert.equal(await hashIn(each), latest);
    }
  });

  test('a backup that was served as it is vouches for the backups taken from it', async (t) => {
    const { env, path, server, user, backUp, serve } = await installation(t);
    const first = await backUp();
    await server.stop();
    copyFileSync(first, path);
    const served = await serve();
    const second = await backUp();
    await changePassword(await signIn(served.url, user.profile));
    await served.stop();
    const report = await restore(second, env);
    assert.match(report, /accounts \(1\)/);
    assert.doesNotMatch(report, /Warning/);
    assert.match(await restore(first, env), /accounts \(1\).*Warning/s);
  });

  test("an older release's file gives what it has, with a warning", async () => {
    const stored = gunzipSync(
      readFileSync(join(import.meta.dirname, '../fixtures/format-2/sqlite.gz')),
    );
    const [file, env] = [join(newFolder(), 'old.db'), { DATABASE_URL: `sqlite:${newFolder()}/db` }];
    for (const each of [file, sqlitePath(env.DATABASE_URL)]) writeFileSync(each, stored);
    new Database(sqlitePath(env.DATABASE_URL))
      .exec("update users set full_name = 'Zoë Baru' where role = 'staff'")
      .close();
    assert.match(await restore(file, env), /accounts \(1\).*Warning/s);
    const users = await withDb(env, (db) => rowsOf(db, 'users'));
    assert.equal(users.find(({ role }) => role === 'staff').search_name, 'zoe baru');
  });
});
