import createWebRtcProvider from '@chicory/domain/call/createWebRtcProvider';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import callMode from './callMode';
import CameraPreview from './CameraPreview';
import permissions from './permissions';
import StreamView from './StreamView';

const provider = createWebRtcProvider({
  RTCPeerConnection,
  mediaDevices,
  // Stopping a track only disables it. This frees the camera and microphone.
  releaseStream: stream => stream.release(),
});

export default { provider, permissions, callMode, CameraPreview, StreamView };
