import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { asCustomer, fillSignUp, signIn, signOut } from '../support/steps.js';
import { eventually } from '../support/user.js';

export default {
  async 'a name with a/p and a number pasted from a chat are accepted'({ user }) {
    await fillSignUp(user, '\u202a011-2345 6789\u202c');
    await user.tap('Create account');
    await user.see('Hello, Devi a/p Contoh');
    await user.restart();
    await user.tap('Profile');
    await user.seeValue('Mobile number', '011-2345 6789');
    await user.seeValue('E-mail', 'devi@example.com');
  },

  async 'a taken e-mail and a wrong password are explained, and neither lingers'({ user, world }) {
    await world.customer({ email: 'devi@example.com' });
    await fillSignUp(user, '0123456789');
    await user.tap('Create account');
    await user.see(/E-mail\n[^\n]*already[^\n]*\nIf that account is yours/);
    await user.tap('Sign in');
    await user.type('Password', 'not my password');
    await user.tap('Sign in');
    await user.see(/e-mail or password/i);
    await user.seeValue('Password', 'not my password');

    await user.tap(/^New here/);
    await user.tap(/^Have an account/);
    await user.see('Welcome back');
    await user.seeValue('Password', '');
    await user.seeNo(/e-mail or password/i);
  },

  async 'a sign-up whose reply is lost ends signed in'({ user, world }) {
    await fillSignUp(user, '0123456789');
    await world.spoil({ call: '/auth/signup', reply: 'lost' });
    await user.tap('Create account');
    await user.see('Hello, Devi a/p Contoh');
    assert.equal((await world.calls('/auth/signup')).length, 1);
  },

  async 'name and number are edited in Profile, by the same rules'(scene) {
    const { user } = scene;
    const { customer } = await asCustomer(scene);
    await user.tap('Profile');
    await user.type('Full name', '  陈小明 ');
    await user.type('Mobile number', '03-2385 6789');
    await user.tap('Save changes');
    await user.see('Enter a Malaysian mobile number');
    await user.type('Mobile number', '+60 16-812 3456');
    await user.tap('Save changes');
    await user.see('Profile saved');
    await signOut(user);
    await signIn(user, customer);
    await user.see('Hello, 陈小明');
    await user.tap('Profile');
    await user.seeValue('Mobile number', '016-812 3456');
  },

  async 'the profile sends only what was edited, and a late reply overwrites nothing'(scene) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await world.spoil({ call: '^GET /me', times: 1, delay: 2500 });
    await user.tap('Profile');
    await eventually(async () => assert.ok((await world.calls('^GET /me'))[0].status));
    const lateRefresh = sleep(3000);
    await world.editProfile(customer, { phone: '019-876 5432' });

    await world.spoil({ call: '^PATCH /me', times: 1, delay: 1000 });
    await user.type('Full name', 'Aminah Contoh');
    await user.tap('Save changes');
    await user.type('Full name', 'Aminah binti Contoh');
    await user.see('Profile saved');
    await lateRefresh;
    await user.see(/Aminah Contoh\n\S+@example.com\nCustomer/);
    await user.seeValue('Full name', 'Aminah binti Contoh');
    await user.seeValue('Mobile number', '019-876 5432');

    await world.spoil({ call: '^PATCH /me', times: 1, reply: 'lost' });
    await user.tap('Save changes');
    await user.see(/Aminah binti Contoh\n\S+@example.com\nCustomer/);
    await user.seeNo('Save changes');
    const { full_name, phone } = await world.profile(customer);
    assert.deepEqual([full_name, phone], ['Aminah binti Contoh', '+60198765432']);
  },

  async 'the language changes at once, outlasts a sign-out, and reaches the mail when it can'(
    scene,
  ) {
    const { user, world } = scene;
    const { customer } = await asCustomer(scene);
    await user.tap('Profile');
    await user.type('Full name', 'Separuh ditaip');
    await user.setAirplaneMode(true);
    await user.tap('Bahasa Melayu');
    await user.seeValue('Nama penuh', 'Separuh ditaip');
    assert.equal((await world.profile(customer)).language, 'en');
    await user.setAirplaneMode(false);
    await eventually(async () => assert.equal((await world.profile(customer)).language, 'ms'));

    await user.tap('Log keluar');
    await user.seeEnabled('Daftar akaun');
    await user.restart();
    await user.tap('Daftar akaun');
    await user.type('Nama penuh', 'Devi a/p Contoh');
    await user.type('Nombor telefon bimbit', '0123456789');
    await user.type('E-mel', 'devi@example.com');
    await user.type('Kata laluan', 'laut china selatan');
    await user.tap('Daftar akaun');
    await user.seeEnabled('Profil');
    assert.equal((await world.calls('/auth/signup'))[0].body.language, 'ms');
  },

  async 'the privacy notice is in English and Malay'({ user }) {
    await user.tap('Create account');
    await user.tap('Privacy notice');
    await user.see('Personal Data Protection Act 2010');
    await user.tap('Bahasa Melayu');
    await user.see('Akta Perlindungan Data Peribadi 2010');
  },
};
