import { Linking, Platform } from 'react-native';

async function open(url) {
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS asks before it dials, and reports Cancel as a failure to open.
    if (!(await Linking.canOpenURL(url))) {
      throw error;
    }
  }
}

export default {
  open,
  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to its passcode page.
  openSecuritySettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.SECURITY_SETTINGS')
      : Linking.openSettings(),
};
