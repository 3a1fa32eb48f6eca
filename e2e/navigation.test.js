import assert from 'node:assert/strict';
import { LAYOUTS } from './support/browser.js';
import { browserTest } from './support/inChromium.js';
import {
  asCustomer,
  card,
  enterPassword,
  seeStatus,
  signIn,
  signOut,
  toReview,
  toVehicleStep,
} from './support/steps.js';
import { eventually } from './support/user.js';

const seeAddress = (user, address) =>
  eventually(() => assert.equal(user.page().url(), new URL(address, user.page().url()).href));
const visit = (user, address) => user.page().goto(new URL(address, user.page().url()).href);

browserTest('a reload gives the same screen, with a way back', async (scene) => {
  const { user } = scene;
  const { booking } = await asCustomer(scene, {});
  await user.tap(card(booking));
  await seeAddress(user, `/app/bookings/${booking.id}`);
  await user.page().reload();
  await seeStatus(user, 'Confirmed');
  await user.tap('Back');
  await seeAddress(user, '/');

  await toReview(user);
  await user.page().reload();
  await user.see('Check your booking');
  await user.tap('Back');
  await user.seeValue('Model', 'City');
});

browserTest('an address that cannot be opened leads to the nearest screen', async (scene) => {
  const { user } = scene;
  await user.tap('Sign in');
  await user.type('E-mail', 'devi@example.com');
  await user.tap(/^Forgot/);
  await seeAddress(user, '/app/forgot-password');
  await visit(user, '/app/history');
  await seeAddress(user, '/');

  await asCustomer(scene);
  for (const [asked, opened] of [
    ['/app/book/review', '/app/book/route'],
    ['/app/queue?status=confirmed', '/'],
    ['/app/history?name=Devi', '/app/history'],
    ['/app/no/such/screen', '/'],
  ]) {
    await visit(user, asked);
    await seeAddress(user, opened);
  }

  await toReview(user);
  await user.tap('Confirm booking');
  await seeStatus(user, 'Confirmed');
  await user.browserBack(); // To a step of the draft that is now gone.
  await user.seeEnabled('New shipment');
  await seeAddress(user, '/');
});

browserTest("a mail's link leads through Sign in to its booking, once", async ({ user, world }) => {
  const customer = await world.customer();
  const { id } = await world.book(customer);
  await visit(user, `/app/bookings/${id}?from=mail`);
  await enterPassword(user, customer);
  await seeStatus(user, 'Confirmed');
  await seeAddress(user, `/app/bookings/${id}`);

  await user.tap('Back');
  await signOut(user);
  await signIn(user, customer);
  await seeAddress(user, '/');
});

browserTest("the browser's Back closes a sheet, and then its screen", async (scene) => {
  const { user } = scene;
  const { booking } = await asCustomer(scene, {});
  await toVehicleStep(user);
  await user.tap(/^Size class/);
  await user.see('Choose a size class');
  await user.browserBack();
  await user.seeEnabled('Review booking');
  await user.browserBack();
  await user.seeEnabled('Continue');

  // A new tab has no earlier screen in its history.
  const address = new URL(`/app/bookings/${booking.id}`, user.page().url()).href;
  await user.restart();
  await user.page().evaluate((url) => location.replace(url), address);
  await user.page().waitForURL(address);
  await user.tap('Cancel booking');
  await user.seeEnabled('Keep booking');
  await user.browserBack();
  await user.seeEnabled('Cancel booking');
});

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
    await seeAddress(user, '/app/book/route');
    await page.goBack();
    await user.tap('Continue booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    await page.goBack();
    await user.seeEnabled('New shipment');
  },
);

browserTest(
  'Review, rendered ahead, opens with the fare that the step before it showed',
  async (scene) => {
    const { user, world } = scene;
    await asCustomer(scene);
    await toReview(user);
    await user.seeParts('running-fare', [/1,850/]);
    await user.page().waitForTimeout(500); // Until Review's own refresh is over.
    // The new fare arrives when Review has already been rendered with the old one.
    await world.spoil({ call: '^GET /fares', delay: 2000 });
    await world.setFare('KLG-KCH', 'sedan', 1999);
    await user.tap('Back');
    await user.seeParts('running-fare', [/1,999/]);
    await user.tap('Review booking');
    await user.see(/Check your booking.*1,999/s);
  },
);

browserTest('the page states the language in use', async ({ user }) => {
  await user.tap('Bahasa Melayu');
  await user.page().locator('html[lang="ms-MY"]').waitFor();
});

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
