import assert from 'node:assert/strict';
import { LAYOUTS } from './support/browser.js';
import { SEARCH } from './support/desk.js';
import { browserTest } from './support/inChromium.js';
import { asCustomer, card, chooseClass, seeStatus, toVehicleStep } from './support/steps.js';
import { eventually, matches } from './support/user.js';

/** `use(name, key)` tabs to the control or field of that name, and presses the key on it. */
function atKeyboard(user) {
  const page = user.page();
  const focused = () =>
    page.evaluate(() => ({
      name: document.activeElement.ariaLabel ?? document.activeElement.textContent,
      hidden: Boolean(document.activeElement.closest('[aria-hidden="true"]')),
    }));

  async function use(name, key) {
    if (key) await user.seeEnabled(name);
    for (let presses = 0; !matches(name, (await focused()).name); presses += 1) {
      assert.ok(presses < 30, `${name} cannot be reached by Tab`);
      await page.keyboard.press('Tab');
      assert.equal((await focused()).hidden, false, 'the focus went to something hidden');
    }
    if (key) await page.keyboard.press(key);
  }
  const seeFocus = (name) => eventually(async () => assert.match((await focused()).name, name));
  return { page, seeFocus, use };
}

/** Runs in the page: whether nothing hides the start of `line`. */
function isUncovered(line) {
  const { x, y, height } = line.getBoundingClientRect();
  return [1, height - 1].every((down) => document.elementFromPoint(x + 1, y + down) === line);
}

browserTest('a car is booked by keyboard alone', async (scene) => {
  const { user } = scene;
  await asCustomer(scene);
  const { page, seeFocus, use } = atKeyboard(user);
  await use('New shipment', 'Enter');
  await use(/^Port Klang → Port Kuching/, 'Space');
  await use('Continue', 'Enter');
  await use(/^Size class/, 'Enter');
  await seeFocus(/^Close$/);
  await page.keyboard.press('Escape');
  await seeFocus(/^Size class/);
  await page.keyboard.press('Space');
  await use(/^Sedan, RM/, 'Space');
  await use('Registration plate');
  await page.keyboard.type('abc 1234\nvios');
  await use(/^Toyota Vios/, 'Enter');
  await use('Blue', 'Space');
  await use('Review booking', 'Enter');
  await use('Confirm booking', 'Enter');
  await seeStatus(user, 'Confirmed');
  await seeFocus(/^Booking for ABC1234$/);

  await use(/^Who collects/, 'Enter');
  await use("Representative's full name");
  await page.keyboard.type('Ali bin Contoh\n019 876 5432\n');
  await seeFocus(/^Who collects, You or Ali bin Contoh$/);
});

browserTest(
  'on a small phone, a refused field is brought into view with its label and its error',
  async (scene) => {
    const { user } = scene;
    await asCustomer(scene);
    await toVehicleStep(user);
    await chooseClass(user, 'Sedan');
    await user.type('Make', 'Honda');
    await user
      .page()
      .getByLabel('Registration plate')
      .evaluate((input) => input.scrollIntoView());
    await user.tap('Review booking');
    for (const words of ['Registration plate', 'Enter the registration plate']) {
      const line = user.page().getByText(words, { exact: true });
      await eventually(async () => assert.ok(await line.evaluate(isUncovered), words));
    }
  },
  LAYOUTS['small-phone'],
);

browserTest('a clerk finds and updates a booking by keyboard alone', async ({ user, world }) => {
  const booking = await world.book(await world.customer());
  const { email, password } = await world.staff();
  const { page, use } = atKeyboard(user);
  await use('Sign in', 'Enter');
  await user.see('Welcome back');
  await use('E-mail');
  await page.keyboard.type(`${email}\n${password}\n`);
  await user.see('Staff queue');
  await use(SEARCH);
  await page.keyboard.type('wxy 1234');
  await eventually(async () => assert.equal((await world.calls('search=wxy'))[0].status, 200));
  await use(card(booking), 'Enter');
  await use('Received at Port', 'Space');
  await use('Save update', 'Enter');
  await use('Yes, save', 'Enter');
  await user.seeEnabled(card(booking, 'Received at Port'));
});
