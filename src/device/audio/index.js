import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import play from './play';
import prepareRecorder from './prepareRecorder';

const ANDROID_13 = 33;

export default {
  /** From Android 13, expo-audio refuses to record unless it may notify. */
  needsNotifications:
    Platform.OS === 'android' && Platform.Version >= ANDROID_13,
  // On Android, asking sends the app to the background even when it is allowed.
  requestMicrophone: async () =>
    (await getRecordingPermissionsAsync()).granted ||
    (await requestRecordingPermissionsAsync()).granted,
  prepareRecorder,
  play,
};
