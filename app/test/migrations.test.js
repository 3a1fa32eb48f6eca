// What earlier releases saved on a phone. The fixtures are never edited.
import { daysFromToday } from '@seberang/domain/dates';
import { long } from '../../e2e/support/dates.js';
import { seeNotifications, withNotifications } from '../../e2e/support/news.js';
import { card, seeStatus } from '../../e2e/support/steps.js';
import { eventually } from '../../e2e/support/user.js';
import { deserialize } from '../src/api/savedQueries';
import { migrate } from '../src/stores/migrations';
import savedBy020 from './fixtures/saved-by-0.2.0.json';
import savedBy010 from './fixtures/saved-format-1.json';
import { phoneTests } from './support/onPhone';

const NOTICES = 'seberang.notices';
const cacheKeyIn = (saved) => Object.keys(saved).find((key) => key.startsWith('seberang.cache.'));
const cacheIn = (saved) => saved[cacheKeyIn(saved)];
const dataOf = ({ clientState }) => clientState.queries.map(({ state }) => state.data);
const stateIn = (user, key) => JSON.parse(user.device().storage.get(key)).state;
const bookingWith = (plate) =>
  dataOf(cacheIn(savedBy020.customer)).find((data) => data?.plate === plate);

const OLD_CACHE = cacheIn(savedBy010);
const [OLD_QUERY] = OLD_CACHE.clientState.queries;
const [OLD_ROW] = OLD_QUERY.state.data;

/** A format 1 cache that holds these `[queryKey, data]` pairs. */
function cacheOf(...pairs) {
  const queries = pairs.map(([queryKey, data]) => ({
    queryKey,
    queryHash: JSON.stringify(queryKey),
    state: { ...OLD_QUERY.state, data },
  }));
  return { ...OLD_CACHE, clientState: { mutations: [], queries } };
}
const opened = (cache) => deserialize(JSON.stringify(cache));

function save(user, saved) {
  for (const [key, value] of Object.entries(saved)) {
    user.device().storage.set(key, JSON.stringify(value));
  }
}

async function openOffline(user, saved) {
  await user.setAirplaneMode(true);
  await user.close();
  save(user, saved);
  await user.open();
}

const noticesOf = (seen) => {
  const { state, version } = savedBy010[NOTICES];
  return { [NOTICES]: { version, state: { ...state, seen: { ...state.seen, ...seen } } } };
};

test("a list that 0.1.0 saved in pages opens as one, beside 0.2.0's copies", () => {
  const rows = ['collected', 'cancelled'].map((status) => ({ ...OLD_ROW, id: status, status }));
  const pages = rows.map((row) => ({ bookings: [row], next_cursor: 'next' }));
  const cache = cacheOf(
    [['bookings', 'list', { status: 'past' }], { pages, pageParams: [null, 'next'] }],
    [['bookings', 'detail', 'newer'], bookingWith('QAB2')],
    [['bookings', 'detail', 'gone'], null],
  );
  cache.clientState.queries[0].queryType = 'infinite';
  expect(dataOf(opened(cache))).toMatchObject([
    {
      bookings: [
        { ...rows[0], revision: 5 },
        { ...rows[1], revision: 2 },
      ],
      next_cursor: null,
    },
    bookingWith('QAB2'),
    null,
  ]);
  expect(opened(cache).clientState.queries[0]).not.toHaveProperty('queryType');
});

test.each(['customer', 'staff'])("all of a %s's cache from 0.2.0 is kept", (device) => {
  const cache = cacheIn(savedBy020[device]);
  expect(dataOf(opened(cache))).toMatchObject(dataOf(cache));
});

test('a waiting booking keeps the ship and the earlier date that 0.2.0 showed for it', () => {
  const ship = (id, departs_on, more) => ({
    id,
    route_id: OLD_ROW.route_id,
    state: 'planned',
    departs_on,
    ...more,
  });
  const timetable = [
    ship('later', '2099-01-19'),
    ship('shown', '2099-01-12', { previous_arrives_on: '2099-01-18' }),
    ship('same day', '2099-01-10'),
    ship('other way', '2099-01-11', { route_id: 'other' }),
  ];
  const row = (status) => ({ ...OLD_ROW, status, dropoff_date: '2099-01-10' });
  const cache = cacheOf(
    [
      ['bookings', 'active'],
      [row('confirmed'), row('received_at_port'), row('arrived')],
    ],
    [['sailings', 'list'], timetable],
  );
  const [rows, sailings] = dataOf(opened(cache));
  const shown = { expected_sailing: { id: 'shown' }, previous_arrives_on: '2099-01-18' };
  expect(rows).toMatchObject([shown, shown, { expected_sailing: null, previous_arrives_on: null }]);
  expect(sailings[1]).toMatchObject({ cutoff_on: '2099-01-11', full: false });
});

