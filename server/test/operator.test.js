import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { readOperatorFile, writeOperatorFile } from '../operator/file.js';
import { SAMPLE_OPERATOR } from '../operator/samples.js';
import { client, expect } from './support/client.js';
import { newDatabase, newFolder } from './support/databases.js';
import { runCli, spawnTrial } from './support/processes.js';
import { worldFor } from './support/world.js';

const FILE = `name: Kapal Contoh Sdn Bhd
phone: 0300000000
ports:
  KLG:
    address: "Lot #1, Jalan Contoh"
    hours: |
      Mon to Fri: 9 to 4
      Sat: 9 to 12
    closed: [Ahad, 8/2/2027]
dropoff:
  en:
    - Your MyKad # or a passport
    - No
`;
const DETAILS = {
  name: 'Kapal Contoh Sdn Bhd',
  phone: '0300000000',
  ports: {
    KLG: {
      address: 'Lot #1, Jalan Contoh',
      hours: 'Mon to Fri: 9 to 4\nSat: 9 to 12',
      closed: ['Sun', '2027-02-08'],
    },
  },
  dropoff: { en: ['Your MyKad', 'No'] },
};

const operatorAt = async (url) => (await expect(client(url).get('/operator'), 200)).operator;

test('a loaded file is served at once and shown again; a refused one changes nothing', async (t) => {
  const env = { DATABASE_URL: await newDatabase() };
  const { url } = await worldFor(t, { databaseUrl: env.DATABASE_URL });
  const file = join(newFolder(), 'operator.yaml');
  const show = async () => (await runCli(['operator', 'show'], env)).stdout;
  function load(contents) {
    writeFileSync(file, contents);
    return runCli(['operator', 'load', file], env);
  }

  assert.equal(await operatorAt(url), null);
  const template = await show();
  assert.match(template, /^# /);
  await load(`\ufeff${FILE}`);
  assert.deepEqual(await operatorAt(url), DETAILS);
  assert.deepEqual(readOperatorFile(await show()).details, DETAILS);

  for (const [contents, cause] of [
    ['nmae: A\nemail: desk\n', /Line 1: .*"nmae".*\nLine 2: email must be one address/],
    [Buffer.from(`\ufeff${FILE}`, 'utf16le'), /Save it as UTF-8/],
    ['', /is empty/],
  ]) {
    const { code, stderr } = await load(contents);
    assert.equal(code, 1);
    assert.match(stderr, cause);
  }
  assert.deepEqual(await operatorAt(url), DETAILS);

  assert.equal((await load(template)).code, 0);
  assert.equal(await operatorAt(url), null);
});

test('a trial has samples that the file can also give', async (t) => {
  const trial = await spawnTrial({ DATABASE_URL: await newDatabase() });
  t.after(() => trial.stop());
  const samples = await operatorAt(trial.url);
  assert.match(samples.name, /^Sample/);
  for (const { hours, closed } of Object.values(samples.ports)) {
    assert.match(hours, /^Mon to Fri/);
    assert.deepEqual(closed, ['Sat', 'Sun']);
  }
  assert.deepEqual(readOperatorFile(writeOperatorFile(samples)).details, SAMPLE_OPERATOR);
});

test('the file reads the same however an editor saved it', () => {
  const saved = [
    FILE.replaceAll('\n', '\r\n'),
    FILE.replaceAll('\n', '\r'),
    FILE.replaceAll('  ', '\u00a0\u00a0'),
    FILE.replace('name: Kapal Contoh Sdn Bhd', 'Name: “Kapal Contoh Sdn Bhd”  '),
    FILE.replace('KLG', 'klg'),
    `---\n${FILE}\nemail:\ncollection:\n  ms:\n    -\n`,
  ];
  for (const source of saved) {
    assert.deepEqual(readOperatorFile(source), { details: DETAILS, mistakes: [] }, source);
  }
});

test('one list can serve twice, through an alias', () => {
  const { details } = readOperatorFile('dropoff: &both\n  en: [MyKad]\ncollection: *both\n');
  assert.deepEqual(details.collection, { en: ['MyKad'] });
});

test('a mistake is told with its line and its cause', () => {
  const mistakes = {
    'ports:\n  KLG:\n    address: Lot #1, Jalan A':
      /^Line 3: ports.KLG.address is cut short at "#"/,
    'ports:\n  KLG:\n    hours: Mon to Fri: 9 to 4': /^Line 3: .*if it has a colon/,
    'ports:\n  KLG: { address: Lot 1, Jalan A }': /^Line 2: .*not "Jalan A".*if it has a comma/,
    'ports:\n  PEN:\n    terminal: A': /^Line 2: ports takes the keys KLG, BKI, KCH, not "PEN"/,
    'ports:\n\tKLG:': /^Line 2: Tabs/,
    'dropoff:\n  - MyKad': /^Line 2: dropoff takes the keys en, ms/,
    'dropoff:\n  en: MyKad': /^Line 2: dropoff.en must be a list/,
    'dropoff:\n  en:\n    - Loans: a letter': /^Line 3: dropoff.en must be one text/,
    'dropoff:\n  en:\n    - *Geran': /^Line 3: .*starts with \*/,
    'phone: 03-0000 0000 / 03-0000 0001': /^Line 1: phone must be one number/,
    'name: A\nName: B': /^Line 2: the file has "name" twice/,
    'name:Kapal': /^Line 1: .*a colon and a space/,
    '```yaml\nname: A\n```': /^Line 1: A line must be like/,
    [`name: ${'A'.repeat(101)}`]: /^Line 1: name is over 100 characters/,
  };
  for (const [source, told] of Object.entries(mistakes)) {
    assert.match(readOperatorFile(source).mistakes.join('\n'), told);
  }
});

const closedOf = (typed) => readOperatorFile(`ports:\n  KLG:\n    closed: ${typed}\n`);

test('closed days read the same however they are typed', () => {
  const closed = ['Sat', 'Sun', '2027-02-08', '2027-02-09'];
  for (const typed of [
    '[Sat, Sun, 2027-02-08, 2027-02-09]',
    '[9/2/2027, SUNDAY, saturdays, 8 Feb 2027, Sun.]',
    '[Sabtu, hari Ahad, 8hb Februari 2027, 9-2-27]',
    '[Sab & Minggu, "Feb 8, 2027", "Feb 9, 2027"]',
    'Sat, Sun, 8.2.2027; 9.2.2027',
    'Sabtu dan Ahad, 8/2/2027 hingga 9/2/2027',
    '[Sat-Sun, 2027-02-08 - 2027-02-09]',
    '[weekends, 8 Feb 2027 to 9 Feb 2027]',
    '\n      - hujung minggu\n      - Feb 8, 2027 #CNY\n      -\n      - 2027-02-09',
  ]) {
    assert.deepEqual(closedOf(typed), { details: { ports: { KLG: { closed } } }, mistakes: [] });
  }
  const weekdays = (typed) => closedOf(typed).details.ports.KLG.closed.join(' ');
  assert.equal(weekdays("[Isnin, Selasa, Rabu, Khamis, Juma'at]"), 'Mon Tue Wed Thu Fri');
  assert.equal(weekdays('[Tues, Weds, Thurs, Jumaat, Ahd]'), 'Tue Wed Thu Fri Sun');
  assert.equal(weekdays('Sat to Mon'), 'Mon Sat Sun');
  assert.equal(weekdays('Sat/Sun'), 'Sat Sun');
  assert.equal(closedOf('[]').details, null);
});

test('a closed day that cannot be read is told by its line, and so is a port that never opens', () => {
  const mistakes = {
    '\n      - Sat\n      - Sundya\n      - 30/2/2027':
      /^Line 5: ports.KLG.closed takes weekdays.*"Sundya".\nLine 6: .*"30\/2\/2027".$/,
    '[8 Feb]': /^Line 3: .*with their year.*"8 Feb"/,
    '[2/13/2027]': /^Line 3: .*the day first/,
    '[S]': /^Line 3: .*not "S"/,
    '[9/2/2027 to 8/2/2027]': /^Line 3: /,
    '[1/1/2027 to 1/1/9027]': /^Line 3: .*over 200 days/,
    '{ Sat: yes }': /^Line 3: .*must be a list of days/,
    '[Mon to Fri, Sabtu, Ahad]': /^Line 3: ports.KLG.closed leaves no day open/,
  };
  for (const [typed, told] of Object.entries(mistakes)) {
    assert.match(closedOf(typed).mistakes.join('\n'), told);
  }
});
