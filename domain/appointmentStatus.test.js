import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canMove, STATUSES, whyNotMove } from './appointmentStatus.js';

const START = '2027-02-10T15:00:00.000Z';
const JUST_BEFORE = '2027-02-10T14:59:59.999Z';

function movesFrom(status, now = START) {
  return STATUSES.filter(next => canMove({ status, start: START }, next, now));
}

test('a booked visit can be confirmed, completed, cancelled or a no-show', () => {
  assert.deepEqual(movesFrom('booked'), [
    'confirmed',
    'completed',
    'cancelled',
    'noshow',
  ]);
});

test('a confirmed visit cannot go back to booked', () => {
  assert.deepEqual(movesFrom('confirmed'), [
    'completed',
    'cancelled',
    'noshow',
  ]);
});

test('completed and cancelled are final', () => {
  assert.deepEqual([...movesFrom('completed'), ...movesFrom('cancelled')], []);
});

test('a no-show can only be undone', () => {
  assert.deepEqual(movesFrom('noshow'), ['booked']);
});

test('a visit cannot be completed before its start time', () => {
  assert.equal(
    whyNotMove({ status: 'confirmed', start: START }, 'completed', JUST_BEFORE),
    'A visit can be completed only after its start time.',
  );
});
