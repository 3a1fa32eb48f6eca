import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { daysFromToday } from '../domain/dates.js';
import { atDesk, NOTE, openSailing } from './support/desk.js';
import { browserTest } from './support/inChromium.js';
import { asCustomer, card, chooseClass, fillVehicle, KLANG_TO_KUCHING } from './support/steps.js';

/** The time between the two taps, taken in turn. */
const GAPS_MS = [100, 200, 300];

/**
 * Each journey's rows are `[control, what one tap on it shows, then?]`. `then` gets the user ready
 * for the next row.
 */
const JOURNEYS = {
  'booking a car': {
    start: asCustomer,
    rows: () => [
      ['New shipment', 'Preferred drop-off date', (user) => user.tap(KLANG_TO_KUCHING)],
      ['Continue', 'Registration plate'],
      [/^Size class/, 'Choose a size class'],
      [/^Sedan, RM/, 'Registration plate', fillVehicle],
      ['Review booking', 'Check your booking'],
      [/^Discard/, 'Discard this'],
      [/^Keep/, 'Check your booking'],
      ['Back', 'Registration plate'],
      ['Back', 'Preferred drop-off date', (user) => user.tap('Back')],
      ['Profile', 'Sign out'],
      ['Sign out', 'Sign out?', (user) => user.tap('Close')],
      ['Home', 'New shipment'],
      ['New shipment', 'start again', (user) => user.tap('Close')],
      ['Continue booking', 'Check your booking'],
      ['Confirm booking', 'Timeline'],
    ],
  },
  'managing a booking and an account': {
    start: (scene) => asCustomer(scene, {}),
    rows: ({ booking }) => [
      [card(booking), 'Timeline'],
      [/^Who collects/, "Representative's full name", (user) => user.tap('Back')],
      ['Change booking', 'Save changes', (user) => chooseClass(user, 'Big Car')],
      ['Save changes', 'New fare', (user) => user.tap('Close')],
      ['Back', 'Yes, leave'],
      ['Yes, leave', 'Timeline'],
      ['Cancel booking', 'Reason (optional)'],
      ['Yes, cancel it', 'Booking cancelled', (user) => user.tap('Back')],
      ['Profile', 'Sign out'],
      ['Change password', 'Save password', (user) => user.tap('Back')],
      [/^Request data deletion/, 'Submit request'],
      ['Submit request', 'Yes, request deletion'],
    ],
  },
  'following a booking': {
    async start(scene) {
      await scene.world.setOperator();
      return asCustomer(scene, {});
    },
    rows: ({ booking }) => [
      [card(booking), 'Timeline'],
      ['Show QR code', 'Show this at the desk'],
      ['Close', 'Timeline'],
      [/^Where to drop off/, 'What to bring to drop-off'],
      ['Close', 'Timeline'],
      ['Ship another vehicle', 'Preferred drop-off date'],
    ],
  },
  visiting: {
    start: async () => ({}),
    rows: () => [
      ['Check a fare', 'Where is it going?'],
      [KLANG_TO_KUCHING, 'Vehicle type', (user) => user.restart()],
      ['Create account', 'Full name', (user) => user.tap('Back')],
      ['Sign in', 'Welcome back'],
      ['Forgot password?', 'Send code'],
    ],
  },
  'working at the port desk': {
    async start(scene) {
      const { world } = scene;
      await world.askDeletion(await world.customer());
      return atDesk(scene, { make: 'Perodua', model: 'Alza' });
    },
    rows: ({ booking }) => [
      [/^Status/, 'Received at Port', (user) => user.tap('Close')],
      [card(booking), 'Timeline'],
      ['Correct to Big Car', 'New fare'],
      ['Go back', 'Timeline', (user) => user.type(NOTE, 'Keys received.')],
      ['Save update', 'Yes, save'],
      ['Yes, save', 'Staff queue'],
      [card(booking), 'Timeline'],
      [/^Withdraw note/, 'Withdraw this note'],
      ['Yes, withdraw', 'Note withdrawn', (user) => user.tap('Back')],
      ['Deletions', 'Complete deletion'],
      [/^Complete deletion/, 'Yes, delete'],
    ],
  },
  'working on a sailing': {
    async start(scene) {
      const { world } = scene;
      const spare = await world.addSailing({ vessel: 'MV Lain', departs_on: daysFromToday(9) });
      const sailing = await world.addSailing({ departs_on: daysFromToday(0) });
      await world.fillYard(2);
      await atDesk(scene);
      return { sailing, spare };
    },
    rows: ({ sailing, spare }) => [
      ['Sailings', sailing.vessel],
      ['Add sailing', 'Vessel', (user) => user.tap('Back')],
      [new RegExp(`^${spare.vessel}, `), 'Change sailing'],
      ['Change sailing', 'Save sailing', (user) => user.type('Vessel', 'MV Ganti')],
      ['Back', 'Yes, leave'],
      ['Keep editing', 'Save sailing'],
      ['Save sailing', 'MV Ganti saved'],
      ['Remove', 'Remove this sailing'],
      ['Yes, remove it', 'MV Ganti removed', (user) => openSailing(user, sailing)],
      [/^Depart with/, 'Yes, depart'],
      ['Yes, depart', 'Add sailing', (user) => openSailing(user, sailing)],
      [/^Arrive with/, 'Yes, arrive'],
    ],
  },
};

