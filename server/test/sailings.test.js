import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { daysFromToday, dropoffWindow, today } from '../../domain/dates.js';
import { expectedSailing } from '../../domain/expected-sailing.js';
import { ROUTE_IDS } from '../../domain/routes.js';
import { DAY } from '../db/values.js';
import { topUpSampleSailings } from '../shipping/sample-sailings.js';
import { atOnce, expect, refusedFields } from './support/client.js';
import { sailingDetails } from './support/people.js';
import { stopClock } from './support/time.js';
import { startWorld, worldFor } from './support/world.js';

const world = await startWorld();
const { clerk, fillYard } = world;
after(world.close);

const ids = (records) => records.map(({ id }) => id);
const statuses = async (booking) => (await clerk.read(booking)).events.map(({ status }) => status);
const listed = async (caller, query = '') =>
  (await expect(caller.get(`/sailings${query}`), 200)).sailings;
const remove = ({ id }) => clerk.call('DELETE', `/sailings/${id}`);

test('anyone sees what is planned or at sea, by date; staff also what arrived lately', async (t) => {
  const pass = stopClock(t);
  const { clerk, stranger, signUp, signIn, staff, fillYard } = await worldFor(t);
  const leaving = (days) => clerk.addSailing({ departs_on: daysFromToday(days) });
  const [planned, atSea, emptied, unloading] = await atOnce(4, (n) => leaving(4 - n));
  const cars = await fillYard(2);
  for (const sailing of [atSea, emptied]) await expect(clerk.depart(sailing, []), 200);
  await clerk.depart(unloading, cars);
  await clerk.arrive(emptied);
  await clerk.arrive(unloading, [cars[0]]);

  assert.deepEqual(await listed(stranger), [{ ...atSea, state: 'departed', revision: 2 }, planned]);
  assert.deepEqual(
    ids(await listed(clerk, '?arrived=recent')),
    ids([unloading, emptied, atSea, planned]),
  );
  await expect(stranger.get('/sailings?arrived=recent'), '401 unauthenticated');
  await expect((await signUp()).get('/sailings?arrived=recent'), '403 forbidden');
  pass(15 * DAY);
  assert.deepEqual(
    ids(await listed(await signIn(staff), '?arrived=recent')),
    ids([unloading, atSea, planned]),
  );
});

test('a sailing is added once for a request id, and bad dates are refused by name', async () => {
  const request_id = randomUUID();
  const [first, ...repeats] = await atOnce(5, () =>
    clerk.addSailing({ request_id, vessel: ' MV  One ' }),
  );
  assert.equal(first.vessel, 'MV One');
  repeats.push(await clerk.addSailing({ request_id, vessel: '' }));
  for (const repeat of repeats) assert.deepEqual(repeat, first);

  const refusal = (changes) => refusedFields(clerk.post('/sailings', sailingDetails(changes)));
  const early = { arrives_on: 'The arrival cannot be before the departure' };
  assert.deepEqual(await refusal({ arrives_on: daysFromToday(2) }), early);
  assert.deepEqual(
    await refusedFields(clerk.changeSailing(first, { departs_on: daysFromToday(12) })),
    early,
  );
  assert.match((await refusal({ arrives_on: daysFromToday(400) })).arrives_on, /Check the year/);
  assert.deepEqual(Object.keys(await refusal({ route_id: 'BKI-KCH', departs_on: '2027-02-30' })), [
    'route_id',
    'departs_on',
  ]);
});

test('a departure moves just the received cars that it names, and says why not the rest', async (t) => {
  const { clerk, fillYard, signUp } = await worldFor(t);
  const sailing = await clerk.addSailing();
  const [first, second, missed] = await fillYard(3);
  const [elsewhere] = await fillYard(1, { route_id: 'KLG-BKI' });
  const unreceived = await (await signUp()).book();
  const unknown = { id: randomUUID() };

  const named = [first, elsewhere, second, unreceived, first, unknown];
  assert.deepEqual(await expect(clerk.depart(sailing, named, 'Deck 4'), 200), {
    sailing: { ...sailing, state: 'departed', revision: 2 },
    moved: ids([first, second]),
    skipped: [
      { id: elsewhere.id, reason: 'other_route' },
      { id: unreceived.id, reason: 'wrong_status' },
      { id: unknown.id, reason: 'not_found' },
    ],
  });
  const read = await Promise.all([first, second].map(clerk.read));
  for (const { status, revision, sailing: ship, events } of read) {
    const { sequence, note, actor_id } = events.at(-1);
    assert.deepEqual(
      [status, revision, ship.id, sequence, note, actor_id],
      ['dispatched', 4, sailing.id, 4, 'Deck 4', clerk.profile.id],
    );
  }
  assert.equal(new Set(read.flatMap(({ events }) => ids(events))).size, 6);
  assert.equal((await clerk.read(missed)).sailing, null);

  const again = await expect(clerk.depart(sailing, [first, missed]), 200);
  assert.deepEqual(
    [again.moved, again.skipped],
    [[missed.id], [{ id: first.id, reason: 'already_moved' }]],
  );
  assert.deepEqual(await clerk.read(first), read[0]);
});

