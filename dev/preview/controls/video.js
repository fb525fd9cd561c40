import axios from 'axios';
import { DEMO_LOGINS } from '../../demo/people.js';
import { PASSWORD } from '../../secrets.js';
import { sitAsGuest } from '../../testing/seats.js';

/** The demo practice's open rooms, as its owner sees them. */
async function listRooms(baseURL) {
  const login = { email: DEMO_LOGINS.owner.email, password: PASSWORD };
  const { data: tokens } = await axios.post('/auth/login', login, { baseURL });
  const api = axios.create({
    baseURL,
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  const { data: me } = await api.get('/me');
  const headers = { 'X-Practice-Id': me.memberships[0].practice.id };
  return (await api.get('/video-rooms', { headers })).data.items;
}

export default function videoControls({ device, apiUrl }) {
  const { hardware, provider } = device.video;
  const guestId = crypto.randomUUID();
  let guest = null;

  async function arrive() {
    const [room] = await listRooms(apiUrl);
    if (!room) {
      return 'Start video or a quick session first.';
    }
    guest = await sitAsGuest(room, { id: guestId });
    return `${room.clientName} is in the room. Their page is ${room.shareUrl}`;
  }

  function leave() {
    guest?.socket.close();
  }

  return {
    title: 'Video',
    controls: [
      { label: 'Client opens their link', press: arrive },
      { label: 'Client closes their page', press: leave },
      {
        label: 'Client’s camera',
        options: ['on', 'off'],
        choose: option => provider.pretend({ remoteCameraOn: option === 'on' }),
      },
      {
        label: 'Denied for video',
        options: ['nothing', 'camera', 'microphone'],
        choose(option) {
          hardware.cameraAllowed = option !== 'camera';
          hardware.microphoneAllowed = option !== 'microphone';
        },
      },
    ],
  };
}
