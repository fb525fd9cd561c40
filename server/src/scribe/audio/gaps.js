import { DEAD_MICROPHONE_SEC } from '@chicory/domain/scribe';
import { FRAME_MS } from './pcm.js';

/**
 * Finds the stretches with no signal at all, which no room is quiet enough to
 * give. Android records them while a phone call has the microphone.
 */
export function createGapFinder() {
  const gaps = [];
  let open = null;

  return {
    gaps,

    hear(frame, startMs) {
      if (frame.some(Boolean)) {
        open = null;
        return;
      }
      open ??= { startMs };
      open.endMs = startMs + FRAME_MS;
      const isLong = open.endMs - open.startMs >= DEAD_MICROPHONE_SEC * 1000;
      if (isLong && gaps.at(-1) !== open) {
        gaps.push(open);
      }
    },
  };
}
