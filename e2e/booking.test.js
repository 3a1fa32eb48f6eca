import assert from 'node:assert/strict';
import { formatPrice } from '../domain/money.js';
import { english } from '../domain/test/english.js';
import { browserTest } from './support/inChromium.js';
import {
  asCustomer,
  fillVehicle,
  KLANG_TO_KUCHING,
  seeStatus,
  toVehicleStep,
} from './support/steps.js';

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
