import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { kyselyOf } from '../../db/bare.js';
import { openDatabase } from '../../db/open.js';
import { tablesOf } from '../../db/tables.js';
import { listen } from '../../listen.js';
import { expect } from '../support/client.js';
import { dump, newDatabase, newFolder, rowsOf } from '../support/databases.js';
import { signIn, signUp } from '../support/people.js';
import { runCli } from '../support/processes.js';
import { stopClock } from '../support/time.js';
import { stockedDatabase, worldFor } from '../support/world.js';

const FIXTURES = join(import.meta.dirname, '../fixtures');

function backupOf(format) {
  const file = join(newFolder(), 'backup.db');
  writeFileSync(file, gunzipSync(readFileSync(join(FIXTURES, format, 'sqlite.gz'))));
  return file;
}

async function restore(file, url) {
  const env = { DATABASE_URL: url ?? (await newDatabase()), TMPDIR: newFolder() };
  const result = await runCli(['restore', file], env);
  assert.deepEqual(readdirSync(env.TMPDIR), [], 'a copy of the backup was left');
  return { ...result, url: env.DATABASE_URL };
}

async function serve(t, databaseUrl) {
  const db = await openDatabase(databaseUrl);
  const server = await listen({ host: '127.0.0.1', port: 0, db });
  t.after(server.close);
  return { db, url: `http://127.0.0.1:${server.port}` };
}

async function answersOf(caller, searches) {
  const paths = ['/me', '/fares', '/operator', '/sailings', '/bookings?limit=100'];
  paths.push(...searches.map((text) => `/bookings?search=${encodeURIComponent(text)}`));
  paths.push(...(await caller.list('limit=5')).map(({ id }) => `/bookings/${id}`));
  const answers = {};
  for (const path of paths) answers[path] = await expect(caller.get(path), 200);
  return answers;
}

for (const format of readdirSync(FIXTURES)) {
  test(`a ${format} SQLite backup gives the same answers on PostgreSQL, and goes on`, async (t) => {
    const { made_at, customer, staff } = JSON.parse(
      readFileSync(join(FIXTURES, format, 'sqlite.json')),
    );
    const { code, stderr, url } = await restore(backupOf(format));
    assert.equal(code, 0, stderr);
    stopClock(t, made_at);
    const [before, after] = [await serve(t, `sqlite:${backupOf(format)}`), await serve(t, url)];
    for (const who of [customer, staff]) {
      const [was, is] = [await signIn(before.url, who), await signIn(after.url, who)];
      const searches = [customer.active_plate];
      assert.deepEqual(await answersOf(is, searches), await answersOf(was, searches));
    }
    const clerk = await signIn(after.url, staff);
    const booking = await (await signUp(after.url)).book();
    await clerk.advance(booking, 'collected');
    assert.equal((await clerk.list())[0].id, booking.id);
  });
}

test('every row, index and key arrives, and search finds the same', async (t) => {
  const DATABASE_URL = `sqlite:${join(newFolder(), 'seberang.db')}`;
  const world = await worldFor(t, { databaseUrl: DATABASE_URL });
  await world.setOperator();
  await world.setFare('KLG-KCH', 'sedan', 1850.5);
  const cars = await world.fillYard(520);
  await expect(world.clerk.depart(await world.clerk.addSailing(), cars.slice(500)), 200);
  const user = await world.signUp({ full_name: "José Nur'ain" });
  await user.book({ plate: 'IO 77', note: '陈 "quoted" \\ 🚗\nnull' });
  await user.askForDeletion('Moving');
  const file = join(newFolder(), 'backup.db');
  await runCli(['backup', file], { DATABASE_URL });

  const url = await newDatabase();
  await runCli(['init'], { DATABASE_URL: url });
  const db = await openDatabase(url);
  t.after(db.close);
  const structure = async () => [
    (await rowsOf(db, 'pg_indexes')).map(({ indexdef }) => indexdef).sort(),
    (await rowsOf(db, 'pg_constraint')).map((key) => `${key.conname} ${key.confdeltype}`).sort(),
  ];
  const empty = await structure();
  const { code, stderr } = await restore(file, url);
  assert.equal(code, 0, stderr);
  assert.match(stderr, /Copying bookings: 521 of 521/);
  assert.deepEqual(await structure(), empty);

  const source = new Database(file);
  t.after(() => source.close());
  const asText = (rows) =>
    rows.map((row) => JSON.stringify(Object.entries(row).sort().map(String))).sort();
  for (const table of await tablesOf(kyselyOf(db), 'postgres')) {
    const rows = source.prepare(`select * from ${table}`).all();
    assert.deepEqual(asText(await rowsOf(db, table)), asText(rows), table);
  }
  const clerk = await signIn((await serve(t, url)).url, world.staff);
  const searches = ['nurain jose', 'IO', 'YRD11', cars[7].booking_code, '012-345 6789'];
  const answers = await answersOf(clerk, searches);
  assert.deepEqual(answers, await answersOf(world.clerk, searches));
  assert.equal(answers['/bookings?search=IO'].bookings[0].plate, 'IO77');
});

async function assertRefusedUntouched(file, url, reason) {
  const db = await openDatabase(url);
  const before = await dump(db);
  const { code, stderr } = await restore(file, url);
  const after = await dump(db).finally(db.close);
  assert.equal(code, 1);
  assert.match(stderr, reason);
  assert.doesNotMatch(stderr, /^ +at /m);
  assert.equal(after, before);
}

test('a database that has data is refused untouched', async () => {
  const { env } = await stockedDatabase();
  await assertRefusedUntouched(backupOf('format-2'), env.DATABASE_URL, /already has data/);
});

test('a backup that cannot be copied whole changes nothing, and another can follow', async () => {
  const url = await newDatabase();
  for (const [change, reason] of [
    ['alter table users add column nickname text', /only one .* has users\.nickname/],
    ['create table invoices (id text)', /only one .* has invoices\.id/],
    ["update status_events set id = 'not an id' where sequence = 5", /not an id/],
    ['pragma foreign_keys = off; delete from routes', /violates foreign key/],
  ]) {
    const file = backupOf('format-2');
    new Database(file).exec(change).close();
    await assertRefusedUntouched(file, url, reason);
  }
  assert.equal((await restore(backupOf('format-2'), url)).code, 0);
});
