import assert from 'node:assert/strict';
import { asCustomer } from '../support/steps.js';
import { eventually } from '../support/user.js';

const COUNTDOWN = /^Send a new code in \d+ s$/;

export default {
  async '"Send a new code" says when one can go, for any address and after a restart'({ user }) {
    async function toCodeScreen(button) {
      await user.tap('Sign in');
      await user.tap('Forgot password?');
      await user.see('Send code');
      await user.type('E-mail', 'nobody@example.com');
      await user.tap(button);
    }
    await toCodeScreen('Send code');
    await user.seeDisabled(COUNTDOWN);
    await user.restart();
    await toCodeScreen('I have a code');
    await user.seeDisabled(COUNTDOWN);

    user.shiftClock(60_000);
    await user.restart();
    await toCodeScreen('I have a code');
    await user.tap('Send a new code');
    await user.see('New code requested for nobody@example.com');
    await user.seeDisabled(COUNTDOWN);
  },

  async 'the code for e-mail updates has the same wait'(scene) {
    const { user } = scene;
    await asCustomer(scene);
    await user.tap('Profile');
    await user.tap(/^E-mail updates/);
    await user.tap('Send code');
    await user.seeDisabled(COUNTDOWN);
  },

  async "a phone in Malay leaves the mail's language alone, until its user says so"(scene) {
    const { user, world } = scene;
    const customer = await world.customer();
    await user.tap('Bahasa Melayu');
    await user.tap('Log masuk');
    await user.type('E-mel', customer.email);
    await user.type('Kata laluan', customer.password);
    await user.tap('Log masuk');
    await user.tap('Profil');
    await user.seeEnabled(/^Terima e-mel dalam Bahasa Melayu/);
    assert.equal((await world.profile(customer)).language, 'en');

    await user.tap(/^Terima e-mel dalam Bahasa Melayu/);
    await eventually(async () => assert.equal((await world.profile(customer)).language, 'ms'));
    await user.seeNo('Terima e-mel dalam Bahasa Melayu');
  },
};
