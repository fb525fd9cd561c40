import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { PLAYING_MODE } from './modes';

/** Plays a local file. Call what it answers once, to stop and free the player. */
export default async function play(uri, onEnd) {
  await setAudioModeAsync(PLAYING_MODE);
  const player = createAudioPlayer({ uri });
  const subscription = player.addListener('playbackStatusUpdate', status => {
    if (status.didJustFinish || status.error) {
      onEnd({ failed: Boolean(status.error) });
    }
  });

  function stop() {
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  }

  try {
    player.play();
  } catch (error) {
    stop();
    throw error;
  }
  return stop;
}
