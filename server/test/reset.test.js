import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '../db/values.js';
import { atOnce, expect, refusedFields, tally } from './support/client.js';
import { issueCode } from './support/codes.js';
import { dump, rowsOf } from './support/databases.js';
import { codesSent } from './support/mail-updates.js';
import { codeIn } from './support/mailbox.js';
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
const issue = ({ id }) => issueCode(world.db, id, 'reset');
const codeFor = async (profile) => (await issue(profile)).code;
const otherThan = (code) => code.slice(0, 7) + ((Number(code[7]) + 1) % 10);

test('a mailed code sets a new password, ends every session and lifts a lock-out', async () => {
  const user = await world.signUp();
  const { email } = user.profile;
  await atOnce(10, () => stranger.post('/auth/login', { email, password: 'a wrong guess' }));
  await forgot(email.toUpperCase());
  const mail = await eventually(() => world.mails.find(({ to }) => to === email));
  const code = codeIn(mail);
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
  await eventually(() => own.mails.length);
  await codesSent(own.db);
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

test('a code lasts ten minutes, also when another is asked for', async (t) => {
  const pass = stopClock(t);
  const { profile } = await world.signUp();
  const expired = await codeFor(profile);
  pass(10 * MINUTE);
  await refusesCode(profile, expired);
  const inHand = await codeFor(profile);
  pass(MINUTE);
  const newer = await codeFor(profile);
  pass(9 * MINUTE - 1);
  await expect(reset(profile, inHand), 204);
  await refusesCode(profile, newer);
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

test('a long code lasts a day, and only for its own account', async (t) => {
  const pass = stopClock(t);
  const [{ profile }, other] = await atOnce(2, () => world.signUp());
  const expired = await issue(profile);
  pass(MINUTE);
  const { longCode } = await issue(profile);
  pass(DAY - MINUTE);
  await refusesCode(profile, expired.longCode);
  await refusesCode(other.profile, longCode);
  await expect(reset(profile, longCode), 204);
  await refusesCode(profile, longCode);
});

test('a refusal states the limit, in the same words with or without an account', async () => {
  const { profile } = await world.signUp();
  const code = otherThan(await codeFor(profile));
  const refusal = await expect(reset(profile, code), '422 invalid');
  assert.match(refusal.error.message, /After 5 wrong tries, use the long code/);
  assert.deepEqual((await reset({ email: 'nobody@example.com' }, code)).body, refusal);
});

const undelivered = async ({ db }) =>
  (await rowsOf(db, 'mailed_codes')).filter((row) => row.undelivered && !row.due_at).length;

test('mail that is refused voids no code in hand, and uses none of the five', async (t) => {
  const pass = stopClock(t);
  let refusing = false;
  const onRcptTo = (address, session, done) => done(refusing ? new Error('No such user') : null);
  const own = await worldFor(t, { smtp: { onRcptTo } });
  const { email } = (await own.signUp()).profile;
  await forgot(email, own.stranger);
  const code = codeIn(await eventually(() => own.mails[0]));
  await codesSent(own.db);

  refusing = true;
  for (let asked = 1; asked <= 5; asked++) {
    pass(MINUTE);
    await forgot(email, own.stranger);
    await eventually(async () => (await undelivered(own)) === asked);
  }
  refusing = false;
  pass(MINUTE);
  await forgot(email, own.stranger);
  await eventually(() => own.mails[1]);
  await expect(own.stranger.post('/auth/reset', { email, code, password: NEW_PASSWORD }), 204);
});

test('codes that were never delivered give a guesser no more tries in a day', async (t) => {
  const pass = stopClock(t);
  const { profile } = await world.signUp();
  for (let n = 0; n < 5; n++) {
    const issued = await issueCode(world.db, profile.id, 'reset', { delivered: false });
    await atOnce(5, () => refusesCode(profile, otherThan(issued.code)));
    pass(MINUTE);
  }
  const { code, longCode } = await issue(profile);
  await refusesCode(profile, code);
  await expect(reset(profile, longCode), 204);
});

test('a code works when the mail server delivers it but never confirms it', async (t) => {
  let delivered;
  async function onData(stream, session, done) {
    delivered = await readText(stream);
    done(Object.assign(new Error('Closing the connection'), { responseCode: 421 }));
  }
  const own = await worldFor(t, { smtp: { onData } });
  const { email } = (await own.signUp()).profile;
  await forgot(email, own.stranger);
  await eventually(async () => (await rowsOf(own.db, 'mailed_codes'))[0]?.failures);
  const code = /Your code is (\d+)/.exec(delivered)[1];
  await expect(own.stranger.post('/auth/reset', { email, code, password: NEW_PASSWORD }), 204);
});

test("mail follows the profile's language, and is signed by the operator", async (t) => {
  const own = await worldFor(t);
  await own.setOperator({ name: 'Kapal Contoh – Sdn Bhd', phone: '03-0000 0000' });
  const { email } = (await own.signUp({ language: 'ms' })).profile;
  await forgot(email, own.stranger);
  const { subject, text } = await eventually(() => own.mails[0]);
  assert.match(subject, /^Kod untuk menetapkan semula/);
  assert.match(text, /^Kod anda ialah \d{8}\n[^]*\nKapal Contoh – Sdn Bhd\n03-0000 0000\n$/);
});
