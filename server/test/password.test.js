import assert from 'node:assert/strict';
import { after, test } from 'node:test';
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
