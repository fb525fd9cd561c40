import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numbersIn } from './numbers.js';

const READINGS = [
  ['BP 120/80', [120, 80]],
  ['one twenty over eighty', [120, 80]],
  ['a fifty-eight-year-old', [58]],
  ['sixteen, not sixty', [16, 60]],
  ['a hundred and five degrees', [105]],
  ['fifteen hundred units', [1500]],
  ['two thousand five hundred steps', [2500]],
  ['1,000mg', [1000]],
  ['ninety eight point six', [98.6]],
  ['zero point two five', [0.25]],
  ['take .5 mg, then 2.50 mg', [0.5, 2.5]],
  ['two and a half weeks', [2.5]],
  ['twice a day', [2]],
  ['at that point two of them hurt', [2]],
  ['someone is often tense', []],
];

for (const [text, numbers] of READINGS) {
  test(`reads "${text}" as ${numbers.join(' and ') || 'no number'}`, () => {
    assert.deepEqual(numbersIn(text), numbers);
  });
}
