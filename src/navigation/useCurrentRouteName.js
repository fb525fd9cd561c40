import { useEffect, useState } from 'react';
import navigationRef from './navigationRef';

/** The screen in front, for what is drawn outside the navigator. Undefined until it is ready. */
export default function useCurrentRouteName() {
  // Not read while rendering: after a change of practice, the ref is still the old navigator's.
  const [name, setName] = useState();

  useEffect(() => {
    const read = () =>
      setName(
        navigationRef.isReady()
          ? navigationRef.getCurrentRoute()?.name
          : undefined,
      );
    const stops = ['ready', 'state'].map(event =>
      navigationRef.addListener(event, read),
    );
    read();
    return () => stops.forEach(stop => stop());
  }, []);

  return name;
}
