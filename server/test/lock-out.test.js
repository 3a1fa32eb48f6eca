import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '../db/values.js';
import { atOnce, client, expect, from, outcome, tally } from './support/client.js';
import { PASSWORD } from './support/people.js';
import { eventually, stopClock } from './support/time.js';
import { startWorld } from './support/world.js';

const world = await startWorld({ trustProxy: ['loopback'] });
after(world.close);

const WRONG = 'a wrong guess';
const logIn = (email, password = WRONG, address) =>
  world.stranger.call('POST', '/auth/login', { email, password }, address && from(address));

async function failTimes(count, email, address) {
  for (let n = 0; n < count; n++) await expect(logIn(email, WRONG, address), '401 bad_credentials');
}

test('ten failures in 15 minutes lock one address out of one account until the oldest lapses', async (t) => {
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

test("guesses from a stranger's address, or its IPv6 neighbours, stop only the stranger", async () => {
  const { email } = (await world.signUp()).profile;
  await failTimes(10, email, '2001:db8::1');
  await expect(logIn(email, PASSWORD, '2001:db8::2'), '429 rate_limited');
  await expect(logIn(email, PASSWORD, '198.51.100.1'), 200);
});

test('guesses from many addresses stop at thirty, and the desk still signs in where it has before', async () => {
  const { email, password } = world.staff;
  await expect(logIn(email, password, '198.51.100.1'), 200);
  for (const guessed of [email, 'no.one@example.com']) {
    for (let n = 0; n < 30; n++) await failTimes(1, guessed, `192.0.2.${n}`);
    await expect(logIn(guessed, password, '192.0.2.200'), '429 rate_limited');
  }
  await expect(logIn(email, password, '198.51.100.1'), 200);
});

test("a stranger at the owner's address who uses up every code, try and sign-in does not keep them out", async (t) => {
  const pass = stopClock(t);
  const { stranger, mails } = world;
  const { email } = (await world.signUp()).profile;
  const inbox = () => mails.filter(({ to }) => to === email);
  const reset = (code) =>
    stranger.post('/auth/reset', { email, code, password: 'a new password', sign_in: true });

  for (let asked = 1; asked <= 5; asked++) {
    await stranger.post('/auth/forgot', { email });
    await eventually(() => inbox().length === asked);
    await atOnce(5, () => expect(reset('00000000'), '422 invalid'));
    pass(MINUTE);
  }
  pass(23 * HOUR);
  await failTimes(10, email);

  const [longCode] = /^[\d ]{24}$/m.exec(inbox()[0].text);
  const { token } = await expect(reset(longCode), 200);
  await failTimes(10, email);
  await expect(client(world.url, token).get('/me'), 200);
});
