import assert from 'node:assert/strict';
import { readdirSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { locationOf } from '../db/open.js';
import { newDatabase, newFolder, sqliteOnly } from './support/databases.js';
import { MAIL_SETTINGS, runCli } from './support/processes.js';

const SERVING = { ...MAIL_SETTINGS, PORT: '0' };

async function assertRefused(line, env, folder, expected) {
  const { code, stderr } = await runCli(line.split(' '), { ...SERVING, ...env }, folder);
  assert.equal(code, 1, line);
  assert.ok(stderr.includes(expected), `${line}: ${stderr}`);
}

test(
  'from the wrong folder, a command names the path it tried and creates nothing',
  sqliteOnly,
  async () => {
    const folder = realpathSync(newFolder());
    const tried = `no Seberang database at ${join(folder, 'data/seberang.db')}`;
    const lines = ['serve', 'fares set KLG-KCH sedan 1', 'backup copy.db', 'restore copy.db'];
    await Promise.all(lines.map((line) => assertRefused(line, {}, folder, tried)));
    assert.deepEqual(readdirSync(folder), []);
  },
);

test('init creates the database that commands need, and a repeat keeps what it holds', async () => {
  const env = { DATABASE_URL: await newDatabase() };
  const location = locationOf(env.DATABASE_URL);
  await assertRefused(
    'routes close KLG-KCH',
    env,
    undefined,
    `no Seberang database at ${location}`,
  );
  assert.equal((await runCli(['init'], env)).stdout, `Created a database at ${location}.\n`);
  await runCli(['routes', 'close', 'KLG-KCH'], env);
  assert.match((await runCli(['init'], env)).stdout, /^There is already a database/);
  assert.match((await runCli(['fares', 'list'], env)).stdout, /KLG-KCH \(closed\)/);
});

test('real customers are never served from memory', sqliteOnly, async () => {
  const env = { DATABASE_URL: 'sqlite::memory:' };
  await Promise.all(
    ['init', 'serve'].map((line) => assertRefused(line, env, newFolder(), 'in memory')),
  );
});
