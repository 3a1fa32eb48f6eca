import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { customerWithRecords } from './support/calls.js';
import { expect, refusedFields } from './support/client.js';
import { routeOf } from './support/described-api.js';
import { startRequest } from './support/raw.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
const { owner, calls } = await customerWithRecords(world);
after(world.close);

const withFields = calls.filter(({ body }) => body);
const withBodies = calls.filter(({ method }) => method !== 'GET');

/** Sends a call, with some of it replaced, as someone who is allowed to make it. */
function send(call, { path = call.path, body = call.body, headers }) {
  const forStaff = routeOf(call.method, call.path).config?.access === 'staff';
  return (forStaff ? world.clerk : owner).call(call.method, path, body, headers);
}

test('a field of the wrong type or far too long is refused by name', async () => {
  for (const call of withFields) {
    for (const field in call.body) {
      for (const value of [
        field === 'revision' ? 1.5 : 7,
        true,
        ['text'],
        { toString: 1 },
        'x'.repeat(5000),
      ]) {
        const fields = await refusedFields(send(call, { body: { ...call.body, [field]: value } }));
        assert.match(fields[field], /\w+ \w+/, `${call.name} ${field}`);
      }
    }
  }
});

test('a missing field is named', async () => {
  assert.deepEqual(await refusedFields(world.stranger.post('/auth/login')), {
    email: 'This field is required',
    password: 'This field is required',
  });
});

test('a body that is not a JSON object is refused', async () => {
  for (const call of withBodies) {
    const notObjects = call.body ? ['[]', '7', '"text"'] : [];
    for (const body of ['{"a":', '\0', '{"__proto__":{"role":"staff"}}', ...notObjects]) {
      assert.match((await expect(send(call, { body }), '422 invalid')).error.message, /JSON/);
    }
    for (const type of ['text/plain', 'application/x-www-form-urlencoded', ';']) {
      const answer = send(call, { body: '{}', headers: { 'content-type': type } });
      assert.match((await expect(answer, '422 invalid')).error.message, /JSON/);
    }
  }
});

test("a body over 16 KB, or 128 KB for a ship's vehicles, is refused", async () => {
  for (const call of withBodies) {
    const kilobytes = call.body?.booking_ids ? 128 : 16;
    const { error } = await expect(
      send(call, { body: { padding: 'x'.repeat(kilobytes * 1024) } }),
      '413 too_large',
    );
    assert.match(error.message, new RegExp(` ${kilobytes} KB`));
  }
});

test('an id that names nothing is not found', async () => {
  for (const call of calls.filter(({ pattern }) => pattern.includes(':id'))) {
    // A request id that saved nothing is an answer, not a mistake.
    const unused = /^\/(booking-)?requests/.test(call.pattern) ? [] : [randomUUID()];
    for (const id of [...unused, '1', 'null', '%00', '%ff', "'or'1", 'x'.repeat(300)]) {
      await expect(send(call, { path: call.pattern.replace(':id', id) }), '404 not_found');
    }
  }
});

test('a bad filter or cursor is refused by name', async () => {
  const forged = ['<', '<-1', '<1.5', `<${'9'.repeat(30)}`].map((text) =>
    Buffer.from(text).toString('base64url'),
  );
  const bad = {
    cursor: ['x', '%00', 'null', ...forged],
    limit: ['0', '101', '-1', '1.5', 'ten', '%00', '1&limit=2'],
    status: ['lost', 'constructor', '%00', 'active&status=past'],
    route: ['KLG-KLG', '%00'],
    q: ['a&q=b'],
    search: ['a&search=b'],
    port: ['klg'],
    list: ['constructor'],
    counts: ['%00'],
  };
  for (const caller of [owner, world.clerk]) {
    for (const [name, values] of Object.entries(bad)) {
      for (const value of values) {
        assert.deepEqual(
          Object.keys(await refusedFields(caller.get(`/bookings?${name}=${value}`))),
          [name],
        );
      }
    }
  }
});

test('NUL bytes never reach the database: text loses them, and is refused if that leaves it bad', async () => {
  const booking = await owner.book({ plate: 'NUL\u00001', make: 'Pro\0ton', note: '\0' });
  assert.deepEqual([booking.plate, booking.make, booking.note], ['NUL1', 'Proton', null]);
  assert.equal((await world.clerk.list('q=NUL%001')).length, 1);
  for (const call of withFields) {
    for (const field of Object.keys(call.body).filter(
      (name) => !['note', 'reason'].includes(name),
    )) {
      const { status, body } = await send(call, { body: { ...call.body, [field]: '\0' } });
      assert.ok(status === 401 || body.error.fields[field], `${call.name} ${field}`);
    }
  }
});

test('no value in any field breaks a call', async () => {
  const awkward = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('a\0b', '\ud800 lone', 'ﷺ'.repeat(99)),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...withFields),
    fc.nat(),
    awkward,
    async (call, n, value) => {
      const fields = Object.keys(call.body);
      const fresh = { request_id: randomUUID(), plate: `F${n % 1e9}` };
      const { status } = await send(call, {
        body: { ...call.body, ...fresh, [fields[n % fields.length]]: value },
      });
      assert.ok(status < 500);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 300 });
});

test('what is not an API call at all gets the same shape of error', async () => {
  await expect(owner.call('DELETE', '/me'), '404 not_found');
  await expect(owner.get(`/bookings?q=${'x'.repeat(20_000)}`), '431 too_large');
  const { answer } = await startRequest(world.url, 'hello\r\n\r\n');
  assert.match(await answer, /^HTTP\/1.1 400 [^]*"code":"invalid"/);
});
