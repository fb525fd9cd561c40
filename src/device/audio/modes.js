// Setting a mode replaces the whole of the last one.

/** On iOS, setting this stops any recorder. */
export const PLAYING_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

export const RECORDING_MODE = {
  ...PLAYING_MODE,
  allowsRecording: true,
  allowsBackgroundRecording: true,
};
