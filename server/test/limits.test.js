import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newToken } from '../accounts/secrets.js';
import { MINUTE } from '../db/values.js';
import { atOnce, client, expect, from, tally } from './support/client.js';
import { startRequest } from './support/raw.js';
import { stopClock } from './support/time.js';
import { worldFor } from './support/world.js';

const LIMITED = '429 rate_limited';

test('an address over its limit is told when to come back, while sessions and /health are served', async (t) => {
  const pass = stopClock(t);
  const { url, stranger, clerk } = await worldFor(t, { rateLimit: 5 });
  const madeUp = () => client(url, newToken());
  assert.deepEqual(tally(await atOnce(7, () => madeUp().get('/me'))), {
    '401 unauthenticated': 5,
    [LIMITED]: 2,
  });
  await expect(madeUp().get('/fares'), LIMITED);
  await expect(stranger.get('/'), LIMITED);
  assert.equal((await stranger.get('/operator')).headers.get('retry-after'), '60');

  await clerk.list();
  await expect(clerk.get('/fares'), 200);
  assert.deepEqual(tally(await atOnce(7, () => stranger.get('/health'))), { 200: 7 });
  pass(MINUTE);
  await expect(stranger.get('/operator'), 200);
});

test('a session over its limit stops no other, and refusals are logged in one line', async (t) => {
  stopClock(t);
  const lines = [];
  const logStream = { write: (line) => lines.push(JSON.parse(line)) };
  const { clerk, stranger, signUp, close } = await worldFor(t, { rateLimit: 5, logStream });
  const user = await signUp();
  assert.deepEqual(tally(await atOnce(20, () => user.get('/fares'))), { 200: 5, [LIMITED]: 15 });
  await clerk.list();
  await expect(stranger.get('/fares'), 200);
  await close();
  assert.deepEqual(
    lines.filter(({ level }) => level > 30).map(({ refused }) => refused),
    [{ tooManyFromDevice: { 'GET /fares': 15 } }],
  );
});

test('sign-up, mail and passwords have tighter limits, which leave other calls alone', async (t) => {
  stopClock(t);
  const { stranger, clerk } = await worldFor(t, { rateLimit: 6000 });
  for (const [path, allowed] of [
    ['/auth/signup', 30],
    ['/auth/forgot', 10],
    ['/auth/reset', 30],
  ]) {
    const answers = await atOnce(allowed + 1, () => stranger.post(path, {}));
    assert.deepEqual(tally(answers), { '422 invalid': allowed, [LIMITED]: 1 });
    await expect(clerk.post(path, {}), LIMITED);
  }
  const changes = await atOnce(31, () => clerk.post('/me/password', {}));
  assert.deepEqual(tally(changes), { '422 invalid': 30, [LIMITED]: 1 });
  await clerk.list();
});

test('a forwarded address counts only when it comes from a named proxy', async (t) => {
  stopClock(t);
  for (const trustProxy of [undefined, ['127.0.0.2']]) {
    const { stranger } = await worldFor(t, { rateLimit: 1, trustProxy });
    await expect(stranger.get('/operator', from('192.0.2.1')), 200);
    await expect(stranger.get('/operator', from('192.0.2.2')), LIMITED);
  }
  const { stranger } = await worldFor(t, { rateLimit: 1, trustProxy: ['loopback'] });
  await expect(stranger.get('/operator', from('192.0.2.1')), 200);
  await expect(stranger.get('/operator', from('192.0.2.2')), 200);
  await expect(stranger.get('/operator', from('192.0.2.3, 192.0.2.1')), LIMITED);
});

test(
  'a request that stalls, in its headers or its body, is cut off',
  { timeout: 30_000 },
  async (t) => {
    const { url } = await worldFor(t, { requestTimeout: 1500 });
    const head = 'POST /auth/login HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\n';
    const stalled = [head, `${head}Content-Length: 99\r\n\r\n{`].map((start) =>
      startRequest(url, start),
    );
    for (const { answer } of await Promise.all(stalled)) {
      assert.match(await answer, /^HTTP\/1.1 408 [^]*"code":"too_slow"/);
    }
  },
);
