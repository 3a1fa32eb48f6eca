// Screens that are rendered ahead, and timelines that are loaded ahead.
import assert from 'node:assert/strict';
import { browserTest } from './support/inChromium.js';
import { asCustomer, card } from './support/steps.js';
import { eventually } from './support/user.js';

const waiting = (user, text) => user.page().locator('main[inert]', { hasText: text });

browserTest('screens rendered ahead take no focus, no Tab and no polling', async (scene) => {
  const { user, world } = scene;
  await asCustomer(scene, {});
  await waiting(user, 'Sign out').waitFor({ state: 'attached' });

  const reached = new Set();
  for (let presses = 0; presses < 12; presses += 1) {
    reached.add(await user.page().evaluate(() => document.activeElement.ariaLabel));
    await user.page().keyboard.press('Tab');
  }
  const names = [...reached].filter(Boolean).map((name) => name.split(' · ')[0]);
  const onHome = ['History', 'Home', 'New shipment', 'Profile', 'Proton Saga', 'Refresh'];
  assert.deepEqual(names.sort(), onHome);

  const polls = () => world.calls('^GET /bookings\\?status=active&limit=100').length;
  const nextPoll = async (before = polls()) =>
    eventually(() => assert.ok(polls() > before), 30_000);
  await nextPoll();
  const others = () => world.calls('^GET').length - polls();
  const before = others();
  await nextPoll();
  assert.equal(others(), before);
});

browserTest(
  'Change booking waits for one booking at a time, and opens as it is now',
  async (scene) => {
    const { user, world } = scene;
    const { bookings } = await asCustomer(scene, { plate: 'QAA1' }, { plate: 'QAA2' });
    for (const booking of bookings) {
      await user.tap(card(booking));
      await waiting(user, `${booking.plate} · ${booking.booking_code}`).waitFor({
        state: 'attached',
      });
      if (booking === bookings[0]) await user.tap('Back');
    }
    assert.equal(await waiting(user, 'Save changes').count(), 1);

    await world.change(bookings[1], { colour: 'Teal' });
    await user.refresh();
    await user.see('Teal');
    await user.tap('Change booking');
    assert.equal(await user.valueOf('Colour'), 'Teal');
  },
);

browserTest("a booking's timeline is asked for before the finger lifts", async (scene) => {
  const { user, world } = scene;
  const plates = [1, 2, 3, 4, 5].map((number) => ({ plate: `QAA${number}` }));
  const { booking } = await asCustomer(scene, ...plates);
  const asked = () => world.calls(`^GET /bookings/${booking.id}`).length;
  await user
    .page()
    .getByRole('button', { name: card(booking) })
    .hover();
  assert.equal(asked(), 0);
  await user.page().mouse.down();
  await eventually(() => assert.equal(asked(), 1));
});
