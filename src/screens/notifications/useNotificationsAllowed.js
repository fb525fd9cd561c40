import { useEffect, useState } from 'react';
import useDevice from '../../hooks/useDevice';

/** Asked again on each return, since it is changed in the phone's settings. */
export default function useNotificationsAllowed() {
  const { appState, notifications } = useDevice();
  const [isAllowed, setAllowed] = useState(true);

  useEffect(() => {
    const check = () => notifications.isAllowed().then(setAllowed);
    check();
    return appState.subscribe(state => state === 'active' && check());
  }, [appState, notifications]);

  return isAllowed;
}
