// Usage: node scripts/format-fixture.js N
// Stores a small database of each kind in the current storage format, N, with the API's answers
// from it. Run it once, when a migration is added: every later release must open what it wrote.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { STATUSES } from '../domain/status.js';
import { expect } from '../server/test/support/client.js';
import { newFolder } from '../server/test/support/databases.js';
import { PASSWORD } from '../server/test/support/people.js';
import { postgresProgram, startCluster } from '../server/test/support/postgres-cluster.js';
import { startWorld } from '../server/test/support/world.js';

const folder = join(import.meta.dirname, `../server/test/fixtures/format-${process.argv[2]}`);
// Fails if the folder exists, since a fixture is never rewritten.
mkdirSync(folder);

async function fill(databaseUrl) {
  const { clerk, staff, signUp, setOperator, setRouteOpen, close } = await startWorld({
    databaseUrl,
  });
  const customer = { email: 'customer@example.com', password: PASSWORD, request_id: randomUUID() };
  const user = await signUp({ email: customer.email, full_name: 'Contoh 例子' });
  const bookings = [await user.book({ request_id: customer.request_id, note: 'Key in the tray' })];
  for (const status of STATUSES.slice(1)) {
    bookings.push(await user.book());
    await clerk.advance(bookings.at(-1), status, 'Bay 4');
  }
  const sailing = await clerk.addSailing();
  const aboard = await user.book();
  const collector = { collector_name: 'Wakil Contoh', collector_phone: '019-876 5432' };
  await expect(user.change(aboard, { plate: 'CHANGED 1', ...collector }), 200);
  await expect(clerk.move(aboard, 'received_at_port'), 201);
  await expect(clerk.depart(sailing, [aboard]), 200);
  await expect(
    clerk.changeSailing(sailing, { arrives_on: aboard.dropoff_date, note: 'Rough seas' }),
    200,
  );
  await expect(clerk.addNote(aboard, 'Deck 4'), 201);
  bookings.push(aboard);
  await setOperator();
  await user.put('/device-token', { token: 'local:fixture', platform: 'android' });
  await user.askForDeletion('Moving abroad');
  await clerk.complete(await (await signUp()).askForDeletion());
  await setRouteOpen('BKI-KLG', false);

  const answers = [];
  for (const [caller, ...paths] of [
    [user, '/me', '/routes', '/fares', '/bookings', ...bookings.map(({ id }) => `/bookings/${id}`)],
    [user, '/sailings', '/operator'],
    [clerk, `/sailings/${sailing.id}/vehicles`],
    [clerk, '/deletion-requests', `/bookings?q=${bookings[0].booking_code}`],
  ]) {
    for (const path of paths)
      answers.push({ token: caller.token, path, body: await expect(caller.get(path), 200) });
  }
  await close();
  return {
    made_at: new Date(),
    customer: { ...customer, active_plate: bookings[0].plate },
    staff,
    answers,
  };
}

async function store(kind, url, contents) {
  writeFileSync(join(folder, `${kind}.json`), `${JSON.stringify(await fill(url), null, 2)}\n`);
  writeFileSync(join(folder, `${kind}.gz`), gzipSync(await contents()));
}

const file = join(newFolder(), 'fixture.db');
await store('sqlite', `sqlite:${file}`, () => readFileSync(file));

const cluster = await startCluster();
await store('postgres', cluster.url, async () => {
  const sql = execFileSync(await postgresProgram('pg_dump'), [
    '--inserts',
    '--no-owner',
    cluster.url,
  ]);
  // Lines that start with a backslash are for psql alone.
  return sql.toString().replace(/^\\.*$/gm, '');
}).finally(cluster.remove);
