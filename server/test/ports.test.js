import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulatePorts } from './support/ports/simulate.js';

test('through six weeks at the ports, every booking has its ship and hears of each change', async (t) => {
  const causes = await simulatePorts(t, { days: 42, seed: 20_270_301 });
  assert.ok(causes.size >= 12, `the weeks brought only ${[...causes]}`);
});
