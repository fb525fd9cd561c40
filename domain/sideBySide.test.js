import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../dev/testing/schedules.js';
import { placeSideBySide } from './sideBySide.js';

const anySpans = fc.array(
  fc
    .tuple(fc.nat(30), fc.integer({ min: 1, max: 9 }))
    .map(([from, length]) => ({ from, to: from + length })),
);

test('spans that overlap get different lanes of the same width', () => {
  fc.assert(
    fc.property(anySpans, spans => {
      const placed = placeSideBySide(spans);
      return placed.every(a =>
        placed
          .filter(b => b !== a && a.from < b.to && b.from < a.to)
          .every(b => a.lane !== b.lane && a.laneCount === b.laneCount),
      );
    }),
    SEEDED,
  );
});

test('every span gets a lane within its count', () => {
  fc.assert(
    fc.property(anySpans, spans => {
      const within = placeSideBySide(spans).filter(
        ({ lane, laneCount }) => lane < laneCount,
      );
      assert.equal(within.length, spans.length);
    }),
    SEEDED,
  );
});

test('spans that only touch each take the whole width', () => {
  const placed = placeSideBySide([
    { from: 0, to: 30 },
    { from: 30, to: 60 },
  ]);
  assert.deepEqual(
    placed.map(({ laneCount }) => laneCount),
    [1, 1],
  );
});

test('a lane is used again once it is free', () => {
  const placed = placeSideBySide([
    { from: 0, to: 90 },
    { from: 0, to: 30 },
    { from: 30, to: 60 },
  ]);
  assert.deepEqual(
    placed.map(({ lane }) => lane),
    [0, 1, 1],
  );
});
