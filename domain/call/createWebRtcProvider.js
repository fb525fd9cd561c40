import connectToPeer, { NOT_CONNECTED } from './connectToPeer.js';

const PICTURE = { width: 1280, height: 720, frameRate: 30 };

/**
 * The VideoProvider that ships: a one-to-one WebRTC call. The phone hands it
 * react-native-webrtc's classes and the client's page hands it the browser's.
 * docs/video.md describes the interface.
 */
export default function createWebRtcProvider({
  RTCPeerConnection,
  mediaDevices,
  releaseStream,
}) {
  async function open({ withCamera, onChange }) {
    const localStream = await mediaDevices.getUserMedia({
      audio: true,
      video: withCamera && { ...PICTURE, facingMode: 'user' },
    });
    const [microphone] = localStream.getAudioTracks();
    const [camera] = localStream.getVideoTracks();
    let peer = null;

    const getSwitches = () => ({
      cameraOn: camera?.enabled ?? false,
      microphoneOn: microphone.enabled,
    });

    function switchTrack(track, on) {
      track.enabled = on;
      peer?.shareSwitches();
      onChange(getSwitches());
    }

    function disconnect() {
      peer?.close();
      peer = null;
    }

    onChange({
      ...NOT_CONNECTED,
      ...getSwitches(),
      localStream,
      hasCamera: camera !== undefined,
      frontCamera: true,
      blurOn: false,
    });

    return {
      connect({ isCaller, iceServers, send }) {
        peer = connectToPeer({
          RTCPeerConnection,
          localStream,
          getSwitches,
          isCaller,
          iceServers,
          send,
          onChange,
        });
      },
      receive: signal => peer.receive(signal),
      disconnect,
      setCamera: on => switchTrack(camera, on),
      setMicrophone: on => switchTrack(microphone, on),
      async setFrontCamera(frontCamera) {
        const facingMode = frontCamera ? 'user' : 'environment';
        await camera.applyConstraints({ ...PICTURE, facingMode });
        onChange({ frontCamera });
      },
      close() {
        disconnect();
        releaseStream(localStream);
      },
    };
  }

  return { canBlur: false, open };
}
