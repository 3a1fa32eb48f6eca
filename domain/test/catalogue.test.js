import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import {
  catalogueOf,
  DEFAULT_LANGUAGE,
  LANGUAGES,
  pickLanguage,
  wordMessage,
} from '../language.js';

/** A function's parameter list as written, which names the values that it takes. */
const parametersOf = (entry) => /\((.*?)\)/s.exec(String(entry))[1].replace(/,?\s+/g, ' ').trim();

/** Each entry's path, with whether it is words or which values it takes. */
const outline = (entry, path = 'text') =>
  typeof entry === 'object'
    ? Object.entries(entry).flatMap(([name, inner]) => outline(inner, `${path}.${name}`))
    : `${path}: ${typeof entry === 'function' ? `(${parametersOf(entry)})` : entry && typeof entry}`;

for (const language of LANGUAGES.filter((each) => each !== DEFAULT_LANGUAGE)) {
  test(`"${language}" has every entry that English has, taking the same values`, () => {
    const [english, other] = [DEFAULT_LANGUAGE, language].map((each) => outline(catalogueOf(each)));
    const only = (these, those) => these.filter((line) => !those.includes(line));
    assert.deepEqual(only(other, english), only(english, other));
  });
}

const inRoot = (path) => new URL(`../../${path}`, import.meta.url);

for (const language of LANGUAGES) {
  test(`each file of "${language}" exports the key of its name, and is in the catalogue`, async () => {
    const folder = `domain/catalogue/${language}`;
    const whole = await import(inRoot(`${folder}/index.js`));
    for (const file of readdirSync(inRoot(folder)).filter((name) => name !== 'index.js')) {
      const key = file.replace(/\.js$/, '');
      const part = await import(inRoot(`${folder}/${key === file ? `${key}/index.js` : file}`));
      assert.deepEqual(Object.keys(part), [key]);
      assert.ok(whole[key] === part[key], `${folder}/index.js leaves out ${file}`);
    }
  });
}

// A code is the first argument of these, or the second of `oneOf`. It is one word, in quotes.
const CODE =
  /\b(?:(?:message|refuse|issue|requiredText|notFound|unreadable|rateLimited)\(\s*|oneOf\(\w+, )'(\w+)'/g;

test('every code that the source gives has its words', () => {
  const codes = ['app/src/', 'domain/', 'server/'].flatMap((folder) =>
    readdirSync(inRoot(folder), { recursive: true })
      .filter((file) => file.endsWith('.js') && !/^(test|node_modules)\b/.test(file))
      .flatMap((file) => [...readFileSync(inRoot(folder + file), 'utf8').matchAll(CODE)])
      .map(([, code]) => code),
  );
  assert.ok(codes.includes('plateMissing') && codes.includes('badCredentials'));
  const { messages } = catalogueOf(DEFAULT_LANGUAGE);
  assert.deepEqual(
    codes.filter((code) => !(code in messages)),
    [],
  );
});

test('an unknown key throws in tests, however it is reached', () => {
  const text = catalogueOf('ms');
  const words = text.routeStep;
  assert.throws(() => text.routeStp, /catalogue\.ms has no "routeStp"/);
  assert.throws(() => words.dateHnt, /catalogue\.ms\.routeStep has no "dateHnt"/);
  assert.throws(() => text.route('KLG-XXX'), /ports has no "XXX"/);
  assert.throws(() => wordMessage(text, { code: 'plateMising' }), /has no "plateMising"/);
});

test('outside tests, an unknown key stops nothing', () => {
  const program = `
    import { catalogueOf, wordMessage } from '${inRoot('domain/language.js')}';
    const text = catalogueOf('en');
    console.log(text.routeStep.dateHnt, wordMessage(text, { code: 'plateMising' }));`;
  const said = execFileSync(process.execPath, ['--input-type=module', '-e', program], { env: {} });
  assert.equal(String(said), 'undefined plateMising\n');
});

test('the first language that has a catalogue is picked, and English failing that', () => {
  assert.equal(pickLanguage(['zh-Hans-MY', 'MS-my', 'en']), 'ms');
  assert.equal(pickLanguage(['id-ID', 'constructor']), 'en');
  assert.equal(pickLanguage([]), 'en');
});

test('Malay dates name their days, months and parts of the day in Malay', () => {
  const { date, instant } = catalogueOf('ms');
  assert.equal(date('2027-08-05'), 'Khamis, 5 Ogos 2027');
  assert.equal(instant('2027-03-09T07:05:00.000Z'), '9 Mac 2027, 3:05 petang');
  assert.equal(instant('2027-03-09T12:00:00.000Z'), '9 Mac 2027, 8:00 malam');
});
