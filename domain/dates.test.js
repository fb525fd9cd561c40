import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, ageOn, weekdayOf } from './dates.js';

test('adds days across a leap day', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
});

test('numbers Sunday 0', () => {
  assert.equal(weekdayOf('2027-03-14'), 0);
});

test('adds a year of age on the birthday itself', () => {
  assert.deepEqual(
    ['2027-06-16', '2027-06-17'].map(date => ageOn(date, '1984-06-17')),
    [42, 43],
  );
});
