import { v4 as uuid } from 'uuid';
import { sampleAudio } from '../../scribe/sampleAudio.js';

const DECIBELS = {
  speech: seconds => -28 + 16 * Math.sin(seconds * 7) * Math.sin(seconds * 2),
  noise: () => -55,
  nothing: () => -160,
};

export default async function createRecorder(files, microphone) {
  const file = `Audio/recording-${uuid()}.aac`;
  const path = `${files.documents}/${file}`;
  let run = null;
  let heldSeconds = 0;
  await files.writeBytes(path, new Uint8Array());

  const seconds = () =>
    run ? (Date.now() - run.startedAt) / 1000 : heldSeconds;

  function endByItself({ failed = false } = {}) {
    const ended = run;
    run = null;
    ended?.onEnd({ failed });
  }

  return {
    file,

    record({ limitSec, onEnd }) {
      run = { limitSec, onEnd, startedAt: Date.now() };
      const silent = microphone.hears !== 'speech';
      files.writeBytes(path, sampleAudio({ silent }));
    },

    read() {
      if (run && seconds() >= run.limitSec) {
        endByItself();
      }
      return {
        isRecording: run !== null,
        seconds: seconds(),
        decibels: DECIBELS[microphone.hears](seconds()),
      };
    },

    async stop() {
      run = null;
    },

    /** As after the Stop button of Android's own notification, or a fault. */
    endByItself,

    /** As iOS does for a phone call: with no event. */
    interrupt() {
      heldSeconds = seconds();
      run = null;
    },

    /** As when iOS has paused for a phone call and carried on by itself. */
    miss(ms) {
      run.startedAt += ms;
    },

    skipUntilLeft(secondsLeft) {
      if (run) {
        run.startedAt = Date.now() - (run.limitSec - secondsLeft) * 1000;
      }
    },
  };
}
