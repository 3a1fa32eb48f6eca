import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { bookingMatcher } from '../../domain/booking-search.js';
import { daysFromToday } from '../../domain/dates.js';
import { createBooking } from '../shipping/create-booking.js';
import { expect, refusedFields } from './support/client.js';
import { bookingDetails } from './support/people.js';
import { stopClock } from './support/time.js';
import { startWorld, worldFor } from './support/world.js';
import { setDropoffDate } from './support/yard.js';

const plates = (bookings) => bookings.map(({ plate }) => plate);

test("a port's four lists and their counts follow the day in Malaysia", async (t) => {
  // It is already the 10th there.
  stopClock(t, '2027-03-09T16:30Z');
  const { db, clerk, signUp } = await worldFor(t);
  const user = await signUp();
  for (const [plate, route_id, days, status] of [
    ['DUE1', 'KLG-KCH', 0, 'confirmed'],
    ['DUE2', 'KLG-BKI', 0, 'confirmed'],
    ['LATE1', 'KLG-BKI', -1, 'confirmed'],
    ['LATER1', 'KLG-BKI', 1, 'confirmed'],
    ['OFF1', 'KLG-BKI', 0, 'cancelled'],
    ['YARD1', 'KLG-KCH', 0, 'received_at_port'],
    ['SEA1', 'KCH-KLG', -9, 'dispatched'],
    ['HERE1', 'KCH-KLG', -9, 'arrived'],
    ['THERE1', 'KLG-KCH', -9, 'arrived'],
    ['KCH1', 'KCH-KLG', 0, 'confirmed'],
  ]) {
    const booking = await user.book({ plate, route_id });
    await setDropoffDate(db, { id: booking.id, dropoff_date: daysFromToday(days) });
    await clerk.advance(booking, status);
  }

  for (const [port, lists] of Object.entries({
    KLG: { due: ['DUE2', 'DUE1'], overdue: ['LATE1'], in_yard: ['YARD1'], to_collect: ['HERE1'] },
    KCH: { due: ['KCH1'], overdue: [], in_yard: [], to_collect: ['THERE1'] },
  })) {
    const { counts } = await expect(clerk.get(`/desk?port=${port}`), 200);
    for (const [list, expected] of Object.entries(lists)) {
      const page = await expect(
        clerk.get(`/bookings?port=${port}&list=${list}&counts=${port}`),
        200,
      );
      assert.deepEqual(
        [plates(page.bookings), counts[list], page.counts],
        [expected, expected.length, counts],
      );
    }
  }
  const due = async (more) => plates(await clerk.list(`port=KLG&list=due&${more}`));
  assert.deepEqual(await due('route=KLG-KCH'), ['DUE1']);
  assert.deepEqual(await due('search=due2'), ['DUE2']);
  assert.deepEqual(await due('customer=test'), ['DUE2', 'DUE1']);
  assert.deepEqual([await due('route=KCH-KLG'), await due('status=past')], [[], []]);

  assert.deepEqual(Object.keys(await refusedFields(clerk.get('/bookings?list=due'))), ['port']);
  assert.deepEqual(Object.keys(await refusedFields(clerk.get('/desk'))), ['port']);
  for (const query of ['port=KLG&list=due', 'counts=KLG', 'customer=Test']) {
    await expect(user.get(`/bookings?${query}`), '403 forbidden');
  }
});

const world = await startWorld();
const { clerk } = world;
after(world.close);

const owners = {};
for (const [full_name, phone, plate, code] of [
  ['Contoh bin Sampel', '012-345 6789', 'WOL 1234', 'RRWZ30KHJ8'],
  ['Nur’ain Édition', '019-876 5432', 'SAM 77', 'RR11AB10CD'],
  ['陈美玲 (Mei)', '011-2345 6789', 'W01 1234', 'RR00000002'],
]) {
  const user = await world.signUp({ full_name, phone });
  const session = { user_id: user.profile.id, role: 'customer' };
  const booking = await createBooking(world.db, session, bookingDetails({ plate }), {
    newCode: () => code,
  });
  owners[booking.plate] = user;
  if (plate !== 'W01 1234') continue;
  const collector = { collector_name: 'José D’Souza', collector_phone: '017-222 3344' };
  await expect(user.change(booking, collector), 200);
}

