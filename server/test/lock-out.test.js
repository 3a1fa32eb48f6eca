import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '../db/values.js';
import { atOnce, expect, outcome, tally } from './support/client.js';
import { PASSWORD } from './support/people.js';
import { stopClock } from './support/time.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(world.close);

const logIn = (email, password = 'a wrong guess') =>
  world.stranger.post('/auth/login', { email, password });

async function failTimes(count, email) {
  for (let n = 0; n < count; n++) await expect(logIn(email), '401 bad_credentials');
}

test('ten failures in 15 minutes lock one account until the oldest lapses', async (t) => {
  const pass = stopClock(t);
  const [{ profile }, other] = await atOnce(2, () => world.signUp());
  await failTimes(1, profile.email);
  pass(10 * MINUTE);
  await failTimes(9, profile.email.toUpperCase());

  const locked = await logIn(profile.email, PASSWORD);
  assert.equal(outcome(locked), '429 rate_limited');
  assert.equal(locked.headers.get('retry-after'), '300');
  assert.match(locked.body.error.message, /5 minutes/);
  await world.signIn(other.profile);

  pass(5 * MINUTE);
  await world.signIn(profile);
});

test('an unknown e-mail is locked alike, so a lock-out reveals no account', async () => {
  await failTimes(10, 'nobody@example.com');
  await expect(logIn('nobody@example.com'), '429 rate_limited');
});

test('guessing in parallel gains no tries', async () => {
  const { email } = (await world.signUp()).profile;
  const counts = tally(await atOnce(25, () => logIn(email)));
  assert.ok((counts['401 bad_credentials'] ?? 0) <= 10 && counts['429 rate_limited'] >= 15);
});

test('right passwords in parallel lock nothing', async () => {
  const { email } = (await world.signUp()).profile;
  assert.deepEqual(tally(await atOnce(15, () => logIn(email, PASSWORD))), { 200: 15 });
});
