import assert from 'node:assert/strict';
import { test } from 'node:test';
import { totalsOf } from './invoiceTotals.js';

const line = (qty, unitPrice, taxPercent = null, taxName = 'Tax') => ({
  qty,
  unitPrice,
  taxPercent,
  taxName,
});

test('rounds the tax on 180.00 at 9.975% up to 17.96', () => {
  assert.equal(totalsOf([line('1', '180.00', '9.975')]).tax, '17.96');
});

test('rounds the tax on 77.50 at 13% up to 10.08', () => {
  assert.equal(totalsOf([line('1', '77.50', '13.000')]).tax, '10.08');
});

test('rounds a line of 1.75 × 94.50 up to 165.38', () => {
  const { subtotal, tax, total } = totalsOf([line('1.75', '94.50', '5.000')]);
  assert.deepEqual([subtotal, tax, total], ['165.38', '8.27', '173.65']);
});

test('taxes the exact amount of a line, not the rounded one', () => {
  assert.equal(totalsOf([line('0.5', '0.19', '5.000')]).tax, '0.00');
});

test('rounds the tax of each line before adding them', () => {
  const taxed = line('1', '77.50', '13.000');
  assert.equal(totalsOf([taxed, taxed]).tax, '20.16');
});

test('reports each tax apart, and none for an untaxed line', () => {
  const { taxes } = totalsOf([
    line('1', '100.00', '5.000', 'GST'),
    line('1', '40.00'),
    line('1', '100.00', '9.975', 'QST'),
    line('2', '10.00', '5.000', 'GST'),
  ]);
  assert.deepEqual(taxes, [
    { name: 'GST', percent: '5.000', amount: '6.00' },
    { name: 'QST', percent: '9.975', amount: '9.98' },
  ]);
});
