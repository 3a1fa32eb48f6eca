import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIVE_STATUSES, canCancel, nextStatuses, STATUSES } from '../status.js';

test('staff move a booking one stage on, or cancel it while Confirmed', () => {
  assert.deepEqual(Object.fromEntries(STATUSES.map((status) => [status, nextStatuses(status)])), {
    confirmed: ['received_at_port', 'cancelled'],
    received_at_port: ['dispatched'],
    dispatched: ['arrived'],
    arrived: ['collected'],
    collected: [],
    cancelled: [],
  });
});

test('a customer can cancel only while Confirmed', () => {
  assert.deepEqual(STATUSES.filter(canCancel), ['confirmed']);
});

test('a booking is active until it is collected or cancelled', () => {
  assert.deepEqual(ACTIVE_STATUSES, ['confirmed', 'received_at_port', 'dispatched', 'arrived']);
});
