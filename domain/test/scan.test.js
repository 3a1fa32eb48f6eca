import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findScan } from '../scan.js';

const codes = fc.stringMatching(/^RR[0-9A-HJKMNP-TV-Z]{8}$/);

/** What is left of `typed` and what was scanned, when it is read after every key as a desk does. */
function readByKey(typed) {
  for (let length = 1; length <= typed.length; length += 1) {
    const scan = findScan(typed.slice(0, length));
    if (scan && !scan.unsure) return [typed.slice(0, scan.start), scan.code];
  }
  return [typed];
}

test('a scan is cut out of a note, with any prefix, and with Caps Lock on', () => {
  const notes = fc.constantFrom('', 'Dent in the rear door', 'Kunci ada', 'See gate 3. ');
  const prefixes = fc.constantFrom('', ']Q1', ']C0', ']d2', '~', '#');
  const swapCase = (text) =>
    text.replace(/[a-z]/gi, (one) => (one < 'a' ? one.toLowerCase() : one.toUpperCase()));
  fc.assert(
    fc.property(notes, prefixes, codes, fc.boolean(), (note, prefix, code, capsLock) => {
      const asTyped = capsLock ? swapCase : String;
      assert.deepEqual(readByKey(asTyped(`${note}${prefix}${code}\n`)), [asTyped(note), code]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a scanner’s own short prefix goes too, even one that ends in R', () => {
  for (const prefix of ['s', 'P01', 'QR', 'QR:'])
    for (const code of ['RR7K2M9QX4', 'RRRR2M9QX4'])
      assert.deepEqual(readByKey(`${prefix}${code}\n`), ['', code]);
  assert.deepEqual(readByKey('REAR DOORRR7K2M9QX4\n'), ['REAR DOOR', 'RR7K2M9QX4']);
});

test('words, plates and an ID that is read out in fours are not scans', () => {
  const typed = ['By arrangement', 'ARRANGEMENTS', 'Arrangement made', 'RR1234', 'RR 7K2M 9QX4'];
  for (const text of typed) assert.deepEqual(readByKey(text), [text]);
});
