import createState from '../../src/utils/createState.js';

const AWAY_MS = 6 * 60 * 1000;

export default function createAppState() {
  const state = createState({ current: 'active' });
  const set = current => state.set({ current });

  return {
    current: () => state.get().current,
    subscribe: listener => state.subscribe(({ current }) => listener(current)),
    set,

    /** Leaves for long enough to lock. Only the steady clock moves, not the time of day. */
    stepAway() {
      const readClock = performance.now.bind(performance);
      set('background');
      performance.now = () => readClock() + AWAY_MS;
      set('active');
      performance.now = readClock;
    },
  };
}
