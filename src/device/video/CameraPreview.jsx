import { Camera, useCameraDevice } from 'react-native-vision-camera';

/** The front camera, shown to its owner alone. */
export default function CameraPreview({
  active,
  onStarted,
  onStopped,
  onError,
  style,
}) {
  const device = useCameraDevice('front');
  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      isActive={active}
      resizeMode="cover"
      // Android's default preview surface ignores rounded corners.
      implementationMode="compatible"
      onStarted={onStarted}
      onStopped={onStopped}
      onError={onError}
      style={style}
    />
  );
}
