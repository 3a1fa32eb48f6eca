import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { kyselyOf } from '../db/bare.js';
import { sqlitePath } from '../db/open.js';
import { fingerprint } from '../db/values.js';
import { undoStatus } from '../repairs/undo-status.js';
import { atOnce, expect } from './support/client.js';
import { dump, newDatabase, onPostgres, rowsOf } from './support/databases.js';
import { startRequest } from './support/raw.js';
import { eventually } from './support/time.js';
import { worldFor } from './support/world.js';

const withdraw = (user, { id }) => user.call('DELETE', `/deletion-requests/${id}`);

test('a request is pending, shown beside the profile, and the same on a repeat', async (t) => {
  const { signUp, clerk } = await worldFor(t);
  const [first, second] = await atOnce(2, () => signUp());
  const request = await first.askForDeletion(' Moving  abroad ');
  assert.deepEqual(
    [request.state, request.reason, request.has_active_shipment],
    ['pending', 'Moving abroad', false],
  );
  assert.deepEqual((await expect(first.get('/me'), 200)).deletion_request, request);
  assert.deepEqual(await expect(first.post('/deletion-requests', { reason: 'Again' }), 200), {
    deletion_request: request,
  });

  const later = await second.askForDeletion();
  const listed = (each, { profile: { full_name, phone, email } }) => ({
    ...each,
    customer: { full_name, phone, email },
  });
  assert.deepEqual(await expect(clerk.get('/deletion-requests'), 200), {
    deletion_requests: [listed(request, first), listed(later, second)],
  });
});

test('an active shipment holds a request up, and a refusal deletes nothing', async (t) => {
  const { signUp, clerk, db } = await worldFor(t);
  const user = await signUp();
  await user.cancel(await user.book());
  const active = await user.book();
  await clerk.advance(active, 'arrived');
  const request = await user.askForDeletion('Moving abroad');
  assert.equal(request.has_active_shipment, true);

  const before = await dump(db);
  await expect(clerk.complete(request), '409 active_shipment');
  assert.equal(await dump(db), before);

  await clerk.move(active, 'collected');
  const done = {
    deletion_request: { ...request, state: 'done', reason: null, has_active_shipment: false },
  };
  assert.deepEqual(await expect(clerk.complete(request), 200), done);
  assert.deepEqual(await expect(clerk.complete(request), 200), done);
  assert.deepEqual(await expect(clerk.get(`/deletion-requests/${request.id}`), 200), done);
  assert.deepEqual(await expect(clerk.get('/deletion-requests'), 200), { deletion_requests: [] });
});

test("completion leaves nothing of the person in any table, nor in SQLite's files", async (t) => {
  const databaseUrl = await newDatabase();
  const world = await worldFor(t, { databaseUrl });
  const { clerk, stranger, db } = world;
  const email = 'leaving.soon@example.com';
  const user = await world.signUp({ email, full_name: 'Former Name', phone: '0198765432' });
  await user.patch('/me', { full_name: 'Current Name' });
  await user.put('/device-token', { token: 'local:their-install', platform: 'ios' });
  await stranger.post('/auth/login', { email, password: 'a wrong guess' });
  await stranger.post('/auth/forgot', { email });
  await eventually(() => world.mails.length);

  async function handOver({ id }) {
    await clerk.advance({ id }, 'collected', 'About them');
    await db.transaction((tx) => undoStatus(tx, { id }, { reason: 'Why it was undone' }));
    const handover = { status: 'collected', collected_by: 'collector' };
    await expect(clerk.post(`/bookings/${id}/events`, handover), 201);
    const withdrawal = { request_id: randomUUID() };
    await expect(clerk.call('DELETE', `/bookings/${id}/notes/4`, withdrawal), 200);
  }

  // Their rows share pages with someone else's, which must all survive.
  const other = await world.signUp();
  const bookings = [];
  for (let n = 0; n < 30; n++) {
    const booking = await user.book({ plate: `QULU${n}`, note: 'Their own note' });
    const collector = { collector_name: 'Their Collector', collector_phone: '0171234567' };
    await expect(user.change(booking, { plate: `ULOI${n}`, ...collector }), 200);
    await expect(clerk.addNote(booking, 'A word for them'), 201);
    await (n % 2 ? user.cancel(booking, 'Their own reason') : handOver(booking));
    bookings.push(booking);
    await other.book();
  }
  const request = await user.askForDeletion('Why they leave');

  const traces = [
    ...[
      email,
      fingerprint(email),
      user.profile.id,
      'Current Name',
      '+60198765432',
      'their-install',
    ],
    ...['ULO', 'Their own note', 'Their own reason', 'About them', 'Why they leave'],
    ...['QUL', 'Their Collector', '+60171234567', 'A word for them'],
    ...['current name', 'their collector', 'Why it was undone'],
    ...bookings.flatMap(({ id, booking_code }) => [id, booking_code]),
  ];
  const tracesIn = (text, sought = traces) => sought.filter((trace) => text.includes(trace));
  assert.deepEqual(tracesIn(await dump(db)), traces);

  await expect(clerk.complete(request), 200);
  assert.deepEqual(tracesIn(await dump(db)), []);
  if (!onPostgres) {
    const folder = dirname(sqlitePath(databaseUrl));
    const bytes = readdirSync(folder).map((file) => readFileSync(join(folder, file), 'latin1'));
    // The search index keeps its terms in lower case.
    assert.deepEqual(
      tracesIn(bytes.join(), [...traces, 'Former Name', 'former name', 'loi', 'ulu']),
      [],
    );
    const { rows } = await sql`pragma freelist_count`.execute(kyselyOf(db));
    assert.deepEqual(rows, [{ freelist_count: 0 }], 'the file was rewritten');
  }

  assert.equal((await rowsOf(db, 'deletion_requests')).length, 1);
  assert.equal((await clerk.list('q=WXY')).length, 30);
  await expect(user.get('/me'), '401 unauthenticated');
  assert.deepEqual(await (await world.signUp({ email })).list(), []);
});

