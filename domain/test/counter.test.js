import assert from 'node:assert/strict';
import { test } from 'node:test';
import { counterWork } from '../counter.js';
import { PORT_IDS, ROUTE_IDS } from '../routes.js';
import { nextStatuses, STATUSES } from '../status.js';

const TODAY = '2027-01-10';
const workAt = (port, status, fields) =>
  counterWork({ status, route_id: 'KLG-KCH', dropoff_date: TODAY, ...fields }, port, TODAY);

test('each status has its outcome at the origin, the destination, a third port and no port', () => {
  const outcomes = STATUSES.map((status) =>
    ['KLG', 'KCH', 'BKI', null].map((port) => workAt(port, status).outcome).join(' '),
  );
  assert.deepEqual(outcomes, [
    'receive leavesElsewhere leavesElsewhere receive',
    'alreadyReceived waitsElsewhere waitsElsewhere alreadyReceived',
    'atSea atSea atSea atSea',
    'arrivedElsewhere handOver arrivedElsewhere handOver',
    'alreadyCollected alreadyCollected alreadyCollected alreadyCollected',
    'cancelled cancelled cancelled cancelled',
  ]);
});

test('an early vehicle is received and named as early, and a late one as usual', () => {
  const on = (dropoff_date) => workAt('KLG', 'confirmed', { dropoff_date });
  assert.deepEqual(on('2027-01-11'), { outcome: 'receiveEarly', status: 'received_at_port' });
  assert.deepEqual(on('2027-01-09'), { outcome: 'receive', status: 'received_at_port' });
});

test('Enter only ever receives or hands over, and only as the status flow allows', () => {
  const saved = new Set();
  for (const port of [...PORT_IDS, null])
    for (const route_id of ROUTE_IDS)
      for (const from of STATUSES) {
        const { status } = workAt(port, from, { route_id });
        if (status) saved.add(status);
        assert.ok(!status || nextStatuses(from).includes(status));
      }
  assert.deepEqual([...saved].sort(), ['collected', 'received_at_port']);
});
