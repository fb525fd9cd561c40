import { FRAME_MS } from './pcm.js';

const framesIn = ms => Math.floor(ms / FRAME_MS);

/** The longest clip that every speech server accepts. */
const MAX_WINDOW_FRAMES = framesIn(30_000);
const EARLIEST_CUT_FRAME = framesIn(20_000);
/** Whisper makes up words to fill a long silence. */
const MAX_PAUSE_FRAMES = framesIn(4000);
/** Words begin and end too softly to be detected. */
const MARGIN_FRAMES = framesIn(400);

function middleOfLongestPause(frames) {
  let longest = { length: 0, end: frames.length };
  let length = 0;
  for (let index = EARLIEST_CUT_FRAME; index < frames.length; index += 1) {
    length = frames[index].isSpeech ? 0 : length + 1;
    if (length >= longest.length) {
      longest = { length, end: index + 1 };
    }
  }
  return longest.end - Math.floor(longest.length / 2);
}

function windowOf(frames) {
  const lastSpeech = frames.findLastIndex(frame => frame.isSpeech);
  const kept = frames.slice(0, lastSpeech + 1 + MARGIN_FRAMES);
  return {
    startMs: kept[0].startMs,
    endMs: kept.at(-1).startMs + FRAME_MS,
    pcm: Buffer.concat(kept.map(frame => frame.pcm)),
  };
}

/** Groups `{startMs, pcm, isSpeech}` frames into windows of speech, cut at pauses. */
export async function* cutIntoWindows(frames) {
  let pending = [];
  for await (const frame of frames) {
    pending.push(frame);
    const lastSpeech = pending.findLastIndex(({ isSpeech }) => isSpeech);
    if (lastSpeech === -1) {
      pending = pending.slice(-MARGIN_FRAMES);
    } else if (pending.length - lastSpeech > MAX_PAUSE_FRAMES) {
      yield windowOf(pending);
      pending = pending.slice(-MARGIN_FRAMES);
    } else if (pending.length === MAX_WINDOW_FRAMES) {
      yield windowOf(pending.splice(0, middleOfLongestPause(pending)));
    }
  }
  if (pending.some(({ isSpeech }) => isSpeech)) {
    yield windowOf(pending);
  }
}
