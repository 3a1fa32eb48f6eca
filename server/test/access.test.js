import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { customerWithRecords } from './support/calls.js';
import { client, expect } from './support/client.js';
import { routes } from './support/described-api.js';
import { startWorld } from './support/world.js';

const world = await startWorld();
after(world.close);

// The status for a stranger, another customer, the owner and staff.
const ACCESS = {
  'GET /health': [200, 200, 200, 200],
  'POST /auth/signup': [201, 201, 201, 201],
  'POST /auth/login': [200, 200, 200, 200],
  'POST /auth/forgot': [202, 202, 202, 202],
  'POST /auth/reset': [422, 422, 422, 422],
  'POST /auth/logout': [401, 204, 204, 204],
  'POST /accounts/removed': [200, 200, 200, 200],
  'GET /me': [401, 200, 200, 200],
  'PATCH /me': [401, 200, 200, 200],
  'POST /me/password': [401, 422, 422, 422],
  'POST /me/mail-code': [401, 202, 202, 403],
  'GET /operator': [200, 200, 200, 200],
  'PUT /device-token': [401, 204, 204, 204],
  'GET /routes': [200, 200, 200, 200],
  'GET /fares': [200, 200, 200, 200],
  'POST /bookings': [401, 201, 201, 403],
  'GET /booking-requests/:id': [401, 200, 200, 403],
  'POST /requests/:id/settle': [401, 200, 200, 200],
  'GET /bookings': [401, 200, 200, 200],
  'GET /bookings/:id': [401, 404, 200, 200],
  'PATCH /bookings/:id': [401, 404, 200, 200],
  'POST /bookings/:id/notes': [401, 403, 403, 201],
  'POST /bookings/:id/cancel': [401, 404, 200, 200],
  // Staff are let in, and meet the booking that they cancelled just above.
  'POST /bookings/:id/events': [401, 403, 403, 409],
  'DELETE /bookings/:id/notes/:sequence': [401, 403, 403, 200],
  'GET /desk': [401, 403, 403, 200],
  'GET /sailings': [200, 200, 200, 200],
  'POST /sailings': [401, 403, 403, 201],
  'POST /sailings/reach': [401, 403, 403, 200],
  'PATCH /sailings/:id': [401, 403, 403, 200],
  'POST /sailings/:id/depart': [401, 403, 403, 200],
  'POST /sailings/:id/arrive': [401, 403, 403, 200],
  'GET /sailings/:id/vehicles': [401, 403, 403, 200],
  'GET /sailings/:id/manifest': [401, 403, 403, 200],
  // The ship has left by now.
  'DELETE /sailings/:id': [401, 403, 403, 409],
  'POST /deletion-requests': [401, 201, 200, 403],
  'DELETE /deletion-requests/:id': [401, 404, 204, 403],
  'GET /deletion-requests': [401, 403, 403, 200],
  'GET /deletion-requests/:id': [401, 403, 403, 200],
  'POST /deletion-requests/:id/complete': [401, 403, 403, 200],
};

const CALLERS = {
  'a stranger': () => world.stranger,
  'another customer': () => world.signUp(),
  'the owner': (owner) => owner,
  staff: () => world.signIn(world.staff),
};

test('the table covers every call', () => {
  assert.deepEqual(
    Object.keys(ACCESS).sort(),
    routes.map(({ method, url }) => `${method} ${url}`).sort(),
  );
});

for (const [column, [who, find]] of Object.entries(CALLERS).entries()) {
  test(`every call as ${who}`, async () => {
    const { owner, booking, calls } = await customerWithRecords(world);
    const me = await expect(owner.get('/me'), 200);
    const caller = await find(owner);
    const isOutsider = column < 2;

    const statuses = {};
    for (const { name, method, path, body } of calls) {
      const answer = await caller.call(method, path, body);
      statuses[name] = answer.status;
      // Signing in is done with the owner's password.
      if (isOutsider && name !== 'POST /auth/login') {
        const leaks = new RegExp([booking.id, owner.profile.id, me.deletion_request.id].join('|'));
        assert.doesNotMatch(JSON.stringify(answer.body ?? ''), leaks, name);
      }
    }
    assert.deepEqual(
      statuses,
      Object.fromEntries(Object.entries(ACCESS).map(([name, row]) => [name, row[column]])),
    );
    if (isOutsider) {
      assert.deepEqual(await owner.read(booking), booking);
      assert.deepEqual(await expect(owner.get('/me'), 200), me);
    }
  });
}

test('HEAD needs a session just as GET does', async () => {
  assert.equal((await fetch(`${world.url}/deletion-requests`, { method: 'HEAD' })).status, 401);
});

test('only a whole, current bearer token is a session', async () => {
  const { token } = await world.signUp();
  const wrong = [
    '',
    'Bearer',
    token,
    `Basic ${token}`,
    `Bearer ${token}x`,
    `Bearer ${token.slice(1)}`,
  ];
  for (const authorization of wrong) {
    await expect(client(world.url).get('/me', { authorization }), '401 unauthenticated');
  }
  await expect(client(world.url).get('/me', { authorization: `bearer ${token}` }), 200);
});
