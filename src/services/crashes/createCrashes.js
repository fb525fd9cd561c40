import stackFrames from './stackFrames';

// An error's message can quote a client's name or a note, so it is never passed on.
const toReport = (code, error) => ({ code, frames: stackFrames(error) });

export default function createCrashes({ device: { crashReporter } }) {
  /** Reports a failure that the app survived. `code` is a literal, never built from data. */
  function report(code, error) {
    try {
      crashReporter.send(toReport(code, error));
    } catch {
      // Dropped: there is nowhere left to report a failure to report.
    }
  }

  /** An error with a `kind`, such as a refusal or a lost network, is an expected one. */
  function reportIfBug(code, error) {
    if (!error.kind) {
      report(code, error);
    }
  }

  function handleUncaught(code, error, isFatal) {
    // A fatal error is reported by the native crash that it causes.
    if (!isFatal) {
      report(code, error);
    }
    crashReporter.raise(toReport(code, error), { isFatal, cause: error });
  }

  function start() {
    const stopErrors = crashReporter.onUncaughtError((error, isFatal) =>
      handleUncaught('uncaught_error', error, isFatal),
    );
    const stopRejections = crashReporter.onUnhandledRejection(reason =>
      handleUncaught('unhandled_rejection', reason, false),
    );
    return () => {
      stopErrors();
      stopRejections();
    };
  }

  return { report, reportIfBug, start };
}
