// Photographs every screen and sheet into screenshots/, and renews the README's three pictures.
import fs from 'node:fs';
import { browserUser } from '../e2e/support/browser.js';
import { launchChromium } from '../e2e/support/chromium.js';
import { lookAround, VIEWS } from '../e2e/support/views.js';
import { startWorld } from '../e2e/support/world.js';
import { inRoot } from './expo.js';

const IN_README = {
  fare: 'phone/size-sheet',
  timeline: 'phone/detail-delayed',
  desk: 'phone/queue',
};

const browser = await launchChromium();

async function photograph([folder, { language, layout, parts }]) {
  for (const walk of Object.values(parts)) {
    const world = await startWorld();
    const user = browserUser(browser, world.url, { ...layout, deviceScaleFactor: 2 });
    await user.open();
    await lookAround(walk, language, { user, world }, async (name) => {
      await user.page().getByTestId('toast').waitFor({ state: 'hidden' });
      await user.page().screenshot({ path: inRoot(`screenshots/${folder}/${name}.png`) });
    });
    await user.finish();
    await world.close();
  }
}

await Promise.all(Object.entries(VIEWS).map(photograph));
await browser.close();

fs.mkdirSync(inRoot('docs/images'), { recursive: true });
for (const [name, stop] of Object.entries(IN_README)) {
  fs.copyFileSync(inRoot(`screenshots/${stop}.png`), inRoot(`docs/images/${name}.png`));
}