test("a later release's cache keeps its format, so that the persister discards it", () => {
  expect(opened({ ...OLD_CACHE, buster: '99' }).buster).toBe('99');
});

test('notices that hold the marks of both releases keep each', () => {
  const seen = { a: 3, b: 'dispatched', c: 'collected' };
  expect(migrate('notices', { asked: true, started: false, seen, ended: ['d'] }, 1)).toEqual({
    asked: true,
    started: true,
    seen: { a: { revision: 3 }, b: { revision: 3, status: 'dispatched' } },
    ended: { c: 0, d: 0 },
  });
  expect(migrate('notices', { seen: {} }, 1).started).toBe(false);
});

test("a format 1 draft's unanswered Confirm becomes an attempt that names no vehicle", () => {
  const rest = { fields: { plate: 'QAA1' }, requestId: 'r', bookedAs: 'b' };
  const saved = {
    doubted: { ...rest, sentPrice: '1850.00', missed: false },
    missed: { ...rest, sentPrice: null, missed: true },
    unsent: rest,
  };
  expect(migrate('drafts', saved, 1)).toEqual({
    doubted: { ...rest, attempts: [{ fields: null, price: '1850.00', missed: false }] },
    missed: { ...rest, attempts: [{ fields: null, price: null, missed: true }] },
    unsent: { ...rest, attempts: [] },
  });
});

