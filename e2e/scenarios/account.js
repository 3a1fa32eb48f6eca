import assert from 'node:assert/strict';
import { asCustomer, enterPassword, fillSignUp, signIn, signOut } from '../support/steps.js';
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

  async 'a taken e-mail and a wrong password are explained inline'({ user, world }) {
    await world.customer({ email: 'devi@example.com' });
    await fillSignUp(user, '0123456789');
    await user.tap('Create account');
    await user.see(/E-mail\n[^\n]*already[^\n]*\nPassword/);
    await user.tap(/^Have an account/);
    await user.type('Password', 'not my password');
    await user.tap('Sign in');
    await user.see(/e-mail or password/i);
    await user.seeValue('Password', 'not my password');
  },

  async 'a forgotten password is replaced with a code from a mail'({ user, world }) {
    const { email } = await world.customer();
    await user.tap('Sign in');
    await user.tap('Forgot password?');
    await user.type('E-mail', email.toUpperCase());
    await user.tap('Send code');
    const code = await eventually(async () => (await world.mails())[0].text.match(/\d{8}/)[0]);

    await user.type(
      '8-digit code',
      code.replace(/^./, (digit) => (Number(digit) + 1) % 10),
    );
    await user.type('New password', 'kata laluan baru');
    await user.tap('Save password');
    await user.see(/8-digit code\n[^\n]*code[^\n]*\nNew password/);
    await user.type('8-digit code', `${code.slice(0, 4)} ${code.slice(4)}`);
    await user.tap('Save password');
    await user.see('Password changed');
    await enterPassword(user, { email, password: 'kata laluan baru' });
    await user.see('No active shipments');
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

  async 'signing out ends the session on the server'(scene) {
    const { user, world } = scene;
    await asCustomer(scene);
    await signOut(user);
    await user.seeEnabled('Create account');
    await eventually(async () => assert.equal((await world.calls('/auth/logout'))[0].status, 204));
  },

  async 'the privacy notice is in English and Malay'({ user }) {
    await user.tap('Create account');
    await user.tap('Privacy notice');
    await user.see('Personal Data Protection Act 2010');
    await user.tap('Bahasa Melayu');
    await user.see('Akta Perlindungan Data Peribadi 2010');
  },

  async 'deletion waits for a shipment, is completed by staff, and signs the customer out'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await asCustomer(scene, {});
    await user.tap('Profile');
    await user.tap('Request data deletion');
    await user.tap('Submit request');
    await user.tap('Yes, request deletion');
    await user.see(/Your request is pending.*You have an active shipment/s);

    await user.switchTo('port desk');
    await signIn(user, await world.staff());
    await user.see(booking.booking_code);
    await user.tap('Deletions');
    await user.seeDisabled('Complete deletion');
    await world.move(booking, ['cancelled']);
    await user.refresh();
    await user.tap('Complete deletion');
    await user.tap('Yes, delete');
    await user.see('No pending requests');
    const personal = new RegExp([customer.full_name, booking.plate].join('|'));
    await eventually(async () => assert.doesNotMatch(await user.storage(), personal));
    await user.tap('Queue');
    await user.see('No bookings found');

    await user.switchTo('own');
    await user.see('Your session has ended');
  },
};
