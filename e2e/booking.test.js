import assert from 'node:assert/strict';
import { formatPrice } from '../domain/money.js';
import { english } from '../domain/test/english.js';
import { LAYOUTS } from './support/browser.js';
import { browserTest } from './support/inChromium.js';
import { addShips } from './support/ship-choice.js';
import {
  asCustomer,
  card,
  fillVehicle,
  KLANG_TO_KUCHING,
  seeStatus,
  toVehicleStep,
} from './support/steps.js';
import { eventually } from './support/user.js';

const CAR_CLASSES = { small_car: 'Small', sedan: 'Sedan', big_car: 'Big Car' };

/** Returns a function that tells how many times the screen has been touched since now. */
async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}

for (const [car, keys, pick, most, booked] of [
  ['a listed car', 'myv', /^Perodua Myvi/, 8, ['Perodua', 'Myvi', 'small_car', '1450.00']],
  [
    'an unlisted car',
    'Contoh\nBukanmodel',
    /^MPV/,
    10,
    ['Contoh', 'Bukanmodel', 'big_car', '2500.00'],
  ],
]) {
  browserTest(`${car} is booked from Home in at most ${most} taps, plus typing`, async (scene) => {
    const { user, world } = scene;
    await asCustomer(scene);
    const page = user.page();
    const taps = await countTaps(page);

    await toVehicleStep(user);
    await page.getByRole('textbox', { name: 'Registration plate' }).click();
    await page.keyboard.type(`vab 1234\n${keys}`);
    await user.tap(pick);
    await user.tap('Red');
    await user.tap('Review booking');
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');

    assert.ok((await taps()) <= most);
    const [{ plate, make, model, size_class, quoted_price_myr }] = await world.bookings();
    assert.deepEqual([plate, make, model, size_class, quoted_price_myr], ['VAB1234', ...booked]);
  });
}

browserTest(
  "a visitor sees their own car's fare in at most 4 taps, plus typing",
  async ({ user }) => {
    const page = user.page();
    const taps = await countTaps(page);
    await user.tap('Check a fare');
    await user.tap(KLANG_TO_KUCHING);
    await page.getByRole('textbox', { name: 'Model' }).click();
    await page.keyboard.type('x5');
    await user.tap(/^Proton X50/);
    await user.seeParts('running-fare', [/Big Car\nRM 2,500/]);
    assert.equal(await taps(), 4);
  },
);

browserTest('each of the 12 route and car class pairs has one fare everywhere', async (scene) => {
  const { user, world } = scene;
  const fares = (await world.fares()).filter(({ size_class }) => CAR_CLASSES[size_class]);
  assert.equal(new Set(fares.map(({ price_myr }) => price_myr)).size, 12);
  await asCustomer(scene);

  for (const [index, { route_id, size_class, price_myr }] of fares.entries()) {
    const [size, price] = [CAR_CLASSES[size_class], formatPrice(price_myr)];
    const shown = [new RegExp(`\n${price}$`)];
    await toVehicleStep(user, new RegExp(`^${english.route(route_id)}`));
    await user.tap(/^Size class/);
    await user.see(`${size}\n${price}\n`);
    await user.tap('Close');
    await fillVehicle(user, { size, plate: `ABC ${index + 1}` });
    await user.seeParts('running-fare', shown);
    await user.tap('Review booking');
    await user.see('Check your booking');
    await user.seeParts('running-fare', shown);
    await user.tap('Confirm booking');
    await seeStatus(user, 'Confirmed');
    await user.seeParts('ticket-total', shown);
    assert.equal((await world.bookings())[0].quoted_price_myr, price_myr);
    await user.tap('Back');
  }
});

browserTest('a double tap on Review booking does not confirm it', async (scene) => {
  const { user, world } = scene;
  await asCustomer(scene);
  await toVehicleStep(user, KLANG_TO_KUCHING);
  await fillVehicle(user);
  await user.page().getByRole('button', { name: 'Review booking' }).dblclick({ delay: 40 });
  await user.seeEnabled('Confirm booking');
  assert.deepEqual(await world.calls('^POST /bookings'), []);
});

browserTest(
  'a draft that starts with its route opens on its date, on a small phone too',
  async (scene) => {
    const { user, world } = scene;
    await addShips(world, 5, 12);
    const { booking } = await asCustomer(scene, {});
    await user.tap(card(booking));
    await user.tap('Ship another vehicle');
    const page = user.page();
    await eventually(async () => {
      const date = await page.getByLabel('Preferred drop-off date').first().boundingBox();
      const button = await page.getByRole('button', { name: 'Continue' }).boundingBox();
      assert.ok(date.y > 0 && date.y + date.height < button.y, 'the date is above the button');
    });
  },
  LAYOUTS['small-phone'],
);

browserTest(
  'in Malay with large text on a small phone, the steps fit and a typed colour is stored as if picked',
  async (scene) => {
    const { user, world } = scene;
    await asCustomer(scene);
    await user.tap('Profile');
    await user.tap('Bahasa Melayu');
    await user.tap('Utama');
    await user.tap('Penghantaran baharu');
    await user.tap(/^Pelabuhan Klang → Pelabuhan Kuching/);
    await user.tap('Teruskan');
    await user.type('Nombor plat', 'VAB 1');
    await user.type('Jenama', 'perodua');
    await user.tap(/^Perodua Myvi, Kecil/);
    await user.type('Warna', 'biru ');
    await user.seeValue('Warna', 'biru ');
    await user.tap('Semak tempahan');
    await user.seeEnabled('Sahkan tempahan');
    const last = await user.page().getByText('Semak', { exact: true }).last().boundingBox();
    assert.ok(last.x + last.width <= 320 - 8, `the last step ends at ${last.x + last.width}`);
    await user.tap('Sahkan tempahan');
    await seeStatus(user, 'Disahkan');
    assert.equal((await world.bookings())[0].colour, 'Blue');
  },
  { ...LAYOUTS['small-phone'], textSize: '200%' },
);
