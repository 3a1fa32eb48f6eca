import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import pg from 'pg';
import { timelineOf } from '../../domain/timeline.js';
import { removeStaff } from '../accounts/staff.js';
import { readBooking } from '../bookings/detail.js';
import { kyselyOf } from '../db/bare.js';
import { openDatabase, sqlitePath } from '../db/open.js';
import { listen } from '../listen.js';
import { undoMove } from '../repairs/undo-move.js';
import { atOnce, client, expect } from './support/client.js';
import { dump, newDatabase, newFolder, onPostgres, rowsOf } from './support/databases.js';
import { signIn } from './support/people.js';
import { MAIL_SETTINGS, runCli } from './support/processes.js';
import { stopClock } from './support/time.js';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const formats = readdirSync(FIXTURES);

test('processes that start together migrate once, and every format has a fixture', async (t) => {
  const DATABASE_URL = await newDatabase();
  for (const { code, stderr } of await atOnce(6, () => runCli(['init'], { DATABASE_URL }))) {
    assert.equal(code, 0, stderr);
  }
  const db = await openDatabase(DATABASE_URL);
  t.after(db.close);
  assert.equal((await rowsOf(db, 'routes')).length, 4);
  const applied = (await rowsOf(db, 'kysely_migration')).map(
    ({ name }) => `format-${Number(name)}`,
  );
  assert.deepEqual(applied, formats);
});

// Processes rarely collide exactly; these do every time.
test('connections that open a new database in step migrate once', async () => {
  const url = await newDatabase();
  for (const db of await atOnce(4, () => openDatabase(url))) {
    assert.equal((await rowsOf(db, 'routes')).length, 4);
    await db.close();
  }
});

test('a database from a newer release is refused untouched', async (t) => {
  const DATABASE_URL = await newDatabase();
  const db = await openDatabase(DATABASE_URL);
  await kyselyOf(db)
    .insertInto('kysely_migration')
    .values({ name: '9999', timestamp: new Date().toISOString() })
    .execute();
  if (onPostgres) t.after(db.close);
  else await db.close();
  const contents = () => (onPostgres ? dump(db) : readFileSync(sqlitePath(DATABASE_URL), 'base64'));

  const before = await contents();
  for (const args of [['serve'], ['trial'], ['routes', 'close', 'KLG-KCH']]) {
    const { code, stderr } = await runCli(args, { DATABASE_URL, ...MAIL_SETTINGS, PORT: '0' });
    assert.equal(code, 1);
    assert.match(stderr, /newer release/);
  }
  assert.ok((await contents()) === before, 'the database changed');
});

test('a file that is not a database is refused untouched', async () => {
  const file = join(newFolder(), 'notes.txt');
  writeFileSync(file, 'Not a database');
  await assert.rejects(
    openDatabase(`sqlite:${file}`),
    /Cannot open .*notes\.txt: file is not a database/,
  );
  assert.equal(readFileSync(file, 'utf8'), 'Not a database');
});

/** Serves a stored format at the time when it was made, once the SQL `prepare` has run on it. */
async function serveFixture(t, format, prepare = '') {
  const file = (kind) =>
    readFileSync(join(FIXTURES, format, `${onPostgres ? 'postgres' : 'sqlite'}.${kind}`));
  const [stored, made] = [gunzipSync(file('gz')), JSON.parse(file('json'))];
  const databaseUrl = await newDatabase();
  if (onPostgres) {
    const connection = new pg.Client(databaseUrl);
    await connection.connect();
    await connection
      .query(`${stored}; reset search_path; ${prepare}`)
      .finally(() => connection.end());
  } else {
    writeFileSync(sqlitePath(databaseUrl), stored);
    new Database(sqlitePath(databaseUrl)).exec(prepare).close();
  }
  stopClock(t, made.made_at);
  const db = await openDatabase(databaseUrl);
  const server = await listen({ host: '127.0.0.1', port: 0, db });
  t.after(server.close);
  return { ...made, db, url: `http://127.0.0.1:${server.port}` };
}

/** `now` without the fields that have been added since `then`. A list keeps all its items. */
function withFieldsOf(then, now) {
  if (!then || !now || typeof then !== 'object') return now;
  if (Array.isArray(now)) return now.map((item, index) => withFieldsOf(then[index], item));
  return Object.fromEntries(
    Object.keys(then).map((key) => [key, withFieldsOf(then[key], now[key])]),
  );
}

