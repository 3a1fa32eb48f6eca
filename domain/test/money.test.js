import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkPrice, formatPrice, fromSen } from '../money.js';
import { refusal } from './english.js';

test('prices are read as people write them', () => {
  for (const typed of ['1850', 'RM1,850', 'rm 1,850.00', ' MYR 1 850 ', '１８５０', '1850.0']) {
    assert.deepEqual(checkPrice(typed), { value: '1850.00' }, typed);
  }
});

test('an ambiguous or impossible price is refused', () => {
  for (const typed of ['1.850', '1,85', '18,50', '0', '-5', '1e3', '100000000', 'RM', '']) {
    assert.match(refusal(checkPrice(typed)), /ringgit/, typed);
  }
});

test('sen are shown only when there are some', () => {
  assert.equal(formatPrice('1850.00'), 'RM 1,850');
  assert.equal(formatPrice('650.50'), 'RM 650.50');
});

test('every price that is shown reads back as itself', () => {
  const prices = fc.integer({ min: 1, max: 9_999_999_999 }).map(fromSen);
  fc.assert(
    fc.property(prices, (price) => checkPrice(formatPrice(price)).value === price),
    { seed: 1, numRuns: 1000 },
  );
});
