import assert from 'node:assert/strict';
import { LAYOUTS } from './support/browser.js';
import { browserTest } from './support/inChromium.js';
import { asCustomer, card, seeStatus, toReview, toVehicleStep } from './support/steps.js';
import { eventually } from './support/user.js';

browserTest('a list is where it was left after a visit to one of its bookings', async (scene) => {
  const { user } = scene;
  const plates = Array.from({ length: 25 }, (_, index) => ({ plate: `QAA${index}` }));
  const { bookings } = await asCustomer(scene, ...plates);
  const oldest = user.page().getByRole('button', { name: card(bookings[0]) });
  await eventually(async () => {
    await user.scrollToEnd();
    await user.see(bookings[0].booking_code, 200);
  });
  await oldest.click({ trial: true });
  const before = await oldest.boundingBox();
  await oldest.click();
  await user.see('Timeline');
  await user.page().waitForTimeout(500); // Time for the hidden list to be measured again.
  await user.tap('Back');
  await eventually(async () => assert.deepEqual(await oldest.boundingBox(), before));
});

browserTest(
  "the browser's Back closes one screen at a time, and keeps the draft",
  async (scene) => {
    const { user } = scene;
    await asCustomer(scene);
    await toReview(user);
    const page = user.page();
    await page.goBack();
    await user.seeValue('Model', 'City');
    await user.tap('Back');
    await eventually(async () => assert.equal(await page.evaluate(() => history.state.depth), 1));
    await page.goBack();
    await user.tap('Continue booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    await page.goBack();
    await user.seeEnabled('New shipment');
  },
);

async function assertInView(page, role, count) {
  await eventually(async () => {
    const boxes = await Promise.all(
      (await page.getByRole('dialog').getByRole(role).all()).map((one) => one.boundingBox()),
    );
    assert.equal(boxes.length, count);
    for (const { y, height } of boxes)
      assert.ok(y >= 0 && y + height <= page.viewportSize().height);
  });
}

browserTest(
  "on a small screen, a sheet's options, field and buttons stay visible",
  async (scene) => {
    const { user } = scene;
    const { booking } = await asCustomer(scene, {});
    const page = user.page();
    await user.tap(card(booking));
    await user.tap('Cancel booking');
    await user.type('Reason (optional)', 'Plans changed');
    await assertInView(page, 'textbox', 1);
    await assertInView(page, 'button', 3);
    // What is left of this screen above a keyboard.
    await page.setViewportSize({ width: 320, height: 380 });
    await assertInView(page, 'textbox', 1);
    await assertInView(page, 'button', 3);
    await page.setViewportSize(LAYOUTS['small-phone'].viewport);
    await user.tap('Keep booking');
    await user.tap('Back');

    await toVehicleStep(user);
    await user.type('Make', 'Pro');
    await user.tap(/^Size class/);
    await assertInView(page, 'radio', 3);
  },
  LAYOUTS['small-phone'],
);
