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
    { label: 'Step away', press: device.appState.stepAway },
  ],
});
