import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkName, deletionForm, passwordForm, resetForm, signUpForm } from '../account.js';
import { bookingMatcher, readDeskSearch } from '../booking-search.js';
import { bookingForm, expectedPriceForm, staffNoteForm, vehicleForm } from '../booking.js';
import { asWritten, tidyLines } from '../text.js';
import { splitName } from '../vehicle-search.js';
import { refusal } from './english.js';

const FREE_TEXT = [checkName, vehicleForm.make, vehicleForm.note, deletionForm.reason];

test('free text keeps its characters', () => {
  const flagOfWales = '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}';
  const kept = [
    '👩‍🔬',
    '👨🏽‍👩‍👧',
    '❤️‍🔥',
    '1️⃣',
    flagOfWales,
    '3 ㎡',
    '½ ™ …',
    '（陈，大文）',
    'می\u200cروم',
    '葛\u{e0100}',
  ];
  for (const rule of FREE_TEXT) {
    for (const text of kept) assert.equal(rule(` Ali  ${text} `).value, `Ali ${text}`);
  }
  assert.deepEqual(splitName('Tesla Model ³'), { make: 'Tesla', model: 'Model ³' });
});

test('controls, direction overrides and stray invisible marks never get in', () => {
  for (const rule of FREE_TEXT) {
    assert.equal(
      rule('\u202eA\0l\u200di\u001b \u2067é\u202c\u200b\ufeff\ud800\u3164').value,
      'Ali é',
    );
  }
  assert.match(refusal(vehicleForm.make('\u200d\ufe0f\u200c')), /Enter the make/);
});

test('what is stored is stored again unchanged, whatever was typed', () => {
  const unit = fc.oneof(
    fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code)),
    fc.constantFrom(...' \n\0e1é👩\u200d\ufe0f\u20e3\u0301\u202e\u2066\ud800'),
  );
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom(asWritten, tidyLines), (typed, clean) => {
      const text = clean(typed);
      assert.equal(clean(text), text);
      assert.doesNotMatch(text, /(?!\n)[\p{Cc}\p{Cs}\p{Bidi_Control}]/u);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a name is found by its plain letters, however it was written', () => {
  for (const [full_name, typed] of [
    ['Ｄｅｖｉ Contoh', 'devi'],
    ['Nur´ain', 'nurain'],
    ['علی\u200cرضا', 'علیرضا'],
  ]) {
    const customer = { full_name: checkName(full_name).value };
    assert.ok(bookingMatcher(typed)({ booking_code: '', plate: '', customer }), full_name);
  }
});

test('overlong text is refused without being normalized, in one line or in many', (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  const accents = (count) => `a${'\u0301\u0316'.repeat(count)}\n`;
  const forms = [
    signUpForm,
    resetForm,
    passwordForm,
    bookingForm,
    expectedPriceForm,
    staffNoteForm,
  ];
  for (const typed of [accents(4000), accents(250).repeat(128)]) {
    for (const rule of forms.flatMap(Object.values)) assert.ok(rule(typed, {}).error);
    assert.equal(readDeskSearch(typed).words, undefined);
  }
  assert.equal(normalize.mock.callCount(), 0);
});