test('an arrival follows the departure, moves only what is aboard, and can be repeated', async () => {
  const sailing = await clerk.addSailing();
  const [first, second, ashore] = await fillYard(3);
  assert.deepEqual(
    (await expect(clerk.arrive(sailing), '409 invalid_transition')).sailing,
    sailing,
  );
  await clerk.depart(sailing, [first, second]);

  const some = await expect(clerk.arrive(sailing, [first, ashore]), 200);
  assert.deepEqual(
    [some.sailing.state, some.moved, some.skipped],
    ['arrived', [first.id], [{ id: ashore.id, reason: 'not_aboard' }]],
  );
  assert.deepEqual((await expect(clerk.arrive(sailing), 200)).moved, [second.id]);
  assert.deepEqual((await expect(clerk.arrive(sailing), 200)).moved, []);
  assert.equal(
    (await expect(clerk.arrive(sailing, [first]), 200)).skipped[0].reason,
    'already_moved',
  );
  assert.deepEqual(await statuses(first), [
    'confirmed',
    'received_at_port',
    'dispatched',
    'arrived',
  ]);
  await expect(clerk.depart(sailing, [ashore]), '409 invalid_transition');
});

test('a ship stays in port when none of the cars named could board it', async () => {
  const sailing = await clerk.addSailing({ route_id: 'KCH-KLG' });
  assert.deepEqual((await expect(clerk.depart(sailing, await fillYard(2)), 200)).sailing, sailing);
});

test('2,000 ids are taken, and one more is refused with the limit', async () => {
  const sailing = await clerk.addSailing();
  const many = Array.from({ length: 2001 }, () => ({ id: randomUUID() }));
  assert.match((await refusedFields(clerk.depart(sailing, many))).booking_ids, /at most 2000/);
  assert.equal((await expect(clerk.depart(sailing, many.slice(1)), 200)).skipped.length, 2000);
});

test('a new date reaches each booking at sea once, however often it is sent', async (t) => {
  const { clerk, fillYard } = await worldFor(t);
  const sailing = await clerk.addSailing();
  const [first, second, landed, ashore] = await fillYard(4);
  await clerk.depart(sailing, [first, second, landed]);
  const [leftBehind] = (await clerk.read(ashore)).updates.slice(-1);
  await clerk.move(landed, 'arrived');

  const delay = { vessel: sailing.vessel, arrives_on: daysFromToday(14), note: 'Rough seas' };
  const late = {
    ...sailing,
    state: 'departed',
    revision: 3,
    arrives_on: delay.arrives_on,
    previous_arrives_on: sailing.arrives_on,
  };
  for (const answer of await atOnce(3, () => expect(clerk.changeSailing(sailing, delay), 200))) {
    assert.deepEqual(answer.sailing, late);
  }
  await atOnce(2, () => expect(clerk.changeSailing(sailing, { note: 'Now moving' }), 200));

  for (const booking of [first, second]) {
    const { updates, revision, sailing: ship } = await clerk.read(booking);
    assert.deepEqual([revision, ship], [6, late]);
    assert.deepEqual(
      updates.slice(1).map(({ sequence, kind, changes, note }) => [sequence, kind, changes, note]),
      [
        [
          5,
          'schedule',
          { arrives_on: { from: sailing.arrives_on, to: delay.arrives_on } },
          'Rough seas',
        ],
        [6, 'schedule', {}, 'Now moving'],
      ],
    );
  }
  assert.deepEqual((await clerk.read(landed)).updates, landed.updates);
  assert.deepEqual((await clerk.read(ashore)).updates.at(-1), leftBehind);
  await clerk.arrive(sailing);
  assert.deepEqual(
    (await clerk.read(first)).events.map(({ sequence }) => sequence),
    [1, 2, 4, 7],
  );
});

