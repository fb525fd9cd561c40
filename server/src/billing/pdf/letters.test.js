import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createPages } from './createPages.js';
import { runsOf, toDrawable } from './letters.js';

const leftToRight = line => runsOf(line).map(run => run.text);

test('places the first word of a Hebrew name on the right', () => {
  assert.deepEqual(leftToRight('דוד כהן'), ['כהן', ' ', 'דוד']);
});

test('keeps a number in order inside Arabic text', () => {
  assert.deepEqual(leftToRight('شارع 120'), ['120', ' ', 'شارع']);
});

test('has a font for the joined letters of a Hindi name', () => {
  assert.equal(toDrawable('प्रिया शर्मा'), 'प्रिया शर्मा');
});

test('draws a variant of a letter in its usual form', () => {
  assert.equal(toDrawable('葛\u{E0100}城'), '葛城');
});

test('draws any text at all', async () => {
  const awkward = fc.constantFrom(
    ...'- (a1\u0301\u200d\u200f\u202e\u0600\u064b\u093f\u094d\ufe0fकرלあ한',
  );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 30 }),
    fc.string({ unit: awkward, maxLength: 30 }),
  );
  const pages = createPages({ title: 'Invoice 0001', paperSize: 'A4' });

  for (const text of fc.sample(anyText, { seed: 6, numRuns: 600 })) {
    pages.row([{ from: 0, to: 0.15, texts: [[text, 'strong'], [text]] }]);
  }

  assert.match((await pages.finish()).toString('latin1'), /%%EOF\s*$/);
});
