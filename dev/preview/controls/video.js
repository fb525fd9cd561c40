import { sitAsGuest } from '../../testing/seats.js';
import asDemoOwner from '../asDemoOwner.js';

export default function videoControls({ device, apiUrl }) {
  const { hardware, provider } = device.video;
  const guestId = crypto.randomUUID();
  let guest = null;

  async function arrive() {
    const { owner } = await asDemoOwner(apiUrl);
    const [room] = (await owner.get('/video-rooms')).data.items;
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