phoneTests({
  async 'what 0.1.0 saved opens whole'({ user }) {
    await openOffline(user, savedBy010);
    await user.see(/Hello, Devi a\/p Contoh.*Last updated.*RR7K2M9QXD/s);
    await user.tap('Continue booking');
    await user.see(
      /may have gone through.*Port Kuching.*15 Mar 2027.*Toyota Hilux.*Big Car.*QAA1234C.*Grey.*Roof rack.*RM 2,500/s,
    );
  },

  async "what 0.2.0 saved on a customer's phone opens whole"({ user }) {
    await openOffline(user, savedBy020.customer);
    await user.see(/Hello, Jelani anak Contoh.*Last updated.*QAC3.*QAB2.*QAA1/s);
    for (const [plate, entries] of [
      ['QAA1', [/Rough seas/, /^Dispatched/, /^Received at Port/, /^Confirmed/]],
      ['QAB2', [/Keys received/, /^Received at Port/, /Devi a\/p Contoh/, /^Confirmed/]],
      ['QAC3', [/^Confirmed/]],
    ]) {
      await user.tap(card(bookingWith(plate)));
      await user.seeParts('timeline-entry', entries);
      if (plate === 'QAA1') await user.see('MV Contoh Satu');
      await user.tap('Back');
    }
    await user.tap('History');
    await user.tap('Past');
    await user.tap(card(bookingWith('QAD4')));
    await user.seeParts('timeline-entry', [/^Cancelled.*Gate closed/s, /^Confirmed/]);
    await user.tap('Back');
    await user.tap('Home');
    await user.tap('Continue booking');
    await user.see(/may have gone through.*Honda City.*ABC1234.*RM 1,850/s);
    expect(require('../src/stores/draft').savedDraft().otherVehicle.plate).toBe('QMC55');
    const active = ['QAA1', 'QAB2', 'QAC3'].map(bookingWith);
    expect(require('../src/notifier/news').bookingsWithNews(active)).toEqual([]);
  },

  async "what 0.2.0 saved on a clerk's phone opens whole"({ user }) {
    await openOffline(user, savedBy020.staff);
    await user.seeEnabled('Your port: Klang');
    await user.see(/QAB2/);
    const { renderHook } = require('@testing-library/react-native/pure');
    const [{ key, marks }] = savedBy020.staff['seberang.ticks'].state.lists;
    const { useMarks } = require('../src/stores/ticks');
    const ticks = renderHook(() => useMarks(key));
    expect(ticks.result.current).toEqual(marks);
    ticks.unmount();
  },

  async "a visitor's language and checked fare from 0.2.0 are kept"({ user }) {
    await user.close();
    save(user, savedBy020.visitor);
    user.setDeviceLanguage('ms-MY');
    await user.startHeadless();
    const { checkedFare } = require('../src/stores/fareCheck');
    await require('../src/stores/savedStore').loadSavedStores();
    expect(checkedFare().fields).toMatchObject({ route_id: 'KLG-BKI', model: 'Hilux' });
    await user.restart();
    await user.seeParts('checked-fare', [/Toyota Hilux.*Kota Kinabalu.*RM 3,100$/s]);
  },

  async "a timeline that 0.1.0 saved shows offline, and gives way to the server's"(scene) {
    const { user, world } = scene;
    const { booking, customer } = await withNotifications(scene);
    await world.move(booking, ['received_at_port']);
    const { revision, sailing, updates, events, ...row } = await world.read(booking);
    const detail = { ...row, events: events.map(({ sequence, ...event }) => event) };
    const cache = cacheOf(
      [['bookings', 'active'], [row]],
      [['bookings', 'detail', booking.id], detail],
    );
    await openOffline(user, { [`seberang.cache.${customer.profile.id}`]: cache });
    await user.tap(card(booking));
    await seeStatus(user, 'Received at Port');
    await user.seeParts('timeline-entry', [/^Received at Port/, /^Confirmed/]);
    await world.addNote(booking, 'Keys received');
    await user.setAirplaneMode(false);
    await user.seeParts('timeline-entry', [/Keys received/, /^Received at Port/, /^Confirmed/]);
  },

  async "a date that 0.2.0 worked out shows offline, and gives way to the server's"(scene) {
    const { user, world } = scene;
    const days = (leaves) => ({
      departs_on: daysFromToday(leaves),
      arrives_on: daysFromToday(leaves + 8),
    });
    const ship = await world.addSailing({ route_id: 'KLG-KCH', ...days(5) });
    const { booking, customer } = await withNotifications(scene);
    const { expected_sailing, previous_arrives_on, ...detail } = await world.read(booking);
    const { events, updates, ...row } = detail;
    const cache = cacheOf(
      [['bookings', 'active'], [row]],
      [['bookings', 'detail', booking.id], detail],
      [['sailings', 'list'], [{ ...ship, ...days(3) }]],
    );
    for (const { state } of cache.clientState.queries) state.dataUpdatedAt = Date.now();
    await openOffline(user, { [`seberang.cache.${customer.profile.id}`]: cache });
    await user.tap(card(booking));
    await user.see(`Expected arrival\n${long(11)}`);
    await user.tap('Back');
    await user.setAirplaneMode(false);
    await eventually(() => {
      const saved = JSON.parse(user.device().storage.get(`seberang.cache.${customer.profile.id}`));
      const copy = dataOf(saved).find((data) => data?.events);
      expect(copy.expected_sailing.arrives_on).toBe(daysFromToday(13));
    });
  },

  async 'statuses that 0.1.0 saved as seen announce only what came after them'(scene) {
    const { user, world } = scene;
    const { booking, customer } = await withNotifications(scene);
    await user.close();
    const past = await world.book(customer, { plate: 'QAB2' });
    await world.move(past, ['cancelled']);
    await world.addNote(booking, 'Bring the spare key');
    await world.move(booking, ['received_at_port']);
    await world.addNote(booking, 'Keys received');
    await world.move(booking, ['dispatched']);
    save(user, noticesOf({ [booking.id]: 'received_at_port', [past.id]: 'cancelled' }));

    await user.open();
    await seeNotifications(user, booking, ['Note from the port', 'Dispatched']);
    // The fixture's own booking is unknown to this server, and is asked for only once.
    await eventually(() =>
      expect(stateIn(user, NOTICES).seen).toEqual({ [booking.id]: { revision: 5 } }),
    );
    expect(stateIn(user, NOTICES).installId).toBe(savedBy010[NOTICES].state.installId);
  },

  async 'the background task migrates by itself, and announces once'(scene) {
    const { user, world } = scene;
    const { booking } = await withNotifications(scene);
    const [task] = user.device().tasks;
    await user.close();
    save(user, noticesOf({ [booking.id]: 'confirmed' }));
    await world.move(booking, ['received_at_port']);
    for (const titles of [['Received at Port'], []]) {
      await user.startHeadless();
      await user.device().runTask(task);
      await seeNotifications(user, booking, titles);
    }
  },
});
