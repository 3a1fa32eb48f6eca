// What the browser does around the app: printing, and a window that is zoomed far in.
import assert from 'node:assert/strict';
import { browserTest } from './support/inChromium.js';
import { asCustomer, card } from './support/steps.js';

browserTest(
  'the page prints a document in its own place, even long after asking',
  async (scene) => {
    const { user } = scene;
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    const page = user.page();
    // The dialog never closes without a screen, and no PDF can be made meanwhile.
    await page.evaluate(() => (window.print = () => {}));
    await user.tap(/^Print/);
    await page.locator('#paper').waitFor({ state: 'attached' });
    const shown = () => Promise.all(['#root', '#paper'].map((id) => page.isVisible(id)));
    assert.deepEqual(await shown(), [true, false]);

    await page.evaluate(() => dispatchEvent(new Event('afterprint')));
    await page.emulateMedia({ media: 'print' });
    assert.deepEqual(await shown(), [false, true]);
    assert.match(await page.title(), new RegExp(booking.booking_code));
    const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
    assert.equal(pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12]/g).length, 1);

    await page.emulateMedia({ media: 'screen' });
    await user.tap('Back');
    assert.equal(await page.locator('#paper').count(), 0);
    assert.equal(await page.title(), 'Seberang');
  },
);

browserTest('at 400% zoom the bars scroll away, and the content has the window', async (scene) => {
  const { user } = scene;
  await asCustomer(scene);
  await user.tap('New shipment');
  const page = user.page();
  const routes = page.getByRole('radiogroup', { name: 'Route' });
  await routes.waitFor();
  await page.setViewportSize({ width: 320, height: 200 });
  const room = await routes.evaluate((group) => {
    let area = group;
    while (getComputedStyle(area).overflowY !== 'auto') area = area.parentElement;
    area.scrollIntoView();
    const { top, bottom } = area.getBoundingClientRect();
    return Math.min(bottom, innerHeight) - Math.max(top, 0);
  });
  assert.ok(room > 180, `${room} px to read in`);
  await user.tap(/^Port Klang → Port Kuching/);
  await user.tap('Continue');
  await user.seeEnabled('Review booking');
});
