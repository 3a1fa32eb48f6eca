import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../db/values.js';
import { sweepExpired } from '../sweep.js';
import { customerWithRecords } from './support/calls.js';
import { atOnce, expect, outcome } from './support/client.js';
import { dump, rowsOf } from './support/databases.js';
import { routes } from './support/described-api.js';
import { PASSWORD } from './support/people.js';
import { stopClock } from './support/time.js';
import { startWorld, worldFor } from './support/world.js';

const world = await startWorld();
const { clerk, db } = world;
after(world.close);

const nameOf = ({ method, url }) => `${method} ${url}`;
const settle = (caller, id) => expect(caller.post(`/requests/${id}/settle`, {}), 200);
const writes = routes.filter(
  ({ method, config }) => method !== 'GET' && config?.access !== 'public',
);

test('every signed-in write is declared with app.write, or says `once: false`', () => {
  assert.deepEqual(writes.filter(({ config }) => config?.once === undefined).map(nameOf), []);
});

/** A caller who may make the call, and `send(request_id)`, which would succeed. */
async function ready(route) {
  const name = nameOf(route);
  const { owner, booking, calls } = await customerWithRecords(world);
  const caller = route.config.access === 'staff' ? clerk : owner;
  const { method, path, body } = calls.find((call) => call.name === name);
  if (name.endsWith('arrive')) await clerk.depart({ id: path.split('/')[2] }, []);
  if (name.endsWith(':sequence')) await clerk.addNote(booking, 'A note');
  if (name.endsWith('complete')) await owner.cancel(booking);
  const more = name === 'POST /me/password' && { current_password: PASSWORD };
  return {
    caller,
    send: (request_id) => caller.call(method, path, { ...body, ...more, request_id }),
  };
}

for (const route of writes.filter(({ config }) => config?.once)) {
  test(`${nameOf(route)} is made once, and never after it was settled as not made`, async () => {
    const { caller, send } = await ready(route);
    const [late, request_id] = [randomUUID(), randomUUID()];
    assert.deepEqual(await atOnce(2, () => settle(caller, late)), [
      { done: false },
      { done: false },
    ]);
    const untouched = await dump(db);
    await expect(send(late), '409 abandoned');
    assert.equal(await dump(db), untouched);

    const [first, second] = await atOnce(2, () => send(request_id));
    assert.ok(first.status < 300, outcome(first));
    const written = await dump(db);
    for (const repeat of [second, await send(request_id)]) {
      assert.deepEqual([repeat.status, repeat.body], [first.status, first.body]);
    }
    assert.deepEqual(await settle(caller, request_id), { done: true, answer: first.body ?? null });
    assert.equal(await dump(db), written);
  });
}

test('a late repeat undoes nothing, and is answered as of now', async () => {
  const [user, request_id] = [await world.signUp(), randomUUID()];
  await expect(user.patch('/me', { full_name: 'First Name', request_id }), 200);
  const now = await expect(user.patch('/me', { full_name: 'Second Name' }), 200);
  assert.deepEqual(
    await expect(user.patch('/me', { full_name: 'First Name', request_id }), 200),
    now,
  );
  assert.deepEqual((await settle(user, request_id)).answer, now);
});

test('a repeated departure says what the first one moved and skipped', async () => {
  const [ship, [car], unknown] = [await clerk.addSailing(), await world.fillYard(1), randomUUID()];
  const body = { booking_ids: [car.id, unknown], request_id: randomUUID() };
  await expect(clerk.post(`/sailings/${ship.id}/depart`, body), 200);
  const { sailing } = await expect(clerk.arrive(ship), 200);
  assert.deepEqual(await expect(clerk.post(`/sailings/${ship.id}/depart`, body), 200), {
    sailing,
    moved: [car.id],
    skipped: [{ id: unknown, reason: 'not_found' }],
  });
});

