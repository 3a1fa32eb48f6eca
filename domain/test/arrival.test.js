import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextVisit, whatToBring } from '../port-visit.js';
import { catalogueOf } from '../language.js';
import { arrivalOf, wordArrival } from '../arrival.js';
import { STATUSES } from '../status.js';

const SHIP = { vessel: 'MV Satu', departs_on: '2027-01-12', arrives_on: '2027-01-20' };
const booking = (status, more) => ({ dropoff_date: '2027-01-10', status, ...more });
const waiting = (status, more) => booking(status, { expected_sailing: SHIP, ...more });
const said = (...args) => wordArrival(catalogueOf('en'), arrivalOf(...args));

test('before dispatch, the ship is the one that the server expects', () => {
  const sentence = 'Expected on MV Satu, leaving 12 Jan, arriving about 20 Jan';
  assert.equal(said(waiting('confirmed'), '2027-01-10'), sentence);
  assert.equal(said(waiting('received_at_port'), '2027-01-12'), sentence);
});

test('a ship is late leaving from the day after its departure, and keeps the vehicle', () => {
  const { kind, sailing } = arrivalOf(waiting('received_at_port'), '2027-01-13');
  assert.deepEqual({ kind, sailing }, { kind: 'late_leaving', sailing: SHIP });
});

test('a drop-off is missed from the day after, and then no arrival is promised', () => {
  assert.deepEqual(arrivalOf(waiting('confirmed'), '2027-01-11'), {
    kind: 'missed',
    date: '2027-01-10',
  });
});

test("a ship is late from the day after it was due, and the earlier date is the booking's own", () => {
  const sailing = { ...SHIP, previous_arrives_on: '2027-01-15' };
  const on = (day, previous_arrives_on) =>
    arrivalOf(booking('dispatched', { sailing, previous_arrives_on }), day);
  assert.deepEqual(on('2027-01-20', '2027-01-18'), {
    kind: 'aboard',
    sailing,
    date: '2027-01-20',
    earlier: '2027-01-18',
  });
  assert.equal(on('2027-01-20', null).earlier, undefined);
  assert.equal(on('2027-01-21').kind, 'late');
});

test('a booking that has never had a ship is given no date', () => {
  for (const status of STATUSES) assert.equal(said(booking(status), '2027-01-09'), undefined);
});

test('a booking that has lost its ship says that it waits for one', () => {
  const lost = booking('received_at_port', { previous_arrives_on: '2027-01-20' });
  assert.deepEqual(arrivalOf(lost, '2027-01-11'), { kind: 'no_ship', earlier: '2027-01-20' });
  assert.match(said(lost, '2027-01-11'), /no arrival date/);
});

test('the day of arrival is the Malaysian one', () => {
  const events = [{ status: 'arrived', created_at: '2027-01-19T17:00:00.000Z' }];
  assert.equal(said(booking('arrived', { events })), 'Arrived on Wed, 20 Jan 2027');
});

test('the next visit is the drop-off, then the collection, then none', () => {
  assert.deepEqual(STATUSES.map(nextVisit), [
    'dropoff',
    ...Array(3).fill('collection'),
    undefined,
    undefined,
  ]);
});

test('a list in one language serves both', () => {
  const operator = { dropoff: { en: ['MyKad'], ms: [] }, collection: { en: ['A'], ms: ['B'] } };
  assert.deepEqual(whatToBring(operator, 'dropoff', 'ms'), ['MyKad']);
  assert.deepEqual(whatToBring(operator, 'collection', 'ms'), ['B']);
  assert.deepEqual(whatToBring(null, 'dropoff', 'en'), []);
});
