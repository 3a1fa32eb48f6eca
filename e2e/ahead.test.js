// Screens that are rendered ahead, and data that is loaded ahead.
import assert from 'node:assert/strict';
import { atDesk } from './support/desk.js';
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

/** Presses the button of this `name`, and sees `call` made once before the finger lifts. */
async function seeAskedWhileDown({ user, world }, name, call) {
  const page = user.page();
  await page.getByRole('button', { name }).hover();
  assert.equal(world.calls(call).length, 0);
  await page.mouse.down();
  await eventually(() => assert.equal(world.calls(call).length, 1));
}

browserTest("a booking's timeline is asked for before the finger lifts", async (scene) => {
  const plates = [1, 2, 3, 4, 5].map((number) => ({ plate: `QAA${number}` }));
  const { booking } = await asCustomer(scene, ...plates);
  await seeAskedWhileDown(scene, card(booking), `^GET /bookings/${booking.id}`);
});

browserTest("a port's counts are asked for before the finger lifts", async (scene) => {
  await atDesk(scene, {});
  await seeAskedWhileDown(scene, /^Port Klang$/, '^GET /bookings.*counts=KLG');
});

browserTest("one of a port's lists is asked for before the finger lifts", async (scene) => {
  await atDesk(scene, {});
  await scene.user.tap('Port Klang');
  await seeAskedWhileDown(scene, 'In yard: 0', '^GET /bookings.*port=KLG.*list=in_yard');
});

browserTest('screens out of sight follow a change of language by themselves', async (scene) => {
  const { user } = scene;
  await asCustomer(scene, {});
  await user.tap('Profile');
  await user.tap('Bahasa Melayu');
  await waiting(user, 'Penghantaran aktif').waitFor({ state: 'attached' });
});
