import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bodyOf,
  chooseText,
  draftOf,
  hasConflict,
  isUnsent,
  mergeNote,
  unsentTextOf,
  writeSection,
} from './noteDraft.js';
import { htmlOfText } from './richText.js';

const body = texts =>
  Object.entries(texts).map(([title, text]) => ({
    title,
    html: htmlOfText(text),
  }));

const note = (texts, status = 'draft') => ({
  version: 2,
  status,
  body: body(texts),
});

const saved = draftOf(note({ Findings: 'A', Plan: '' }), 'practice');
const edited = writeSection(saved, 'Findings', htmlOfText('A C'));
const conflicted = mergeNote(edited, note({ Findings: 'A B', Plan: '' }));

test('an untouched draft takes the newer text', () => {
  const merged = mergeNote(saved, note({ Findings: 'A B', Plan: '' }));
  assert.deepEqual(bodyOf(merged), body({ Findings: 'A B', Plan: '' }));
  assert.equal(isUnsent(merged), false);
});

test('changes to different sections are both kept without a conflict', () => {
  const merged = mergeNote(edited, note({ Findings: 'A', Plan: 'Walk' }));
  assert.deepEqual(bodyOf(merged), body({ Findings: 'A C', Plan: 'Walk' }));
  assert.equal(hasConflict(merged), false);
});

test('changes to the same section are a conflict', () => {
  assert.equal(hasConflict(conflicted), true);
});

test('a conflict outlasts a later change to another section', () => {
  const merged = mergeNote(conflicted, note({ Findings: 'A B', Plan: 'Walk' }));
  assert.equal(hasConflict(merged), true);
});

for (const [choice, text] of [
  ['mine', 'A C'],
  ['theirs', 'A B'],
  ['both', 'A C\nA B'],
]) {
  test(`choosing ${choice} settles a conflict`, () => {
    const settled = chooseText(conflicted, 'Findings', choice);
    assert.deepEqual(bodyOf(settled), body({ Findings: text, Plan: '' }));
    assert.equal(hasConflict(settled), false);
  });
}

test("the phone's own unanswered save is not an outside change", () => {
  const sent = { ...edited, sending: bodyOf(edited) };
  const typedOn = writeSection(sent, 'Findings', htmlOfText('A C D'));
  const merged = mergeNote(typedOn, note({ Findings: 'A C', Plan: '' }));
  assert.deepEqual(bodyOf(merged), body({ Findings: 'A C D', Plan: '' }));
  assert.equal(merged.outsideChanges, 0);
});

test('keeps typed text whose section was removed elsewhere', () => {
  const merged = mergeNote(edited, note({ Plan: '' }));
  assert.deepEqual(bodyOf(merged), body({ Plan: '', Findings: 'A C' }));
});

test('drops an untouched section that was removed elsewhere', () => {
  const merged = mergeNote(saved, note({ Plan: '' }));
  assert.deepEqual(bodyOf(merged), body({ Plan: '' }));
});

test('text that missed the signature is left over', () => {
  const merged = mergeNote(edited, note({ Findings: 'A', Plan: '' }, 'signed'));
  assert.equal(unsentTextOf(merged), 'Findings\nA C');
});

test('nothing is left over when an untouched draft is signed elsewhere', () => {
  const merged = mergeNote(saved, note({ Findings: 'B', Plan: '' }, 'signed'));
  assert.equal(isUnsent(merged), false);
});
