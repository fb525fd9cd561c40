import { DEAD_MICROPHONE_SEC } from '@chicory/domain/scribe';
import createState from '../../utils/createState';

const QUIET_DECIBELS = -60;
/** No room is this quiet. It is what a muted or taken microphone reports. */
const DEAD_DECIBELS = -120;

const AT_REST = { seconds: 0, level: 0, isDead: false, lastGap: null };

/**
 * What the microphone hears. `level` runs from 0 to 1. `lastGap` is the
 * `{fromSec, toSec}` of the last stretch in which it was dead.
 */
export default function createMeter() {
  const state = createState(AT_REST);
  let lastSoundSec = 0;

  return {
    state,

    reset(seconds) {
      lastSoundSec = seconds;
      state.set({ ...AT_REST, seconds });
    },

    show({ seconds, decibels = DEAD_DECIBELS }) {
      if (decibels > DEAD_DECIBELS) {
        if (state.get().isDead) {
          const toSec = state.get().seconds;
          state.set({ lastGap: { fromSec: lastSoundSec, toSec } });
        }
        lastSoundSec = seconds;
      }
      state.set({
        seconds,
        level: Math.min(Math.max(1 - decibels / QUIET_DECIBELS, 0), 1),
        isDead: seconds - lastSoundSec >= DEAD_MICROPHONE_SEC,
      });
    },
  };
}
