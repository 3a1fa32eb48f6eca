import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { kyselyOf } from '../../db/bare.js';
import { openDatabase } from '../../db/open.js';
import { customerWithRecords } from '../support/calls.js';
import { expect, outcome } from '../support/client.js';
import { newDatabase } from '../support/databases.js';
import { bookingDetails, signIn, signUp } from '../support/people.js';
import { startCluster } from '../support/postgres-cluster.js';
import { spawnServe } from '../support/processes.js';
import { eventually } from '../support/time.js';
import { stockedDatabase } from '../support/world.js';
import { assertIntact, startWriteLoad } from '../support/write-load.js';

test('while PostgreSQL is down every call gets 503, and service resumes with nothing lost', async (t) => {
  const cluster = await startCluster();
  t.after(cluster.remove);
  const { env, staff } = await stockedDatabase(cluster.url);
  const server = await spawnServe(env);
  t.after(() => server.stop());
  const clerk = await signIn(server.url, staff);
  const { owner, calls } = await customerWithRecords({ signUp: () => signUp(server.url), clerk });

  const acknowledged = [];
  const load = startWriteLoad(owner, clerk, acknowledged, /unavailable/);
  await eventually(() => acknowledged.length > 100);
  await cluster.stop();
  await load.stop();
  for (const { name, method, path, body } of calls) {
    const answer = await owner.call(method, path, body);
    assert.deepEqual(
      [outcome(answer), answer.headers.get('retry-after')],
      ['503 unavailable', '5'],
      name,
    );
  }

  await cluster.start();
  await expect(owner.get('/health'), 200);
  await clerk.advance(await owner.book(), 'collected');
  const db = await openDatabase(cluster.url);
  await assertIntact(db, acknowledged).finally(db.close);
});

test('a write that hangs gets 503 and is cancelled, so its retry succeeds', async (t) => {
  const { env } = await stockedDatabase(await newDatabase());
  const server = await spawnServe(env);
  t.after(() => server.stop());
  const user = await signUp(server.url);
  const db = await openDatabase(env.DATABASE_URL);
  t.after(db.close);

  const details = bookingDetails();
  await kyselyOf(db)
    .transaction()
    .execute(async (tx) => {
      await sql`lock table bookings`.execute(tx);
      await expect(user.confirm(details), '503 unavailable');
    });
  await expect(user.confirm(details), 201);
  assert.equal((await user.list()).length, 1);
});