for (const format of formats) {
  test(`a ${format} database opens whole, and goes on working`, async (t) => {
    const { url, customer, staff, answers } = await serveFixture(t, format);

    for (const { token, path, body } of answers) {
      const answer = await expect(client(url, token).get(path), 200);
      assert.deepEqual(withFieldsOf(body, answer), body, path);
    }
    const [user, clerk] = [await signIn(url, customer), await signIn(url, staff)];
    await expect(user.confirm({ request_id: customer.request_id }), '409 duplicate_request');
    await expect(user.confirm({ plate: customer.active_plate }), '409 duplicate_plate');
    for (const listed of await user.list()) {
      const { events, updates } = await user.read(listed);
      assert.equal(listed.revision, events.length + updates.length, listed.status);
    }
    const [received] = await user.list('status=received_at_port');
    await expect(clerk.change(received, { plate: 'MOVED 1' }), 200);
    await expect(clerk.depart(await clerk.addSailing(), [received]), 200);
    assert.equal((await clerk.list('search=MOVED1'))[0].status, 'dispatched');

    const booking = await user.book({ plate: 'NEW 1' });
    await clerk.advance(booking, 'collected');
    assert.equal((await clerk.list())[0].id, booking.id);
  });
}

test("format 2's request ids still count as repeats", async (t) => {
  const request_id = randomUUID();
  const { url, staff } = await serveFixture(
    t,
    'format-2',
    `update booking_updates set request_id = '${request_id}' where kind = 'note';
    update sailings set request_id = '${request_id}'`,
  );
  const clerk = await signIn(url, staff);
  const noted = await clerk.read((await clerk.list('q=CHANGED1'))[0]);
  assert.deepEqual((await expect(clerk.addNote(noted, 'Deck 4', request_id), 201)).booking, noted);
  assert.deepEqual(await clerk.addSailing({ request_id }), noted.sailing);
});

test("format 2's bookings get the ship and the earlier date that its app showed, with no entry", async (t) => {
  const ship = (vessel, day) =>
    `('${randomUUID()}', 'KLG-KCH', '${vessel}', '2027-${day}', '2027-05-01', 'planned')`;
  const { url, customer, staff } = await serveFixture(
    t,
    'format-2',
    `insert into sailings (id, route_id, vessel, departs_on, arrives_on, state) values
      ${[ship('Late', '01-05'), ship('Next', '01-12'), ship('Same day', '04-06'), ship('After', '04-07')]};
    update bookings set status = 'confirmed', dropoff_date = '2027-01-04' where status = 'cancelled'`,
  );
  const user = await signIn(url, customer);
  const shown = async (status) =>
    (await user.list(`status=${status}`)).map((booking) => [
      booking.expected_sailing?.vessel,
      booking.previous_arrives_on,
      booking.revision,
    ]);
  assert.deepEqual(await shown('confirmed'), [
    [undefined, null, 2],
    ['After', null, 1],
  ]);
  assert.deepEqual(await shown('received_at_port'), [['After', null, 2]]);
  assert.deepEqual(await shown('dispatched'), [
    [undefined, '2027-01-17', 6],
    [undefined, null, 3],
  ]);

  // The car in the yard came early, which the route's next change makes good.
  const clerk = await signIn(url, staff);
  const { sailings } = await expect(clerk.get('/sailings'), 200);
  assert.equal(sailings.at(-1).cutoff_on, '2027-04-06');
  await expect(clerk.changeSailing(sailings.at(-1), { full: true }), 200);
  assert.deepEqual(await shown('received_at_port'), [['Next', null, 3]]);
});

test("format 2's entries show their clerk's name, also after the clerk is removed", async (t) => {
  const { db, url, staff } = await serveFixture(t, 'format-2');
  const clerk = await signIn(url, staff);
  const [{ id }] = await clerk.list('q=CHANGED1');
  const names = async () =>
    timelineOf(await readBooking(db, { role: 'staff' }, id)).map((entry) => entry.actor_name);
  const expected = [null, null, ...Array(4).fill(clerk.profile.full_name)];
  assert.deepEqual(await names(), expected);
  await removeStaff(db, staff.email);
  assert.deepEqual(await names(), expected);
});

test("format 2's names are found without accents, and its departures can be undone", async (t) => {
  const { db, url, staff } = await serveFixture(
    t,
    'format-2',
    `update users set full_name = 'JOSÉ Nur’ain' where role = 'customer';
    update bookings set collector_name = 'Zoë D''Cruz', collector_phone = '+60171234567'
      where plate = 'CHANGED1'`,
  );
  const clerk = await signIn(url, staff);
  assert.deepEqual(await clerk.list('search=nurain jose'), await clerk.list());
  const [car, ...others] = await clerk.list('search=dcruz zoe');
  assert.deepEqual([car.plate, car.status, others], ['CHANGED1', 'dispatched', []]);
  await db.transaction((tx) => undoMove(tx, car.sailing.id, { reason: 'A slip' }));
  const { status, sailing, events } = await clerk.read(car);
  assert.deepEqual([status, sailing, events.length], ['received_at_port', null, 2]);
});
