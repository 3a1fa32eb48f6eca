import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../db/values.js';
import { atOnce, expect, tally } from './support/client.js';
import { startRequest } from './support/raw.js';
import { stopClock } from './support/time.js';
import { worldFor } from './support/world.js';

const LIMITED = '429 rate_limited';
const from = (address) => ({ 'x-forwarded-for': address });

test('an address over its limit is told when to come back, signed in or not', async (t) => {
  const pass = stopClock(t);
  const { stranger, clerk } = await worldFor(t, { rateLimit: 5 });
  assert.deepEqual(tally(await atOnce(7, () => stranger.get('/me'))), {
    '401 unauthenticated': 5,
    [LIMITED]: 2,
  });
  assert.equal((await clerk.get('/bookings')).headers.get('retry-after'), '60');
  pass(MINUTE);
  await clerk.list();
});

test('sign-up and mail have tighter limits, which leave other calls alone', async (t) => {
  stopClock(t);
  const { stranger, clerk } = await worldFor(t, { rateLimit: 6000 });
  for (const [path, allowed] of [
    ['/auth/signup', 30],
    ['/auth/forgot', 10],
    ['/auth/reset', 30],
  ]) {
    const answers = await atOnce(allowed + 1, () => stranger.post(path, {}));
    assert.deepEqual(tally(answers), { '422 invalid': allowed, [LIMITED]: 1 });
  }
  await clerk.list();
});

test('a forwarded address counts only when it comes from a named proxy', async (t) => {
  stopClock(t);
  for (const trustProxy of [undefined, ['127.0.0.2']]) {
    const { stranger } = await worldFor(t, { rateLimit: 1, trustProxy });
    await expect(stranger.get('/health', from('192.0.2.1')), 200);
    await expect(stranger.get('/health', from('192.0.2.2')), LIMITED);
  }
  const { stranger } = await worldFor(t, { rateLimit: 1, trustProxy: ['loopback'] });
  await expect(stranger.get('/health', from('192.0.2.1')), 200);
  await expect(stranger.get('/health', from('192.0.2.2')), 200);
  await expect(stranger.get('/health', from('192.0.2.3, 192.0.2.1')), LIMITED);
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
