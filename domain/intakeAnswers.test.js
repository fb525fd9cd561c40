import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answerLines } from './intakeAnswers.js';

test('words a choice of true or false as Yes or No', () => {
  assert.deepEqual([true, false].map(answerLines), [['Yes'], ['No']]);
});

test('does not take zero for a blank', () => {
  assert.deepEqual(answerLines(0), ['0']);
});

test('gives a blank answer no lines', () => {
  assert.deepEqual([null, '', [], [''], {}].flatMap(answerLines), []);
});

test('puts each item of a list on a line', () => {
  assert.deepEqual(answerLines(['Neck', 'Knee']), ['• Neck', '• Knee']);
});

test('keeps labelled values together within a list', () => {
  assert.deepEqual(answerLines([{ Name: 'Naproxen', Dose: null }]), [
    '• Name: Naproxen, Dose: no answer',
  ]);
});
