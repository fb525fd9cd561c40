/** A running clock that can be set to any moment. */
export function createClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    set(instant) {
      aheadMs = new Date(instant).getTime() - Date.now();
    },
    advance(durationMs) {
      aheadMs += durationMs;
    },
  };
}
