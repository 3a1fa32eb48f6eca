import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { finished } from 'node:stream/promises';
import { test } from 'node:test';
import { CODE_TRIES } from '../../../domain/account.js';
import { HASH_QUEUE_LIMIT } from '../../accounts/hash-queue.js';
import { hashSecret } from '../../accounts/secrets.js';
import { startSession } from '../../accounts/sessions.js';
import { trialSettings } from '../../settings/read.js';
import { atOnce, client, expect, tally } from '../support/client.js';
import { issueCode } from '../support/codes.js';
import { newFolder } from '../support/databases.js';
import { eventually, stopClock } from '../support/time.js';
import { worldFor } from '../support/world.js';

/** Keeps it full, as a crowd would whose members come straight back, until the result is called. */
function fillHashQueue() {
  let crowded = true;
  const crowd = atOnce(HASH_QUEUE_LIMIT, async () => {
    while (crowded) await hashSecret('a password').catch(() => {});
  });
  return () => {
    crowded = false;
    return crowd;
  };
}

test('2,000 apps behind one address are all served, with the default limit', async (t) => {
  // However long this takes, the limits see it all in one minute.
  stopClock(t);
  const { rateLimit } = trialSettings({});
  const { url, db, signUp, stranger } = await worldFor(t, { rateLimit });
  const customer = await signUp();
  const tokens = await atOnce(2000, () => startSession(db, customer.profile));

  // The public calls alone come to more than an address may make without a session.
  const polled = ['/bookings?status=active', '/routes', '/fares', '/operator', '/fares', '/health'];
  assert.ok(tokens.length * 4 > rateLimit);
  const answers = [];
  await atOnce(20, async () => {
    while (tokens.length > 0) {
      const app = client(url, tokens.pop());
      for (const path of polled) answers.push({ status: (await app.get(path)).status });
    }
  });
  assert.deepEqual(tally(answers), { 200: 12_000 });
  await customer.book();
  await expect(stranger.get('/fares'), 200);
});

test('sign-ins past the hashing queue get 503 and are logged in one line, while others are served', async (t) => {
  const lines = [];
  const logStream = { write: (line) => lines.push(JSON.parse(line)) };
  const world = await worldFor(t, { logStream });

  const disperse = fillHashQueue();
  const answers = await atOnce(50, () => world.stranger.post('/auth/login', world.staff));
  await world.clerk.list();
  await disperse();

  assert.deepEqual(tally(answers), { '503 unavailable': 50 });
  assert.equal(answers[0].headers.get('retry-after'), '5');
  await world.signIn(world.staff);
  await world.close();
  assert.deepEqual(
    lines.filter(({ level }) => level > 30).map(({ refused }) => refused),
    [{ busy: { 'POST /auth/login': 50 } }],
  );
});

test('a full hashing queue refuses a reset for any e-mail alike, and uses up no try', async (t) => {
  const { db, signUp, stranger } = await worldFor(t);
  const { id, email } = (await signUp()).profile;
  const { code } = await issueCode(db, id, 'reset');
  const reset = () => stranger.post('/auth/reset', { email, code, password: 'a new password' });

  const disperse = fillHashQueue();
  const answers = await Promise.all([
    stranger.post('/auth/forgot', { email }),
    stranger.post('/auth/forgot', { email: 'nobody@example.com' }),
    ...Array.from({ length: CODE_TRIES }, reset),
  ]);
  await disperse();
  assert.deepEqual(tally(answers), { '503 unavailable': 2 + CODE_TRIES });
  await expect(reset(), 204);
});

test('a reset code that was promised is mailed, however long it waits to be hashed', async (t) => {
  const { signUp, stranger, mails } = await worldFor(t);
  const { email } = (await signUp()).profile;
  // Every look at the clock is long after the last.
  let now = performance.now();
  t.mock.method(performance, 'now', () => (now += 15_000));
  await expect(stranger.post('/auth/forgot', { email }), 202);
  assert.equal((await eventually(() => mails[0])).to, email);
});

test('a password that has waited too long for its turn is not hashed', async (t) => {
  const waiting = hashSecret('a password');
  const later = performance.now() + 15_000;
  t.mock.method(performance, 'now', () => later);
  await assert.rejects(waiting, { status: 503 });
});

test('downloads that stall are dropped', async (t) => {
  const webRoot = newFolder();
  // More than the system's buffers will take in.
  writeFileSync(join(webRoot, 'large.js'), Buffer.alloc(32 * 2 ** 20));
  const { url } = await worldFor(t, { webRoot, requestTimeout: 1000 });

  let dropped = 0;
  const watch = ({ request, socket }) =>
    request.url === '/large.js' && socket.once('close', () => (dropped += 1));
  subscribe('http.server.request.start', watch);
  t.after(() => unsubscribe('http.server.request.start', watch));

  const unread = await atOnce(10, () => once(get(`${url}/large.js`, { agent: false }), 'response'));
  await eventually(() => dropped === 10);
  for (const [download] of unread) await assert.rejects(finished(download.resume()), /aborted/);
});
