const REPORT = {
  code: 'sync_failed',
  frames: ['at sync (main.jsbundle:1:20)'],
};

/** Loads the real adapter over a Crashlytics that, like the real one, takes the global handler. */
function loadReporter({ isFirebaseLinked }) {
  const reactNativeHandler = jest.fn();
  const recordError = jest.fn();

  jest.resetModules();
  jest.doMock('react-native', () => ({
    TurboModuleRegistry: { get: () => (isFirebaseLinked ? {} : null) },
  }));
  jest.doMock('@react-native-firebase/crashlytics', () => {
    if (!isFirebaseLinked) {
      throw new Error('The native module is not registered.');
    }
    return {
      getCrashlytics: () => ErrorUtils.setGlobalHandler(jest.fn()),
      recordError,
    };
  });
  ErrorUtils.setGlobalHandler(reactNativeHandler);

  const reporter = require('../../src/device/crashReporter').default;
  return { reporter, reactNativeHandler, recordError };
}

describe("the phone's crash reporter", () => {
  test('works in a build that has no Firebase', () => {
    const { reporter } = loadReporter({ isFirebaseLinked: false });

    expect(() => reporter.send(REPORT)).not.toThrow();
  });

  test('gives Crashlytics an error made of the code and frames', () => {
    const { reporter, recordError } = loadReporter({ isFirebaseLinked: true });

    reporter.send(REPORT);

    const [, error] = recordError.mock.lastCall;
    expect(error.stack).toBe(
      'Error: sync_failed\n    at sync (main.jsbundle:1:20)',
    );
  });

  test("removes Crashlytics' own handler", () => {
    const { reactNativeHandler } = loadReporter({ isFirebaseLinked: true });

    expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeHandler);
  });
});
