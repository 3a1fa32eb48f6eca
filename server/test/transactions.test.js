import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { kyselyOf } from '../db/bare.js';
import { openDatabase } from '../db/open.js';
import { listFares, setFare } from '../fares/queries.js';
import { expect, outcome } from './support/client.js';
import { newDatabase, sqliteOnly } from './support/databases.js';
import { bookingDetails } from './support/people.js';
import { worldFor } from './support/world.js';

const write = (db, size_class) =>
  setFare(db, { route_id: 'KLG-KCH', size_class, price_myr: '1.00' });
const written = async (db) => (await listFares(db)).map(({ size_class }) => size_class);

async function open(t) {
  const db = await openDatabase(await newDatabase());
  t.after(db.close);
  return db;
}

test('of transactions that arrive together, one that fails takes only its own writes', async (t) => {
  const db = await open(t);
  const results = await Promise.allSettled([
    write(db, 'small_car'),
    db.transaction((tx) => write(tx, 'sedan').then(() => assert.fail())),
    db.transaction((tx) => write(tx, 'big_car')),
  ]);
  assert.deepEqual(
    results.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual(await written(db), ['small_car', 'big_car']);
});

test('what arrives during a transaction neither sees it nor is undone with it', async (t) => {
  const db = await open(t);
  let failing;
  await new Promise((begun) => {
    failing = db.transaction(async (tx) => {
      await write(tx, 'sedan');
      begun();
      await sleep(20);
      throw new Error('Changed my mind');
    });
  });
  const [reading, writing] = [written(db), write(db, 'big_car')];
  await assert.rejects(failing, /Changed my mind/);
  assert.ok(!(await reading).includes('sedan'));
  await writing;
  assert.deepEqual(await written(db), ['big_car']);
});

test('the wrong handle, inside a transaction or after it, throws and holds nobody up', async (t) => {
  const db = await open(t);
  for (const slip of [written, (outer) => outer.transaction(written)]) {
    const slipping = db.transaction((tx) => write(tx, 'sedan').then(() => slip(db)));
    await assert.rejects(slipping, /use its tx/);
  }
  const kept = await db.transaction(async (tx) => tx);
  await assert.rejects(write(kept, 'sedan'), /has ended/);
  assert.deepEqual(await written(db), []);
});

test('a value that a query names but is not given throws, rather than pass as NULL', async (t) => {
  const db = await open(t);
  const misspelt = { route_id: 'KLG-KCH', sizeClass: 'sedan', price_myr: '1.00' };
  await assert.rejects(async () => setFare(db, misspelt), /no value for \$\.size_class/);
});

test('a query that outlives its database is not blamed on replaced files', sqliteOnly, async () => {
  const db = await openDatabase(await newDatabase());
  await db.close();
  await assert.rejects(write(db, 'sedan'), { code: 'CLOSED' });
  await assert.rejects(written(db), { code: 'CLOSED' });
});

test('SQLite syncs every commit to its write-ahead log', sqliteOnly, async (t) => {
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(
    kyselyOf(await open(t)),
  );
  assert.deepEqual(rows, [{ journal_mode: 'wal', synchronous: 2 }]);
});

for (const [outage, begin, end] of [
  ['full', 'pragma max_page_count = 1', 'pragma max_page_count = 100000'],
  ['read-only', 'pragma query_only = on', 'pragma query_only = off'],
]) {
  test(
    `while SQLite is ${outage} a booking gets 503, and afterwards its retry succeeds`,
    sqliteOnly,
    async (t) => {
      const { db, signUp } = await worldFor(t, { databaseUrl: await newDatabase() });
      const user = await signUp();
      await sql.raw(begin).execute(kyselyOf(db));
      let [details, answer, made] = [undefined, undefined, -1];
      do answer = await user.confirm((details = bookingDetails()));
      while (++made < 99 && answer.status === 201);
      assert.deepEqual(
        [outcome(answer), answer.headers.get('retry-after')],
        ['503 unavailable', '5'],
      );
      assert.equal((await user.list('limit=100')).length, made);
      assert.deepEqual(await expect(user.get('/health'), 200), { status: 'ok', writable: false });

      await sql.raw(end).execute(kyselyOf(db));
      await expect(user.confirm(details), 201);
      assert.equal((await expect(user.get('/health'), 200)).writable, true);
    },
  );
}
