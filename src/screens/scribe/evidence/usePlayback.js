import { useEffect, useState } from 'react';
import { toast } from '../../../components/common';
import useDevice from '../../../hooks/useDevice';
import useServices from '../../../hooks/useServices';
import useServiceState from '../../../hooks/useServiceState';
import { useIsOnCall } from '../useRecordings';

const NOT_PLAYED = 'That moment could not be played.';

// Playing changes the phone's audio mode, which would cut off either of these.
function useObstacle() {
  const isOnCall = useIsOnCall();
  const { holdsMicrophone } = useServiceState(useServices().recording);
  if (isOnCall) {
    return 'Leave the video visit before playing audio.';
  }
  return holdsMicrophone ? 'Stop your recording before playing audio.' : null;
}

/** Plays the chosen passage, until it ends or the user leaves. */
export default function usePlayback() {
  const { appState, audio, files } = useDevice();
  const { downloads } = useServices();
  const obstacle = useObstacle();
  const [passageId, choose] = useState(null);
  const [isLoading, setLoading] = useState(false);

  // The player would otherwise carry on by itself, under the lock screen.
  useEffect(() => appState.subscribe(() => choose(null)), [appState]);

  useEffect(() => {
    if (passageId === null) {
      return;
    }
    let isWanted = true;
    let path;

    function end(problem) {
      if (isWanted) {
        choose(null);
        if (problem) {
          toast.error(problem);
        }
      }
    }

    async function start() {
      setLoading(true);
      const apiPath = `/scribe-passages/${passageId}/audio`;
      path = await downloads.fetch(apiPath, 'passage.wav', { fresh: true });
      if (isWanted) {
        setLoading(false);
        return audio.play(files.uriOf(path), ({ failed }) =>
          end(failed && NOT_PLAYED),
        );
      }
    }

    const starting = start().catch(error =>
      end(error.kind ? error.message : NOT_PLAYED),
    );
    return () => {
      isWanted = false;
      starting.then(stop => {
        stop?.();
        // No copy may outlast a recording that is deleted.
        return path && files.remove(path);
      });
    };
  }, [passageId, audio, downloads, files]);

  return { passageId, isLoading, obstacle, choose };
}
