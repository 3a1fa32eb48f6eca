import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import axe from 'axe-core';
import { LAYOUTS } from './support/browser.js';
import { browserTest } from './support/inChromium.js';
import { tour } from './support/tour.js';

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
