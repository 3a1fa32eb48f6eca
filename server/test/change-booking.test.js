import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { daysFromToday } from '../../domain/dates.js';
import { atOnce, expect, outcome, refusedFields } from './support/client.js';
import { startWorld, worldFor } from './support/world.js';
import { setDropoffDate } from './support/yard.js';

const world = await startWorld();
const { clerk } = world;
const user = await world.signUp();
after(world.close);

const COLLECTOR = { collector_name: 'Wakil Contoh', collector_phone: '019-876 5432' };
const amended = async (caller, booking, changes) =>
  (await expect(caller.change(booking, changes), 200)).booking;

test('a new date and plate keep the ID and the quote; the plate is found and the old one is free', async (t) => {
  const { signUp, clerk, setFare } = await worldFor(t);
  const user = await signUp();
  const booking = await user.book({ plate: 'OLD 1234' });
  await setFare('KLG-KCH', 'sedan', 1999);
  const dropoff_date = daysFromToday(5);
  const changed = await amended(user, booking, { dropoff_date, plate: 'new-77', make: ' Proton ' });

  const { updates, updated_at } = changed;
  assert.deepEqual(changed, {
    ...booking,
    dropoff_date,
    plate: 'NEW77',
    revision: 2,
    updates,
    updated_at,
  });
  const changes = {
    dropoff_date: { from: booking.dropoff_date, to: dropoff_date },
    plate: { from: 'OLD1234', to: 'NEW77' },
  };
  assert.deepEqual(updates, [
    {
      id: updates[0].id,
      sequence: 2,
      kind: 'amended',
      changes,
      cause: null,
      note: null,
      actor_id: user.profile.id,
      created_at: updated_at,
    },
  ]);
  for (const caller of [user, clerk]) {
    assert.equal((await caller.list('q=NEW77'))[0].revision, 2);
    assert.deepEqual(await caller.list('q=OLD12'), []);
  }
  await expect(user.confirm({ plate: 'NEW 77' }), '409 duplicate_plate');
  const second = await user.book({ plate: 'OLD 1234' });
  const { error } = await expect(user.change(second, { plate: 'NEW 77' }), '409 duplicate_plate');
  assert.deepEqual(Object.keys(error.fields), ['plate']);
});

test("a new class takes today's fare, and never one that the caller has not seen", async (t) => {
  const { signUp, clerk, setFare, unsetFare } = await worldFor(t);
  const user = await signUp();
  const booking = await user.book();
  await setFare('KLG-KCH', 'big_car', 2600);
  await unsetFare('KLG-KCH', 'small_car');

  const bigger = (expected_price_myr) =>
    clerk.change(booking, { size_class: 'big_car', expected_price_myr });
  assert.equal((await expect(bigger('2500.00'), '409 fare_changed')).price_myr, '2600.00');
  await expect(user.change(booking, { size_class: 'small_car' }), '422 no_fare');
  assert.match(
    (await refusedFields(user.change(booking, { size_class: 'big_bike' }))).size_class,
    /vehicle type/,
  );
  assert.deepEqual(await user.read(booking), booking);

  await expect(bigger('2600.00'), 200);
  const { quoted_price_myr, updates } = await user.read(booking);
  assert.equal(quoted_price_myr, '2600.00');
  assert.deepEqual(updates[0].changes, {
    size_class: { from: 'sedan', to: 'big_car' },
    quoted_price_myr: { from: '1850.00', to: '2600.00' },
  });
});

test('each field can be changed by just the people, in just the statuses, that the rules say', async () => {
  const ship = await clerk.addSailing();
  // Confirmed, Received, Dispatched, Arrived, Collected: yes, not now, or never.
  const RULES = [
    [(n) => ({ dropoff_date: daysFromToday(n) }), 'y----', 'y----'],
    [(n) => ({ note: `Note ${n}` }), 'y----', 'xxxxx'],
    [(n) => ({ plate: `RULE${n}` }), 'y----', 'yy---'],
    [(n) => ({ make: `Make ${n}` }), 'y----', 'yy---'],
    [(n) => ({ model: `Model ${n}` }), 'y----', 'yy---'],
    [(n) => ({ colour: `Colour ${n}` }), 'y----', 'yy---'],
    [
      (n, now) => ({ size_class: now.size_class === 'sedan' ? 'big_car' : 'sedan' }),
      'y----',
      'yy---',
    ],
    [(n) => ({ ...COLLECTOR, collector_name: `Wakil ${n}` }), 'yyyy-', 'xxxxx'],
    [(n, now) => ({ sailing_id: now.sailing ? randomUUID() : ship.id }), 'xxxxx', '--y--'],
  ];
  const MARKS = { 200: 'y', '409 invalid_transition': '-', '403 forbidden': 'x' };
  const booking = await user.book();
  const found = RULES.map(() => ['', '']);
  let n = 0;
  for (const next of ['received_at_port', 'dispatched', 'arrived', 'collected', null]) {
    for (const [row, [change]] of RULES.entries()) {
      for (const [column, caller] of [user, clerk].entries()) {
        const now = await user.read(booking);
        found[row][column] += MARKS[outcome(await caller.change(now, change((++n % 80) + 1, now)))];
      }
    }
    if (next) await expect(clerk.move(booking, next), 201);
  }
  assert.deepEqual(
    found,
    RULES.map(([, ...marks]) => marks),
  );
});

