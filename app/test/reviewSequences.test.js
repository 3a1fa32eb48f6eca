// Random sequences of presses on Review itself, against the real server, while fares change, go and
// return under it, replies are lost, and requests arrive after the app has given up on them.
import { formatPrice } from '@seberang/domain/money';
import fc from 'fast-check';
import { signIn } from '../../e2e/support/steps.js';
import { asRead, eventually } from '../../e2e/support/user.js';
import { phoneTests } from './support/onPhone';

jest.mock('../src/config/timing', () => ({
  ...jest.requireActual('../src/config/timing'),
  PROBE_MS: 20,
  TOAST_MS: 600_000,
}));

const CONFIRM = '^POST /bookings$';
const ASKING = '^GET /booking-requests';
const SERVER_FAULT = { status: 500, body: '{"error":{"code":"internal"}}' };
const ROUTE = 'KLG-KCH';
const MODELS = ['City', 'Civic', 'Accord'];

const fare = fc.constantFrom(1600, 1850, 1990, 2100);
const step = (name, input = fc.constant()) => fc.tuple(fc.constant(name), input);
const steps = fc.array(
  fc.oneof(
    step('confirm'),
    step('confirmAtOldFare', fare),
    step('confirmUnanswered', fc.constantFrom('lost', 'refused', 'refused')),
    step('changeFare', fare),
    step('withdrawAndReturn', fc.tuple(fc.constantFrom('route', 'fare'), fare)),
    step('changeVehicle'),
    step('answerQuestions'),
    step('arriveLate'),
  ),
  { minLength: 5, maxLength: 8 },
);

/** One customer's run of `actions`, with the `check` of what must hold after each. */
function runOf({ user, world }, customer, seen, nextVehicle) {
  const drafts = require('../src/stores/draft');
  const toasts = require('../src/stores/toast');
  const { focusManager } = require('@tanstack/react-query');
  const pressed = [];
  const onTheirWay = [];
  let vehicle;
  let answering = true;

  const text = () => asRead(user.text());
  const button = () => user.controls().findLast(({ label }) => /^Confirm (at|booking)/.test(label));
  const bookings = async () =>
    (await world.bookings()).filter(({ plate }) => pressed.some((one) => one.plate === plate));
  const calls = async () => (await world.calls(CONFIRM)).length;

  async function mend() {
    await world.mend();
    if (!answering) await world.spoil({ call: ASKING, reply: SERVER_FAULT });
  }
  /** As on a return to the app, which reloads the fares and the bookings. */
  function refresh() {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  }
  async function reloadFares() {
    const before = (await world.calls('^GET /fares')).length;
    await eventually(async () => {
      refresh();
      expect((await world.calls('^GET /fares')).length).toBeGreaterThan(before + 1);
    });
  }
  function typeVehicle() {
    vehicle = nextVehicle();
    drafts.editDraft({ route_id: ROUTE, make: 'Honda', colour: 'Red', ...vehicle });
    drafts.editDraft({ size_class: 'sedan' });
  }
  /** Brings Review to the front, with a new draft if the last was booked. */
  async function toReview() {
    if (drafts.savedDraft()) return;
    await user.see('Timeline');
    typeVehicle();
    await user.tap('Back');
    await user.tap('Continue booking');
    await user.seeEnabled('Confirm booking');
  }

  async function confirm() {
    await eventually(() => expect(button().disabled).toBe(false));
    const before = await calls();
    // The price is read and the button pressed within one frame, as a thumb would.
    const { label } = button();
    const beside = label === 'Confirm booking' ? user.parts('running-fare')[0] : label;
    const [price] = asRead(beside).match(/RM [\d,.]+$/);
    pressed.push({ ...vehicle, price });
    user.press(label, 1);
    if (label !== 'Confirm booking') seen.add('pressed in the sheet');
    await eventually(async () => {
      expect(await calls()).toBeGreaterThan(before);
      expect(drafts.useConfirming.getState()).toBe(false);
    });
    for (const { body } of (await world.calls(CONFIRM)).slice(before)) {
      expect([body.plate, formatPrice(body.expected_price_myr)]).toEqual([vehicle.plate, price]);
    }
  }

  const actions = {
    confirm,
    async confirmAtOldFare(price) {
      await world.setFare(ROUTE, 'sedan', price);
      await confirm();
    },
    async confirmUnanswered(reply) {
      answering = false;
      await mend();
      await world.spoil({ call: CONFIRM, times: 1, reply });
      await confirm();
      await user.seeNo("can't reach");
      if (reply === 'refused') onTheirWay.push((await world.calls(CONFIRM)).at(-1).body);
      await eventually(() => expect(user.parts('attempt').at(-1)).toContain(vehicle.plate));
    },
    async changeFare(price) {
      await world.setFare(ROUTE, 'sedan', price);
      await reloadFares();
    },
    async withdrawAndReturn([what, price]) {
      if (button().label !== 'Confirm booking') seen.add('withdrawn under the sheet');
      await (what === 'route' ? world.setRouteOpen(ROUTE, false) : world.unsetFare(ROUTE, 'sedan'));
      await reloadFares();
      await user.seeDisabled('Confirm booking');
      await world.setFare(ROUTE, 'sedan', price);
      await world.setRouteOpen(ROUTE, true);
      await reloadFares();
      await eventually(() => expect(button().disabled).toBe(false));
    },
    changeVehicle: typeVehicle,
    async answerQuestions() {
      answering = true;
      await mend();
    },
    async arriveLate() {
      if (!onTheirWay.length) return;
      await actions.answerQuestions();
      await user.seeNo('may have gone through');
      if (!drafts.savedDraft()) return;
      const gaveUp = text().includes('Not booked yet');
      const body = onTheirWay.shift();
      await world.setFare(ROUTE, 'sedan', Number(body.expected_price_myr));
      const booking = await world.book(customer, body).catch(() => {});
      if (booking && gaveUp) seen.add('arrived late');
    },
  };

  /** Waits until the app has been told all that the server will tell it. */
  const settled = () =>
    eventually(async () => {
      if (!answering) return;
      const all = await bookings();
      const { attempts = [] } = drafts.savedDraft() ?? {};
      const open = attempts.filter(
        ({ missed, fields }) => !missed || all.some(({ plate }) => plate === fields.plate),
      );
      if (open.length) refresh();
      expect(open).toEqual([]);
    });

  async function checkMessages() {
    const all = await bookings();
    const words = text();
    const priceOf = (plate) => {
      const booking = all.find((one) => one.plate === plate);
      return booking && formatPrice(booking.quoted_price_myr);
    };
    for (const part of user.parts('attempt')) {
      const [, model, plate, price] = part
        .replaceAll('\u00a0', ' ')
        .match(/^Honda (\w+) · (\w+)\n.*\n.* · (RM .+)$/);
      expect(pressed).toContainEqual({ model, plate, price });
      if (plate !== vehicle.plate) seen.add('named an earlier vehicle');
      if (answering) expect(priceOf(plate)).toBeUndefined();
    }
    for (const [, plate, price] of words.matchAll(/(\w+) is booked for (RM [\d,]+)/g)) {
      expect(priceOf(plate)).toBe(price);
    }
    for (const [, plate, code] of words.matchAll(/(\w+) is booked as (\w+)/g)) {
      expect(all.find((one) => one.plate === plate).booking_code).toBe(code);
      seen.add('booked, and edited since');
    }
    if (words.includes('Booking confirmed')) {
      expect(priceOf(pressed.at(-1).plate)).toBe(pressed.at(-1).price);
      seen.add('confirmed');
    }
  }

  async function check() {
    await settled();
    await eventually(checkMessages, 5000);
    for (const { model, plate, quoted_price_myr } of await bookings()) {
      expect(pressed).toContainEqual({ model, plate, price: formatPrice(quoted_price_myr) });
    }
    toasts.hideToast();
  }

  return async function play(sequence) {
    await mend();
    await world.setFare(ROUTE, 'sedan', 1850);
    typeVehicle();
    await user.tap('Continue booking');
    await user.seeEnabled('Confirm booking');
    for (const [name, input] of sequence) {
      await toReview();
      await actions[name](input);
      await check();
    }
    await actions.answerQuestions();
    await check();
    await toReview();
    if (button().label !== 'Confirm booking') await user.tap('Not now');
    await user.tap('Discard draft');
    await user.tap('Yes, discard');
    await user.seeEnabled('New shipment');
  };
}

