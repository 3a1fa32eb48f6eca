import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { issueCode } from '../accounts/reset-codes.js';
import { DAY, MINUTE } from '../db/values.js';
import { atOnce, expect, refusedFields, tally } from './support/client.js';
import { dump, rowsOf } from './support/databases.js';
import { PASSWORD } from './support/people.js';
import { eventually, stopClock } from './support/time.js';
import { startWorld, worldFor } from './support/world.js';

const NEW_PASSWORD = 'a brand new password';
const world = await startWorld();
const { stranger } = world;
after(world.close);

const forgot = (email, caller = stranger) => expect(caller.post('/auth/forgot', { email }), 202);
const reset = ({ email }, code, password = NEW_PASSWORD) =>
  stranger.post('/auth/reset', { email, code, password });
const refusesCode = async (profile, code) =>
  assert.match((await refusedFields(reset(profile, code))).code, /wrong or has expired/);
const codeFor = async ({ id }) => (await issueCode(world.db, id))?.code;
const otherThan = (code) => code.slice(0, 7) + ((Number(code[7]) + 1) % 10);

test('a mailed code sets a new password, ends every session and lifts a lock-out', async () => {
  const user = await world.signUp();
  const { email } = user.profile;
  await atOnce(10, () => stranger.post('/auth/login', { email, password: 'a wrong guess' }));
  await forgot(email.toUpperCase());
  const mail = await eventually(() => world.mails.find(({ to }) => to === email));
  const [code] = mail.text.match(/\b\d{8}\b/);
  assert.equal(mail.from, 'Seberang <no-reply@example.com>');
  assert.ok(!(await dump(world.db)).includes(code));

  await expect(reset(user.profile, ` ${code.slice(0, 4)} ${code.slice(4)}`), 204);
  await expect(user.get('/me'), '401 unauthenticated');
  await expect(stranger.post('/auth/login', { email, password: PASSWORD }), '401 bad_credentials');
  await world.signIn({ email, password: NEW_PASSWORD });
});

test('every request gets the same answer, and only one mail a minute goes out', async (t) => {
  const own = await worldFor(t);
  const { email } = (await own.signUp()).profile;
  const asked = [email, email, email, 'nobody@example.com'];
  assert.deepEqual(await atOnce(4, (n) => forgot(asked[n], own.stranger)), [{}, {}, {}, {}]);
  await own.close();
  assert.deepEqual(
    own.mails.map(({ to }) => to),
    [email],
  );
});

test('a code works once, also when used twice at once', async () => {
  const { profile } = await world.signUp();
  const code = await codeFor(profile);
  assert.deepEqual(tally(await atOnce(3, () => reset(profile, code))), {
    204: 1,
    '422 invalid': 2,
  });
  await refusesCode(profile, code);
});

test('a code works only for its own account', async () => {
  const [{ profile }, other] = await atOnce(2, () => world.signUp());
  const code = await codeFor(profile);
  await refusesCode(other.profile, code);
  await refusesCode({ email: 'nobody@example.com' }, code);
});

for (const [misses, ends] of [
  [4, 204],
  [5, '422 invalid'],
]) {
  test(`the right code after ${misses} wrong ones gets ${ends}`, async () => {
    const { profile } = await world.signUp();
    const code = await codeFor(profile);
    await atOnce(misses, () => refusesCode(profile, otherThan(code)));
    // A password that is too short costs no try.
    assert.ok((await refusedFields(reset(profile, code, 'short'))).password);
    await expect(reset(profile, code), ends);
  });
}

test('a code lasts ten minutes, or until the next is issued', async (t) => {
  const pass = stopClock(t);
  const { profile } = await world.signUp();
  const expired = await codeFor(profile);
  pass(10 * MINUTE);
  await refusesCode(profile, expired);
  const replaced = await codeFor(profile);
  pass(MINUTE);
  const current = await codeFor(profile);
  await refusesCode(profile, replaced);
  pass(10 * MINUTE - 1);
  await expect(reset(profile, current), 204);
});

test('an account gets five codes a day', async (t) => {
  const pass = stopClock(t);
  const { profile } = await world.signUp();
  const issued = [];
  for (const wait of [0, MINUTE - 1, 1, MINUTE, MINUTE, MINUTE, MINUTE, DAY - 5 * MINUTE]) {
    pass(wait);
    issued.push(Boolean(await codeFor(profile)));
  }
  assert.deepEqual(issued, [true, false, true, true, true, true, false, true]);
});

test('a code that the mail server refuses can be asked for again at once', async (t) => {
  let refused = false;
  function onRcptTo(address, session, done) {
    done(refused ? null : new Error('Try later'));
    refused = true;
  }
  const own = await worldFor(t, { smtp: { onRcptTo } });
  const { email } = (await own.signUp()).profile;
  await forgot(email, own.stranger);
  await eventually(async () => refused && (await rowsOf(own.db, 'reset_codes')).length === 0);
  await forgot(email, own.stranger);
  assert.equal((await eventually(() => own.mails[0])).to, email);
});
