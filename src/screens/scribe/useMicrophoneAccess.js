import { canUseScribe } from '@chicory/domain/permissions';
import { useState } from 'react';
import useDevice from '../../hooks/useDevice';
import useSession from '../../hooks/useSession';
import { useIsOnCall } from './useRecordings';

function useBlock() {
  const isOnCall = useIsOnCall();
  if (!canUseScribe(useSession().member)) {
    return 'noScribe';
  }
  return isOnCall ? 'call' : null;
}

/**
 * `obstacle` names what stands in the way of recording, if anything. `ask()`
 * requests the permissions and answers whether all were given.
 */
export default function useMicrophoneAccess() {
  const { audio, notifications } = useDevice();
  const block = useBlock();
  const [denial, setDenial] = useState(null);

  async function findDenial() {
    if (!(await audio.requestMicrophone())) {
      return 'microphone';
    }
    const mayNotify = await notifications.requestPermission();
    return audio.needsNotifications && !mayNotify ? 'notifications' : null;
  }

  async function ask() {
    const found = await findDenial();
    setDenial(found);
    return found === null;
  }

  return { obstacle: block ?? denial, isBlocked: block !== null, ask };
}
