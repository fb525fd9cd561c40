import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { RunEnded, ScribeFailure } from '../failure.js';
import { FRAME_BYTES, SAMPLE_RATE_HZ } from './pcm.js';

/** A quarter of a second. A file killed sooner may lack one whole frame. */
const SMALLEST_USEFUL_BYTES = 2000;
/** The signal that stops the server often reaches ffmpeg first. */
const INTERRUPTED_EXIT_CODE = 255;

function ffmpegArguments(path, range) {
  return [
    ['-nostdin', '-threads', '1'],
    range ? ['-ss', `${range.startMs}ms`, '-to', `${range.endMs}ms`] : [],
    // Left to guess the format, ffmpeg would follow an uploaded playlist.
    ['-f', 'aac', '-i', path],
    ['-f', 's16le', '-ac', '1', '-ar', String(SAMPLE_RATE_HZ), 'pipe:1'],
  ].flat();
}

async function* inFrames(stream) {
  let pending = Buffer.alloc(0);
  for await (const chunk of stream) {
    pending = Buffer.concat([pending, chunk]);
    while (pending.length >= FRAME_BYTES) {
      yield pending.subarray(0, FRAME_BYTES);
      pending = pending.subarray(FRAME_BYTES);
    }
  }
}

/**
 * Yields an ADTS file, or a `{startMs, endMs}` range of it, as PCM frames.
 * ffmpeg waits for the reader, so a long file takes no more memory than a short one.
 */
export async function* decodeFrames(path, range) {
  const { size } = await stat(path);
  if (size < SMALLEST_USEFUL_BYTES) {
    return;
  }
  const ffmpeg = spawn('ffmpeg', ffmpegArguments(path, range), {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(ffmpeg, 'spawn').catch(() => {
    throw new ScribeFailure('The server needs ffmpeg to read recordings.');
  });
  const closed = once(ffmpeg, 'close');
  try {
    yield* inFrames(ffmpeg.stdout);
    const [exitCode, signal] = await closed;
    if (signal || exitCode === INTERRUPTED_EXIT_CODE) {
      throw new RunEnded();
    }
    // A power cut can leave rubbish at a file's end, which must not cost its start.
    if (exitCode !== 0 && ffmpeg.stdout.bytesRead === 0) {
      throw new ScribeFailure('The recording could not be read.');
    }
  } finally {
    ffmpeg.kill();
  }
}
