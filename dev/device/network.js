import createState from '../../src/utils/createState.js';

export default function createNetwork() {
  const state = createState({ connected: true });

  return {
    subscribe(listener) {
      listener(state.get().connected);
      return state.subscribe(({ connected }) => listener(connected));
    },
    setConnected: connected => state.set({ connected }),
  };
}
