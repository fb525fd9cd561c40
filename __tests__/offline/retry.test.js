import createRetry from '../../src/utils/createRetry';

let waits;
let retry;

function waitForTry() {
  retry.later(Date.now());
  jest.runAllTimers();
}

beforeEach(() => {
  jest.useFakeTimers();
  waits = [];
  const task = askedAt => waits.push(Date.now() - askedAt);
  retry = createRetry(task, { firstMs: 100, longestMs: 300 });
});

afterEach(() => jest.useRealTimers());

test('waits twice as long each time, up to the longest wait', () => {
  waitForTry();
  waitForTry();
  waitForTry();

  expect(waits).toEqual([100, 200, 300]);
});

test('starts afresh after a reset, without the try that was waiting', () => {
  retry.later(Date.now());

  retry.reset();
  jest.runAllTimers();
  waitForTry();

  expect(waits).toEqual([100]);
});
