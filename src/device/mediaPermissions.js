import { VisionCamera } from 'react-native-vision-camera';

// Android sends the app to the background to ask, even for what it has allowed.

export function readAllowed() {
  return {
    camera: VisionCamera.cameraPermissionStatus === 'authorized',
    microphone: VisionCamera.microphonePermissionStatus === 'authorized',
  };
}

export async function askForCamera() {
  return readAllowed().camera || VisionCamera.requestCameraPermission();
}

export async function askForMicrophone() {
  return readAllowed().microphone || VisionCamera.requestMicrophonePermission();
}
