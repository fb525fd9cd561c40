import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeError } from './logger.js';

test('keeps the place where an error was thrown', () => {
  assert.match(
    describeError(new Error('Failed')).frames[0],
    /logger\.test\.js/,
  );
});

test('drops an earlier message that the stack still holds', () => {
  const error = new Error('Saving failed');
  error.stack = 'Error: Maëlle fell\n    at home at 10:30';
  assert.deepEqual(describeError(error).frames, []);
});
