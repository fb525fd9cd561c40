import { PermissionsAndroid, Platform } from 'react-native';
import {
  askForCamera,
  askForMicrophone,
  readAllowed,
} from '../mediaPermissions';

const ANDROID_12 = 31;

async function request() {
  await askForCamera();
  await askForMicrophone();
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
    // Without it a call passes over Bluetooth headphones and plays aloud.
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
    );
  }
  return readAllowed();
}

export default { read: readAllowed, request };
