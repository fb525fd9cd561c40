import createState from '../../src/utils/createState.js';

export default function createAppState() {
  const state = createState({ current: 'active' });

  return {
    current: () => state.get().current,
    subscribe: listener => state.subscribe(({ current }) => listener(current)),
    set: current => state.set({ current }),
  };
}
