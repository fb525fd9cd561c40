import assert from 'node:assert/strict';
import { test } from 'node:test';
import { invoiceLine } from './billing.js';

const quantity = invoiceLine.shape.qty;

for (const [typed, expected] of [
  ['2', '2'],
  ['1,75', '1.75'],
  ['.5', '0.5'],
  [' 01.50 ', '1.5'],
  ['3.', '3'],
]) {
  test(`reads the quantity "${typed}" as ${expected}`, () => {
    assert.equal(quantity.parse(typed), expected);
  });
}

for (const typed of ['', '0', '0.00', '-1', '1,250', '1000', 'two']) {
  test(`refuses "${typed}" as a quantity`, () => {
    assert.equal(quantity.safeParse(typed).success, false);
  });
}

test('says that a quantity has too many decimals', () => {
  const [first] = quantity.safeParse('0.333').error.issues;
  assert.equal(first.message, 'Use at most two decimals');
});

test('says that a quantity has to be sent as a string', () => {
  assert.throws(() => quantity.parse(2), /as a string/);
});
