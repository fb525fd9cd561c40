import { AppState } from 'react-native';

export default {
  current: () => AppState.currentState,

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
