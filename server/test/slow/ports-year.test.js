import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAUSES } from '../../../domain/ship-change.js';
import { simulatePorts } from '../support/ports/simulate.js';

test('through a year at the ports, every booking has its ship and hears of each change', async (t) => {
  const causes = await simulatePorts(t, { days: 365, seed: 19_630_916 });
  assert.deepEqual(
    CAUSES.filter((cause) => !causes.has(cause)),
    [],
  );
});
