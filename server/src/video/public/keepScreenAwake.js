/** A phone that falls asleep drops out of the waiting room. Returns what lets it sleep again. */
export default function keepScreenAwake() {
  let lock = null;

  function hold() {
    // A browser may lack this, or refuse it on a low battery. The visit works without it.
    lock = navigator.wakeLock?.request('screen').catch(() => null);
  }

  hold();
  // The browser drops the lock whenever the tab is hidden.
  document.addEventListener('visibilitychange', hold);

  return async () => {
    document.removeEventListener('visibilitychange', hold);
    (await lock)?.release();
  };
}
