import { RTCView } from 'react-native-webrtc';

export default function StreamView({ stream, fit, mirrored, onTop, style }) {
  return (
    <RTCView
      streamURL={stream.toURL()}
      objectFit={fit}
      mirror={mirrored}
      // 2 would draw over the whole window, and so over the lock screen.
      zOrder={onTop ? 1 : 0}
      style={style}
    />
  );
}
