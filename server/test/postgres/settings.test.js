import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { openDatabase } from '../../db/open.js';
import { MINUTE } from '../../db/values.js';
import { expect } from '../support/client.js';
import { newDatabase } from '../support/databases.js';
import { bookingDetails } from '../support/people.js';
import { runCli } from '../support/processes.js';
import { eventually, stopClock } from '../support/time.js';
import { worldFor } from '../support/world.js';

/** A new database, and a way to administer it. */
async function administered(t) {
  const databaseUrl = await newDatabase();
  const admin = new pg.Client(databaseUrl);
  await admin.connect();
  t.after(() => admin.end());
  const set = (setting) => admin.query(`alter database ${admin.database} set ${setting}`);
  return { databaseUrl, admin, set };
}

test("dates are ISO whatever the database's datestyle", async (t) => {
  const { databaseUrl, set } = await administered(t);
  await set("datestyle = 'SQL, DMY'");
  const user = await (await worldFor(t, { databaseUrl })).signUp();
  const { dropoff_date } = bookingDetails();
  assert.equal((await user.read(await user.book())).dropoff_date, dropoff_date);
  assert.equal((await user.list())[0].dropoff_date, dropoff_date);
});

test('a read-only database serves reads, and health says that it is not writable', async (t) => {
  const { databaseUrl, admin, set } = await administered(t);
  const user = await (await worldFor(t, { databaseUrl })).signUp();
  const booking = await user.book();
  assert.equal((await expect(user.get('/health'), 200)).writable, true);

  await set('default_transaction_read_only = on');
  await admin.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await eventually(async () => (await user.get('/health')).body.writable === false);
  await user.read(booking);
  await expect(user.confirm(), '503 unavailable');
});

test('for a minute after a write met a full disk, health says that it is not writable', async (t) => {
  const pass = stopClock(t);
  const { databaseUrl, admin } = await administered(t);
  const user = await (await worldFor(t, { databaseUrl })).signUp();
  await admin.query(`
    create function fail() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
    create trigger fail before insert on bookings execute function fail()`);
  await expect(user.confirm(), '503 unavailable');
  assert.deepEqual(await expect(user.get('/health'), 200), { status: 'ok', writable: false });
  pass(2 * MINUTE);
  assert.equal((await expect(user.get('/health'), 200)).writable, true);
});

test('a frozen transaction gives up its row, and learns so when it wakes', async (t) => {
  const databaseUrl = await newDatabase();
  const user = await (await worldFor(t, { databaseUrl })).signUp();
  const booking = await user.book();
  const other = await openDatabase(databaseUrl);
  t.after(other.close);

  let frozen;
  const wake = await new Promise((locked) => {
    frozen = other.transaction(async (tx) => {
      await tx.execute({ text: "update bookings set colour = 'Lost'" });
      await new Promise(locked);
    });
  });
  assert.equal((await expect(user.cancel(booking), 200)).booking.colour, booking.colour);
  wake();
  await assert.rejects(frozen, /database is unavailable/);
});

test('a server that cannot speak the TLS asked for is refused, with the way out', async () => {
  const DATABASE_URL = `${await newDatabase()}?sslmode=verify-full`;
  const { code, stderr } = await runCli(['init'], { DATABASE_URL });
  assert.equal(code, 1);
  assert.match(stderr, /does not support SSL.*sslmode=disable/);
});
