import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { daysFromToday } from '../../../domain/dates.js';
import { STAGES } from '../../../domain/status.js';
import { kyselyOf } from '../../db/bare.js';
import { FORMAT } from '../../db/migrate.js';
import { openDatabase, sqlitePath } from '../../db/open.js';
import { tablesOf } from '../../db/tables.js';
import { guardWrites } from '../../db/write-guard.js';
import { listen } from '../../listen.js';
import { atOnce, expect } from '../support/client.js';
import { newDatabase, onPostgres, sqliteOnly } from '../support/databases.js';
import { bookingDetails, person, sailingDetails, signUpDetails } from '../support/people.js';
import { runCli } from '../support/processes.js';
import { RELEASES, startRelease } from '../support/releases.js';
import { eventually } from '../support/time.js';
import { worldFor } from '../support/world.js';

const DROPOFF = { dropoff_date: daysFromToday(4) };
const SHIP = { departs_on: daysFromToday(6), arrives_on: daysFromToday(14) };

/** A released server, with a customer and a clerk, or else with the `sessions` given. */
async function installationOf(t, release, url, sessions) {
  const server = await startRelease(t, release, url);
  sessions ??= {
    user: await server.as()('POST', '/auth/signup', signUpDetails()),
    clerk: await server.as()('POST', '/auth/login', server.staff),
  };
  const [user, clerk] = [server.as(sessions.user.token), server.as(sessions.clerk.token)];
  const post = async (...call) => (await clerk('POST', ...call)).booking;
  return {
    ...server,
    sessions,
    user,
    clerk,
    book: async () => (await user('POST', '/bookings', bookingDetails(DROPOFF))).booking,
    move: ({ id }, status) => post(`/bookings/${id}/events`, { status }),
    note: ({ id }) => post(`/bookings/${id}/notes`, { request_id: randomUUID(), note: 'Deck 4' }),
  };
}

/** Today's server, which upgrades the database, and the same two people on it. */
async function upgrade(t, url, sessions) {
  const { code, stderr } = await runCli(['init'], { DATABASE_URL: url });
  assert.equal(code, 0, stderr);
  const db = await openDatabase(url);
  const server = await listen({ host: '127.0.0.1', port: 0, db });
  t.after(server.close);
  const at = (session) => person(`http://127.0.0.1:${server.port}`, session);
  return { db, user: at(sessions.user), clerk: at(sessions.clerk) };
}

const entriesOf = ({ events, updates = [] }) => [...events, ...updates];

function assertWhole(booking) {
  const { status, events, revision } = booking;
  assert.deepEqual(
    events.map((event) => event.status),
    STAGES.slice(0, STAGES.indexOf(status) + 1),
  );
  const sequences = entriesOf(booking).map(({ sequence }) => sequence);
  assert.equal(new Set(sequences).size, sequences.length, 'two entries share a sequence');
  assert.ok(revision >= Math.max(...sequences), 'the revision is behind the timeline');
}

/** The yard leaves on one ship, and everything is then taken on to Collected. */
async function moveAll(clerk, bookings) {
  const yard = bookings.filter(({ status }) => status === 'received_at_port');
  await expect(clerk.depart(await clerk.addSailing(), yard), 200);
  for (const booking of bookings) {
    const { status } = await clerk.read(booking);
    for (const next of STAGES.slice(STAGES.indexOf(status) + 1)) {
      await expect(clerk.move(booking, next), 201);
    }
  }
}

/** Takes one booking a few steps, as many as `round` says. Each answer goes to `keep`. */
async function writeRound(old, round, keep, hasSailings) {
  const booking = keep(await old.book());
  if (hasSailings) keep(await old.note(booking));
  if (round % 3 > 0) keep(await old.move(booking, 'received_at_port'));
  if (round % 3 < 2) return;
  if (!hasSailings) return keep(await old.move(booking, 'dispatched'));
  const { sailing } = await old.clerk('POST', '/sailings', sailingDetails());
  const path = `/sailings/${sailing.id}`;
  await old.clerk('POST', `${path}/depart`, { booking_ids: [booking.id] });
  keep({ ...booking, status: 'dispatched', ship: sailing.id });
  await old.clerk('PATCH', path, { arrives_on: daysFromToday(12) });
  keep({ ...booking, ship: sailing.id, arrives_on: daysFromToday(12) });
}

