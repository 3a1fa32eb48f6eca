// What only a browser can show of a ship's list: the taps that it takes, its keys, and how much fits.
import assert from 'node:assert/strict';
import { daysFromToday } from '../domain/dates.js';
import { LAYOUTS } from './support/browser.js';
import { NOTE, openSailing, scan, tickRow } from './support/desk.js';
import { browserTest } from './support/inChromium.js';
import { atShip, REASON, RIGHT_SHIP } from './support/sailings.js';
import { signIn } from './support/steps.js';
import { eventually } from './support/user.js';

browserTest(
  'of 120 cars, 118 depart in 6 taps, hear of a delay once, and arrive in 5',
  async ({ user, world }) => {
    const page = user.page();
    const sailing = await world.addSailing();
    const cars = await world.fillYard(120);
    const behind = [cars[1], cars[117]];
    await signIn(user, await world.staff());
    await page.evaluate(() => addEventListener('click', () => (window.taps += 1), true));
    async function tapsOf(steps) {
      await page.evaluate(() => (window.taps = 0));
      await steps();
      return page.evaluate(() => window.taps);
    }

    const departing = await tapsOf(async () => {
      await openSailing(user, sailing);
      await user.tap(tickRow(behind[0]));
      await eventually(async () => {
        await user.scrollToEnd();
        assert.ok(await page.getByRole('checkbox', { name: tickRow(behind[1]) }).isVisible());
      });
      await user.tap(tickRow(behind[1]));
      await user.tap('Depart with 118 vehicles');
      await user.tap('Yes, depart');
      await user.see('Sample Ship departed with 118 vehicles');
    });

    await user.tap(/^Sample Ship, At sea/);
    await user.tap('Change date');
    await user.pickDate(daysFromToday(14), 'Arrival date');
    await user.type(REASON, 'Held by the monsoon');
    await world.spoil({ call: '^PATCH', times: 1, reply: 'lost' });
    await user.see('118 customers will be told');
    await user.doubleTap('Save sailing');
    await user.see('Sample Ship saved');
    await user.tap('Back');
    await user.tap('Queue');

    const arriving = await tapsOf(async () => {
      await openSailing(user, sailing);
      await user.tap('Arrive with 118 vehicles');
      await user.tap(RIGHT_SHIP);
      await user.tap('Yes, arrive');
      await user.see('Sample Ship arrived with 118 vehicles');
    });
    assert.deepEqual([departing, arriving], [6, 5]);

    for (const car of cars) {
      const headers = { authorization: `Bearer ${car.token}` };
      const answer = await fetch(`${world.directUrl}/bookings/${car.id}`, { headers });
      const { status, updates } = (await answer.json()).booking;
      assert.deepEqual(
        [status, updates.flatMap(({ note }) => note ?? [])],
        behind.includes(car) ? ['received_at_port', []] : ['arrived', ['Held by the monsoon']],
      );
    }
  },
);

browserTest(
  'a ship is loaded by scanner with no key between scans, wherever the focus is',
  async (scene) => {
    const { user, world } = scene;
    const page = user.page();
    const sailing = await world.addSailing();
    const cars = await world.fillYard(12);
    await atShip(scene, sailing);
    await user.tap('Untick all');
    const focuses = [
      page.getByRole('textbox', { name: /^Find by/ }),
      page.getByRole('checkbox', { name: tickRow(cars[0]) }),
      page.getByRole('button', { name: /^Depart with/ }),
    ];
    for (const [turn, control] of focuses.entries()) {
      await control.focus();
      const codes = cars.slice(turn * 3, turn * 3 + 3).map(({ booking_code }) => booking_code);
      await page.keyboard.type(`${codes[0]}\n${codes[1]}`, { delay: 5 });
      await page.keyboard.press('Tab');
      await page.keyboard.type(`${codes[2]}\n`, { delay: 5 });
      await user.see(`${turn * 3 + 3} of 12 ticked`);
    }
    await user.seeValue('Find by plate, ID or name', '');
    await user.seeNo('Yes, depart');
    for (const car of cars.slice(0, 9)) await user.seeChosen(tickRow(car));

    await user.tap('Depart with 9 vehicles');
    await user.type(NOTE, 'Left at dusk');
    await scan(user, cars[9].booking_code);
    await user.tap('Depart with 10 vehicles');
    await user.seeValue(NOTE, 'Left at dusk');
  },
);

browserTest(
  'the smallest phone shows several vehicles in Malay, in port and at sea, however long the names',
  async (scene) => {
    const { user, world } = scene;
    const sailing = await world.addSailing();
    const cars = await world.fillYard(8);
    const full_name = 'Pelanggan Contoh Bernama Panjang binti Contoh';
    for (const car of cars) await world.editProfile(car, { full_name, phone: car.customer.phone });
    await atShip(scene, sailing);
    await user.seeEnabled('Depart with 8 vehicles');
    const address = user.page().url();
    user.setDeviceLanguage('ms-MY');
    await user.restart();
    const page = user.page();
    async function seeWholeRows(least, button) {
      await page.goto(address);
      await user.seeEnabled(button);
      for (const car of cars.slice(0, least)) {
        const inView = () =>
          page.getByRole('checkbox', { name: tickRow(car) }).evaluate((row) => {
            const { x, bottom } = row.getBoundingClientRect();
            return row.contains(document.elementFromPoint(x + 20, bottom - 2));
          });
        await eventually(async () =>
          assert.ok(await inView(), `${car.plate} is in view above ${button}`),
        );
      }
    }
    await seeWholeRows(4, 'Berlepas: 8 kenderaan');
    await world.depart(sailing, cars);
    await seeWholeRows(3, 'Tiba: 8 kenderaan');
  },
  LAYOUTS['small-phone'],
);
