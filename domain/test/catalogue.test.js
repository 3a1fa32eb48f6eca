import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogueOf, DEFAULT_LANGUAGE, LANGUAGES, pickLanguage } from '../language.js';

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

test('the first language that has a catalogue is picked, and English failing that', () => {
  assert.equal(pickLanguage(['zh-Hans-MY', 'MS-my', 'en']), 'ms');
  assert.equal(pickLanguage(['id-ID', 'constructor']), 'en');
  assert.equal(pickLanguage([]), 'en');
});

test('Malay dates name their days, months and parts of the day in Malay', () => {
  const { date, instant } = catalogueOf('ms');
  assert.equal(date('2027-08-05'), 'Kha, 5 Ogs 2027');
  assert.equal(instant('2027-03-09T07:05:00.000Z'), '9 Mac 2027, 3:05 petang');
  assert.equal(instant('2027-03-09T12:00:00.000Z'), '9 Mac 2027, 8:00 malam');
});
