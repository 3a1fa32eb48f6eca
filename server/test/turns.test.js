import assert from 'node:assert/strict';
import { test } from 'node:test';
import { takingTurns } from '../http/turns.js';

test("one account's calls wait for each other, a failed one too, and another's do not", async () => {
  const inTurn = takingTurns();
  const order = [];
  const call = (key, name) => inTurn(key, async () => order.push(name));
  await Promise.all([
    assert.rejects(inTurn('crowd', () => Promise.reject(new Error('refused')))),
    call('crowd', 'second'),
    call('crowd', 'third'),
    call('other', 'other'),
  ]);
  assert.deepEqual(order, ['other', 'second', 'third']);
});
