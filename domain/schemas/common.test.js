import assert from 'node:assert/strict';
import { test } from 'node:test';
import { email, personName, text } from './common.js';

test('drops half an emoji, and keeps a whole one', () => {
  assert.equal(text(20).parse('Thanks 👩🏽‍⚕️ \ud83d'), 'Thanks 👩🏽‍⚕️');
});

test('reads a pasted email without its invisible marks', () => {
  assert.equal(email.parse('\u202aAna@example.com \u202c'), 'ana@example.com');
});

test('straightens the apostrophe that a keyboard curled in an email', () => {
  assert.equal(email.parse('o’brien@example.com'), "o'brien@example.com");
});

test('reads a pasted name as it would have been typed', () => {
  assert.equal(
    personName(20).parse('\u202aAna \u00a0Lucía\u202c'),
    'Ana Lucía',
  );
});

test('refuses a name that is only invisible marks', () => {
  assert.equal(personName(20).safeParse('\u200b').success, false);
});
