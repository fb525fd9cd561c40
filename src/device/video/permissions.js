import { PermissionsAndroid, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

const ANDROID_12 = 31;

function read() {
  return {
    camera: VisionCamera.cameraPermissionStatus === 'authorized',
    microphone: VisionCamera.microphonePermissionStatus === 'authorized',
  };
}

async function request() {
  await VisionCamera.requestCameraPermission();
  await VisionCamera.requestMicrophonePermission();
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    // Without it a call passes over Bluetooth headphones and plays aloud.
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
    );
  }
  return read();
}

export default { read, request };
