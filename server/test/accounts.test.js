import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../db/values.js';
import { atOnce, client, expect, refusedFields, tally } from './support/client.js';
import { dump } from './support/databases.js';
import { PASSWORD, signUpDetails } from './support/people.js';
import { stopClock } from './support/time.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { stranger } = world;
after(world.close);

test('sign-up tidies the details and signs in', async () => {
  const devi = await world.signUp({
    email: ' Devi@Example.COM ',
    full_name: ' Devi  a/p Contoh ',
    phone: '\u202a011-2345 6789\u202c',
  });
  const { full_name, phone, email, role } = devi.profile;
  assert.deepEqual(
    [full_name, phone, email, role],
    ['Devi a/p Contoh', '+601123456789', 'devi@example.com', 'customer'],
  );
  assert.deepEqual(await expect(devi.get('/me'), 200), {
    profile: devi.profile,
    deletion_request: null,
  });
  assert.deepEqual((await world.signIn({ email: 'DEVI@example.com' })).profile, devi.profile);
});

test('a refused sign-up names every bad field and creates nothing', async () => {
  const details = signUpDetails({ phone: '12345', password: 'short' });
  const fields = await refusedFields(stranger.post('/auth/signup', details));
  assert.deepEqual(Object.keys(fields), ['phone', 'password']);
  assert.ok(!(await dump(world.db)).includes(details.email));
});

test('an e-mail gets one account, also when sign-ups race', async () => {
  const details = signUpDetails();
  const answers = await atOnce(5, () => stranger.post('/auth/signup', details));
  assert.deepEqual(tally(answers), { 201: 1, '422 invalid': 4 });
  const shouted = { ...details, email: details.email.toUpperCase() };
  assert.match((await refusedFields(stranger.post('/auth/signup', shouted))).email, /already/);
});

test('no call can set a role or change an e-mail', async () => {
  const user = await world.signUp({ role: 'staff' });
  const { profile } = await expect(
    user.patch('/me', { role: 'staff', email: 'b@example.com' }),
    200,
  );
  assert.deepEqual(profile, { ...user.profile, role: 'customer' });
});

test('a profile change touches only the fields given, and a bad one nothing', async () => {
  const user = await world.signUp();
  await expect(user.patch('/me', { phone: '019 876 5432' }), 200);
  await refusedFields(user.patch('/me', { full_name: 'Other Name', phone: '03-2161 2345' }));
  const { profile } = await expect(user.get('/me'), 200);
  assert.deepEqual(profile, { ...user.profile, phone: '+60198765432' });
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  const { email } = (await world.signUp()).profile;
  const attempt = (body) => expect(stranger.post('/auth/login', body), '401 bad_credentials');
  assert.deepEqual(
    await attempt({ email, password: `${PASSWORD} ` }),
    await attempt({ email: 'nobody@example.com', password: PASSWORD }),
  );
});

test('passwords and tokens are stored only as hashes', async () => {
  const user = await world.signUp();
  const stored = await dump(world.db);
  assert.equal(Buffer.from(user.token, 'base64url').length, 32);
  assert.ok(!stored.includes(PASSWORD) && !stored.includes(user.token));
  assert.ok(stored.includes(`${user.profile.email} | $argon2id$v=19$m=19456,t=2,p=1$`));
});

test('signing out ends that session and no other', async () => {
  const phone = await world.signUp();
  const tablet = await world.signIn(phone.profile);
  await expect(phone.post('/auth/logout'), 204);
  await expect(phone.get('/me'), '401 unauthenticated');
  await expect(tablet.get('/me'), 200);
});

test('calls that arrive together each get their own session, or none', async () => {
  const users = await atOnce(4, () => world.signUp());
  await world.endSessions(users[0].profile.email);
  const callers = [...users, client(world.url, 'A'.repeat(43))];
  const answers = await atOnce(50, (n) => callers[n % 5].get('/me'));
  const expected = [undefined, ...users.slice(1).map(({ profile }) => profile.id), undefined];
  for (const [n, { body }] of answers.entries()) assert.equal(body.profile?.id, expected[n % 5]);
});

test('a session lasts 12 hours for staff and 90 days for customers', async (t) => {
  const pass = stopClock(t);
  const [customer, clerk] = [await world.signUp(), await world.signIn(world.staff)];
  pass(12 * HOUR - 1);
  await expect(clerk.get('/me'), 200);
  pass(1);
  await expect(clerk.get('/me'), '401 unauthenticated');
  pass(90 * DAY - 12 * HOUR - 1);
  await expect(customer.get('/me'), 200);
  pass(1);
  await expect(customer.get('/me'), '401 unauthenticated');
});

test('the language is English unless sign-up or a change gives another', async () => {
  assert.equal((await world.signUp({ language: 'ms' })).profile.language, 'ms');
  const user = await world.signUp();
  assert.equal(user.profile.language, 'en');
  assert.match((await refusedFields(user.patch('/me', { language: 'fr' }))).language, /en, ms/);
  const { profile } = await expect(user.patch('/me', { language: 'ms' }), 200);
  assert.deepEqual(profile, { ...user.profile, language: 'ms' });
});
