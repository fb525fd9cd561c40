import { v4 as uuid } from 'uuid';
import asDemoOwner from '../asDemoOwner.js';

/** Does what the client app would, in the demo practice's latest thread. */
async function replyAsClient(apiUrl) {
  const { owner, platform } = await asDemoOwner(apiUrl);
  const [thread] = (await owner.get('/threads')).data.items;
  const path = `/clients/${thread.clientId}/messages`;
  await platform.post(`${path}/read`, {
    position: thread.lastMessage.position,
  });
  await platform.post(path, { id: uuid(), body: 'Thank you. See you soon!' });
  return `${thread.clientName} replied.`;
}

export default ({ device, apiUrl }) => ({
  title: 'Messages',
  controls: [
    { label: 'The latest client replies', press: () => replyAsClient(apiUrl) },
    {
      label: 'Camera for photos',
      options: ['allowed', 'denied'],
      choose: option =>
        device.attachments.setCameraAllowed(option === 'allowed'),
    },
  ],
});
