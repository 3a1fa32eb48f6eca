// What only a browser can show of the desk: how much fits, what has the focus, and what it costs.
import assert from 'node:assert/strict';
import { atDesk, NOTE, scan, SEARCH, seeFocus, seeOpen, seeRows } from './support/desk.js';
import { browserTest } from './support/inChromium.js';
import { card } from './support/steps.js';
import { eventually } from './support/user.js';

const DESK = { viewport: { width: 1440, height: 900 } };

/** How many of the elements can be seen whole, with nothing over their top or bottom edge. */
const countInView = (locator) =>
  locator.evaluateAll(
    (elements) =>
      elements.filter((element) => {
        const { x, width, top, bottom } = element.getBoundingClientRect();
        const at = (y) => document.elementFromPoint(x + width / 2, y);
        return element.contains(at(top + 1)) && element.contains(at(bottom - 1));
      }).length,
  );

browserTest('a phone shows 6 rows, and a desk 15 beside the open booking', async (scene) => {
  const { user, world } = scene;
  const page = user.page();
  await world.fillYard(20);
  const { booking } = await atDesk(scene, {});
  const seeAtLeast = (least, locator) =>
    eventually(async () => assert.ok((await countInView(locator)) >= least, `${least} in view`));
  const rows = page.getByTestId('queue-row');
  const essentials = page.getByLabel(/^(Call 013|Received at Port$|Cancelled$|Save update$)/);
  await user.tap('Port Klang');
  await user.seeEnabled('In yard: 20');
  await seeAtLeast(6, rows);
  await user.tap(card(booking));
  await seeAtLeast(4, essentials);
  await page.setViewportSize({ width: 320, height: 568 });
  await seeAtLeast(4, essentials);
  await user.tap('Back');

  await page.setViewportSize(DESK.viewport);
  await seeAtLeast(15, rows);
  await user.tap(card(booking));
  for (const width of [1440, 900]) {
    await page.setViewportSize({ width, height: 900 });
    await seeAtLeast(15, rows);
    await seeAtLeast(4, essentials);
  }
  await page.setViewportSize(DESK.viewport);
  await seeAtLeast(1, page.getByTestId('timeline-entry'));
});

browserTest(
  'another tab and a reload keep the list, the filters and the open booking',
  async (scene) => {
    const { user, world } = scene;
    const [kuching] = await world.fillYard(1);
    await world.fillYard(1, { route_id: 'KLG-BKI' });
    await atDesk(scene, {});
    await user.tap('Port Klang');
    await user.tap('In yard: 2');
    await user.tap('Route: All routes');
    await user.tap('Port Klang → Port Kuching');
    await user.tap(card(kuching));
    await user.see('Timeline');
    await user.tap('Sailings');
    await user.tap('Queue');
    await seeRows(user, kuching);
    await user.page().reload();
    await seeRows(user, kuching);
    await user.seeParts('current-status', [new RegExp(kuching.plate)]);

    await user.page().goto(`${world.url}/app/queue?list=constructor&status=lost&route=%00`);
    await user.seeParts('queue-row', [/./, /./, /./]);
  },
  DESK,
);

for (const [where, layout] of Object.entries({ 'a desk': DESK, 'a narrow screen': {} })) {
  browserTest(
    `at ${where}, scan after scan is received with three presses of Enter`,
    async (scene) => {
      const { user } = scene;
      const page = user.page();
      const { bookings } = await atDesk(scene, { plate: 'WAA1' }, { plate: 'WAA2' });
      await page.getByLabel(SEARCH).focus();
      for (const { booking_code, plate } of bookings) {
        await page.keyboard.type(`${booking_code}\n`);
        for (const button of ['Save update', 'Yes, save']) {
          await seeFocus(user, button);
          await user.seeEnabled(button);
          await page.keyboard.press('Enter');
        }
        await user.see(`${plate} saved as Received at Port`);
        await seeFocus(user, SEARCH);
        await user.seeValue(SEARCH, '');
      }
    },
    layout,
  );
}

browserTest(
  'a scan made while another booking is open never presses that booking’s buttons',
  async (scene) => {
    const { user, world } = scene;
    const page = user.page();
    const { bookings } = await atDesk(scene, { plate: 'WAA1' }, { plate: 'WAA2' });
    for (const { booking_code, plate } of bookings) {
      await page.keyboard.type(`${booking_code}\n`);
      await user.seeParts('current-status', [new RegExp(plate)]);
      await seeFocus(user, 'Save update');
    }
    await page.keyboard.press('Enter');
    await seeFocus(user, 'Yes, save');
    await page.keyboard.type(`${bookings[0].booking_code}\n`);
    await user.seeParts('current-status', [/WAA1/]);
    await seeFocus(user, 'Save update');
    await user.seeNo('Yes, save');
    assert.deepEqual(world.calls('/events'), []);
  },
  DESK,
);

