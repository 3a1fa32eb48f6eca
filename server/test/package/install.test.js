import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { newFolder } from '../support/databases.js';
import { signIn, signUp } from '../support/people.js';
import { spawnTrial } from '../support/processes.js';

// Both installs are of the last commit, by way of a clone: the checkout is only read.
const CHECKOUT = join(import.meta.dirname, '../../..');
const clone = newFolder();

// Without the settings that `npm run` passes down, which describe the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_(local_prefix|allow_scripts))/.test(name),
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

describe('installed outside the checkout', { concurrency: true }, () => {
  before(() => run(clone, 'git', 'clone', CHECKOUT, '.'));

  for (const [source, prepare] of Object.entries(SOURCES)) {
    test(`${source} gives a trial that serves the web app and takes a booking`, async (t) => {
      const folder = newFolder();
      writeFileSync(
        join(folder, 'package.json'),
        JSON.stringify({ allowScripts: { 'better-sqlite3': true } }),
      );
      await run(folder, 'npm', 'install', await prepare());
      for (const unwanted of ['expo', 'react-native', 'seberang/server/test']) {
        assert.ok(!existsSync(join(folder, 'node_modules', unwanted)), unwanted);
      }

      const trial = await spawnTrial({}, folder, join(folder, 'node_modules/.bin/seberang'));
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
