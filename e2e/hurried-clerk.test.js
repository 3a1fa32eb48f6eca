// A clerk at Port Klang who scans and presses Enter, and never reads the screen.
import assert from 'node:assert/strict';
import { describe } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { ROUTE_IDS } from '../domain/routes.js';
import { STAGES } from '../domain/status.js';
import { LAYOUTS } from './support/browser.js';
import { NOTE, scan, seeFocus } from './support/desk.js';
import { browserTest } from './support/inChromium.js';
import { signIn } from './support/steps.js';
import { eventually } from './support/user.js';

/** On each of two screens. Every scan is followed by presses of Enter. */
const SCANS = 150;
const DAMAGE = 'Scratch on the left door.';
const UNKNOWN = ['RR00000000', 'RRR1234567', 'RRABCDEFGH'];
/** How far the vehicles of each route have come: three for each of these stages. */
const STOCK = [0, 0, 1, 2, 3, 3, 4];

const oneIn = (count) => fc.noBias(fc.nat(count - 1)).map((number) => number === 0);
const turn = fc.record({
  vehicle: fc.nat(9999),
  repeat: oneIn(6),
  unknown: oneIn(12),
  prefix: fc.constantFrom('', '', ']Q1', ']C0', '~'),
  suffix: fc.constantFrom('\n', '\n', '\t', '\r\n', ''),
  capsLock: oneIn(5),
  inNote: oneIn(8),
  waitsForFocus: fc.boolean(),
  pauses: fc.array(fc.constantFrom(0, 0, 30, 200), { minLength: 1, maxLength: 3 }),
  colleague: oneIn(7),
});

/** What a vehicle at this status may become at Port Klang. Stated afresh, not read from the rule. */
function klangMayMake({ route_id }, status) {
  if (status === 'confirmed' && route_id.startsWith('KLG')) return 'received_at_port';
  return status === 'arrived' && route_id.endsWith('KLG') ? 'collected' : undefined;
}

async function stockUp(world) {
  const cars = [];
  for (const route_id of [...ROUTE_IDS, ...ROUTE_IDS, ...ROUTE_IDS]) {
    const customer = await world.customer();
    for (const stage of STOCK) {
      const booking = await world.book(customer, { route_id, plate: `WAA${100 + cars.length}` });
      const others = STAGES.slice(1, stage + 1);
      await world.move(booking, others);
      cars.push({ ...booking, others, work: klangMayMake(booking, STAGES[stage]) });
    }
  }
  return cars;
}

/** Runs in the page: notes each booking ID that is opened, or said to be unknown. */
function watchAnswers() {
  window.answered = new Set();
  new MutationObserver(() => {
    for (const part of document.querySelectorAll('[data-testid="booking-code"], h2')) {
      const [code] = /RR\w{8}/.exec(part.textContent.replace(/\s/g, '')) ?? [];
      if (code && !part.closest('[inert]')) window.answered.add(code);
    }
  }).observe(document.body, { childList: true, subtree: true });
}

async function colleagueMoves(world, car) {
  car.work = undefined;
  const next = STAGES[STAGES.indexOf((await world.read(car)).status) + 1];
  // The clerk's own save may get there first.
  if (next)
    await world.move(car, [next]).then(
      () => car.others.push(next),
      () => {},
    );
}

async function takeTurn({ user, world }, car, code, step) {
  const page = user.page();
  const isSure = step.waitsForFocus && !step.colleague && !step.inNote && car?.work;
  const seeAnswer = () =>
    eventually(async () =>
      assert.ok(await page.evaluate((one) => window.answered.has(one), code), `${code} was lost`),
    );

  await page.evaluate(() => window.answered.clear());
  await scan(user, step.capsLock ? code.toLowerCase() : code, step);
  if (isSure) {
    if (!step.suffix) await page.keyboard.press('Enter');
    await seeAnswer();
    await seeFocus(user, /^(Save update|Yes, save)$/);
    if (await page.getByRole('dialog').isHidden()) await page.keyboard.press('Enter');
    await seeFocus(user, /^Yes, save$/);
    await page.keyboard.press('Enter');
    car.mustBecome = car.work;
  } else {
    if (car && step.colleague) await colleagueMoves(world, car);
    for (const pause of step.pauses) await sleep(pause).then(() => page.keyboard.press('Enter'));
    await seeAnswer();
  }
  if (car) car.work = undefined;
  if (!step.inNote) return;
  // The next scan finds the focus in the note, if this booking is still open and has one.
  await page.evaluate(
    ([label, words]) => {
      const note = document.querySelector(`textarea[aria-label="${label}"]`);
      if (!note || note.value || document.querySelector('[aria-modal]')) return;
      note.focus();
      document.execCommand('insertText', false, words);
      window.notesTyped = (window.notesTyped ?? 0) + 1;
    },
    [NOTE, DAMAGE],
  );
}

async function checkVehicle(world, car) {
  const saves = world.calls(`^POST /bookings/${car.id}/events`);
  const saved = saves.filter(({ status }) => status < 300).map(({ body }) => body.status);
  for (const { body } of saves) {
    const from = STAGES[STAGES.indexOf(body.status) - 1];
    assert.equal(body.status, klangMayMake(car, from), `${car.plate} on ${car.route_id}`);
    assert.ok(!body.note || body.note === DAMAGE, `${car.plate} got the note ${body.note}`);
  }
  if (car.mustBecome) assert.ok(saved.includes(car.mustBecome), `${car.plate} was not saved`);
  const { events } = await world.read(car);
  const statuses = events.slice(1).map(({ status }) => status);
  assert.deepEqual(statuses.sort(), [...car.others, ...saved].sort());
  return saves.map(({ body }) => body.status);
}

async function playClerk(scene, seed) {
  const { user, world } = scene;
  const cars = await stockUp(world);
  await signIn(user, await world.staff());
  await user.tap('Port Klang');
  await user.page().evaluate(watchAnswers);
  const writes = () => world.calls('^(POST|PATCH|DELETE) /(bookings|sailings|deletion)');

  let car;
  for (const [index, step] of fc.sample(fc.noBias(turn), { seed, numRuns: SCANS }).entries()) {
    world.mend();
    if (index % 30 >= 20) world.spoil({ call: '/bookings', delay: 400 });
    if (!step.repeat || !car) car = cars[step.vehicle % cars.length];
    const unknown = step.unknown && UNKNOWN[step.vehicle % UNKNOWN.length];
    await takeTurn(scene, unknown ? undefined : car, unknown || car.booking_code, step);
  }

  const saves = await eventually(async () =>
    (await Promise.all(cars.map((one) => checkVehicle(world, one)))).flat(),
  );
  assert.equal(writes().length, saves.length, 'nothing but a status was written');
  assert.deepEqual([...new Set(saves)].sort(), ['collected', 'received_at_port']);
  assert.ok(cars.filter(({ mustBecome }) => mustBecome).length >= 5, 'some took three keys');
  assert.ok((await user.page().evaluate(() => window.notesTyped)) >= 3, 'some scans met a note');
}

describe('a clerk who never reads moves only this port’s vehicles', { concurrency: 2 }, () => {
  browserTest('at a desk', (scene) => playClerk(scene, 1), LAYOUTS.desk);
  browserTest('on a narrow screen', (scene) => playClerk(scene, 2), LAYOUTS.phone);
});
