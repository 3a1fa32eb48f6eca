// Random sequences of edits, Confirms, spoilt replies, restarts, cancellations and fare changes,
// through the draft and Confirm logic that the screens call, against the real server.
// reviewSequences.test.js plays the like through the screens themselves.
import { bookingForm } from '@seberang/domain/booking';
import { isActive } from '@seberang/domain/status';
import fc from 'fast-check';
import { remoteWorld } from './support/remoteWorld';

const { world, stop } = remoteWorld();
afterAll(stop);

const CONFIRM = '^POST /bookings$';
const vehicle = (vehicle_type, plate, make, model) => ({
  vehicle_type,
  plate,
  make,
  model,
  colour: 'Red',
});
const FIRST = { route_id: 'KLG-KCH', ...vehicle('car', 'ABC1', 'Perodua', 'Myvi') };

const edit = fc.constantFrom(
  FIRST,
  vehicle('car', 'ABC2', 'Toyota', 'Hilux'),
  vehicle('motorcycle', 'ABC3', 'Yamaha', 'Y15ZR'),
  { route_id: 'KLG-BKI' },
  { colour: 'Blue' },
  { note: 'Roof rack' },
);
const step = (name, input = fc.constant()) => fc.tuple(fc.constant(name), input);
const steps = fc.array(
  fc.oneof(
    step('edit', edit),
    step('confirm'),
    step('confirmUnanswered', fc.constantFrom('lost', 'lost', 'refused')),
    step('confirmArrivingLate'),
    step('confirmSlowly', edit),
    step('confirmUnsaved'),
    step('settle'),
    step('restart'),
    step('cancel'),
    step('changeFare', fc.constantFrom(700, 1500, 2600)),
  ),
  { minLength: 5, maxLength: 14 },
);

const fieldsOf = (source) => Object.keys(bookingForm).map((name) => source[name] || null);
const sameFields = (one, other) => String(fieldsOf(one)) === String(fieldsOf(other));

/** Starts the app's modules afresh on `storage`. */
async function startApp(storage) {
  jest.resetModules();
  global.device = { storage, readDelay: 0 };
  const { QueryClient } = require('@tanstack/react-query');
  const app = {
    ...require('../src/api/client'),
    ...require('../src/api/confirm'),
    ...require('../src/draft/attempts'),
    ...require('../src/draft/edit'),
    ...require('../src/stores/draft'),
    ...require('../src/api/session'),
    cache: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
  };
  await require('../src/stores/savedStore').loadSavedStores();
  return app;
}

async function play(sequence, seen) {
  const storage = new Map();
  const customer = await world.customer();
  let app = await startApp(storage);
  await app.startSession(customer);

  let fares = await world.fares();
  const pressed = [];
  const onTheirWay = [];
  /** What the customer has typed and not yet seen booked. */
  let typed;

  const bookings = async () =>
    (await app.call('get', '/bookings', { params: { limit: 100 } })).bookings;

  function type(change) {
    if (!app.savedDraft()) app.editDraft(FIRST);
    app.editDraft(change);
    typed = app.savedDraft().fields;
  }

  async function checkEnding(ending, shown) {
    if (!ending?.asShown) return;
    const ofPlate = (await bookings()).filter(
      (one) => one.plate === shown.fields.plate && isActive(one.status),
    );
    expect(ofPlate.map((one) => [fieldsOf(one), one.quoted_price_myr])).toEqual([
      [fieldsOf(shown.fields), shown.price],
    ]);
    seen.add('confirmed');
  }

  async function confirm(meanwhile) {
    type({});
    const fields = app.tidyFields(typed);
    const price = fares.find(
      (fare) => fare.route_id === fields.route_id && fare.size_class === fields.size_class,
    ).price_myr;
    const shown = { fields, price };
    pressed.push(shown);
    const confirming = app.confirmDraft(app.cache, shown).catch(async (error) => {
      if (!error.kind) throw error;
      seen.add(error.code ?? error.kind);
      if (error.code === 'fare_changed') fares = await world.fares();
    });
    meanwhile?.();
    const ending = await confirming;
    await world.mend();
    await checkEnding(ending, shown);
    if (ending?.draftKept) seen.add('draft kept');
    // An answered Confirm leaves its vehicle booked, whatever came before it.
    if (ending)
      expect([ending.booking.plate, isActive(ending.booking.status)]).toEqual([fields.plate, true]);
  }

  const actions = {
    edit: type,
    confirm: () => confirm(),
    async confirmUnanswered(reply) {
      await world.spoil({ call: CONFIRM, reply });
      await confirm();
    },
    async confirmArrivingLate() {
      await actions.confirmUnanswered('refused');
      onTheirWay.push({ body: (await world.calls(CONFIRM)).at(-1).body, after: 2 });
    },
    async confirmSlowly(change) {
      await world.spoil({ call: CONFIRM, delay: 20 });
      await confirm(() => type(change));
    },
    /** Storage takes nothing more, the reply is lost, and the app is restarted. */
    async confirmUnsaved() {
      type({});
      await new Promise(setImmediate);
      const before = [...storage];
      await actions.confirmUnanswered('lost');
      before.forEach(([key, value]) => storage.set(key, value));
      app = await startApp(storage);
    },
    async settle() {
      const draft = app.savedDraft();
      if (!draft?.attempts?.length) return;
      const count = (await bookings()).length;
      const ending = await app.settleDraft(app.cache, () => true);
      expect(app.inDoubt(app.savedDraft()?.attempts)).toEqual([]);
      if (ending) expect(app.savedDraft()?.attempts ?? []).toEqual([]);
      expect(await bookings()).toHaveLength(count);
      seen.add(ending ? 'found' : 'missed');
    },
    async restart() {
      await new Promise(setImmediate);
      app = await startApp(storage);
    },
    async cancel() {
      const booking = (await bookings()).find(({ status }) => status === 'confirmed');
      if (booking) await world.move(booking, ['cancelled']);
    },
    changeFare: (price) => typed && world.setFare(typed.route_id, typed.size_class, price),
  };

  for (const [name, input] of sequence) {
    await actions[name](input);
    for (const late of onTheirWay) {
      if (--late.after === 0) await world.book(customer, late.body).catch(() => {});
    }

    const all = await bookings();
    const draft = app.savedDraft();
    if (draft) expect(draft.fields).toEqual(typed);
    else if (typed)
      expect(all.some((one) => isActive(one.status) && sameFields(one, typed))).toBe(true);
    typed = draft?.fields;

    // Each booking is one press of Confirm, with the fields and the price that were then on screen.
    const unused = [...pressed];
    for (const booking of all) {
      const press = unused.findIndex(
        ({ fields, price }) => sameFields(booking, fields) && booking.quoted_price_myr === price,
      );
      expect(unused.splice(press, press < 0 ? 0 : 1)).toHaveLength(1);
    }
  }
}

test('"Booking confirmed" means that vehicle, once, at the price shown, and no typing is lost', async () => {
  process.env.EXPO_PUBLIC_API_URL = await world.start();
  const seen = new Set();
  try {
    await fc.assert(
      fc.asyncProperty(steps, (sequence) => play(sequence, seen)),
      { seed: 8, numRuns: 30 },
    );
  } finally {
    await world.close();
  }
  expect([...seen].sort()).toEqual([
    'confirmed',
    'draft kept',
    'duplicate_plate',
    'fare_changed',
    'found',
    'missed',
    'unreachable',
  ]);
});
