import { openAuthSessionAsync } from 'expo-web-browser';

export default {
  /** The address the browser came back with, or null if the user closed it. */
  async signIn(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl, {
      // A kept provider session would let anyone holding the phone back in.
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },
};
