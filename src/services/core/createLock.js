import createQueue from '../../utils/createQueue';
import createState from '../../utils/createState';
import shareCall from '../../utils/shareCall';

const LOCK_AFTER_MS = 5 * 60 * 1000;
const MAX_FAILURES = 5;
const FAILURES_KEY = 'unlock-failures';

const readClocks = () => ({
  wall: Date.now(),
  steady: globalThis.performance.now(),
});

/** The steady clock halts in sleep, and the wall clock can be set back. */
function wasAwayTooLong(left) {
  const now = readClocks();
  const awayMs = Math.max(now.wall - left.wall, now.steady - left.steady);
  return awayMs >= LOCK_AFTER_MS || now.wall < left.wall;
}

/** The lock over the app, and the prompt before each guarded action. */
export default function createLock({ device, session }) {
  const state = createState({
    locked: true,
    away: false,
    hasScreenLock: null,
    triesLeft: null,
  });
  const inTurn = createQueue();
  let left = null;

  const prompt = reason => inTurn(() => device.unlock.prompt(reason));

  async function checkScreenLock() {
    const hasScreenLock = await device.unlock.hasScreenLock();
    state.set({ hasScreenLock });
  }

  async function lift() {
    state.set({ locked: false, triesLeft: null });
    await device.storage.remove(FAILURES_KEY);
  }

  async function recordFailures(failures) {
    await device.storage.set(FAILURES_KEY, String(failures));
    if (failures < MAX_FAILURES) {
      state.set({ triesLeft: MAX_FAILURES - failures });
    } else {
      await session.signOut({ voluntary: false, cause: 'lockedOut' });
    }
  }

  function followAppState(appState) {
    if (appState === 'background') {
      left ??= readClocks();
      state.set({ away: true });
    }
    if (appState === 'active') {
      const isSignedOut = session.state.get().status === 'signedOut';
      if (left && wasAwayTooLong(left) && !isSignedOut) {
        state.set({ locked: true });
      }
      left = null;
      state.set({ away: false });
      checkScreenLock();
    }
  }

  return {
    state,

    confirm: async reason => (await prompt(reason)) === 'passed',

    unlock: shareCall(async () => {
      const failures = Number(await device.storage.get(FAILURES_KEY));
      // Killing the app while it signs out must not win another try.
      const outcome =
        failures < MAX_FAILURES ? await prompt('Unlock Chicory') : 'failed';
      if (outcome === 'passed') {
        await lift();
      } else if (outcome === 'failed') {
        await recordFailures(failures + 1);
      }
    }),

    start() {
      checkScreenLock();
      const stops = [
        device.appState.subscribe(followAppState),
        session.state.subscribe(
          ({ status }) => status === 'signedOut' && lift(),
        ),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
