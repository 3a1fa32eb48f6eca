import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wholeFigures } from '../figures.js';

const shown = (words) => wholeFigures(words).replaceAll('\u00a0', '_').replaceAll('\u2060', '^');

test('a price, a date, a time and a phone number have nowhere to break', () => {
  assert.equal(shown('Ubah dengan tambang RM 2,350'), 'Ubah dengan tambang RM_2,350');
  assert.equal(shown('Khamis, 5 Ogos 2027, 3:05 petang'), 'Khamis, 5_Ogos_2027, 3:05_petang');
  assert.equal(shown('19 Jan (was 17 Jan)'), '19_Jan (was 17_Jan)');
  assert.equal(shown('Call 011-1234 5678 or 082-000 003'), 'Call 011-^1234_5678 or 082-^000_003');
});

test('other words with numbers in them break as usual', () => {
  for (const words of ['Depart with 11 vehicles', 'Mazda 2 Hatchback', 'RR 4ZVM F63K', 'MT-09']) {
    assert.equal(wholeFigures(words), words);
  }
});
