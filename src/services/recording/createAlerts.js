import { isFull, savedSeconds } from '@chicory/domain/recording';
import {
  MAX_RECORDING_SEC,
  RECORDING_WARNING_SEC,
} from '@chicory/domain/scribe';

const ONGOING = { id: 'recording', channel: 'recording' };
const WARNING = { id: 'recording-warning', channel: 'recordingAlerts' };
const HALTED = { id: 'recording-halted', channel: 'recordingAlerts' };

/** What the notification tray says of a recording. It never names the client. */
export default function createAlerts({ device: { notifications }, crashes }) {
  async function showRecording(recording) {
    const { kind } = recording;
    const untilWarningSec =
      RECORDING_WARNING_SEC[kind] - savedSeconds(recording);

    await notifications.cancel(HALTED.id);
    await notifications.show({
      ...ONGOING,
      title: 'The scribe is recording',
      ongoing: true,
    });
    if (untilWarningSec > 1) {
      const title = `Recording stops soon, at ${MAX_RECORDING_SEC[kind] / 60} minutes`;
      const at = Date.now() + Math.round(untilWarningSec * 1000);
      await notifications.schedule({ ...WARNING, title }, at);
    }
  }

  function showHalted(recording) {
    const title = isFull(recording)
      ? 'Recording has reached its limit'
      : 'Recording has stopped';
    return notifications.show({ ...HALTED, title });
  }

  function clear() {
    return Promise.all(
      [ONGOING, WARNING, HALTED].map(({ id }) => notifications.cancel(id)),
    );
  }

  // A notification that fails must not cost the recording.
  const report = error => crashes.report('recording_alert_failed', error);

  return {
    showRecording: recording => showRecording(recording).catch(report),
    showHalted: recording => showHalted(recording).catch(report),
    clear: () => clear().catch(report),
  };
}
