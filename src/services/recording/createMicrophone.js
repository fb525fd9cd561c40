import { savedSeconds, secondsLeft } from '@chicory/domain/recording';
import createAlerts from './createAlerts';
import createMeter from './createMeter';
import startRun from './startRun';

/**
 * Adds parts to a recording: each `open` starts a file and each `close` ends it.
 * `onHalt(file, cause)` says that the phone ended that file by itself.
 */
export default function createMicrophone(
  services,
  { rows, audioFiles, onHalt },
) {
  const { device, crashes } = services;
  const alerts = createAlerts(services);
  const meter = createMeter();
  let recorder = null;
  let stopWatching = null;

  async function record(recording) {
    const savedSec = savedSeconds(recording);
    meter.reset(savedSec);
    recorder = await device.audio.prepareRecorder();
    const { file } = recorder;
    // Saved first, so that a crash can leave no audio that nothing points to.
    await rows.change(recording.key, { openFile: file, pauseCause: null });

    // Android would record silence: its service cannot start in the background.
    if (device.appState.current() === 'background') {
      await close(recording.key, 'notStarted');
      return;
    }
    stopWatching = startRun(recorder, {
      limitSec: secondsLeft(recording),
      onReading: ({ seconds, decibels }) =>
        meter.show({ seconds: savedSec + seconds, decibels }),
      onHalt: cause => onHalt(file, cause),
    });
    await alerts.showRecording(recording);
  }

  async function open(id) {
    try {
      await record(rows.get(id));
    } catch (error) {
      crashes.report('recording_not_started', error);
      await close(id, 'notStarted');
    }
  }

  /** Turns the microphone off. Answers how long it was on, if it was. */
  async function release() {
    const seconds = stopWatching?.();
    const stopping = recorder?.stop();
    stopWatching = null;
    recorder = null;
    // What was written before a failed stop still plays.
    await stopping?.catch(error => crashes.report('recording_stop', error));
    await alerts.clear();
    return seconds;
  }

  /** `pauseCause` is why it ended, or null when the user ended it. */
  async function close(id, pauseCause) {
    const seconds = await release();
    const { openFile, parts } = rows.get(id);
    const part = openFile && (await audioFiles.toPart(openFile, seconds));
    await rows.change(id, {
      parts: part ? [...parts, part] : parts,
      openFile: null,
      pauseCause,
    });
    if (pauseCause) {
      await alerts.showHalted(rows.get(id));
    }
  }

  return { meter, open, close, release };
}
