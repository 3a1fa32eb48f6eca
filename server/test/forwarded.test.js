import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atOnce, expect, from, tally } from './support/client.js';
import { worldFor } from './support/world.js';

test('a port that a proxy adds to an address does not make it another caller', async (t) => {
  const { stranger } = await worldFor(t, { rateLimit: 3, trustProxy: ['loopback', '10.0.0.0/8'] });
  const forms = [
    (port) => `192.0.2.1:${port}`,
    (port) => `[2001:db8:1::7]:${port}`,
    (port) => `2001:db8:2::7:${port}`,
    (port) => `::ffff:192.0.2.2:${port}`,
    // Two callers, who each come through an inner proxy.
    (port) => `192.0.2.3:${port}, 10.0.0.1:${port}`,
    (port) => `192.0.2.4:${port},10.0.0.1:${port}`,
  ];
  for (const form of forms) {
    const answers = await atOnce(5, (n) => stranger.get('/operator', from(form(50_000 + n))));
    assert.deepEqual(tally(answers), { 200: 3, '429 rate_limited': 2 }, form('PORT'));
  }
  await expect(stranger.get('/operator', from('192.0.2.1')), '429 rate_limited');
  await expect(stranger.get('/operator'), 200);
});
