import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { expect } from './support/client.js';
import { newFolder } from './support/databases.js';
import { startWorld, worldFor } from './support/world.js';

const A_YEAR = 'public, max-age=31536000, immutable';
const FILES = {
  '/': ['index.html', 'text/html', 'no-cache'],
  '/app/bookings/1?tab=2': ['index.html', 'text/html', 'no-cache'],
  '/_expo/static/js/app-1a2b.js': ['_expo/static/js/app-1a2b.js', 'javascript', A_YEAR],
  '/assets/__node_modules/@a/font.3c4d.ttf': [
    'assets/__node_modules/@a/font.3c4d.ttf',
    'font/ttf',
    A_YEAR,
  ],
};

const webRoot = join(newFolder(), 'web');
for (const [name] of Object.values(FILES)) {
  const file = join(webRoot, name);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, name);
  writeFileSync(`${file}.br`, brotliCompressSync(name));
  writeFileSync(`${file}.gz`, gzipSync(name));
}
writeFileSync(join(webRoot, '../private.txt'), 'beside the build');
const world = await startWorld({ webRoot });
after(world.close);

test('files are served precompressed, and only hashed ones are cached', async () => {
  const encodings = { 'gzip, deflate, br': 'br', 'gzip, deflate': 'gzip', identity: null };
  for (const [path, [content, type, caching]] of Object.entries(FILES)) {
    for (const [accepted, encoding] of Object.entries(encodings)) {
      const response = await fetch(world.url + path, { headers: { 'accept-encoding': accepted } });
      const header = (name) => response.headers.get(name);
      assert.deepEqual(
        [
          await response.text(),
          header('content-encoding'),
          header('cache-control'),
          header('vary').toLowerCase(),
        ],
        [content, encoding, caching, 'accept-encoding'],
      );
      assert.ok(header('content-type').includes(type));
    }
  }
});

test('the page may run only its own scripts, and is not forced onto HTTPS', async () => {
  const policy = (await fetch(world.url)).headers.get('content-security-policy');
  assert.match(policy, /default-src 'self';.*frame-ancestors 'none'/);
  assert.doesNotMatch(policy, /script-src|upgrade-insecure-requests/);
});

test('API answers, refusals too, are never stored or sniffed', async () => {
  for (const caller of [world.clerk, world.stranger]) {
    const { headers } = await caller.get('/me');
    assert.deepEqual(
      [headers.get('cache-control'), headers.get('x-content-type-options')],
      ['no-store', 'nosniff'],
    );
  }
});

test('nothing but the build is served, and a missing file is not cached', async () => {
  for (const path of [
    '/..%2fprivate.txt',
    '/assets/',
    '/assets/gone.png',
    '/%00',
    `/${'x'.repeat(300)}`,
  ]) {
    const { status, headers } = await world.stranger.get(path);
    assert.deepEqual([status, headers.get('cache-control')], [404, 'no-store'], path);
  }
});

test('the API works without a web build', async (t) => {
  const { stranger } = await worldFor(t, { webRoot: join(webRoot, 'missing') });
  await expect(stranger.get('/health'), 200);
  await expect(stranger.get('/'), '404 not_found');
  await expect(stranger.get('/app/history'), '404 not_found');
});
