import * as SecureStore from 'expo-secure-store';

// The default cannot be read while the phone is locked, and uploads go on then.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export default {
  get: name => SecureStore.getItemAsync(name, OPTIONS),
  set: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: name => SecureStore.deleteItemAsync(name, OPTIONS),
};
