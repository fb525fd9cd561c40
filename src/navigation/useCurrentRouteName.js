import { useSyncExternalStore } from 'react';
import navigationRef from './navigationRef';

function subscribe(onChange) {
  const stops = ['ready', 'state'].map(event =>
    navigationRef.addListener(event, onChange),
  );
  return () => stops.forEach(stop => stop());
}

function currentRouteName() {
  return navigationRef.isReady()
    ? navigationRef.getCurrentRoute()?.name
    : undefined;
}

/** The screen in front, for what is drawn outside the navigator. */
export default function useCurrentRouteName() {
  return useSyncExternalStore(subscribe, currentRouteName);
}
