export default ({ device: { notifications } }) => ({
  title: 'Notifications',
  controls: [
    {
      label: 'Read the tray',
      press: () =>
        notifications.shown.map(({ title }) => title).join(' · ') ||
        'The tray is empty.',
    },
    {
      label: 'Tap the newest',
      press() {
        const newest = notifications.shown.at(-1);
        return newest ? notifications.tap(newest) : 'The tray is empty.';
      },
    },
  ],
});
