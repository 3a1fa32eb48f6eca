import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysFromToday } from '../dates.js';
import { catalogueOf } from '../language.js';
import { readDateEntry } from '../date-entry.js';

const NOW = Date.parse('2027-01-06T04:00:00Z');
const read = (typed) => readDateEntry(typed, NOW);

test('a date is read however it is typed', () => {
  const ways = `18/1/2027|18/01/27| 18-1-27 |18.1.2027|18 1|1801|180127|18012027|2027-01-18|2027/1/18
    |18 Jan|18JAN27|18th January 2027|18hb Januari|Jan 18, 2027|Isnin, 18 Jan 2027|１８／１`;
  for (const typed of ways.split('|')) assert.equal(read(typed), '2027-01-18', typed);
});

test('the day comes first, unless it can only be the month', () => {
  assert.equal(read('4/2/2027'), '2027-02-04');
  assert.equal(read('0118'), '2027-01-18');
  assert.equal(read('01202027'), '2027-01-20');
});

test('with no year, it is the next such day, or one just past', () => {
  assert.equal(read('28/12'), '2026-12-28');
  assert.equal(read('1 Ogos'), '2027-08-01');
});

test('a half-typed or impossible date is no date', () => {
  const wrong = `|1|18|180|18012|180120|1801202|18/|18/1/2|18/1/20|18/1/202|18/1/0027|18/1/20277|2027-01
    |31/2/2027|29 Feb 2027|32/1|13/13|0/1|18/0|2027-18-01|18 Foo|Jan Feb|Jan 2027|1/2/3/4|RR7K2M9QX4`;
  for (const typed of wrong.split('|')) assert.equal(read(typed), undefined, typed);
});

test('each date that the app shows reads back as itself, in each language', () => {
  for (let days = 0; days < 365; days += 1) {
    const date = daysFromToday(days, NOW);
    for (const language of ['en', 'ms']) assert.equal(read(catalogueOf(language).date(date)), date);
  }
});
