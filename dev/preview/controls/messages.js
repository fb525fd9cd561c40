import axios from 'axios';
import { v4 as uuid } from 'uuid';
import { DEMO_LOGINS } from '../../demo/people.js';
import { PASSWORD, PLATFORM_KEY } from '../../secrets.js';

/** Does what the client app would, in the demo practice's latest thread. */
async function replyAsClient(baseURL) {
  const callerFor = (token, headers) =>
    axios.create({
      baseURL,
      headers: { Authorization: `Bearer ${token}`, ...headers },
    });

  const login = { email: DEMO_LOGINS.owner.email, password: PASSWORD };
  const { accessToken } = (await axios.post(`${baseURL}/auth/login`, login))
    .data;
  const [{ practice }] = (await callerFor(accessToken).get('/me')).data
    .memberships;
  const owner = callerFor(accessToken, { 'X-Practice-Id': practice.id });
  const [thread] = (await owner.get('/threads')).data.items;

  const platform = callerFor(PLATFORM_KEY);
  const path = `/platform/practices/${practice.id}/clients/${thread.clientId}/messages`;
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
