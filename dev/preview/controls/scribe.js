export default function scribeControls({ device: { audio } }) {
  const whileRecording = act => () =>
    audio.isRecording() ? act(audio.recorder()) : 'Start recording first.';

  return {
    title: 'Scribe',
    controls: [
      {
        label: 'Microphone',
        options: ['allowed', 'denied', 'busy'],
        choose(option) {
          audio.microphone.isAllowed = option !== 'denied';
          audio.microphone.isBusy = option === 'busy';
        },
      },
      {
        label: 'Microphone hears',
        options: ['speech', 'noise', 'nothing'],
        choose(option) {
          audio.microphone.hears = option;
        },
      },
      {
        label: 'A phone call comes in',
        press: whileRecording(recorder => recorder.interrupt()),
      },
      {
        label: 'Stop from the notification',
        press: whileRecording(recorder => recorder.endByItself()),
      },
      {
        label: 'Skip to the last 20 seconds',
        press: whileRecording(recorder => recorder.skipUntilLeft(20)),
      },
    ],
  };
}
