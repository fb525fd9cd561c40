const REMOTE_SWITCHES = new Map([
  ['camera on', { remoteCameraOn: true }],
  ['camera off', { remoteCameraOn: false }],
  ['microphone on', { remoteMicrophoneOn: true }],
  ['microphone off', { remoteMicrophoneOn: false }],
]);

/**
 * One try at carrying sound and picture between two people. It is never
 * repaired: when it breaks, the caller makes another.
 */
export default function createPeerConnection({
  RTCPeerConnection,
  iceServers,
  localStream,
  getSwitches,
  send,
  onChange,
}) {
  const connection = new RTCPeerConnection({ iceServers });
  let closed = false;

  // react-native-webrtc closes later than it is asked to, and still reports meanwhile.
  function on(target, event, handler) {
    target.addEventListener(event, details => {
      if (!closed) {
        handler(details);
      }
    });
  }

  localStream
    .getTracks()
    .forEach(track => connection.addTrack(track, localStream));

  // A camera that is off looks like a dark room, so each side says what it has on.
  const switches = connection.createDataChannel('switches', {
    negotiated: true,
    id: 0,
  });

  function shareSwitches() {
    if (switches.readyState === 'open') {
      const { cameraOn, microphoneOn } = getSwitches();
      switches.send(cameraOn ? 'camera on' : 'camera off');
      switches.send(microphoneOn ? 'microphone on' : 'microphone off');
    }
  }

  on(switches, 'open', shareSwitches);
  on(switches, 'message', ({ data }) =>
    onChange(REMOTE_SWITCHES.get(data) ?? {}),
  );
  on(connection, 'track', ({ streams }) =>
    onChange({ remoteStream: streams[0] }),
  );
  on(connection, 'connectionstatechange', () =>
    onChange({ connected: connection.connectionState === 'connected' }),
  );
  on(connection, 'icecandidate', ({ candidate }) => {
    if (candidate) {
      send({ candidate: candidate.toJSON() });
    }
  });

  async function describe(description) {
    await connection.setLocalDescription(description);
    send({ description: { type: description.type, sdp: description.sdp } });
  }

  return {
    shareSwitches,
    async offer() {
      if (localStream.getVideoTracks().length === 0) {
        connection.addTransceiver('video', { direction: 'recvonly' });
      }
      await describe(await connection.createOffer());
    },
    async accept(description) {
      await connection.setRemoteDescription(description);
      if (description.type === 'offer') {
        await describe(await connection.createAnswer());
      }
    },
    takesCandidates: () => connection.remoteDescription !== null,
    addCandidate: candidate => connection.addIceCandidate(candidate),
    close() {
      closed = true;
      connection.close();
    },
  };
}
