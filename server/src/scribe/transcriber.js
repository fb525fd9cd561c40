import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { decodeFrames } from './audio/decode.js';
import { createGapFinder } from './audio/gaps.js';
import { FRAME_MS, toWav } from './audio/pcm.js';
import { markSpeech } from './audio/speech.js';
import { cutIntoWindows } from './audio/windows.js';
import { createModelServer } from './modelServer.js';

const replySchema = z.object({ text: z.string() });

/** Whisper names sounds as "[BLANK_AUDIO]", "(fan whirring)" or "*coughs*". */
const SOUND_LABELS = /\[[^\]\d]*\]|^\s*\([^)\d]*\)\s*$|\*[^*\d]*\*|♪/gm;
/** It can also stick, and write one phrase until its window ends. */
const STUCK_PHRASE = /(?<!\S)((?:\S+ ){1,20}?)\1{4,}/g;

function spokenWordsOf(text) {
  const words = `${text.replace(SOUND_LABELS, ' ')} `
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(STUCK_PHRASE, '$1')
    .trim();
  return /[\p{L}\p{N}]/u.test(words) ? words : '';
}

export function createTranscriber({ url, model, apiKey }) {
  const server = createModelServer({ name: 'speech server', url, apiKey });

  async function hear(pcm, signal) {
    // Some servers refuse any other field, and some report no times.
    const form = new FormData();
    form.set(
      'file',
      new Blob([toWav(pcm)], { type: 'audio/wav' }),
      'speech.wav',
    );
    form.set('model', model);
    const { text } = await server.post('/audio/transcriptions', form, {
      replySchema,
      signal,
    });
    return spokenWordsOf(text);
  }

  return {
    /**
     * Awaits `onPassage({startMs, endMs, text})` for each stretch of speech in the
     * file from `fromMs` on, and resolves with the file's length and its gaps.
     */
    async transcribe(path, { fromMs = 0, signal, onPassage }) {
      const finder = createGapFinder();
      let durationMs = 0;
      async function* measuredFrames() {
        for await (const frame of decodeFrames(path)) {
          signal?.throwIfAborted();
          finder.hear(frame, durationMs);
          durationMs += FRAME_MS;
          yield frame;
        }
      }

      const windows = cutIntoWindows(markSpeech(measuredFrames()));
      for await (const { startMs, endMs, pcm } of windows) {
        const text = endMs > fromMs ? await hear(pcm, signal) : '';
        if (text) {
          await onPassage({ startMs, endMs, text });
        }
      }
      return { durationMs, gaps: finder.gaps };
    },

    /** The `{startMs, endMs}` range of the file, as a WAV file. */
    async clip(path, range) {
      return toWav(await buffer(decodeFrames(path, range)));
    },
  };
}
