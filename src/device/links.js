import { Linking, Platform } from 'react-native';

export default {
  open: url => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),

  // iOS has no public link to its passcode page.
  openSecuritySettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.SECURITY_SETTINGS')
      : Linking.openSettings(),
};
