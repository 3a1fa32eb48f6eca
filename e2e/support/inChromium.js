import { after, test } from 'node:test';
import { browserUser } from './browser.js';
import { launchChromium } from './chromium.js';
import { startWorld } from './world.js';

const browser = await launchChromium();
after(() => browser.close());

/** A test with a fresh server and a fresh browser profile, starting at Welcome. */
export function browserTest(name, scenario, contextOptions) {
  test(name, async (t) => {
    const world = await startWorld();
    const user = browserUser(browser, world.url, contextOptions);
    t.after(() => user.finish().finally(world.close));
    await user.open();
    await scenario({ user, world });
  });
}
