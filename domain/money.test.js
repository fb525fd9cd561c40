import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney, formatPercent } from './money.js';
import { amount } from './schemas/money.js';

const SPELLINGS = [
  ['50', '50.00'],
  ['50.5', '50.50'],
  ['50,50', '50.50'],
  ['$50.00', '50.00'],
  ['1,250.00', '1250.00'],
  ['1.250,00', '1250.00'],
  ['1 250,00 $', '1250.00'],
  [' 050. ', '50.00'],
  ['.5', '0.50'],
];

for (const [typed, expected] of SPELLINGS) {
  test(`reads "${typed}" as ${expected}`, () => {
    assert.equal(amount.parse(typed), expected);
  });
}

for (const typed of ['1,250', '1.250']) {
  test(`says that "${typed}" could mean two things`, () => {
    assert.throws(() => amount.parse(typed), /could mean two things/);
  });
}

for (const typed of [
  '',
  '-5',
  '1e3',
  'fifty',
  '1.2.3',
  '0.005',
  '0,005',
  '10000000',
  '50 50',
]) {
  test(`refuses "${typed}" as an amount`, () => {
    assert.equal(amount.safeParse(typed).success, false);
  });
}

test('groups thousands after the currency symbol', () => {
  assert.equal(formatMoney('1234567.80', 'CAD'), '$1,234,567.80');
});

test('names a currency that has no symbol here', () => {
  assert.equal(formatMoney('50.00', 'CHF'), 'CHF 50.00');
});

test('shows a percent without trailing zeros', () => {
  assert.deepEqual(['13.000', '9.975'].map(formatPercent), ['13%', '9.975%']);
});
