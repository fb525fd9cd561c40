const READ_EVERY_MS = 200;
const MOST_MISSED_SEC = 5;

/**
 * Records one unbroken run, and watches it. `onHalt(cause)` is called when the
 * phone ends it. Returns what stops watching and answers the run's seconds.
 *
 * Android stops timers while it is locked, so they only feed the display and
 * notice iOS's interruptions. The phone itself enforces `limitSec`.
 */
export default function startRun(recorder, { limitSec, onReading, onHalt }) {
  let seconds = 0;
  let readAt = Date.now();
  let timer;

  const expectedSeconds = () =>
    seconds + Math.max(Date.now() - readAt, 0) / 1000;

  function halt(cause) {
    clearInterval(timer);
    onHalt(cause);
  }

  function read() {
    const reading = recorder.read();
    // A recorder that has ended reports no time.
    seconds = Math.max(seconds, reading.seconds || 0);
    readAt = Date.now();
    return reading;
  }

  function check() {
    const expected = expectedSeconds();
    const { isRecording, decibels } = read();
    // iOS can suspend the app for a phone call, and restart the recorder after it.
    const hasMissedTime = expected - seconds > MOST_MISSED_SEC;
    if (isRecording && !hasMissedTime) {
      onReading({ seconds, decibels });
    } else {
      halt('interrupted');
    }
  }

  function onEnd({ failed }) {
    seconds = expectedSeconds();
    halt(failed ? 'interrupted' : 'stoppedOutside');
  }

  recorder.record({ limitSec, onEnd });
  timer = setInterval(check, READ_EVERY_MS);

  return function stopWatching() {
    clearInterval(timer);
    read();
    return Math.min(seconds, limitSec);
  };
}