test('only what changes is checked, and a route or a type of vehicle cannot change', async () => {
  const { id } = await user.book();
  await setDropoffDate(world.db, { id, dropoff_date: daysFromToday(-3) });
  const missed = await user.read({ id });
  const changed = await amended(user, missed, { ...missed, colour: 'Blue', status: 'arrived' });
  assert.deepEqual(
    [changed.status, Object.keys(changed.updates[0].changes)],
    ['confirmed', ['colour']],
  );

  const refused = async (changes) =>
    Object.keys(await refusedFields(user.change(changed, changes)));
  assert.deepEqual(await refused({ dropoff_date: daysFromToday(-2), make: ' ' }), [
    'dropoff_date',
    'make',
  ]);
  assert.deepEqual(await refused({ route_id: 'KLG-BKI', vehicle_type: 'motorcycle' }), [
    'route_id',
    'vehicle_type',
  ]);
});

test("a retry after a lost reply adds nothing, and someone else's change is never overwritten", async () => {
  const booking = await user.book();
  const change = { plate: 'retry 1', size_class: 'big_car', expected_price_myr: '2500.00' };
  const [first, ...repeats] = await atOnce(3, () => amended(user, booking, change));
  for (const repeat of repeats) assert.deepEqual(repeat, first);
  assert.equal(first.revision, 2);

  const { booking: current } = await expect(clerk.change(booking, { colour: 'Blue' }), '409 stale');
  assert.deepEqual(current, await clerk.read(booking));
  await clerk.move(booking, 'received_at_port');
  const received = await user.read(booking);
  assert.deepEqual(await amended(user, booking, change), received);
  const late = await expect(user.change(first, { colour: 'Blue' }), '409 invalid_transition');
  assert.equal(late.booking.status, 'received_at_port');
});

test('a collector has both a name and a number, is shown to staff, and can be removed', async () => {
  const booking = await user.book();
  const refused = async (on, changes) => Object.keys(await refusedFields(user.change(on, changes)));
  assert.deepEqual(await refused(booking, { collector_name: 'Wakil Contoh' }), ['collector_phone']);
  assert.deepEqual(await refused(booking, { collector_phone: '12345' }), [
    'collector_name',
    'collector_phone',
  ]);

  const named = await amended(user, booking, COLLECTOR);
  const [row] = await clerk.list(`q=${booking.booking_code}`);
  assert.deepEqual([row.collector_name, row.collector_phone], ['Wakil Contoh', '+60198765432']);
  assert.deepEqual(await amended(user, named, COLLECTOR), named);
  assert.deepEqual(await refused(named, { collector_name: null }), ['collector_name']);
  const removed = await amended(user, named, { collector_name: ' ', collector_phone: null });
  assert.deepEqual(removed.updates[1].changes, {
    collector_name: { from: 'Wakil Contoh', to: null },
    collector_phone: { from: '+60198765432', to: null },
  });
});

test('a car that missed its ship moves to the next, and arrives only with that one', async () => {
  const missed = await clerk.addSailing();
  const next = await clerk.addSailing({
    vessel: 'Next Ship',
    departs_on: daysFromToday(10),
    arrives_on: daysFromToday(18),
  });
  const [car] = await world.fillYard(1);
  await clerk.depart(missed, [car]);
  const atSea = await clerk.read(car);
  const wrongWay = await clerk.addSailing({ route_id: 'KCH-KLG' });
  assert.match(
    (await refusedFields(clerk.change(atSea, { sailing_id: wrongWay.id }))).sailing_id,
    /another route/,
  );

  const moved = await amended(clerk, atSea, { sailing_id: next.id });
  assert.deepEqual(moved.sailing, next);
  assert.deepEqual(moved.updates.at(-1).changes, {
    vessel: { from: missed.vessel, to: 'Next Ship' },
    departs_on: { from: missed.departs_on, to: next.departs_on },
    arrives_on: { from: missed.arrives_on, to: next.arrives_on },
  });
  assert.deepEqual(await amended(clerk, atSea, { sailing_id: next.id }), moved);
  assert.deepEqual((await expect(clerk.arrive(missed), 200)).moved, []);
  await clerk.depart(next, []);
  assert.deepEqual((await expect(clerk.arrive(next), 200)).moved, [car.id]);
});

test("a staff note joins the timeline once, and leaves the status and the customer's note alone", async () => {
  const booking = await user.book({ note: 'Mine' });
  const request_id = randomUUID();
  await atOnce(4, () => expect(clerk.addNote(booking, 'Bring the\nspare key', request_id), 201));
  await expect(clerk.addNote(booking, '', request_id), 201);
  assert.deepEqual(await refusedFields(clerk.addNote(booking, ' \n')), { note: 'Enter a note' });

  const { status, note, revision, events, updates } = await user.read(booking);
  assert.deepEqual([status, note, revision, events.length], ['confirmed', 'Mine', 2, 1]);
  assert.deepEqual(
    updates.map(({ kind, note, actor_id }) => [kind, note, actor_id]),
    [['note', 'Bring the\nspare key', clerk.profile.id]],
  );
});

test('refusals are in Malay for those who ask, and otherwise in English', async () => {
  const booking = await user.book();
  const { plate } = await user.book();
  const said = async (changes, language) => {
    const headers = language && { 'accept-language': language };
    return (
      await user.call('PATCH', `/bookings/${booking.id}`, { revision: 1, ...changes }, headers)
    ).body.error;
  };
  assert.equal((await said({ plate })).message, 'This vehicle already has an active shipment');
  assert.equal(
    (await said({ plate }, 'ms')).fields.plate,
    'Kenderaan ini sudah mempunyai penghantaran aktif',
  );
  assert.match(
    (await said({ revision: 9, colour: 'Blue' }, 'ms-MY,en;q=0.5')).message,
    /^Tempahan ini/,
  );
  assert.match((await said({ revision: 'one' }, 'ms')).fields.revision, /^Hantar/);
  assert.match((await said({ revision: 9, colour: 'Blue' }, 'zh')).message, /^This booking/);
});
