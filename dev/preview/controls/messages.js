export default ({ device }) => ({
  title: 'Attachments',
  controls: [
    {
      label: 'Camera',
      options: ['allowed', 'denied'],
      choose: option =>
        device.attachments.setCameraAllowed(option === 'allowed'),
    },
  ],
});
