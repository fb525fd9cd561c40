import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import useOnline from '../../hooks/useOnline';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import { useMarkThreadReadMutation } from '../../store/messagesApi';

/** Marks a thread read, but only while someone can be looking at it. */
export default function useMarkRead(clientId, messages) {
  const { device, lock } = useServices();
  const [markRead] = useMarkThreadReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const isLocked = useServiceState(lock, state => state.locked);
  const { subscribe, current } = device.appState;
  const isActive = useSyncExternalStore(subscribe, current) === 'active';

  const canMark = isFocused && isActive && isOnline && !isLocked;
  const position = messages.find(
    message => message.senderType === 'client',
  )?.position;

  useEffect(() => {
    if (canMark && position) {
      markRead({ clientId, position });
    }
  }, [canMark, clientId, markRead, position]);
}
