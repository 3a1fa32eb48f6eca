import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { openForServing } from '../../commands/run-server.js';
import { kyselyOf } from '../../db/bare.js';
import { openDatabase } from '../../db/open.js';
import { claim } from '../../db/purpose.js';
import { lockTables } from '../../db/tables.js';
import { newDatabase } from '../support/databases.js';
import { eventually } from '../support/time.js';

async function liveDatabase(t) {
  const url = await newDatabase();
  const db = await openDatabase(url);
  t.after(db.close);
  await claim(db, 'live');
  const whileLocked = (work) =>
    kyselyOf(db)
      .transaction()
      .execute((tx) => lockTables(tx).then(work));
  return { url, whileLocked };
}

test("a server that starts during an upgrade is not timed out by the tables' locks", async (t) => {
  const { url, whileLocked } = await liveDatabase(t);
  const db = await whileLocked(() => openForServing(url, 'live'));
  t.after(db.close);
  assert.equal(await db.isWritable(), true);
});

test('an upgrade outlasts a deadlock with a call that is under way', async (t) => {
  const { url, whileLocked } = await liveDatabase(t);
  const call = new pg.Client(url);
  await call.connect();
  t.after(() => call.end());
  // So that it is the upgrade that finds the deadlock, and gives way.
  await call.query("set deadlock_timeout = '1h'; begin; delete from users");
  const upgrade = whileLocked(() => 'upgraded');
  const waiting = "select from pg_locks where not granted and relation = 'users'::regclass";
  await eventually(async () => (await call.query(waiting)).rowCount);
  await call.query('delete from sessions; commit');
  assert.equal(await upgrade, 'upgraded');
});
