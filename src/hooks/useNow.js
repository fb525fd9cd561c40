import { MINUTE_MS } from '@chicory/domain/dates';
import { useEffect, useState } from 'react';
import useDevice from './useDevice';

/** The time, renewed as each minute turns and on each return to the app. */
export default function useNow() {
  const { appState } = useDevice();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const renew = () => setNow(new Date());
    const timer = setTimeout(renew, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = appState.subscribe(
      state => state === 'active' && renew(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [appState, now]);

  return now;
}
