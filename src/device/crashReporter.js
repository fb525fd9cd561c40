import { TurboModuleRegistry } from 'react-native';

const reactNativeHandler = ErrorUtils.getGlobalHandler();

// A build without Firebase's config file has no native module, and importing would throw.
const firebase = TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')
  ? require('@react-native-firebase/crashlytics')
  : null;
const crashlytics = firebase?.getCrashlytics();

// Crashlytics has just installed a handler of its own, which sends raw messages.
ErrorUtils.setGlobalHandler(reactNativeHandler);

function toError({ code, frames }, options) {
  const error = new Error(code, options);
  error.stack = [`Error: ${code}`, ...frames].join('\n    ');
  return error;
}

// Hermes has its own promises, which Crashlytics' tracker never sees.
function trackRejections(handler) {
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (id, reason) => handler(reason),
  });
}

export default {
  send(report) {
    firebase?.recordError(crashlytics, toError(report), report.code);
  },

  /**
   * Hands a report to React Native, which logs it and, if it is fatal, crashes
   * natively, where Crashlytics records it. Only a debugger shows `cause`.
   */
  raise(report, { isFatal, cause }) {
    reactNativeHandler(toError(report, { cause }), isFatal);
  },

  onUncaughtError(handler) {
    ErrorUtils.setGlobalHandler(handler);
    return () => ErrorUtils.setGlobalHandler(reactNativeHandler);
  },

  onUnhandledRejection(handler) {
    trackRejections(handler);
    return () => trackRejections(() => {});
  },
};
