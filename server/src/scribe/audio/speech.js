import loadFvad from '@echogarden/fvad-wasm';
import { FRAME_BYTES, FRAME_MS, FRAME_SAMPLES, SAMPLE_RATE_HZ } from './pcm.js';

/** About a second, in which any speaker dips between words. */
const CONTEXT_FRAMES = 32;
/** Longer than a key press, shorter than the vowel in "no". */
const SYLLABLE_FRAMES = 3;
/** 5 dB. */
const MIN_POWER_OVER_BACKGROUND = 3;
/** Subtracting the sound of 0.5 ms before cancels rumble and keeps vowels. */
const FILTER_LAG_SAMPLES = 8;

async function createVoiceDetector() {
  const fvad = await loadFvad();
  const detector = fvad._fvad_new();
  fvad._fvad_set_sample_rate(detector, SAMPLE_RATE_HZ);
  const input = fvad._malloc(FRAME_BYTES);
  return pcm => {
    fvad.HEAPU8.set(pcm, input);
    return fvad._fvad_process(detector, input, FRAME_SAMPLES) === 1;
  };
}

function powerOf(pcm) {
  const samples = new Int16Array(pcm.buffer, pcm.byteOffset, FRAME_SAMPLES);
  let power = 0;
  for (let at = FILTER_LAG_SAMPLES; at < samples.length; at += 1) {
    power += (samples[at] - samples[at - FILTER_LAG_SAMPLES]) ** 2;
  }
  return power;
}

const lowestPower = frames => Math.min(...frames.map(frame => frame.power));

function judge(before, [frame, ...after]) {
  const background = Math.max(
    lowestPower([...before, frame]),
    lowestPower([frame, ...after]),
  );
  const syllable = [frame, ...after.slice(0, SYLLABLE_FRAMES - 1)];
  const standsOut =
    lowestPower(syllable) > background * MIN_POWER_OVER_BACKGROUND;
  return { ...frame, isSpeech: frame.isVoiceLike && standsOut };
}

/**
 * Yields each PCM frame as `{startMs, pcm, isSpeech}`. WebRTC's detector takes a
 * fan for a voice, so speech must also be louder than the sound on both sides of it.
 */
export async function* markSpeech(pcmFrames) {
  const isVoiceLike = await createVoiceDetector();
  const waiting = [];
  let before = [];
  const judgeNext = () => {
    const judged = judge(before, waiting);
    before = [...before, waiting.shift()].slice(-CONTEXT_FRAMES);
    return judged;
  };

  let startMs = 0;
  for await (const pcm of pcmFrames) {
    waiting.push({
      startMs,
      pcm,
      power: powerOf(pcm),
      isVoiceLike: isVoiceLike(pcm),
    });
    startMs += FRAME_MS;
    if (waiting.length > CONTEXT_FRAMES) {
      yield judgeNext();
    }
  }
  while (waiting.length > 0) {
    yield judgeNext();
  }
}
