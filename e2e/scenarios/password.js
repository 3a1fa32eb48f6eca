import assert from 'node:assert/strict';
import { enterPassword, fillSignUp, signIn, signOut } from '../support/steps.js';
import { eventually } from '../support/user.js';

const CODE = 'Code from the e-mail';
const NEW_PASSWORD = 'kata laluan baharu';

async function toForgot(user, email) {
  await user.tap('Sign in');
  await user.tap('Forgot password?');
  await user.see('Send code');
  await user.type('E-mail', email.toUpperCase());
}

const mailedCode = (world) =>
  eventually(async () => (await world.mails())[0].text.match(/\d{8}/)[0]);

export default {
  async 'a mistyped address is offered its usual spelling, and may be kept'({ user, world }) {
    const { phone } = await world.setOperator();
    await fillSignUp(user, '012-345 6789');
    await user.type('E-mail', 'devi@gmial.con');
    await user.see('Did you mean devi@gmail.com?');
    await user.tap('Use this address');
    await user.seeValue('E-mail', 'devi@gmail.com');
    await user.seeNo('Did you mean');

    await user.type('E-mail', 'devi@gmial.con');
    await user.see('Did you mean');
    await user.tap('Create account');
    await user.tap('Profile');
    await user.see('contact us to correct it');
    await user.tap('Sign out');
    await toForgot(user, 'devi@gmail.com');
    await user.seeEnabled(`Call ${phone}`);
  },

  async 'a mailed code outlasts a restart, and a lost reply to the reset ends signed in'(scene) {
    const { user, world } = scene;
    const { email } = await world.customer();
    await toForgot(user, email);
    await user.tap('Send code');
    const code = await mailedCode(world);

    await user.restart();
    await toForgot(user, email);
    await user.tap('I have a code');
    await user.see(/5 wrong tries.*5 a day/);
    await user.seeValue('E-mail', email);
    await user.type(
      CODE,
      code.replace(/^./, (digit) => (Number(digit) + 1) % 10),
    );
    await user.type('New password', NEW_PASSWORD);
    await user.tap('Save password');
    await user.see(/Code from the e-mail\n[^\n]*code is wrong.*already saved a new password/s);

    await user.type(CODE, `${code.slice(0, 4)} ${code.slice(4)}`);
    await world.spoil({ call: '/auth/reset', reply: 'lost' });
    await user.tap('Save password');
    await user.see('Password changed. You are signed in.');
    await user.see('No active shipments');
    assert.equal((await world.calls('/auth/forgot')).length, 1);
  },

  async 'staff change their generated password, and learn of it though the reply is lost'(scene) {
    const { user, world } = scene;
    const { email, password } = await world.staff();
    await signIn(user, { email, password });
    await user.tap('Profile');
    await user.tap('Change password');
    await user.seeValue('E-mail', email);
    await user.type('Current password', NEW_PASSWORD);
    await user.type('New password', password);
    await user.tap('Save password');
    await user.see(/Current password\nThat is not your current password/);
    await user.type('Current password', password);
    await user.see('differs from your current one');
    await user.type('New password', 'password123');
    await user.tap('Save password');
    await user.see('too common for a staff account');

    await user.type('New password', NEW_PASSWORD);
    await world.spoil({ call: '/me/password', reply: 'lost' });
    await user.tap('Save password');
    await user.see('Password changed');
    await user.seeEnabled('Change password');
    await signOut(user);
    await user.tap('Sign in');
    await enterPassword(user, { email, password: NEW_PASSWORD });
    await user.seeEnabled('Profile');
  },
};
