import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { addDays } from '../../domain/dates.js';
import { openDatabase } from '../db/open.js';
import { client, expect } from './support/client.js';
import { dump, newDatabase, newFolder, sqliteOnly } from './support/databases.js';
import { signIn, signUp } from './support/people.js';
import { MAIL_SETTINGS, runCli, spawnServe, spawnTrial } from './support/processes.js';
import { eventually } from './support/time.js';
import { stockedDatabase } from './support/world.js';

test(
  'a trial needs no settings, prints its mail, and keeps its files private',
  sqliteOnly,
  async (t) => {
    const folder = newFolder();
    const trial = await spawnTrial({ HOST: '0.0.0.0' }, folder);
    t.after(() => trial.stop());
    assert.match(trial.url, /^http:\/\/127\.0\.0\.1:/);
    assert.match(trial.output(), /fares and sailings are samples/);
    const { sailings } = await expect(client(trial.url).get('/sailings'), 200);
    assert.equal(sailings.length, 56);
    assert.equal(sailings.filter(({ full }) => full).length, 1);
    assert.ok(sailings.every(({ cutoff_on, departs_on }) => addDays(cutoff_on, 2) === departs_on));

    const user = await signUp(trial.url);
    await (await signIn(trial.url, trial.staff)).advance(await user.book(), 'dispatched');
    await user.post('/auth/forgot', { email: user.profile.email });
    await eventually(() => /Your code is \d{8}/.test(trial.output()));

    const data = join(folder, 'data');
    const modes = readdirSync(data).map((file) => [file, statSync(join(data, file)).mode & 0o777]);
    assert.deepEqual(
      modes,
      ['trial.db', 'trial.db-shm', 'trial.db-wal'].map((file) => [file, 0o600]),
    );
  },
);

test('a restarted trial keeps its bookings and fares, with a new staff password', async (t) => {
  const env = { DATABASE_URL: await newDatabase() };
  const first = await spawnTrial(env);
  t.after(() => first.stop());
  const user = await signUp(first.url);
  const booking = await user.book();
  await runCli(['fares', 'set', 'KLG-KCH', 'sedan', '1999'], env);

  const clash = await runCli(['trial'], { ...env, PORT: new URL(first.url).port });
  assert.match(clash.stderr, /port is in use/);
  await signIn(first.url, first.staff);
  await first.stop();

  const second = await spawnTrial(env);
  t.after(() => second.stop());
  assert.deepEqual(await user.at(second.url).read(booking), booking);
  assert.equal((await user.at(second.url).book()).quoted_price_myr, '1999.00');
  await expect(client(second.url).post('/auth/login', first.staff), '401 bad_credentials');
  await signIn(second.url, second.staff);

  const serve = await runCli(['serve'], { ...env, ...MAIL_SETTINGS, PORT: '0' });
  assert.match(serve.stderr, /belongs to a trial/);
});

test('serve starts with routes only, and a trial never touches what is in real use', async (t) => {
  const served = { DATABASE_URL: await newDatabase() };
  await runCli(['init'], served);
  const server = await spawnServe(served);
  t.after(() => server.stop());
  const user = await signUp(server.url);
  assert.equal((await expect(user.get('/routes'), 200)).routes.length, 4);
  assert.deepEqual(await expect(user.get('/fares'), 200), { fares: [] });
  assert.deepEqual(await expect(user.get('/sailings'), 200), { sailings: [] });

  for (const env of [served, (await stockedDatabase()).env]) {
    const db = await openDatabase(env.DATABASE_URL);
    t.after(db.close);
    const before = await dump(db);
    const { code, stderr } = await runCli(['trial'], { ...env, PORT: '0' });
    assert.equal(code, 1);
    assert.match(stderr, /in real use/);
    assert.equal(await dump(db), before);
  }
});
