import assert from 'node:assert/strict';
import { browserTest } from './support/inChromium.js';
import { withNotifications } from './support/news.js';
import { asCustomer, card, seeStatus, signOut, toReview, toVehicleStep } from './support/steps.js';
import { eventually } from './support/user.js';

const seeInTab = (tab, words) => tab.getByText(words).first().waitFor();

browserTest('tabs share the draft, the language, what was loaded and a sign-out', async (scene) => {
  const { user, world } = scene;
  const { booking, customer } = await asCustomer(scene, {});
  const first = user.page();
  await user.open();
  await user.tap(card(booking));
  await eventually(async () => assert.match(await user.storage(), /actor_id/));
  await user.tap('Back');
  await toVehicleStep(user);
  await seeInTab(first, 'Continue booking');
  await user.tap('Back');
  await user.tap('Back');

  await user.setAirplaneMode(true);
  await first.getByRole('button', { name: card(booking) }).click();
  await first.getByTestId('timeline-entry').waitFor();

  await user.tap('Profile');
  await user.tap('Bahasa Melayu');
  await seeInTab(first, 'Garis masa');
  await user.tap('English');
  await signOut(user);
  await user.tap('Yes, sign out');
  await seeInTab(first, 'Create account');
  await user.setAirplaneMode(false);
  await eventually(async () => assert.equal((await world.calls('/logout'))[0].status, 204));
  await user.open();
  await user.seeEnabled('Create account');
  assert.ok(!(await user.storage()).includes(customer.profile.id));
});

browserTest(
  'a draft booked or discarded in one tab closes its steps in the other',
  async (scene) => {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    const first = user.page();
    await user.open();
    await user.tap('Continue booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    await first.getByRole('button', { name: 'Confirm booking' }).waitFor({ state: 'hidden' });
    assert.equal((await world.bookings()).length, 1);

    await user.tap('Back');
    await toVehicleStep(user);
    await first.goto(world.url);
    await first.getByRole('button', { name: /^Discard/ }).click();
    await first.getByRole('button', { name: /^Yes, discard/ }).focus();
    await first.keyboard.press('Enter');
    await user.seeEnabled('New shipment');
  },
);

browserTest(
  'two tabs that learn of an event at the same moment announce it once',
  async (scene) => {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    const first = user.page();
    await user.open();
    await user.seeEnabled(card(booking));
    const tabs = [first, user.page()];
    // The worst case: neither hears in time of what the other saves.
    for (const tab of tabs) await tab.evaluate(() => void (Storage.prototype.setItem = () => {}));
    await world.move(booking, ['received_at_port']);
    for (const tab of tabs) {
      await tab.getByRole('button', { name: card(booking) }).click();
      await tab.getByTestId('timeline-entry').nth(1).waitFor();
      await tab.evaluate(() => navigator.locks.query());
    }
    const raised = (tab) => tab.evaluate(() => window.notifications);
    assert.equal((await Promise.all(tabs.map(raised))).flat().length, 1);
  },
);
