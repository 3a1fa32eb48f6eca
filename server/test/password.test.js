import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addStaff } from '../accounts/staff.js';
import { atOnce, expect, refusedFields, tally } from './support/client.js';
import { issueCode } from './support/codes.js';
import { PASSWORD } from './support/people.js';
import { startWorld } from './support/world.js';

const NEW_PASSWORD = 'a brand new password';
const world = await startWorld();
const { stranger } = world;
after(world.close);

const change = (user, current_password = PASSWORD, password = NEW_PASSWORD) =>
  user.post('/me/password', { current_password, password });

test('a new password ends the old one, the other sessions and any reset code', async () => {
  const phone = await world.signUp();
  const { id, email } = phone.profile;
  const tablet = await world.signIn({ email });
  const { longCode: code } = await issueCode(world.db, id, 'reset');

  await expect(change(phone), 204);
  await expect(phone.get('/me'), 200);
  await expect(tablet.get('/me'), '401 unauthenticated');
  await expect(stranger.post('/auth/login', { email, password: PASSWORD }), '401 bad_credentials');
  await expect(stranger.post('/auth/reset', { email, code, password: PASSWORD }), '422 invalid');
  await world.signIn({ email, password: NEW_PASSWORD });
});

test('a double tap and a retry after a lost reply succeed too', async () => {
  const user = await world.signUp();
  assert.deepEqual(tally(await atOnce(2, () => change(user))), { 204: 2 });
  await expect(change(user), 204);
});

test('of two devices that change it together, one wins and the other is signed out', async () => {
  const phone = await world.signUp();
  const devices = [phone, await world.signIn(phone.profile)];
  const answers = await atOnce(2, (n) => change(devices[n], PASSWORD, `${NEW_PASSWORD} ${n}`));
  assert.equal(tally(answers)[204], 1);
  const winner = answers.findIndex(({ status }) => status === 204);
  await expect(devices[1 - winner].get('/me'), '401 unauthenticated');
  await world.signIn({ ...phone.profile, password: `${NEW_PASSWORD} ${winner}` });
});

test('a wrong current password is refused at its field, ten times at most', async () => {
  const user = await world.signUp();
  assert.ok((await refusedFields(change(user, PASSWORD, 'short'))).password);
  for (let n = 0; n < 10; n++) {
    assert.deepEqual(await refusedFields(change(user, 'a wrong guess')), {
      current_password: 'That is not your current password',
    });
  }
  await expect(change(user), '429 rate_limited');
  await expect(change(await world.signIn(user.profile)), 204);
});

test('swapped fields, or the same password in both, change nothing', async () => {
  const user = await world.signUp();
  assert.ok((await refusedFields(change(user, NEW_PASSWORD, PASSWORD))).current_password);
  assert.match((await refusedFields(change(user, PASSWORD, PASSWORD))).password, /differs/);
  await world.signIn(user.profile);

  await expect(change(user), 204);
  // Only the very same change counts as a repeat.
  assert.ok((await refusedFields(change(user, 'a third password', NEW_PASSWORD))).current_password);
  assert.ok((await refusedFields(change(user, PASSWORD, 'a third password'))).current_password);
});

test('staff are refused a common password in a change and in a reset, and customers are not', async () => {
  const email = 'second.clerk@example.com';
  const password = await addStaff(world.db, { email, full_name: 'A Clerk', phone: '+60123456789' });
  const clerk = await world.signIn({ email, password });
  assert.match((await refusedFields(change(clerk, password, 'Password123'))).password, /common/);

  const { code } = await issueCode(world.db, clerk.profile.id, 'reset');
  const reset = (body) => stranger.post('/auth/reset', { email, password: 'password123', ...body });
  assert.deepEqual(Object.keys(await refusedFields(reset({ code: '0'.repeat(20) }))), ['code']);
  assert.match((await refusedFields(reset({ code }))).password, /common/);
  await expect(reset({ code, password: NEW_PASSWORD }), 204);

  await expect(change(await world.signUp(), PASSWORD, 'password123'), 204);
});
