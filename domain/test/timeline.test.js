import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogueOf } from '../language.js';
import { timelineOf, wordEntry } from '../timeline.js';

const said = (entry, language = 'en') => {
  const { title, lines } = wordEntry(catalogueOf(language), entry);
  return [title, ...lines];
};
const change = (from, to) => ({ from, to });

test('events and updates are merged by sequence, each saying who made it', () => {
  const entries = timelineOf({
    user_id: 'me',
    events: [
      { sequence: 1, actor_id: 'me' },
      { sequence: 3, actor_id: 'clerk' },
    ],
    updates: [
      { sequence: 2, kind: 'amended', actor_id: 'me' },
      { sequence: 10, kind: 'note', actor_id: null },
    ],
  });
  assert.deepEqual(
    entries.map(({ kind, by }) => `${kind} ${by}`),
    ['status customer', 'amended customer', 'status port', 'note port'],
  );
});

test('a change of class gives both classes and both fares, in either language', () => {
  const changes = {
    quoted_price_myr: change('1850.00', '2500.00'),
    size_class: change('sedan', 'big_car'),
    colour: change('White', 'Pearl'),
  };
  assert.deepEqual(said({ kind: 'amended', changes }), [
    'Booking changed',
    'Colour: White → Pearl',
    'Size class: Sedan → Big Car',
    'Fare: RM 1,850 → RM 2,500',
  ]);
  assert.deepEqual(said({ kind: 'amended', changes }, 'ms'), [
    'Tempahan diubah',
    'Warna: Putih → Pearl',
    'Kelas saiz: Sedan → Kereta Besar',
    'Tambang: RM 1,850 → RM 2,500',
  ]);
});

test('a value that was added or removed is not shown as a change from or to nothing', () => {
  const changes = {
    collector_name: change('Ali Contoh', null),
    collector_phone: change(null, '+60123456789'),
  };
  assert.deepEqual(said({ kind: 'amended', changes }), [
    'Representative removed',
    'Representative: removed',
    "Representative's number: 012-345 6789",
  ]);
});

test('a first collector is named, and another name or number is a change', () => {
  const title = (changes) => said({ kind: 'amended', changes })[0];
  assert.equal(title({ collector_name: change(null, 'Ali Contoh') }), 'Representative named');
  assert.equal(
    title({ collector_name: change('Ali Contoh', 'Siti Contoh') }),
    'Representative changed',
  );
  assert.equal(
    title({ collector_phone: change('+60123456789', '+60198765432') }),
    'Representative changed',
  );
});

test('only a later arrival is called a delay', () => {
  const moved = (to) => ({ kind: 'schedule', changes: { arrives_on: change('2027-01-20', to) } });
  assert.deepEqual(said({ ...moved('2027-01-22'), note: 'Monsoon' }), [
    'Arrival delayed',
    'Arrival: 20 Jan → 22 Jan',
    'Monsoon',
  ]);
  assert.equal(said(moved('2027-01-19'))[0], 'Arriving sooner');
  assert.deepEqual(said({ kind: 'schedule', changes: null, note: 'Calm seas' }), [
    'Sailing changed',
    'Calm seas',
  ]);
});

test('an unknown kind is shown by its note, and an unknown field is passed over', () => {
  const changes = { deck: change(1, 2), plate: change('A1', 'A2') };
  assert.deepEqual(said({ kind: 'inspection', changes, note: 'Passed' }), ['Update', 'Passed']);
  assert.deepEqual(said({ kind: 'amended', changes }), ['Booking changed', 'Plate: A1 → A2']);
});

test('a move to a later sailing of the same ship names only what differs', () => {
  const changes = {
    vessel: change('Sample Ship', 'Sample Ship'),
    arrives_on: change('2027-01-20', '2027-01-27'),
  };
  assert.deepEqual(said({ kind: 'amended', changes }), [
    catalogueOf('en').timeline.titles.moved,
    'Arrival: 20 Jan → 27 Jan',
  ]);
});
