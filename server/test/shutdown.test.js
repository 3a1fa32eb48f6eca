import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bookingDetails, signUp } from './support/people.js';
import { spawnServe } from './support/processes.js';
import { startRequest } from './support/raw.js';
import { eventually } from './support/time.js';
import { stockedDatabase } from './support/world.js';

test('SIGTERM takes no new connections, finishes the request in flight, and exits', async (t) => {
  const server = await spawnServe((await stockedDatabase()).env);
  t.after(() => server.stop('SIGKILL'));
  const { token } = await signUp(server.url);
  const body = JSON.stringify(bookingDetails());
  const unused = await startRequest(server.url, '');
  const request = await startRequest(
    server.url,
    `POST /bookings HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${token}\r\nExpect: 100-continue\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await eventually(() => request.received().includes('100 Continue'));

  const exited = server.stop('SIGTERM');
  assert.equal(await unused.answer, '');
  await assert.rejects(fetch(`${server.url}/health`));
  request.send(body);
  assert.match(await request.answer, /HTTP\/1.1 201 [^]*"booking_code"/);
  assert.equal(await exited, 0);
});