test("the desk's box finds an ID, plate, name or number as people give it, and so does the app", async () => {
  const all = await clerk.list();
  for (const [typed, ...expected] of [
    ['RRWZ3OKHJ8', 'WOL1234'],
    ['#rrwz30khj8', 'WOL1234'],
    ['rr wz3o-khj8\n', 'WOL1234'],
    ['Booking ID: *RRILAB1OCD*.', 'SAM77'],
    ['llab', 'SAM77'],
    ['wol 1234', 'WOL1234'],
    ['W01', 'W011234'],
    ['1234', 'W011234', 'WOL1234'],
    ['sam', 'SAM77', 'WOL1234'],
    ['CONTOH  sampel', 'WOL1234'],
    ["nur'ain édi", 'SAM77'],
    ['nurain', 'SAM77'],
    ['EDITION', 'SAM77'],
    ['sampel contoh', 'WOL1234'],
    ['Sampel, Contoh', 'WOL1234'],
    ['contoh nurain'],
    ['jose', 'W011234'],
    ['souza José', 'W011234'],
    ['017-222 3344', 'W011234'],
    ['美玲', 'W011234'],
    ['(mei', 'W011234'],
    ['+60 19-876 5432', 'SAM77'],
    ['0123456789', 'WOL1234'],
    ['%'],
    ['c_ntoh'],
    ['c%h'],
    ['Contoh\\'],
    ['a '.repeat(200)],
  ]) {
    assert.deepEqual(
      plates(await clerk.list(new URLSearchParams({ search: typed }))),
      expected,
      typed,
    );
    assert.deepEqual(plates(all.filter(bookingMatcher(typed))), expected, typed);
  }
});

test("q finds no names, customer finds nothing else, and a customer's search only their own", async () => {
  assert.deepEqual(plates(await clerk.list('q=sam')), ['SAM77']);
  assert.deepEqual(plates(await clerk.list('customer=sam')), ['WOL1234']);
  assert.deepEqual(plates(await clerk.list('customer=019-8765432')), ['SAM77']);
  assert.deepEqual(plates(await owners.WOL1234.list('q=%23RRWZ3OKHJ8')), ['WOL1234']);
  for (const query of ['search=Contoh', 'search=0198765432', 'search=RR11AB10CD', 'search=jose']) {
    assert.deepEqual(await owners.WOL1234.list(query), []);
  }
  assert.deepEqual(Object.keys(await refusedFields(clerk.get('/bookings?q=a&customer=b'))), [
    'customer',
  ]);
});

test('search follows a changed name, and forgets a representative who was removed', async (t) => {
  const { clerk, signUp } = await worldFor(t);
  const user = await signUp({ full_name: 'Old Name' });
  const collector = { collector_name: 'Zoë Contoh', collector_phone: '017-222 3344' };
  const { booking } = await expect(user.change(await user.book(), collector), 200);
  const found = async (...searches) =>
    Promise.all(searches.map(async (search) => (await clerk.list(`search=${search}`)).length));

  await expect(user.patch('/me', { full_name: 'Renée Sampel' }), 200);
  await expect(user.patch('/me', { language: 'ms' }), 200);
  await expect(user.change(booking, { colour: 'Blue' }), 200);
  assert.deepEqual(await found('old', 'renee', 'zoe', '0172223344'), [0, 1, 1, 1]);
  const nobody = { collector_name: null, collector_phone: null };
  await expect(user.change(await user.read(booking), nobody), 200);
  assert.deepEqual(await found('zoe', '0172223344'), [0, 0]);
});

test('a name that over a thousand customers share is paged through like any other', async (t) => {
  const { clerk, signUp, fillYard } = await worldFor(t);
  const yard = await fillYard(1001);
  await (await signUp()).book();
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await expect(clerk.get(`/bookings?search=yard&limit=100&cursor=${cursor}`), 200);
    found.push(...page.bookings);
    cursor = page.next_cursor;
  }
  assert.deepEqual(plates(found).sort(), plates(yard).sort());
});
