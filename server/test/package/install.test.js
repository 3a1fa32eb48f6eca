import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect } from '../support/client.js';
import { newFolder } from '../support/databases.js';
import { signIn, signUp } from '../support/people.js';
import { MAIL_SETTINGS, spawnListener, spawnTrial } from '../support/processes.js';

// Both installs are of the last commit, by way of a clone: the checkout is only read.
const CHECKOUT = join(import.meta.dirname, '../../..');
const clone = newFolder();

// Without the settings that `npm run` passes down, which describe the checkout, or a developer's
// own database.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(DATABASE_URL|npm_(package|lifecycle|config_(local_prefix|allow_scripts)))/.test(name),
  ),
);
const run = (cwd, program, ...args) =>
  promisify(execFile)(program, args, { cwd, env, maxBuffer: 2 ** 26 });

const SOURCES = {
  async 'the tarball from npm pack'() {
    await run(clone, 'npm', 'ci', '--ignore-scripts', '--include=dev');
    const { stdout } = await run(clone, 'npm', 'pack');
    return join(clone, stdout.trim().split('\n').at(-1));
  },
  'a git URL': async () => `git+${pathToFileURL(clone)}`,
};

/** The first start in docs/operating.md, then a backup and its restore. */
async function operate(t, folder, cli) {
  const seberang = async (line) => (await run(folder, cli, ...line.split(' '))).stdout;
  await assert.rejects(seberang('fares list'), /seberang init/);
  await seberang('init');
  await seberang('staff add desk@example.com --name Desk --phone 012-3456789');
  await seberang('fares set KLG-KCH sedan 1850');
  const server = await spawnListener([cli, 'serve'], MAIL_SETTINGS, folder);
  t.after(() => server.stop());
  const user = await signUp(server.url);
  assert.equal((await user.book()).quoted_price_myr, '1850.00');
  const refusal = (language) =>
    expect(user.get('/bookings/none', { 'accept-language': language }), '404 not_found');
  assert.notDeepEqual(await refusal('ms'), await refusal('en'));

  await seberang('backup copy.db');
  await server.stop();
  await seberang('restore copy.db');
  assert.match(await seberang('staff list'), /desk@example\.com/);
}

describe('installed outside the checkout', { concurrency: true }, () => {
  before(() => run(clone, 'git', 'clone', CHECKOUT, '.'));

  for (const [source, prepare] of Object.entries(SOURCES)) {
    test(`${source} serves the web app and takes bookings, as a trial and for real`, async (t) => {
      const folder = newFolder();
      writeFileSync(
        join(folder, 'package.json'),
        JSON.stringify({ allowScripts: { 'better-sqlite3': true } }),
      );
      await run(folder, 'npm', 'install', await prepare());
      for (const unwanted of [
        'expo',
        'react-native',
        '@fastify/swagger',
        'seberang/scripts',
        'seberang/server/test',
        'seberang/domain/test',
      ]) {
        assert.ok(!existsSync(join(folder, 'node_modules', unwanted)), unwanted);
      }

      const cli = join(folder, 'node_modules/.bin/seberang');
      await operate(t, folder, cli);
      const trial = await spawnTrial({}, folder, cli);
      t.after(() => trial.stop());
      const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(trial.url)).text());
      const bundle = await fetch(new URL(script, trial.url));
      assert.match(await bundle.text(), /Confirm booking/);
      assert.match(bundle.headers.get('content-encoding'), /br|gzip/);

      const booking = await (await signUp(trial.url)).book();
      assert.equal(
        (await (await signIn(trial.url, trial.staff)).read(booking)).status,
        'confirmed',
      );
    });
  }
});
