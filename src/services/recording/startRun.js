const READ_EVERY_MS = 200;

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
    const { isRecording, decibels } = read();
    if (isRecording) {
      onReading({ seconds, decibels });
    } else {
      halt('interrupted');
    }
  }

  function onEnd({ failed }) {
    seconds += Math.max(Date.now() - readAt, 0) / 1000;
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
