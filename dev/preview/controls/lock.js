const AWAY_MS = 5 * 60 * 1000;

/** Moves only the steady clock, so that the preview keeps the true time. */
function stepAway({ appState }) {
  const readClock = performance.now.bind(performance);
  appState.set('background');
  performance.now = () => readClock() + AWAY_MS + 1;
  appState.set('active');
  performance.now = readClock;
}

export default ({ device }) => ({
  title: 'Lock',
  controls: [
    {
      label: 'Screen lock',
      options: ['set', 'none'],
      choose(option) {
        device.appState.set('background');
        device.unlock.setScreenLock(option === 'set');
        device.appState.set('active');
      },
    },
    {
      label: 'Unlock prompt',
      options: ['passed', 'failed', 'interrupted'],
      choose: device.unlock.answerAll,
    },
    { label: 'Step away for 5 minutes', press: () => stepAway(device) },
  ],
});
