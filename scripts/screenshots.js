// Photographs every screen and sheet into screenshots/, and renews the README's three pictures.
import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { browserUser, LAYOUTS } from '../e2e/support/browser.js';
import { launchChromium } from '../e2e/support/chromium.js';
import { tour } from '../e2e/support/tour.js';
import { startWorld } from '../e2e/support/world.js';
import { inRoot } from './expo.js';

const IN_README = ['size-sheet', 'review', 'timeline'];
const SHEET_OPENING_MS = 450;

const browser = await launchChromium();

async function photograph([layout, options]) {
  const world = await startWorld();
  const user = browserUser(browser, world.url, { ...options, deviceScaleFactor: 2 });
  await user.open();
  await tour(user, world, async (name) => {
    await user.seeNo(/Booking confirmed|request received/);
    await sleep(SHEET_OPENING_MS);
    await user.page().screenshot({ path: inRoot(`screenshots/${layout}/${name}.png`) });
  });
  await user.finish();
  await world.close();
}

await Promise.all(Object.entries(LAYOUTS).map(photograph));
await browser.close();

fs.mkdirSync(inRoot('docs/images'), { recursive: true });
for (const name of IN_README) {
  fs.copyFileSync(inRoot(`screenshots/phone/${name}.png`), inRoot(`docs/images/${name}.png`));
}
