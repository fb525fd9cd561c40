import createRecorder from './createRecorder.js';

const CLIP_MS = 2000;

/** A microphone that always hears the sample visit, and a speaker with no sound. */
export default function createAudio(files) {
  const microphone = { isAllowed: true, isBusy: false, hears: 'speech' };
  let recorder = null;
  let playing = null;

  return {
    needsNotifications: true,
    requestMicrophone: async () => microphone.isAllowed,

    async prepareRecorder() {
      if (microphone.isBusy) {
        throw new Error('Failed to configure audio session');
      }
      recorder = await createRecorder(files, microphone);
      return recorder;
    },

    async play(uri, onEnd) {
      const timer = setTimeout(onEnd, CLIP_MS, { failed: false });
      playing = uri;
      return () => {
        clearTimeout(timer);
        playing = null;
      };
    },

    /** `hears` is 'speech', 'noise' or, as from a dead microphone, 'nothing'. */
    microphone,
    recorder: () => recorder,
    isRecording: () => Boolean(recorder?.read().isRecording),
    playing: () => playing,
  };
}