const HARDEST = [
  [['confirmAtOldFare', 1600], ['withdrawAndReturn', ['route', 1990]], ['confirm']],
  [['confirmUnanswered', 'refused'], ['changeVehicle'], ['arriveLate']],
  [['confirmUnanswered', 'lost'], ['changeVehicle'], ['confirm']],
];

/** Signs in, and resolves with a function to `play` a sequence and the set of what was `seen`. */
async function start(scene) {
  const customer = await scene.world.customer();
  await signIn(scene.user, customer);
  const seen = new Set();
  let count = 0;
  const nextVehicle = () => ({ plate: `QAA${++count}`, model: MODELS[count % MODELS.length] });
  return { seen, play: (sequence) => runOf(scene, customer, seen, nextVehicle)(sequence) };
}

phoneTests({
  async 'in the hardest sequences, Review books the price pressed and names the vehicle sent'(
    scene,
  ) {
    const { play, seen } = await start(scene);
    for (const sequence of HARDEST) await play(sequence);
    expect([...seen].sort()).toEqual([
      'arrived late',
      'booked, and edited since',
      'confirmed',
      'named an earlier vehicle',
      'withdrawn under the sheet',
    ]);
  },

  async 'in random sequences, Review books the price pressed and names the vehicle sent'(scene) {
    const { play, seen } = await start(scene);
    // A failed run leaves the app where it stopped, so there is nothing to shrink from.
    await fc.assert(fc.asyncProperty(steps, play), { seed: 18, numRuns: 10, endOnFailure: true });
    expect([...seen]).toEqual(expect.arrayContaining(['confirmed', 'pressed in the sheet']));
  },
});
