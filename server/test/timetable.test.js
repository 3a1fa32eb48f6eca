import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { daysFromToday } from '../../domain/dates.js';
import { readDates } from '../timetable/dates.js';
import { routeNamed } from '../timetable/route-names.js';
import { readRows, ROW_LIMIT } from '../timetable/rows.js';
import { expect } from './support/client.js';
import { newDatabase, newFolder } from './support/databases.js';
import { runCli } from './support/processes.js';
import { startWorld } from './support/world.js';

const HEADER = 'route,vessel,departs,arrives';
const row = (vessel, days, route = 'KLG-KCH') =>
  [route, vessel, daysFromToday(days), daysFromToday(days + 8)].join();

/** A running server, and the operator's commands on its database. */
async function operator(t) {
  const DATABASE_URL = await newDatabase();
  const world = await startWorld({ databaseUrl: DATABASE_URL });
  t.after(world.close);
  const sailings = (...args) => runCli(['sailings', ...args], { DATABASE_URL });
  function load(lines, ...options) {
    const file = join(newFolder(), 'timetable.csv');
    writeFileSync(file, Array.isArray(lines) ? lines.join('\n') : lines);
    return sailings('load', file, ...options);
  }
  const stored = async () => (await expect(world.clerk.get('/sailings'), 200)).sailings;
  return { world, sailings, load, stored };
}

function read(source) {
  const table = readRows(source);
  const { rows, mistakes, order } = readDates(table.rows);
  return { rows, order, mistakes: [...table.mistakes, ...mistakes] };
}

test('a file adds its sailings once, and those waiting get their ship', async (t) => {
  const { world, load, stored } = await operator(t);
  const user = await world.signUp();
  const { id } = await user.book({ dropoff_date: daysFromToday(1) });
  const file = [HEADER, row('MV Contoh', 10), row('MV Contoh', 17), row('MV Lama', -3)];

  const dry = await load(file, '--dry-run');
  assert.match(dry.stdout, /Dry run.* 2 added, 0 changed, 0 unchanged\. Customers told: 1\./);
  assert.deepEqual(await stored(), []);

  const { stdout } = await load(file);
  assert.match(stdout, /Line 4 is left out: its departure has passed/);
  assert.match(stdout, /\nSailings: 2 added, 0 changed, 0 unchanged\. Customers told: 1\./);
  const first = await stored();
  assert.equal(first[0].cutoff_on, daysFromToday(9));

  const again = await load(file.map((line) => line.replace('Contoh', 'CONTOH')));
  assert.match(again.stdout, /0 added, 0 changed, 2 unchanged\. Customers told: 0\./);
  assert.deepEqual(await stored(), first);
  const { expected_sailing, updates } = await user.read({ id });
  assert.equal(expected_sailing.id, first[0].id);
  assert.deepEqual(
    updates.map(({ changes }) => changes.arrives_on),
    [{ from: null, to: daysFromToday(18) }],
  );
});

