import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { kyselyOf } from '../../db/bare.js';
import { openDatabase, sqlitePath } from '../../db/open.js';
import { atOnce, expect } from '../support/client.js';
import { onPostgres } from '../support/databases.js';
import { signIn } from '../support/people.js';
import { spawnServe } from '../support/processes.js';
import { eventually } from '../support/time.js';
import { stockedDatabase } from '../support/world.js';
import { assertIntact } from '../support/write-load.js';
import { fillYard } from '../support/yard.js';

const CARS = 200;

// A depart changes the sailing's state once every car is moved. A trigger stalls it there.
const SQLITE_STALL = {
  start: [
    `create trigger stall after update of state on sailings begin
      select count(*) from bookings a, bookings b, bookings c, bookings d, bookings e;
    end`,
  ],
  end: 'drop trigger stall',
  async isReached(run, url) {
    const connection = new Database(sqlitePath(url), { timeout: 0 });
    try {
      connection.exec('begin immediate; rollback');
      return false;
    } catch {
      // Only the start of the transaction can be seen from outside.
      return sleep(300, true);
    } finally {
      connection.close();
    }
  },
};
const POSTGRES_STALL = {
  start: [
    `create function stall() returns trigger language plpgsql as
      $$ begin perform pg_sleep(2); return null; end $$`,
    'create trigger stall after update of state on sailings execute function stall()',
  ],
  end: 'drop trigger stall on sailings',
  isReached: async (run) =>
    (
      await run(
        "select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()",
      )
    ).rows.length,
};

test('a kill during a depart moves no car, and one just after it loses none', async (t) => {
  const { env, staff } = await stockedDatabase();
  const servers = await atOnce(2, () => spawnServe(env));
  const db = await openDatabase(env.DATABASE_URL);
  t.after(() => Promise.all([db.close(), ...servers.map((server) => server.stop('SIGKILL'))]));
  const run = (text) => sql.raw(text).execute(kyselyOf(db));
  const dispatched = async () =>
    (await run("select id from bookings where status = 'dispatched'")).rows.length;

  const clerk = await signIn(servers[0].url, staff);
  const [cars, ship] = [await fillYard(db, clerk.profile.id, CARS), await clerk.addSailing()];
  const stall = onPostgres ? POSTGRES_STALL : SQLITE_STALL;
  for (const statement of stall.start) await run(statement);
  const unanswered = assert.rejects(clerk.depart(ship, cars), /fetch failed/);
  await eventually(() => stall.isReached(run, env.DATABASE_URL));
  await servers[0].stop('SIGKILL');
  await unanswered;
  await run(stall.end);

  const colleague = clerk.at(servers[1].url);
  assert.equal(await dispatched(), 0);
  assert.deepEqual((await expect(colleague.get('/sailings'), 200)).sailings, [ship]);
  await assertIntact(db, cars);

  assert.equal((await expect(colleague.depart(ship, cars), 200)).moved.length, CARS);
  await servers[1].stop('SIGKILL');
  assert.equal(await dispatched(), CARS);
  await assertIntact(db, cars);
});
