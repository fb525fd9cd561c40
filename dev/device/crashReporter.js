export default function createCrashReporter() {
  const reports = [];
  const raised = [];
  const handlers = new Map();
  let isReachable = true;

  function listen(event, handler) {
    handlers.set(event, handler);
    return () => handlers.delete(event);
  }

  return {
    send(report) {
      if (!isReachable) {
        throw new Error('The crash service cannot be reached.');
      }
      reports.push(report);
    },
    raise: (report, { isFatal }) => raised.push({ ...report, isFatal }),
    onUncaughtError: handler => listen('error', handler),
    onUnhandledRejection: handler => listen('rejection', handler),

    reports,
    raised,
    throwUncaught: (error, { isFatal = false } = {}) =>
      handlers.get('error')?.(error, isFatal),
    rejectUnhandled: reason => handlers.get('rejection')?.(reason),
    setReachable(value) {
      isReachable = value;
    },
  };
}