browserTest(
  'an idle desk makes one request a refresh, and still learns that its open booking moved',
  async (scene) => {
    const { user, world } = scene;
    const page = user.page();
    await page.clock.install();
    await page.reload();
    const [booking] = await world.fillYard(1);
    await atDesk(scene);
    await user.tap('Port Klang');
    await user.tap('In yard: 1');
    await user.tap(card(booking));
    await user.see('Timeline');
    await page.waitForLoadState('networkidle');

    const requests = () => world.calls('.').length;
    const before = requests();
    for (let seconds = 0; seconds < 60; seconds += 4) {
      await page.clock.fastForward(4000);
      await page.waitForTimeout(50);
    }
    assert.ok(
      requests() - before >= 3 && requests() - before <= 5,
      `${requests() - before} a minute`,
    );

    await world.move(booking, ['dispatched']);
    await page.clock.fastForward(12_000);
    await user.see('This booking is now Dispatched');
    await user.seeEnabled('In yard: 0');
  },
  DESK,
);

browserTest(
  'Enter never confirms what was chosen by a tap, nor a booking that changed meanwhile',
  async (scene) => {
    const { user, world } = scene;
    const { keyboard } = user.page();
    const [inYard] = await world.fillYard(1);
    const { booking, customer } = await atDesk(scene, {});
    async function pressEnterOften() {
      for (let count = 0; count < 6; count += 1) await keyboard.press('Enter', { delay: 60 });
    }
    await scan(user, inYard.booking_code);
    await user.tap('Dispatched');
    await user.tap('Save update');
    await user.see(/as Dispatched\?.*Already received.*No sailing is named/s);
    await pressEnterOften();

    await scan(user, booking.booking_code);
    await seeOpen(user, booking);
    await user.see('Timeline');
    await seeFocus(user, 'Save update');
    await world.change(booking, { plate: 'NEW9' }, customer);
    await user.refresh();
    await user.see('was changed while you had it open');
    await user.page().getByLabel('Save update').focus();
    await pressEnterOften();
    assert.deepEqual(world.calls('/events'), []);
  },
  DESK,
);

browserTest(
  'Enter records the representative, and Shift+Enter the owner',
  async (scene) => {
    const { user, world } = scene;
    const { keyboard } = user.page();
    const { bookings, customer } = await atDesk(scene, { plate: 'WAA1' }, { plate: 'WAA2' });
    const takers = [];
    for (const [index, key] of ['Enter', 'Shift+Enter'].entries()) {
      const booking = bookings[index];
      await world.move(booking, ['received_at_port', 'dispatched', 'arrived']);
      await world.change(
        booking,
        { collector_name: 'Siti Contoh', collector_phone: '0198765432' },
        customer,
      );
      await scan(user, booking.booking_code);
      await user.see(/Siti Contoh.*Timeline/s);
      await seeFocus(user, 'Save update');
      await keyboard.press('Enter');
      await seeFocus(user, 'Yes, Siti Contoh took it');
      await keyboard.press(key);
      await user.see(`${booking.plate} saved as Collected`);
      takers.push((await world.read(booking)).events.at(-1).collected_by);
    }
    assert.deepEqual(takers, ['collector', 'customer']);
  },
  DESK,
);

browserTest(
  'a scan opens its booking from another tab, a filter’s sheet or a form, which keeps its text',
  async (scene) => {
    const { user } = scene;
    const { bookings } = await atDesk(scene, { plate: 'WAA1' }, { plate: 'WAA2' });
    const [first, second] = bookings;
    await user.tap('Deletions');
    await scan(user, first.booking_code);
    await seeOpen(user, first);
    await user.tap('Status: All statuses');
    await scan(user, second.booking_code, { suffix: '\t' });
    await seeOpen(user, second);
    await seeFocus(user, 'Save update');

    await user.page().getByLabel(NOTE).pressSequentially('By arrangement');
    await user.tap('Change booking');
    await user.type('Model', 'Persona');
    await scan(user, first.booking_code, { prefix: 'P01' });
    await seeOpen(user, first);
    await user.tap('Back');
    await user.seeValue('Model', 'Persona');
    await user.tap('Back');
    await user.tap('Yes, leave');
    await user.seeValue(NOTE, 'By arrangement');
  },
  DESK,
);

browserTest(
  'on a touch screen, a save does not bring the keyboard up',
  async (scene) => {
    const { user } = scene;
    const { booking } = await atDesk(scene, {});
    await user.tap(card(booking));
    await user.tap('Save update');
    await user.tap('Yes, save');
    await user.see('saved as');
    await seeFocus(user, card(booking));
  },
  { hasTouch: true, isMobile: true },
);
