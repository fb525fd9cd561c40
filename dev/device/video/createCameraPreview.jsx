import { useEffect } from 'react';
import StreamView from './StreamView.jsx';

export default function createCameraPreview(hardware) {
  return function CameraPreview({ active, onStarted, onStopped, style }) {
    useEffect(() => {
      if (!active) {
        return undefined;
      }
      hardware.previewHoldsCamera = true;
      onStarted();
      // A real camera also stops some time after it is asked to.
      return () =>
        setTimeout(() => {
          hardware.previewHoldsCamera = false;
          onStopped();
        });
    }, [active, onStarted, onStopped]);

    return <StreamView stream={{ person: 'practitioner' }} style={style} />;
  };
}
