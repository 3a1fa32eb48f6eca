import assert from 'node:assert/strict';
import { test } from 'node:test';
import { correctClock } from '../clock.js';
import { daysFromToday } from '../dates.js';
import { sailingWindow } from '../sailing.js';

test("a sailing's dates follow the server's clock, as a drop-off's do", (t) => {
  t.after(() => correctClock(0));
  correctClock(Date.parse('2031-07-01T00:00Z') - Date.now());
  assert.equal(daysFromToday(1), '2031-07-02');
  assert.deepEqual(sailingWindow(), { earliest: '2031-01-02', latest: '2032-06-30' });
});
