import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import useOnline from '../../hooks/useOnline';
import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';
import { useMarkThreadReadMutation } from '../../store/messagesApi';

/** Marks a thread read and silences it, but only while someone can be looking at it. */
export default function useMarkRead(clientId, messages) {
  const { device, lock, push } = useServices();
  const [markRead] = useMarkThreadReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const isLocked = useServiceState(lock, state => state.locked);
  const { subscribe, current } = device.appState;
  const isActive = useSyncExternalStore(subscribe, current) === 'active';

  const isInView = isFocused && isActive && isOnline && !isLocked;
  const position = messages.find(
    message => message.senderType === 'client',
  )?.position;

  useEffect(() => {
    if (isInView && position) {
      markRead({ clientId, position });
    }
  }, [isInView, clientId, markRead, position]);

  useEffect(
    () => (isInView ? push.silenceThread(clientId) : undefined),
    [isInView, clientId, push],
  );
}
