import assert from 'node:assert/strict';
import { test } from 'node:test';
import { email, text } from './common.js';

test('drops half an emoji, and keeps a whole one', () => {
  assert.equal(text(20).parse('Thanks 👩🏽‍⚕️ \ud83d'), 'Thanks 👩🏽‍⚕️');
});

test('reads a pasted email without its invisible marks', () => {
  assert.equal(email.parse('\u202aAna@example.com \u202c'), 'ana@example.com');
});
