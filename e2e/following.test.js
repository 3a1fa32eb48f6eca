// What only a browser can show: where things fall on the screen, and on paper.
import assert from 'node:assert/strict';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { daysFromToday } from '../domain/dates.js';
import { LANGUAGE_NAMES } from '../domain/language.js';
import { LAYOUTS } from './support/browser.js';
import { browserTest } from './support/inChromium.js';
import { asCustomer, card, signIn } from './support/steps.js';
import { LONG_NAME, LONGEST } from './support/tour.js';
import { eventually } from './support/user.js';

const LANGUAGES = Object.values(LANGUAGE_NAMES);
const ANSWER = ['booking-code', 'current-status', 'arrival', 'progress', 'next-step'];
const DATES = { departs_on: daysFromToday(3), arrives_on: daysFromToday(11) };
// What a phone's status bar and home bar take from the 844 points.
const SYSTEM_BARS = 47 + 34;

async function speak(user, language) {
  await user.tap(/^Profil/);
  await user.tap(language);
  await user.tap(/^(Home|Utama)$/);
}

async function assertOpensOnAnswer(user) {
  for (const part of [...ANSWER, 'timeline-entry']) {
    const { y, height } = await user.page().getByTestId(part).first().boundingBox();
    assert.ok(y >= 0 && y + height <= 844 - SYSTEM_BARS, `${part} ends at ${y + height}`);
  }
}

for (const language of LANGUAGES) {
  browserTest(
    `Booking Detail opens on the answer, with no scrolling (${language})`,
    async (scene) => {
      const { user, world } = scene;
      await world.setOperator();
      const route_id = 'KLG-BKI';
      const ship = await world.addSailing({ route_id, vessel: 'MV Contoh Samudera', ...DATES });
      const { booking } = await asCustomer(scene, { route_id });
      await speak(user, language);
      await user.tap(new RegExp(booking.booking_code));
      await user.seeParts('timeline-entry', [/./]);
      await user.seeParts('port-summary', [/MyKad/]);
      await assertOpensOnAnswer(user);
      const code = user.page().getByTestId('booking-code');
      assert.equal(await code.innerText(), booking.booking_code);

      await world.move(booking, ['received_at_port']);
      await world.depart(ship, [booking]);
      await world.changeSailing(ship, { arrives_on: daysFromToday(13), note: 'Held by weather.' });
      await user.page().reload();
      await user.see('Held by weather');
      await assertOpensOnAnswer(user);
    },
  );
}

browserTest(
  "a clerk's change opens by its address; the browser's Back asks before losing one",
  async (scene) => {
    const { user, world } = scene;
    const booking = await world.book(await world.customer());
    await world.move(booking, ['received_at_port']);
    await signIn(user, await world.staff());
    await user.page().goto(`${world.url}/app/queue/${booking.id}/change`);
    await user.type('Registration plate', 'wxy 1243');
    await user.seeNo(/drop-off date|Note \(optional\)|Representative/);
    await user.tap('Save changes');
    await user.see('By Trial Staff\nPlate: WXY1234 → WXY1243');

    await user.switchTo('customer');
    const { booking: own } = await asCustomer(scene, {});
    await user.tap(card(own));
    await user.tap('Change booking');
    await user.type('Registration plate', 'JAA2');
    await user.browserBack();
    await user.tap('Keep editing');
    await user.seeValue('Registration plate', 'JAA2');
    await user.browserBack();
    await user.tap('Yes, leave');
    await user.see('Quoted price');
  },
);

browserTest('the QR code on the screen is the booking ID', async (scene) => {
  const { user } = scene;
  const { booking } = await asCustomer(scene, {});
  await user.tap(card(booking));
  await user.tap('Show QR code');
  const { data, width, height } = PNG.sync.read(
    await user.page().getByTestId('qr-code').screenshot(),
  );
  assert.equal(jsQR(data, width, height).data, booking.booking_code);
});

browserTest(
  'with large text, From stands over To',
  async (scene) => {
    const { booking } = await asCustomer(scene, { route_id: 'BKI-KLG' });
    await scene.user.tap(card(booking));
    const ticket = scene.user.page().locator('main:not([inert])');
    const leftEdge = (words) =>
      ticket.getByText(words, { exact: true }).evaluate((element) => {
        const range = new Range();
        range.selectNodeContents(element);
        return range.getBoundingClientRect().left;
      });
    await eventually(async () => assert.equal(await leftEdge('To'), await leftEdge('From')));
  },
  LAYOUTS['large-text'],
);

const filled = (length) => 'Wwmm Contoh '.repeat(length).slice(0, length - 1) + '.';
const port = {
  terminal: filled(100),
  address: filled(300),
  hours: filled(300),
  phone: '03-0000 0001',
};
const list = Array(20).fill(filled(200));
const MARKUP = '<img src=x><b id="injected">&amp;</b>';
const OPERATORS = {
  'no details': null,
  'the sample details': undefined,
  'one long list': { dropoff: { en: Array(20).fill(filled(90)) } },
  'the longest details': {
    name: MARKUP + filled(60),
    ports: { KLG: port, BKI: port },
    dropoff: { en: list },
    collection: { en: list },
  },
};

/** Prints the open booking, and lays the printed HTML out in a page of its own. */
async function printout(user, control) {
  const before = (await user.printed()).length;
  await user.tap(control);
  const html = await eventually(async () => (await user.printed())[before].toString());
  const paper = await user.page().context().newPage();
  await paper.setContent(html);
  return paper;
}

browserTest(
  'the confirmation is one A4 page whose QR code is the ID, and markup in it stays text',
  async ({ user, world }) => {
    const customer = await world.customer({ full_name: LONG_NAME });
    const note = `${MARKUP}\n${'W\n'.repeat(80)}`;
    const booking = await world.book(customer, { ...LONGEST, note });
    const collector = { collector_name: LONG_NAME, collector_phone: '011-1234 5678' };
    await world.change(booking, collector, customer);
    await world.addSailing({ route_id: LONGEST.route_id, vessel: filled(60), ...DATES });

    for (const [details, operator] of Object.entries(OPERATORS)) {
      if (operator !== null) await world.setOperator(operator);
      await user.switchTo(details);
      await signIn(user, customer);
      for (const language of LANGUAGES) {
        await speak(user, language);
        await user.tap(new RegExp(booking.booking_code));
        await user.seeParts('port-summary', operator === null ? [] : [/./]);
        const paper = await printout(user, /^(Print|Cetak)/);
        const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
        const pages = pdf.match(/\/MediaBox \[0 0 59[45][.\d]* 84[12]/g);
        assert.equal(pages.length, 1, `${language}, with ${details}`);

        const points = await paper.evaluate(
          () => parseFloat(getComputedStyle(document.body).fontSize) * 0.75,
        );
        if (operator === undefined) assert.ok(points >= 9, `${language}: ${points} points`);

        const { data, width, height } = PNG.sync.read(await paper.locator('svg').screenshot());
        assert.equal(jsQR(data, width, height).data, booking.booking_code);
        assert.ok((await paper.innerText('body')).includes(MARKUP));
        assert.equal(await paper.locator('img, #injected').count(), 0);
        await paper.close();
        // Chromium ignores a second print that follows soon in the same tab.
        await user.restart();
      }
    }
  },
);
