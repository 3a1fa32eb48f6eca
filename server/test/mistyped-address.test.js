import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expect, refusedFields } from './support/client.js';
import { issueCode } from './support/codes.js';
import { newDatabase } from './support/databases.js';
import { holdMail, signUpForMail } from './support/held-mail.js';
import { PASSWORD } from './support/people.js';
import { runCli } from './support/processes.js';
import { startWorld } from './support/world.js';

const DATABASE_URL = await newDatabase();
const world = await startWorld({ databaseUrl: DATABASE_URL });
const { db, clerk, stranger } = world;
after(world.close);

const setEmail = (...args) => runCli(['customers', 'set-email', ...args], { DATABASE_URL });

test("staff see a customer's address on a booking, and not in lists", async () => {
  const user = await world.signUp();
  const booking = await user.book();
  assert.equal((await clerk.read(booking)).customer.email, user.profile.email);
  assert.deepEqual(Object.keys((await clerk.list())[0].customer), ['full_name', 'phone']);
});

test('set-email moves the sign-in, and nothing more reaches or works for the old address', async () => {
  const user = await signUpForMail(world);
  const [{ id, email: old }, email] = [user.profile, 'devi@example.com'];
  const booking = await user.book();
  const { longCode: code } = await issueCode(db, id, 'reset');
  const release = await holdMail(world);
  await expect(clerk.addNote(booking, 'Bay 4'), 201);

  const { stdout } = await setEmail(booking.booking_code.toLowerCase(), ' Devi@Example.com ');
  assert.match(stdout, /Test Customer \(012-345 6789\) now signs in as devi@example.com/);
  const { profile } = await expect(user.get('/me'), 200);
  assert.deepEqual([profile.email, profile.mail_updates], [email, false]);
  assert.deepEqual([await release(user), await release({ profile })], [[], []]);
  await expect(
    stranger.post('/auth/login', { email: old, password: PASSWORD }),
    '401 bad_credentials',
  );
  await world.signIn({ email });

  const reset = (body) =>
    stranger.post('/auth/reset', { email, password: 'a new password', ...body });
  assert.ok((await refusedFields(reset({ code }))).code);
  // Within a minute of the old address's code, so the limits have started afresh.
  await expect(reset({ code: (await issueCode(db, id, 'reset')).code }), 204);
  assert.match((await setEmail(email, email)).stdout, /already signs in/);
});

test('set-email refuses what it cannot do, and says why', async () => {
  const [{ profile }, other] = [await world.signUp(), await world.signUp()];
  const refusals = [
    [profile.email, other.profile.email, /already has an account/],
    [profile.email, 'nobody@', /e-mail address like/],
    ['nobody@example.com', 'new@example.com', /no account for nobody@/],
    ['RR00000000', 'new@example.com', /no booking RR00000000/],
    [clerk.profile.email, 'new@example.com', /staff account/],
  ];
  for (const [who, email, reason] of refusals) {
    const { code, stderr } = await setEmail(who, email);
    assert.equal(code, 1);
    assert.match(stderr, reason);
  }
  await world.signIn(profile);
});
