import { useEffect, useState } from 'react';
import useDevice from '../../../hooks/useDevice';

/** Asks for the camera and microphone. Answers {camera, microphone}, or null while it is asking. */
export default function useMediaPermissions() {
  const { video, appState } = useDevice();
  const [allowed, setAllowed] = useState(null);

  useEffect(() => {
    video.permissions.request().catch(video.permissions.read).then(setAllowed);
    // The user may come back from Settings with another answer.
    return appState.subscribe(() =>
      setAllowed(answered => answered && video.permissions.read()),
    );
  }, [video, appState]);

  return allowed;
}
