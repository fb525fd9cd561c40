import { useRef, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

/** Watches a service's state, and renders only when the selected part changes. */
export default function useServiceState({ state }, select = value => value) {
  const selected = useRef();

  return useSyncExternalStore(state.subscribe, () => {
    const latest = select(state.get());
    if (!shallowEqual(latest, selected.current)) {
      selected.current = latest;
    }
    return selected.current;
  });
}