test('the listed CSV comes back unchanged, also from Excel, and its ids postpone', async (t) => {
  const { world, sailings, load, stored } = await operator(t);
  await load([HEADER, row('=Satu', 10), row('007', 17), row('"Bunga, Mas"', 24)]);
  const user = await world.signUp();
  const booking = await user.book({ dropoff_date: daysFromToday(1) });
  const before = await stored();
  const { stdout: csv } = await sailings('list', '--csv');
  assert.match(csv, /"'=Satu".*"planned","1"\r\n.*"'007"/);

  const saved = csv.replaceAll('","', '";"').replace(/(\d{4})-(\d\d)-(\d\d)"/g, '$2/$3/$1"');
  for (const file of [csv, saved]) {
    assert.match((await load(file)).stdout, /0 added, 0 changed, 3 unchanged/);
  }
  assert.deepEqual(await stored(), before);

  const postponed = [`${HEADER},id`, `${row('=Satu', 12)},${before[0].id.toUpperCase()}`];
  const { stdout } = await load(postponed, '--reason', 'Rough seas');
  assert.match(stdout, /2 +change +KLG-KCH +=Satu +.* → .*\nSailings: 0 added, 1 changed/);
  assert.equal((await stored()).length, 3);
  const [update, ...others] = (await user.read(booking)).updates;
  assert.deepEqual(update.changes.arrives_on, { from: daysFromToday(18), to: daysFromToday(20) });
  assert.deepEqual([update.note, others], ['Rough seas', []]);
});

test('a file with mistakes changes nothing, and lists each by its line', async (t) => {
  const { world, load, stored } = await operator(t);
  const ship = await world.clerk.addSailing();
  const { code, stderr } = await load([
    'Timetable',
    `${HEADER},id,remarks`,
    `${row('MV Baik', 30)},,"two\nlines"`,
    row('MV Satu', 30, 'BKI-KCH'),
    '',
    row('', 31),
    `KLG-KCH,MV Tiga,soon,${daysFromToday(40)}`,
    `KLG-KCH,MV Empat,${daysFromToday(40)},${daysFromToday(39)}`,
    row('mv baik', 30),
    `${row('MV Lima', 50, 'KCH-KLG')},${ship.id}`,
    `${row('MV Enam', 50)},12`,
    row('MV Tujuh', 700),
  ]);
  assert.equal(code, 1);
  const expected = [
    /^Nothing was loaded/,
    /^Line 5: route: "BKI-KCH" is not one of/,
    /^Line 7: vessel: /,
    /^Line 8: departs: "soon" is not a date/,
    /^Line 9: arrives: /,
    /^Line 10: Line 3 is the same sailing/,
    /^Line 11: id: this sailing is on KLG-KCH/,
    /^Line 12: id: no sailing has it/,
    /^Line 13: departs: .*Check the year/,
    /^Line 13: arrives: /,
  ];
  const lines = stderr.trimEnd().split('\n');
  assert.equal(lines.length, expected.length, stderr);
  lines.forEach((line, index) => assert.match(line, expected[index]));
  assert.deepEqual(await stored(), [ship]);

  const workbook = Buffer.from('504b0304140006000800a7e2', 'hex');
  for (const file of [workbook, Buffer.from(`${HEADER}\n${row('Café', 9)}`, 'latin1')]) {
    assert.match((await load(file)).stderr, /workbook .*save it as "CSV UTF-8"/);
  }
});

test("a spreadsheet's ways of saving give the same sailing", () => {
  for (const source of [
    'Jadual, suku 1\r\n\r\nVessel;ARRIVES;Notes;Route;Departs\r\n;;;;\r\nMV Contoh;12 Feb 2027;a, b;KLG-KCH;4 Feb 2027\r\n',
    'sep=\t\rroute\tvessel\tdeparts\tarrives\r klg-kch \tMV  Contoh\t4-Feb-27\t12-Feb-27',
    `${HEADER}\nPort Klang - Kuching,MV Contoh,4/2/2027,12/2/2027`,
    `${HEADER}\nKlang ke Kuching,MV Contoh,2/4/2027 0:00,2/12/2027 12:00:00 AM`,
    `${HEADER}\nKLG → KCH,MV Contoh,"Thursday, 4 February 2027",2027-02-12T00:00:00`,
  ]) {
    const { rows, mistakes } = read(source);
    assert.deepEqual(mistakes, [], source);
    assert.deepEqual(
      rows.map(({ route, vessel, departs, arrives }) => [
        routeNamed(route),
        vessel,
        departs,
        arrives,
      ]),
      [['KLG-KCH', 'MV Contoh', '2027-02-04', '2027-02-12']],
    );
  }
});

test('day and month are taken in the one order that fits every row, or refused', () => {
  const dates = (...pairs) =>
    read([HEADER, ...pairs.map((pair) => `KLG-KCH,A,${pair}`)].join('\n'));
  const either = '4/2/2027,4/3/2027';
  assert.match(dates(either).mistakes[0].problem, /could be 2027-02-04 or 2027-04-02/);
  assert.equal(dates(either, '20/2/2027,28/2/2027').rows[0].departs, '2027-02-04');
  assert.equal(dates(either, '2/20/2027,2/28/2027').rows[0].departs, '2027-04-02');
  assert.equal(dates('4-Mac-27,12-Mei-27').rows[0].arrives, '2027-05-12');
  const mixed = dates('4/2/2027,12/2/2027', '20/2/2027,28/2/2027', '3/4/2027,3/12/2027');
  assert.deepEqual(
    mixed.mistakes.map(({ line }) => line),
    [4],
  );
});

test('a missing column, a stray quote or comma, and too many rows are each named', () => {
  const problem = (source) => read(source).mistakes[0].problem;
  assert.match(problem(''), /no column for route, vessel, departs, arrives/);
  assert.match(problem('route,vessel,departs\n'), /no column for arrives/);
  assert.match(problem(`${HEADER},ETA\n`), /Two columns are for arrives/);
  assert.match(problem(`${HEADER}\n${row('"MV Satu', 9)}\n${row('MV Dua', 9)}`), /quotation mark/);
  assert.match(problem(`${HEADER}\n${row('Bunga, Mas', 9)}`), /more cells than the header/);
  const rows = (count) => `${HEADER}\n${`${row('A', 9)}\n`.repeat(count)}`;
  assert.equal(read(rows(ROW_LIMIT)).rows.length, ROW_LIMIT);
  assert.match(problem(rows(ROW_LIMIT + 1)), /Over 5000 rows/);
});

test("a vessel's name keeps its characters, and is the same ship however it is typed", async (t) => {
  const { load, stored } = await operator(t);
  await load([HEADER, row('MV Contoh Ⅱ', 9)]);
  await load([HEADER, row('mv contoh II', 9)]);
  assert.deepEqual(
    (await stored()).map(({ vessel }) => vessel),
    ['MV Contoh Ⅱ'],
  );
});