/** Runs in the page: all that a tap could change. */
const readState = () => ({
  address: location.href,
  sheets: document.querySelectorAll('[aria-modal="true"]').length,
  typingIn: document.activeElement.matches('input, textarea') && document.activeElement.ariaLabel,
  chosen: [...document.querySelectorAll('[aria-checked="true"]:not([inert] *)')].map(
    ({ ariaLabel }) => ariaLabel,
  ),
  errors: document.querySelectorAll('[aria-invalid="true"]').length,
});

/**
 * Two taps of the pointer at one spot. Each carries its own time, as a finger's does, so they are
 * `gap` apart however long this machine takes. `between` runs after the first.
 */
async function doubleTap(user, name, gap, between) {
  const page = user.page();
  const label = await user.seeEnabled(name);
  const control = page
    .getByLabel(label, { exact: true })
    .and(page.locator(':visible:not([inert] *)'))
    .last();
  await sleep(500);
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const devtools = await page.context().newCDPSession(page);
  async function tapAt(time) {
    const at = { x: x + width / 2, y: y + height / 2, timestamp: time / 1000 };
    for (const type of ['mousePressed', 'mouseReleased'])
      await devtools.send('Input.dispatchMouseEvent', {
        type,
        button: 'left',
        clickCount: 1,
        ...at,
      });
  }
  const start = Date.now();
  await tapAt(start);
  await Promise.all([between(), sleep(gap)]);
  await tapAt(start + gap);
}

for (const [journey, { start, rows }] of Object.entries(JOURNEYS)) {
  browserTest(`a double tap is one tap, when ${journey}`, async (scene) => {
    const { user, world } = scene;
    const state = async () => ({
      ...(await user.page().evaluate(readState)),
      writes: (await world.calls('^(POST|PATCH|DELETE) ')).length,
    });
    for (const [index, [control, shown, then]] of rows(await start(scene)).entries()) {
      let afterOne;
      await doubleTap(user, control, GAPS_MS[index % GAPS_MS.length], async () => {
        await user.see(shown);
        await sleep(250); // Until a sheet has risen, and the address has followed.
        afterOne = await state();
      });
      await sleep(150);
      await user.see(shown);
      assert.deepEqual(await state(), afterOne, `the second tap on ${control} did something`);
      await then?.(user);
    }
  });
}

browserTest('a toast lies over no control, however its screen is scrolled', async (scene) => {
  const { user } = scene;
  await asCustomer(scene);
  await user.tap('Profile');
  await user.type('Full name', 'Devi Contoh');
  await user.tap(/^Save/);
  const toast = user.page().getByTestId('toast');
  const controlsBeneath = await toast.evaluate((element) => {
    // Down the length of the screen, so that every control comes as near to it as it can.
    const area = element.previousElementSibling;
    const { x, y, width, height } = element.getBoundingClientRect();
    return Array.from({ length: Math.ceil(area.scrollHeight / 20) }).flatMap((_, step) => {
      area.scrollTop = step * 20;
      const stack = document.elementsFromPoint(x + width / 2, y + height / 2);
      return stack.map(({ ariaLabel }) => ariaLabel).filter(Boolean);
    });
  });
  assert.deepEqual(controlsBeneath, []);
});