test('one car is dispatched on a ship of its route, which then cannot be removed', async () => {
  const [sailing, spare, gone] = await atOnce(3, () => clerk.addSailing());
  const other = await clerk.addSailing({ route_id: 'BKI-KLG' });
  await clerk.depart(gone, []);
  await expect(remove(gone), '409 invalid_transition');
  await clerk.arrive(gone);
  await expect(remove(spare), 204);
  await expect(remove(spare), '404 not_found');

  const [car] = await fillYard(1);
  const dispatch = ({ id }, status = 'dispatched') =>
    clerk.post(`/bookings/${car.id}/events`, { status, sailing_id: id });
  for (const [answering, reason] of [
    [dispatch(other), /another route/],
    [dispatch(gone), /already arrived/],
    [dispatch(spare), /not found/],
    [dispatch(sailing, 'arrived'), /only with Dispatched/],
  ]) {
    assert.match((await refusedFields(answering)).sailing_id, reason);
  }
  assert.deepEqual((await expect(dispatch(sailing), 201)).booking.sailing, sailing);
  assert.match(
    (await expect(remove(sailing), '409 invalid_transition')).error.message,
    /has vehicles/,
  );
  assert.equal((await expect(clerk.depart(sailing, [car]), 200)).sailing.state, 'departed');
  await clerk.arrive(sailing);
  assert.equal((await expect(clerk.move(car, 'collected'), 201)).booking.sailing.id, sailing.id);
});

test("a ship's lists hold its route's yard and all that sailed, until a customer is deleted", async (t) => {
  const { clerk, signUp, fillYard } = await worldFor(t);
  const sailing = await clerk.addSailing();
  const [sails, waits] = await fillYard(2);
  await fillYard(1, { route_id: 'KLG-BKI' });
  const leaver = await signUp({ full_name: '=HYPERLINK("x"), 陈美玲' });
  const theirs = await leaver.book({ plate: 'JUN 2020', make: '@Saab;=1', model: '9-3' });
  await clerk.move(theirs, 'received_at_port');
  await clerk.depart(sailing, [sails, theirs]);
  await clerk.arrive(sailing);
  await clerk.move(theirs, 'collected');

  const { yard, aboard } = await expect(clerk.get(`/sailings/${sailing.id}/vehicles`), 200);
  assert.deepEqual([ids(yard), ids(aboard)], [[waits.id], ids([theirs, sails])]);
  const { full_name, phone } = waits.customer;
  assert.deepEqual(yard[0].customer, { full_name, phone });

  const path = `/sailings/${sailing.id}/manifest`;
  const { headers, body } = await clerk.get(path);
  assert.match(
    headers.get('content-disposition'),
    /^attachment; filename="manifest-KLG-KCH-[\d-]+\.csv"$/,
  );
  const lines = body.split('\r\n');
  assert.equal(lines.length, 4);
  assert.match(lines[0], /^\ufeff"Plate","Booking ID",/);
  assert.equal(
    lines[1],
    `"'JUN2020","${theirs.booking_code}","Car","Sedan","'@Saab;=1","'9-3","Red","'=HYPERLINK(""x""), 陈美玲","012-345 6789","Collected"`,
  );
  assert.match(
    (await clerk.get(path, { 'accept-language': 'ms' })).body,
    /"ID tempahan".*"Kereta"/s,
  );

  await expect(clerk.complete(await leaver.askForDeletion()), 200);
  assert.equal((await clerk.get(path)).body, lines.toSpliced(1, 1).join('\r\n'));
});

test("the trial's samples run weekly past the last drop-off date, whenever it starts", async (t) => {
  const pass = stopClock(t);
  const { db, stranger } = await worldFor(t);
  for (const days of [0, 0, 30, 400]) {
    pass(days * DAY);
    await topUpSampleSailings(db);
    const sailings = await listed(stranger);
    for (const route_id of ROUTE_IDS) {
      const dates = sailings
        .filter((each) => each.route_id === route_id)
        .map(({ departs_on }) => departs_on);
      assert.ok(dates[0] >= today() && dates[0] <= daysFromToday(7));
      assert.deepEqual(
        dates,
        dates.map((_, week) => daysFromToday(week * 7, Date.parse(dates[0]))),
      );
      const last = expectedSailing(
        sailings,
        { route_id, dropoff_date: dropoffWindow().latest },
        today(),
      );
      assert.match(last.vessel, /^Sample /);
    }
  }
});
