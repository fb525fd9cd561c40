import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { isPinOrFingerprintSet } from 'react-native-device-info';

// Android reports a wrong finger or PIN only as a cancel or a lockout.
const FAILURES = ['authentication_failed', 'user_cancel', 'lockout'];

export default {
  async hasScreenLock() {
    // The first alone is also true of a locked SIM card on Android.
    const [isSet, level] = await Promise.all([
      isPinOrFingerprintSet(),
      getEnrolledLevelAsync(),
    ]);
    return isSet && level !== SecurityLevel.NONE;
  },

  /** Answers 'passed', 'failed', or 'interrupted' when the system closed it. */
  async prompt(reason) {
    const { success, error } = await authenticateAsync({
      promptMessage: reason,
    });
    if (success) {
      return 'passed';
    }
    return FAILURES.includes(error) ? 'failed' : 'interrupted';
  },
};
