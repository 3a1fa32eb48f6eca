// Dates typed key by key, which only a browser allows.
import assert from 'node:assert/strict';
import { daysFromToday } from '../domain/dates.js';
import { catalogueOf } from '../domain/language.js';
import { browserTest } from './support/inChromium.js';
import { asCustomer, KLANG_TO_KUCHING, signIn } from './support/steps.js';

const english = catalogueOf('en');
const DROPOFF = 'Preferred drop-off date';
/** A day that cannot be a month. */
const DATE = [20, 35].map((days) => daysFromToday(days)).find((date) => date.slice(8) > '12');
const [YEAR, MONTH, DAY] = DATE.split('-');

async function typeInto(user, label, keys) {
  await user.page().getByRole('textbox', { name: label }).click();
  await user.page().keyboard.type(keys);
}

browserTest(
  'a typed drop-off date is shown in words, and half of one stops the step',
  async (scene) => {
    const { user } = scene;
    await asCustomer(scene);
    await user.tap('New shipment');
    await user.tap(KLANG_TO_KUCHING);
    for (const keys of [MONTH + DAY, MONTH + DAY + YEAR, `${DAY}/${MONTH}/${YEAR}`]) {
      await typeInto(user, DROPOFF, keys);
      await user.seeValue(DROPOFF, keys);
      await user.see(english.date(DATE));
      await user.leave(DROPOFF);
      await user.seeValue(DROPOFF, english.date(DATE));
    }

    await typeInto(user, DROPOFF, `${DAY}/`);
    await user.tap('Continue');
    await user.see('That is not a date');
    await user.seeValue(DROPOFF, `${DAY}/`);
    await user.seeNo('Registration plate');

    await user.page().locator('input[type="date"]:visible').fill(DATE);
    await user.seeValue(DROPOFF, english.date(DATE));
    await user.page().keyboard.type('31/2');
    await user.seeValue(DROPOFF, '31/2');
  },
);

browserTest(
  'a sailing is saved with the date typed, and never with an impossible one',
  async (scene) => {
    const { user, world } = scene;
    await signIn(user, await world.staff());
    await user.tap('Sailings');
    await user.tap('Add sailing');
    await user.type('Vessel', 'MV Contoh');
    await typeInto(user, 'Arrival date', `3102${YEAR}`);
    await user.tap('Save sailing');
    await user.see('That is not a date');
    assert.deepEqual(await world.sailings(), []);

    await user.page().getByRole('textbox', { name: 'Arrival date' }).focus();
    await user.page().keyboard.type(MONTH + DAY + YEAR);
    await user.tap('Save sailing');
    await user.see('MV Contoh saved');
    assert.equal((await world.sailings())[0].arrives_on, DATE);
  },
);
