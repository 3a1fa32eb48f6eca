import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { ROUTE_IDS } from '../../domain/routes.js';
import { isActive, STATUSES } from '../../domain/status.js';
import { atOnce, expect, refusedFields } from './support/client.js';
import { startWorld, worldFor } from './support/world.js';

const world = await startWorld();
const { clerk } = world;
const users = await atOnce(2, () => world.signUp());
after(world.close);

/** Newest first. Plates mix letters that codes use with ones that they never do. */
const all = [];
const plates = fc.sample(fc.stringMatching(/^[ABLO1]{2,6}$/), { seed: 1, numRuns: 70 });
for (const [n, plate] of [...new Set(['AND', 'NOT1', 'OR', ...plates])].entries()) {
  const booking = await users[n % 5 ? 0 : 1].book({ plate, route_id: ROUTE_IDS[n % 4] });
  const status = STATUSES[(n % 7) % 6];
  await clerk.advance(booking, status);
  all.unshift({ ...booking, status });
}

const codes = (bookings) => bookings.map(({ booking_code }) => booking_code);

async function everyPage(caller, filters) {
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await expect(
      caller.get(`/bookings?${new URLSearchParams({ ...filters, cursor })}`),
      200,
    );
    assert.ok(page.bookings.length > 0 || !cursor, 'a cursor led to an empty page');
    found.push(...page.bookings);
    cursor = page.next_cursor;
  }
  return found;
}

/** From four characters on, a letter is also taken for the digit that it looks like. */
const misread = (q) => (q.length < 4 ? q : q.replace(/O/g, '0').replace(/[IL]/g, '1'));

const partOfSome = fc
  .tuple(
    fc.nat(all.length - 1),
    fc.constantFrom('plate', 'booking_code'),
    fc.nat(3),
    fc.integer({ min: 1, max: 10 }),
  )
  .map(([n, field, start, length]) => all[n][field].slice(start, start + length));

test('any mix of filters, paged through, gives just the matching bookings, newest first', async () => {
  const anyFilters = fc.record({
    status: fc.oneof(fc.constant(''), fc.constantFrom('active', 'past', ...STATUSES)),
    route: fc.oneof(fc.constant(''), fc.constantFrom(...ROUTE_IDS)),
    q: fc.oneof(fc.constant(''), partOfSome, fc.stringMatching(/^[ABLO1]{1,4}$/)),
    limit: fc.integer({ min: 3, max: 100 }),
  });
  const property = fc.asyncProperty(
    fc.constantFrom(clerk, clerk, ...users),
    anyFilters,
    async (caller, filters) => {
      const { status, route, q } = filters;
      const expected = all.filter(
        (each) =>
          (caller === clerk || each.user_id === caller.profile.id) &&
          ['', each.status, isActive(each.status) ? 'active' : 'past'].includes(status) &&
          ['', each.route_id].includes(route) &&
          (each.plate.includes(q) ||
            [q, misread(q)].some((text) => each.booking_code.includes(text))),
      );
      assert.deepEqual(codes(await everyPage(caller, filters)), codes(expected));
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 250 });
});

test('a page holds 30 unless asked otherwise', async () => {
  assert.deepEqual(codes(await clerk.list()), codes(all.slice(0, 30)));
});

test('a pasted code is found, and so are plates that spell a search operator', async () => {
  const { booking_code } = all[0];
  const pasted = ` rr ${booking_code.slice(2, 6)}-${booking_code.slice(6)}\n`.toLowerCase();
  assert.deepEqual(codes(await everyPage(clerk, { q: pasted })), [booking_code]);
  for (const q of ['AND', 'NOT1', 'OR']) {
    assert.ok((await everyPage(clerk, { q })).some(({ plate }) => plate === q));
  }
});

test('text that no code or plate can hold finds nothing', async () => {
  const across = all[0].booking_code.slice(-5) + all[0].plate.slice(0, 2);
  for (const caller of [clerk, users[0]]) {
    for (const q of ['%', '_', 'R_', 'R%', '"', 'A*', '\\', 'é', 'R'.repeat(500), across]) {
      assert.deepEqual(await everyPage(caller, { q }), [], q);
    }
  }
});

test("a customer's cursor holds only their own booking's id, and no other cursor works for them", async () => {
  const firstPage = (caller) => expect(caller.get('/bookings?limit=1'), 200);
  const { bookings, next_cursor } = await firstPage(users[0]);
  assert.equal(Buffer.from(next_cursor, 'base64url').toString(), `<${bookings[0].id}`);
  for (const other of [users[1], clerk]) {
    const { next_cursor: cursor } = await firstPage(other);
    assert.ok((await refusedFields(users[0].get(`/bookings?cursor=${cursor}`))).cursor);
  }
});

test('paging skips and repeats nothing when bookings come and go meanwhile', async (t) => {
  const own = await worldFor(t);
  const [stays, leaves] = await atOnce(2, () => own.signUp());
  const oldest = await stays.book();
  await leaves.cancel(await leaves.book());
  const { next_cursor } = await expect(own.clerk.get('/bookings?limit=1'), 200);
  await stays.book();
  await expect(own.clerk.complete(await leaves.askForDeletion()), 200);
  assert.deepEqual(codes(await own.clerk.list(`cursor=${next_cursor}`)), codes([oldest]));
});
