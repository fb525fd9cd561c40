import createCrashReporter from '../../dev/device/crashReporter';
import createCrashes from '../../src/services/crashes/createCrashes';

const FRAME = 'at saveNote (address at index.android.bundle:1:2048)';

function startCrashes() {
  const crashReporter = createCrashReporter();
  const crashes = createCrashes({ device: { crashReporter } });
  return { crashes, crashReporter, stop: crashes.start() };
}

function errorSaying(message, frame = FRAME) {
  const error = new Error(message);
  error.stack = `Error: ${message}\n    ${frame}`;
  return error;
}

describe('a crash report', () => {
  test.each([
    ['one line', 'Could not save Maëlle Côté'],
    ['several lines', 'Bad note:\nMaëlle fell\n    at home (10:30:00)'],
    ['a line shaped like a frame', 'Bad note:\n    at Côté (knee.js:1:2)'],
  ])('drops a message of %s', (shape, message) => {
    const { crashes, crashReporter } = startCrashes();

    crashes.report('save_failed', errorSaying(message));

    expect(crashReporter.reports).toEqual([
      { code: 'save_failed', frames: [FRAME] },
    ]);
  });

  test('drops an earlier message that the stack still holds', () => {
    const { crashes, crashReporter } = startCrashes();
    const error = errorSaying('Maëlle fell\n    at 10:30:00');
    error.message = 'Saving failed';

    crashes.report('save_failed', error);

    expect(crashReporter.reports[0].frames).toEqual([FRAME]);
  });

  test.each([
    'at ?anon_0_ (address at /private/var/Chicory.app/main.jsbundle:1:77)',
    'at sync (http://localhost:8081/index.bundle//&platform=ios:120:9)',
    'at /src/save.js:12:5',
  ])('keeps the frame "%s"', frame => {
    const { crashes, crashReporter } = startCrashes();

    crashes.report('save_failed', errorSaying('Failed', frame));

    expect(crashReporter.reports[0].frames).toEqual([frame]);
  });

  test('is dropped silently when it cannot be sent', () => {
    const { crashes, crashReporter } = startCrashes();
    crashReporter.setReachable(false);

    expect(() => crashes.report('save_failed', new Error())).not.toThrow();
  });
});

describe('an error that nothing caught', () => {
  test('is reported without its message', () => {
    const { crashReporter } = startCrashes();

    crashReporter.throwUncaught(errorSaying('Maëlle Côté'));

    expect(crashReporter.reports).toEqual([
      { code: 'uncaught_error', frames: [FRAME] },
    ]);
  });

  test('crashes the app without its message when it is fatal', () => {
    const { crashReporter } = startCrashes();

    crashReporter.throwUncaught(errorSaying('Maëlle Côté'), { isFatal: true });

    expect(crashReporter.raised).toEqual([
      { code: 'uncaught_error', frames: [FRAME], isFatal: true },
    ]);
  });

  test.each([['Maëlle Côté'], [{ message: 'Maëlle Côté' }], [undefined]])(
    'is reported by code alone when a promise rejects with %j',
    reason => {
      const { crashReporter } = startCrashes();

      crashReporter.rejectUnhandled(reason);

      expect(crashReporter.reports).toEqual([
        { code: 'unhandled_rejection', frames: [] },
      ]);
    },
  );

  test('is no longer heard once the service stops', () => {
    const { crashReporter, stop } = startCrashes();
    stop();

    crashReporter.throwUncaught(new Error());

    expect(crashReporter.reports).toEqual([]);
  });
});
