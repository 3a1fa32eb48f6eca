import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as dates from '../dates.js';
import { english, refusal } from './english.js';

const ZONES = ['Asia/Kuala_Lumpur', 'UTC', 'America/Santiago', 'Pacific/Kiritimati'];

function inEveryZone(name, check) {
  for (const zone of ZONES) {
    test(`${name} (${zone})`, () => {
      process.env.TZ = zone;
      check();
    });
  }
}

inEveryZone('the day picked at 07:30 is the day sent', () => {
  assert.equal(dates.fromPickerDate(new Date(2027, 2, 15, 7, 30)), '2027-03-15');
  assert.equal(dates.fromPickerDate(dates.toPickerDate('2027-09-05')), '2027-09-05');
});

inEveryZone('tomorrow and 90 days are counted in Malaysia', () => {
  const check = (date) => dates.checkDropoffDate(date, Date.parse('2027-03-09T16:30Z'));
  assert.match(refusal(check('2027-03-10')), /tomorrow/);
  assert.equal(check('2027-03-11').value, '2027-03-11');
  assert.equal(check('2027-06-08').value, '2027-06-08');
  assert.match(refusal(check('2027-06-09')), /90 days/);
});

inEveryZone('dates and times read the same everywhere', () => {
  assert.equal(english.date('2027-01-07'), 'Thu, 7 Jan 2027');
  assert.equal(english.instant('2027-03-09T16:30:00.000Z'), '10 Mar 2027, 12:30 am');
});

test('a day that no calendar has is refused', () => {
  const now = Date.parse('2027-02-01T00:00Z');
  for (const date of ['2027-02-30', '2027-13-01', '15/03/2027', '2027-3-1', '', null, 20270301]) {
    assert.equal(refusal(dates.checkDropoffDate(date, now)), 'Choose a drop-off date');
  }
});