test('with a new id, the same note on a sailing is sent again', async () => {
  const [ship, [car]] = [await clerk.addSailing(), await world.fillYard(1)];
  await clerk.depart(ship, [car]);
  await atOnce(2, () =>
    clerk.changeSailing(ship, { note: 'Still waiting', request_id: randomUUID() }),
  );
  assert.equal((await clerk.read(car)).updates.filter(({ note }) => note).length, 2);
});

test('an id is not spent by a refusal, by another call or by another user', async () => {
  const [user, request_id] = [await world.signUp(), randomUUID()];
  const [booking, other] = [await user.book(), await user.book()];
  await settle(await world.signUp(), request_id);
  await expect(user.change(booking, { plate: '?', request_id }), '422 invalid');
  for (const each of [booking, other]) {
    const changed = await expect(user.change(each, { colour: 'Teal', request_id }), 200);
    assert.deepEqual([changed.booking.id, changed.booking.colour], [each.id, 'Teal']);
  }
  const cancelled = await expect(user.post(`/bookings/${booking.id}/cancel`, { request_id }), 200);
  assert.equal(cancelled.booking.status, 'cancelled');
});

test('a write whose record has gone is settled as done, and is not made again', async () => {
  const [user, request_id] = [await world.signUp(), randomUUID()];
  const ask = () => user.post('/deletion-requests', { request_id });
  const { deletion_request } = await expect(ask(), 201);
  assert.deepEqual(await expect(ask(), 201), { deletion_request });
  await expect(user.call('DELETE', `/deletion-requests/${deletion_request.id}`), 204);
  await expect(ask(), '404 not_found');
  assert.deepEqual(await settle(user, request_id), { done: true, answer: null });
});

test('a write that races its settling is either saved and said to be, or neither', async () => {
  const booking = await (await world.signUp()).book();
  let saved = 0;
  for (let round = 0; round < 20; round++) {
    const id = randomUUID();
    const calls = [() => clerk.addNote(booking, 'Bay 4', id), () => settle(clerk, id)];
    const answers = await Promise.all((round % 2 ? calls.toReversed() : calls).map((go) => go()));
    const [note, { done }] = round % 2 ? answers.toReversed() : answers;
    assert.equal(outcome(note), done ? '201' : '409 abandoned');
    if (done) saved++;
  }
  assert.equal((await clerk.read(booking)).updates.length, saved);
});

test('ids are kept for a week, closed ones for an hour, and none outlives its user', async (t) => {
  const pass = stopClock(t);
  const { db, signUp, clerk } = await worldFor(t);
  const [user, leaver] = [await signUp(), await signUp()];
  for (const each of [user, leaver]) {
    await expect(each.patch('/me', { full_name: 'Private Name', request_id: randomUUID() }), 200);
    await settle(each, randomUUID());
  }
  await expect(clerk.complete(await leaver.askForDeletion()), 200);
  assert.doesNotMatch(JSON.stringify(await rowsOf(db, 'requests')), /Private/);

  const counts = [];
  for (const wait of [HOUR - 1, 1, 6 * DAY, DAY]) {
    pass(wait);
    await sweepExpired(db);
    counts.push((await rowsOf(db, 'requests')).length);
  }
  assert.deepEqual(counts, [2, 1, 1, 0]);
});

test("a deleted customer's bookings leave staff's requests, which stay settled as done", async () => {
  const [user, ship] = [await world.signUp(), await clerk.addSailing()];
  const [booking, noted, departed] = [await user.book(), randomUUID(), randomUUID()];
  await expect(clerk.addNote(booking, 'Bay 4', noted), 201);
  const body = { booking_ids: [booking.id], request_id: departed };
  await expect(clerk.post(`/sailings/${ship.id}/depart`, body), 200);
  await user.cancel(booking);
  await expect(clerk.complete(await user.askForDeletion()), 200);

  assert.ok(!(await dump(db)).includes(booking.id));
  assert.deepEqual(await settle(clerk, noted), { done: true, answer: null });
  assert.equal((await settle(clerk, departed)).answer.skipped.length, 1);
});
