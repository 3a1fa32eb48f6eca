// The values in typed-inputs.json are made up. Phone results follow libphonenumber's Malaysian
// metadata; the rest are model-labelled. `null` means that the input is refused.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import library from 'libphonenumber-js/mobile/metadata';
import { checkName } from '../account.js';
import { checkPhone, formatPhone } from '../phone.js';
import bundled from '../phone-metadata.js';
import { checkPlate } from '../plate.js';
import inputs from './typed-inputs.json' with { type: 'json' };
import { refusal } from './english.js';

const rules = { plate: checkPlate, phone: checkPhone, full_name: checkName };

for (const [field, rule] of Object.entries(rules)) {
  describe(`${field} as people type it`, () => {
    for (const { input, expected, why } of inputs[field]) {
      test(`${JSON.stringify(input)}: ${why}`, () => {
        const result = rule(input);
        if (expected === null) assert.match(refusal(result), /\w/);
        else assert.deepEqual(result, { value: expected });
      });
    }
  });
}

test('a plate that is too long is told the limit', () => {
  assert.match(refusal(checkPlate('Putrajaya 1234')), /2 to 10/);
});

test('a letter that only upper-cases to A-Z is not taken as one', () => {
  assert.match(refusal(checkPlate('ß 123')), /A–Z/);
});

test('a stored number is shown in its national form', () => {
  assert.equal(formatPhone('+601123456789'), '011-2345 6789');
});

test('the bundled phone metadata is current (else run scripts/phone-metadata.js)', () => {
  assert.deepEqual(bundled.countries.MY, library.countries.MY);
});