for (const release of RELEASES) {
  test(`a ${release} server that writes on through the upgrade spoils nothing`, async (t) => {
    const url = await newDatabase();
    const hasSailings = release !== '0.1.0';
    const old = await installationOf(t, release, url);
    if (hasSailings) await old.clerk('POST', '/sailings', sailingDetails(SHIP));
    const acknowledged = [];
    const keep = (answer) => acknowledged.push(answer) && answer;
    let upgraded = false;
    const writers = atOnce(3, async () => {
      for (let round = 0; !upgraded; round++) {
        await writeRound(old, round, keep, hasSailings).catch((error) =>
          assert.ok(error.status >= 500, error),
        );
      }
    });
    await eventually(() => acknowledged.length > 40);
    const { user, clerk } = await upgrade(t, url, old.sessions).finally(() => (upgraded = true));
    await writers;
    const isRefusal = ({ status }) => status >= 500;
    await assert.rejects(old.book(), isRefusal);
    await assert.rejects(old.user('PATCH', '/me', { full_name: 'Other Name' }), isRefusal);

    const now = new Map();
    for (const { id } of acknowledged) if (!now.has(id)) now.set(id, await user.read({ id }));
    for (const then of acknowledged) {
      const booking = now.get(then.id);
      const kept = entriesOf(booking).map(({ id }) => id);
      for (const { id } of entriesOf(then)) assert.ok(kept.includes(id), 'an entry was lost');
      assert.ok(STAGES.indexOf(booking.status) >= STAGES.indexOf(then.status));
      if (then.ship) assert.equal(booking.sailing.id, then.ship);
      if (!then.arrives_on) continue;
      assert.deepEqual(
        [booking.previous_arrives_on, booking.sailing.arrives_on],
        [daysFromToday(11), then.arrives_on],
      );
      assert.equal(booking.updates.at(-1).changes.arrives_on.to, then.arrives_on);
    }
    for (const booking of now.values()) {
      assertWhole(booking);
      assert.equal(booking.revision, entriesOf(booking).length);
      const isWaiting = hasSailings && booking.status !== 'dispatched';
      assert.equal(Boolean(booking.expected_sailing), isWaiting);
    }
    await moveAll(clerk, [...now.values()]);
  });
}

test('what a 0.1.0 server spoilt under format 2 is mended', async (t) => {
  const url = await newDatabase();
  const first = await installationOf(t, '0.1.0', url);
  const bookings = await atOnce(4, first.book);
  const [received, notedBefore, notedAfter, untouched] = bookings;
  const second = await installationOf(t, '0.2.0', url, first.sessions);
  // Starting a trial signs its clerk out.
  const clerk = await second.as()('POST', '/auth/login', second.staff);
  const sessions = { ...first.sessions, clerk };
  const asClerk = (server, { id }, what, body) =>
    server.as(clerk.token)('POST', `/bookings/${id}/${what}`, body);
  const note = (booking) =>
    asClerk(second, booking, 'notes', { request_id: randomUUID(), note: 'Deck 4' });

  await note(notedBefore);
  for (const booking of [received, notedBefore, notedAfter]) {
    await asClerk(first, booking, 'events', { status: 'received_at_port' });
  }
  await note(notedAfter);
  // PostgreSQL refused these already.
  if (!onPostgres) bookings.push(await first.book());
  await assert.rejects(asClerk(second, received, 'events', { status: 'dispatched' }), /500/);

  const today = await upgrade(t, url, sessions);
  const mended = await Promise.all(bookings.map(today.user.read));
  mended.forEach(assertWhole);
  const sequencesOf = (booking) => entriesOf(booking).map(({ sequence }) => sequence);
  assert.deepEqual(mended.slice(0, 4).map(sequencesOf), [[1, 2], [1, 3, 2], [1, 2, 3], [1]]);
  assert.equal(mended[3].updated_at, untouched.updated_at);
  await moveAll(today.clerk, mended);
});

test("the next format's upgrade keeps this server out of every table, and its health says so", async (t) => {
  const { db, clerk, signUp } = await worldFor(t);
  const user = await signUp();
  const booking = await user.book();
  await guardWrites(kyselyOf(db), db.dialect.name, FORMAT);
  await user.book();
  await guardWrites(kyselyOf(db), db.dialect.name, FORMAT + 1);

  await expect(user.confirm(), '503 unavailable');
  await expect(clerk.move(booking, 'received_at_port'), '503 unavailable');
  assert.equal((await expect(user.get('/health'), 200)).writable, false);
  assert.deepEqual(await user.read(booking), booking);
  for (const table of await tablesOf(kyselyOf(db), db.dialect.name)) {
    const insert = kyselyOf(db).insertInto(table).defaultValues();
    await assert.rejects(insert.execute(), /newer release/, table);
  }
});

test('the guard goes once no older server has the file open', sqliteOnly, async (t) => {
  const DATABASE_URL = await newDatabase();
  const old = await installationOf(t, '0.2.0', DATABASE_URL);
  const command = async (...args) => assert.equal((await runCli(args, { DATABASE_URL })).code, 0);
  await command('init');
  await command('backup', `${sqlitePath(DATABASE_URL)}.copy`);
  await command('fares', 'list');
  await assert.rejects(old.book(), /500/);
  await old.stop();

  await command('fares', 'list');
  const byHand = new Database(sqlitePath(DATABASE_URL));
  t.after(() => byHand.close());
  assert.equal(byHand.prepare('update routes set active = 0').run().changes, 4);
});
