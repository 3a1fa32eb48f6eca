import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { expect, refusedFields } from './support/client.js';
import { dump } from './support/databases.js';
import { sailingDetails } from './support/people.js';
import { january, lastNews, leavingOn, worldWithShips } from './support/timetable.js';

const ids = (records) => records.map(({ id }) => id);

test('a cut-off starts as the day before, moves with the departure, and never follows it', async (t) => {
  const { clerk, ships } = await worldWithShips(t);
  const cutoffAfter = async (changes) =>
    (await expect(clerk.changeSailing(ships[0], changes), 200)).sailing.cutoff_on;
  assert.equal(ships[0].cutoff_on, january(13));
  assert.equal(await cutoffAfter({ cutoff_on: january(11) }), january(11));
  assert.equal(await cutoffAfter(leavingOn(16)), january(13));
  assert.equal(await cutoffAfter({ cutoff_on: null }), january(15));
  for (const [cutoff_on, reason] of [
    [january(17), /after the departure/],
    ['2026-01-15', /within 60 days/],
    ['15/1/2027', /Choose a date/],
  ]) {
    assert.match(
      (await refusedFields(clerk.changeSailing(ships[0], { cutoff_on }))).cutoff_on,
      reason,
    );
  }
});

test("a save that is retried after a colleague's is refused, and shown their change", async (t) => {
  const { clerk, user, ships, book } = await worldWithShips(t);
  const [{ id, revision }] = ships;
  const booking = await book(10);
  const { sailing } = await expect(
    clerk.changeSailing({ id }, { ...leavingOn(16), revision }),
    200,
  );
  await expect(clerk.changeSailing({ id }, { ...leavingOn(16), revision }), 200);
  for (const answering of [
    clerk.changeSailing({ id }, { ...leavingOn(15), revision }),
    clerk.call('DELETE', `/sailings/${id}`, { revision }),
    clerk.post(`/sailings/${id}/depart`, { booking_ids: [], revision }),
  ]) {
    assert.deepEqual((await expect(answering, '409 stale')).sailing, sailing);
  }
  assert.equal((await user.read(booking)).updates.length, 1);

  await clerk.depart({ id }, []);
  await expect(clerk.post(`/sailings/${id}/arrive`, { revision: sailing.revision }), '409 stale');
});

test('a note reaches those waiting, and again under a new id once a car has been added', async (t) => {
  const { clerk, user, ships, book } = await worldWithShips(t);
  const send = (request_id) => clerk.changeSailing(ships[0], { note: 'Use gate 2', request_id });
  const [first, elsewhere, request_id] = [await book(10), await book(20), randomUUID()];
  await send(request_id);
  const second = await book(10);
  await send(request_id);
  assert.deepEqual((await user.read(second)).updates, []);
  await send(randomUUID());
  const read = await Promise.all([first, second, elsewhere].map(user.read));
  assert.deepEqual(
    read.map(({ updates }) => updates.length),
    [2, 1, 0],
  );
  assert.deepEqual(lastNews(read[1]), ['Sailing changed', 'Use gate 2']);
});

test('staff can count whom an addition, a change or a removal would tell, changing nothing', async (t) => {
  const { clerk, db, ships, book, signUp } = await worldWithShips(t);
  for (const day of [8, 10, 20]) await book(day);
  await (await signUp()).book({ dropoff_date: january(10) });
  const [{ id }] = ships;
  const reach = async (body) =>
    Object.values(await expect(clerk.post('/sailings/reach', body), 200));
  const bookingsAndShips = async () => (await dump(db)).match(/^(booking|sailings).*/gm);
  const stored = await bookingsAndShips();

  assert.deepEqual(await reach({ id, ...leavingOn(15) }), [2, 3]);
  assert.deepEqual(await reach({ id, remove: true }), [2, 3]);
  assert.deepEqual(await reach({ id, full: true }), [0, 0]);
  assert.deepEqual(await reach({ id: ships[1].id, note: 'Use gate 2' }), [1, 1]);
  assert.deepEqual(await reach(sailingDetails(leavingOn(9))), [1, 1]);
  await expect(clerk.post('/sailings/reach', { id, departs_on: 'soon' }), '422 invalid');
  await expect(clerk.post('/sailings/reach', { id: randomUUID() }), '404 not_found');
  assert.deepEqual(await bookingsAndShips(), stored);
});

test("a ship's lists and counts hold what is due, waiting and already put aboard", async (t) => {
  const { clerk, ships, book } = await worldWithShips(t);
  const [due, inYard, loaded] = [await book(10), await book(10), await book(10), await book(20)];
  const [{ id }] = ships;
  for (const car of [inYard, loaded]) await clerk.move(car, 'received_at_port');
  await clerk.post(`/bookings/${loaded.id}/events`, { status: 'dispatched', sailing_id: id });

  const lists = await expect(clerk.get(`/sailings/${id}/vehicles`), 200);
  assert.deepEqual([lists.due, lists.yard, lists.aboard].map(ids), [
    [due.id],
    [inYard.id],
    [loaded.id],
  ]);
  assert.deepEqual(
    [lists.yard[0].expected_sailing_id, lists.aboard[0].expected_sailing_id],
    [id, null],
  );
  const { sailings } = await expect(clerk.get('/sailings?arrived=recent'), 200);
  assert.deepEqual(
    sailings.map(({ waiting, aboard }) => [waiting, aboard]),
    [
      [2, 1],
      [1, 0],
      [0, 0],
    ],
  );
});

test('a ship that was departed ahead of its listed day can arrive today', async (t) => {
  const { clerk, ships } = await worldWithShips(t);
  await clerk.depart(ships[0], []);
  const arriving = clerk.post(`/sailings/${ships[0].id}/arrive`, { arrives_on: january(6) });
  const { cutoff_on, departs_on, arrives_on } = (await expect(arriving, 200)).sailing;
  assert.deepEqual([cutoff_on, departs_on, arrives_on], [5, 6, 6].map(january));
});

test('a ship cannot have left or arrived on a day that is still to come', async (t) => {
  const { clerk, ships, db } = await worldWithShips(t);
  const move = (name, dates) =>
    clerk.post(`/sailings/${ships[0].id}/${name}`, { booking_ids: [], ...dates });
  async function refuses(name, field) {
    const stored = await dump(db);
    assert.deepEqual(await refusedFields(move(name, { [field]: january(7) })), {
      [field]: 'That day has not come yet',
    });
    assert.equal(await dump(db), stored);
  }
  await refuses('depart', 'departs_on');
  await expect(move('depart', leavingOn(6)), 200);
  await refuses('arrive', 'arrives_on');
  await expect(move('arrive', { arrives_on: january(6) }), 200);
});
