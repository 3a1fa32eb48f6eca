import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../db/values.js';
import { sweepExpired } from '../sweep.js';
import { issueCode } from './support/codes.js';
import { newDatabase, rowsOf } from './support/databases.js';
import { eventually, stopClock } from './support/time.js';
import { worldFor } from './support/world.js';

test('what has expired is cleared away, and nothing sooner', async (t) => {
  const pass = stopClock(t);
  const { db, stranger, signUp } = await worldFor(t);
  const user = await signUp();
  await user.put('/device-token', { token: 'local:1', platform: 'web' });
  await stranger.post('/auth/login', { email: user.profile.email, password: 'a wrong guess' });
  await issueCode(db, user.profile.id, 'reset');

  async function keptAfter(wait) {
    pass(wait);
    await sweepExpired(db);
    const kept = [];
    for (const table of ['login_failures', 'mailed_codes', 'device_tokens']) {
      for (const row of await rowsOf(db, table)) kept.push(row.code_hash ? 'live code' : table);
    }
    return [...kept, ...(await rowsOf(db, 'sessions')).map(({ role }) => role).sort()].join(', ');
  }

  assert.equal(
    await keptAfter(9 * MINUTE),
    'login_failures, live code, device_tokens, customer, staff',
  );
  assert.equal(await keptAfter(6 * MINUTE), 'mailed_codes, device_tokens, customer, staff');
  assert.equal(await keptAfter(DAY), 'device_tokens, customer');
  assert.equal(await keptAfter(89 * DAY), '');
  assert.deepEqual(await rowsOf(db, 'known_addresses'), []);
});

test('a server sweeps by itself', async (t) => {
  const pass = stopClock(t);
  const databaseUrl = await newDatabase();
  const { db, signUp } = await worldFor(t, { databaseUrl });
  const { id } = (await signUp()).profile;
  const hasSession = async () => (await rowsOf(db, 'sessions')).some((row) => row.user_id === id);
  pass(90 * DAY);
  assert.ok(await hasSession());
  await worldFor(t, { databaseUrl });
  await eventually(async () => !(await hasSession()));
});
