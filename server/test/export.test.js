import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { readTypedDate } from '../../domain/typed-date.js';
import { query } from '../db/query.js';
import { csvLines } from '../spreadsheet.js';
import { newDatabase } from './support/databases.js';
import { CLI, runCli } from './support/processes.js';
import { startWorld } from './support/world.js';

const env = { DATABASE_URL: await newDatabase() };
const world = await startWorld({ databaseUrl: env.DATABASE_URL });
after(world.close);

const setMade = query((qb, $) =>
  qb.updateTable('bookings').set({ created_at: $.created_at }).where('id', '=', $.id),
);
const exported = (from, to) => runCli(['bookings', 'export', '--from', from, '--to', to], env);
const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test('only text that a spreadsheet would alter gets an apostrophe', () => {
  const altered = 'MAR1 MARC1 MARCH12 JUN2020 SEPT2 MAC12 1MAY 1E5 007 1.50 9-3 1/2 =1 +1 -1 @a';
  for (const text of altered.split(' ')) assert.equal(csvLines([[text]]), `"'${text}"\r\n`);
  const kept = 'MARA1 MARVEL1 MAYA88 MAR123 JUN1234 May 3008 1.5 320i CX-5 E5 RR1E500000 WXY1';
  for (const text of [...kept.split(' '), '012-345 6789']) {
    assert.equal(csvLines([[text]]), `"${text}"\r\n`);
  }
});

test('a date is read as people type it, with the day first', () => {
  for (const typed of [
    ...['2027-03-04', '2027/3/4', '4/3/2027', '04.03.27', ' 4 Mar 2027\n', '4-Mac-27'],
    ...['4th March 2027', 'March 4, 2027', '4hb mac 2027', '4MAR2027'],
  ]) {
    assert.equal(readTypedDate(typed), '2027-03-04', typed);
  }
  for (const typed of ['1/31/2027', '30 Feb 2027', '4/3', '4 Marvel 2027', '4/3/202', 'soon', '']) {
    assert.equal(readTypedDate(typed), undefined, typed);
  }
});

test('the export holds the bookings made in those Malaysian days, and no formula', async () => {
  const user = await world.signUp({ full_name: '=HYPERLINK("x"), 陈' });
  const made = {};
  for (const [plate, created_at] of [
    ['EARLY1', '2021-01-31T15:59:59.999Z'],
    ['JUN2020', '2021-01-31T16:00:00.000Z'],
    ['MARA1', '2021-02-28T15:59:59.999Z'],
    ['LATE1', '2021-02-28T16:00:00.000Z'],
  ]) {
    made[plate] = await user.book({ plate, make: '@Saab', model: '9-3' });
    await setMade(world.db, { id: made[plate].id, created_at });
  }
  await world.clerk.advance(made.MARA1, 'cancelled');

  const { code, stdout, stderr } = await exported('1/2/2021', '28 Feb 21');
  assert.equal(code, 0, stderr);
  assert.equal(stderr, 'Exported 2 bookings, made from Mon, 1 Feb 2021 to Sun, 28 Feb 2021.\n');
  assert.match(stdout, /^\ufeff"Booking ID","Booked on","Drop-off date","Customer",/);
  const [first, second, ...others] = rowsOf(stdout);
  const { booking_code, dropoff_date } = made.JUN2020;
  assert.deepEqual(Object.values(first).slice(0, -1), [
    ...[booking_code, '2021-02-01', dropoff_date, `'=HYPERLINK("x"), 陈`, user.profile.email],
    ...['KLG-KCH', "'JUN2020", 'Car', "'@Saab", "'9-3", 'Sedan', '1850.00', 'Confirmed'],
  ]);
  assert.deepEqual(
    [second.Plate, second['Booked on'], second.Status, others],
    ['MARA1', '2021-02-28', 'Cancelled', []],
  );
  assert.deepEqual(rowsOf((await exported('2019-01-01', '2019-01-01')).stdout), []);
});

test('dates that are wrong or the wrong way round are refused, and nothing is printed', async () => {
  for (const [from, to, reason] of [
    ['2027-02-01', '2027-01-01', /Give --from the earlier date/],
    ['1/1/2027', '1/31/2027', /--to.*day first/],
  ]) {
    const { code, stdout, stderr } = await exported(from, to);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, reason);
  }
});

test('a long export has each booking once, and ends quietly when its reader stops', async () => {
  const yard = await world.fillYard(1100);
  const period = ['2022-01-01', '2099-01-01'];
  const plates = rowsOf((await exported(...period)).stdout).map((row) => row.Plate);
  assert.deepEqual(plates.sort(), yard.map(({ plate }) => plate).sort());

  const args = [CLI, 'bookings', 'export', '--from', period[0], '--to', period[1]];
  const child = spawn(process.execPath, args, { env });
  child.stdout.destroy();
  const [[code], complaints] = await Promise.all([once(child, 'close'), child.stderr.toArray()]);
  assert.deepEqual([code, complaints.join('')], [0, '']);
});
