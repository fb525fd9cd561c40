import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkStatements } from './statements.js';

const PASSAGES = [
  { number: 1, text: 'All right. So the left knee aches right now, right?' },
  {
    number: 2,
    text: 'Take naproxen, two hundred and fifty milligrams, for the right wrist.',
  },
];

const statement = (text, citations) => ({
  section: 'Subjective',
  text,
  citations,
});
const check = (...statements) => checkStatements(statements, PASSAGES);
const flagsOn = (text, citations) =>
  check(statement(text, citations))[0].flags.map(({ kind }) => kind);

test('passes a statement that its passage bears out', () => {
  assert.deepEqual(flagsOn('Left knee aches.', [1]), []);
});

test('flags a statement with no citation', () => {
  assert.deepEqual(flagsOn('Left knee aches.', []), ['unsupported']);
});

test('flags a statement that cites a passage that does not exist', () => {
  assert.deepEqual(flagsOn('Left knee aches.', [7]), ['unsupported']);
});

test('flags a statement that cites a passage about something else', () => {
  assert.deepEqual(flagsOn('The client reports chest pain.', [1]), [
    'unsupported',
  ]);
});

test('keeps only the citations that exist', () => {
  assert.deepEqual(
    check(statement('Left knee aches.', [7, 1, 1]))[0].citations,
    [1],
  );
});

test('passes digits for a number that was transcribed as words', () => {
  assert.deepEqual(flagsOn('Take naproxen 250 mg.', [2]), []);
});

test('flags a number that the passage lacks, and names it', () => {
  assert.deepEqual(check(statement('Take naproxen 50 mg.', [2]))[0].flags, [
    { kind: 'number', message: 'The number 50 is not in the cited passages.' },
  ]);
});

test('flags a number that only another passage has', () => {
  assert.deepEqual(flagsOn('Left knee aches after 250 steps.', [1]), [
    'number',
  ]);
});

test('flags the wrong side', () => {
  assert.deepEqual(flagsOn('Take naproxen for the left wrist.', [2]), ['side']);
});

test('does not take "all right" or "right now" for a side', () => {
  assert.deepEqual(flagsOn('Right knee aches.', [1]), ['side']);
});

for (const text of [
  'Knee aches on the right at night.',
  'Knee aches, right.',
]) {
  test(`flags the wrong side in "${text}"`, () => {
    assert.deepEqual(flagsOn(text, [1]), ['side']);
  });
}

test('takes a spoken "on the right when" for a side', () => {
  const passage = { number: 1, text: 'It aches on the right when I walk.' };
  const [{ flags }] = checkStatements(
    [statement('Aches on the right.', [1])],
    [passage],
  );
  assert.deepEqual(flags, []);
});

test('keeps one copy of a repeated statement', () => {
  const kept = check(
    statement('Left knee aches.', [1]),
    statement('The left knee aches', [1]),
  );
  assert.equal(kept.length, 1);
});

test('keeps the better cited of two copies', () => {
  const [kept] = check(
    statement('Left knee aches.', [2]),
    statement('Left knee aches.', [1]),
  );
  assert.deepEqual(kept.citations, [1]);
});

test('keeps two statements that differ by one word', () => {
  const kept = check(
    statement('Knee is swollen.', [1]),
    statement('Knee is not swollen.', [1]),
  );
  assert.equal(kept.length, 2);
});

test('leaves empty a section that the model filled with "Not discussed"', () => {
  assert.deepEqual(
    check(
      statement('Not discussed.', []),
      statement('N/A', []),
      statement(' ', []),
    ),
    [],
  );
});
