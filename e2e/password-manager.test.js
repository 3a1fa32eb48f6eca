import assert from 'node:assert/strict';
import { browserTest } from './support/inChromium.js';
import { asCustomer, signOut } from './support/steps.js';

const username = (user) =>
  user.page().locator('input[autocomplete="username"]:not([inert] *)').inputValue();

browserTest('a password manager is told whose password is changed or reset', async (scene) => {
  const { user } = scene;
  const { customer } = await asCustomer(scene);
  await user.tap('Profile');
  await user.tap('Change password');
  await user.see('Current password');
  assert.equal(await username(user), customer.email);

  await user.tap('Back');
  await signOut(user);
  await user.tap('Sign in');
  await user.tap('Forgot password?');
  await user.see('Send code');
  await user.type('E-mail', customer.email);
  await user.tap('I have a code');
  await user.see('Set a new password');
  assert.equal(await username(user), customer.email);
});
