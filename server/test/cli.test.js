import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expect } from './support/client.js';
import { newDatabase } from './support/databases.js';
import { runCli } from './support/processes.js';
import { startWorld } from './support/world.js';

const DATABASE_URL = await newDatabase();
const world = await startWorld({ databaseUrl: DATABASE_URL });
const user = await world.signUp();
after(world.close);

async function seberang(...args) {
  const { code, stdout, stderr } = await runCli(args, { DATABASE_URL });
  assert.equal(code, 0, stderr);
  return stdout.trimEnd();
}

async function refuses(args, message) {
  const { code, stderr } = await runCli(args, { DATABASE_URL });
  assert.equal(code, 1);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /^ +at /m);
}

test('fares and routes, typed loosely, take effect in the running server at once', async () => {
  await seberang('fares', 'set', 'klg-kch', 'Big Car', 'RM2,650.5');
  assert.equal((await user.book({ size_class: 'big_car' })).quoted_price_myr, '2650.50');
  await seberang('fares', 'unset', 'KLG – KCH', 'Small');
  await expect(user.confirm({ size_class: 'small_car' }), '422 no_fare');
  await seberang('routes', 'close', 'klg kch');
  await expect(user.confirm(), '422 no_fare');

  const table = (await seberang('fares', 'list')).split('\n');
  assert.match(table[0], /small_car +sedan +big_car +small_bike +big_bike$/);
  assert.match(table[3], /^KLG-KCH \(closed\) +- +1850\.00 +2650\.50 /);
  await seberang('routes', 'open', 'Port Klang - Kuching');
  await user.book();
});

test('the timetable lists what is planned and at sea', async () => {
  assert.match(await seberang('sailings', 'list'), /^No sailing/);
  const { clerk } = world;
  const ship = await clerk.addSailing();
  await clerk.depart(ship, []);
  assert.deepEqual((await seberang('sailings', 'list')).split('\n')[1].split(/  +/), [
    'KLG-KCH',
    ship.departs_on,
    ship.arrives_on,
    'at sea',
    'Sample Ship',
    ship.cutoff_on,
    '0',
    ship.id,
  ]);
});

test('staff are added, listed and removed, and their events keep their name', async () => {
  const added = await seberang(
    'staff',
    'add',
    ' Desk@Example.com',
    '--name',
    'Desk Two',
    '--phone',
    '019-876 5432',
  );
  const clerk = await world.signIn({
    email: 'desk@example.com',
    password: added.split('\n').at(-1),
  });
  const booking = await user.book();
  await clerk.advance(booking, 'received_at_port', 'Bay 4');
  const listed = await seberang('staff', 'list');
  assert.match(listed, /^desk@example\.com +Desk Two +\+60198765432$/m);
  assert.ok(!listed.includes(user.profile.email));

  await seberang('staff', 'remove', 'DESK@example.com');
  await expect(clerk.get('/bookings'), '401 unauthenticated');
  const { note, actor_id } = (await user.read(booking)).events[1];
  assert.deepEqual([note, actor_id], ['Bay 4', null]);
  assert.equal((await world.clerk.read(booking)).events[1].actor_name, 'Desk Two');
});

test('a customer is deleted by e-mail or by id, but not while a shipment is active', async () => {
  const [first, second] = [await world.signUp(), await world.signUp()];
  const booking = await first.book();
  await second.askForDeletion();
  await refuses(['customers', 'delete', first.profile.email], /has an active shipment/);
  await first.cancel(booking);

  const report = await seberang('customers', 'delete', first.profile.email.toUpperCase());
  assert.ok(report.includes(first.profile.id));
  await seberang('customers', 'delete', `"${second.profile.id}",`);
  for (const gone of [first, second]) await expect(gone.get('/me'), '401 unauthenticated');
  await expect(world.clerk.get(`/bookings/${booking.id}`), '404 not_found');
  assert.deepEqual(await expect(world.clerk.get('/deletion-requests'), 200), {
    deletion_requests: [],
  });
});

test('a mistake is named, and changes nothing', async () => {
  const fares = await expect(user.get('/fares'), 200);
  const details = ['--name', 'Desk Three', '--phone'];
  await Promise.all([
    refuses(['fares', 'set', 'BKI-KCH', 'sedan', '1850'], /KLG-BKI, BKI-KLG/),
    refuses(['fares', 'set', 'KLG-KCH', 'lorry', '1850'], /small_car, sedan/),
    refuses(['fares', 'set', 'KLG-KCH', 'sedan', '1.850'], /price in ringgit/),
    refuses(['fares', 'set', 'KLG-KCH', 'sedan', '1', '850'], /too many arguments/),
    refuses(['staff', 'add', 'a@example.com', ...details, '12345'], /Malaysian mobile/),
    refuses(
      ['staff', 'add', user.profile.email, ...details, '0123456789'],
      /already has an account/,
    ),
    refuses(['staff', 'remove', user.profile.email], /not a staff account/),
    refuses(['customers', 'delete', world.staff.email], /is a staff account/),
    refuses(['customers', 'delete', 'nobody@example.com'], /no account for nobody/),
  ]);
  assert.deepEqual(await expect(user.get('/fares'), 200), fares);
  assert.deepEqual((await expect(user.get('/me'), 200)).profile, user.profile);
});
