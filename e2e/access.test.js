import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import axe from 'axe-core';
import { LAYOUTS } from './support/browser.js';
import { browserTest } from './support/inChromium.js';
import { asCustomer, seeStatus } from './support/steps.js';
import { tour } from './support/tour.js';
import { eventually, matches } from './support/user.js';

const WCAG_21_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SHEET_OPENING_MS = 400;

/** Runs in the page: text that leaves the screen sideways, and targets too small for a thumb. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (one) => one.checkVisibility() && !one.closest('[aria-hidden="true"]'),
    );
  const spilling = shown('[dir="auto"]').filter((one) => {
    const { left, right } = one.getBoundingClientRect();
    return left < 0 || right > innerWidth;
  });
  const small = shown('[role="button"], [role="radio"], [role="tab"], input').filter((one) => {
    const { width, height } = one.getBoundingClientRect();
    return Math.min(width, height) < 43.5;
  });
  return [...spilling, ...small].map((one) => one.ariaLabel ?? one.textContent);
}

for (const [layout, options] of Object.entries(LAYOUTS)) {
  browserTest(
    `every screen and sheet meets WCAG 2.1 AA and fits (${layout})`,
    async ({ user, world }) => {
      const faults = [];
      await tour(user, world, async (name) => {
        const page = user.page();
        if (name.includes('sheet')) await sleep(SHEET_OPENING_MS);
        await page.evaluate(axe.source);
        const { violations, passes } = await page.evaluate(
          (tags) => window.axe.run({ runOnly: tags }),
          WCAG_21_AA,
        );
        assert.ok(passes.length > 0);
        for (const { id, nodes } of violations)
          faults.push(`${name}: ${id}: ${nodes[0].html.slice(0, 200)}`);
        for (const fault of await page.evaluate(layoutFaults))
          faults.push(`${name}: does not fit: ${fault}`);
      });
      assert.deepEqual(faults, []);
    },
    options,
  );
}

browserTest('a car is booked by keyboard alone', async (scene) => {
  const { user } = scene;
  await asCustomer(scene);
  const page = user.page();
  const focused = () =>
    page.evaluate(() => ({
      name: document.activeElement.ariaLabel ?? '',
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

  await use('New shipment', 'Enter');
  await use(/^Port Klang → Port Kuching/, 'Space');
  await use('Continue', 'Enter');
  await use(/^Size class/, 'Enter');
  await user.see('Choose a size class');
  await page.keyboard.press('Escape');
  await eventually(async () => assert.match((await focused()).name, /^Size class/));
  await page.keyboard.press('Space');
  await use(/^Sedan, RM/, 'Space');
  await use('Registration plate');
  await page.keyboard.type('abc 1234\nvios');
  await use(/^Toyota Vios/, 'Enter');
  await use('Blue', 'Space');
  await use('Review booking', 'Enter');
  await use('Confirm booking', 'Enter');
  await seeStatus(user, 'Confirmed');
});