test('a withdrawn request cannot be completed, and a new one can be made', async (t) => {
  const { signUp, clerk } = await worldFor(t);
  const user = await signUp();
  const request = await user.askForDeletion('Moving abroad');
  await expect(withdraw(user, request), 204);
  await expect(withdraw(user, request), '404 not_found');
  await expect(clerk.complete(request), '404 not_found');
  await expect(clerk.get(`/deletion-requests/${request.id}`), '404 not_found');
  assert.equal((await expect(user.get('/me'), 200)).deletion_request, null);
  assert.notEqual((await user.askForDeletion()).id, request.id);
});

test('when a withdrawal meets the deletion, one wins and both are told the truth', async (t) => {
  const { signUp, clerk } = await worldFor(t);
  for (let round = 0; round < 6; round++) {
    const user = await signUp();
    const request = await user.askForDeletion();
    const calls = [() => withdraw(user, request), () => clerk.complete(request)];
    const answers = await atOnce(2, (n) => calls[(n + round) % 2]());
    const kept = (await user.get('/me')).status === 200;
    assert.deepEqual(answers.map(({ status }) => status).sort(), kept ? [204, 404] : [200, 401]);
  }
});

test("each of a deleted account's devices is told so, and no other ended session is", async (t) => {
  const { signUp, signIn, clerk } = await worldFor(t);
  const phone = await signUp();
  const [tablet, signedOut] = await atOnce(2, () => signIn(phone.profile));
  await signedOut.post('/auth/logout');
  await clerk.complete(await phone.askForDeletion());
  const told = async (device) =>
    (await expect(device.get('/bookings'), '401 unauthenticated')).account_deleted;
  assert.deepEqual(await Promise.all([phone, tablet, signedOut].map(told)), [
    true,
    true,
    undefined,
  ]);
});

test('a foreign key that fails is a 401 only where the account has gone', async (t) => {
  const lines = [];
  const logStream = { write: (line) => lines.push(JSON.parse(line)) };
  const { url, db, signUp, clerk } = await worldFor(t, { logStream });

  // The session is checked when the headers arrive, and the account goes before the body does.
  const leaver = await signUp();
  const request = await leaver.askForDeletion();
  const late = await startRequest(
    url,
    `POST /deletion-requests HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${leaver.token}\r\n` +
      'Connection: close\r\nContent-Type: application/json\r\nContent-Length: 2\r\n\r\n',
  );
  await expect(leaver.get('/me'), 200);
  await clerk.complete(request);
  late.send('{}');
  assert.match(await late.answer, /^HTTP\/1.1 401 [^]*"account_deleted":true/);

  const stayer = await signUp();
  const pending = await stayer.askForDeletion();
  const type = onPostgres ? sql`uuid` : sql`text`;
  await sql`create table pins (id ${type} references deletion_requests)`.execute(kyselyOf(db));
  await sql`insert into pins values (${pending.id})`.execute(kyselyOf(db));
  await expect(withdraw(stayer, pending), '500 internal');
  assert.equal(lines.find(({ status }) => status === 500).err.type, 'BrokenReference');
  await expect(stayer.get('/me'), 200);
});

test('a device with no session learns which of the accounts it knows have been removed', async (t) => {
  const { signUp, clerk, stranger } = await worldFor(t);
  const [leaver, stayer] = [await signUp(), await signUp()];
  await clerk.complete(await leaver.askForDeletion());
  const ask = (ids) => stranger.post('/accounts/removed', { ids });
  const ids = [stayer.profile.id, leaver.profile.id];
  assert.deepEqual(await expect(ask(ids), 200), { removed: [leaver.profile.id] });
  assert.match((await expect(ask(Array(301).fill(ids[0])), '422 invalid')).error.message, /300/);
});
