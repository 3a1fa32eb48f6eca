import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atOnce, expect } from './support/client.js';
import { rowsOf } from './support/databases.js';
import { worldFor } from './support/world.js';

test('a device token follows its latest session, and goes at sign-out', async (t) => {
  const world = await worldFor(t);
  const [first, second] = await atOnce(2, () => world.signUp());
  const register = (user, token, platform) =>
    expect(user.put('/device-token', { token, platform }), 204);
  const stored = async () =>
    (await rowsOf(world.db, 'device_tokens')).map((row) => [row.token, row.user_id, row.platform]);

  await register(first, 'local:old', 'ios');
  await register(first, 'local:new', 'ios');
  assert.deepEqual(await stored(), [['local:new', first.profile.id, 'ios']]);

  await register(second, 'local:new', 'android');
  await expect(first.post('/auth/logout'), 204);
  assert.deepEqual(await stored(), [['local:new', second.profile.id, 'android']]);

  await expect(second.post('/auth/logout'), 204);
  assert.deepEqual(await stored(), []);
});
