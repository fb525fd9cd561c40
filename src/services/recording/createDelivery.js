import { audioKeysOf, savedSeconds } from '@chicory/domain/recording';
import createRetry from '../../utils/createRetry';
import { isTemporary } from '../core/failures';

const BACKOFF = { firstMs: 15_000, longestMs: 30_000 };

/** A recording's key is its job's id, so the server knows a second try for what it is. */
function jobOf(recording) {
  const { key, clientId, appointmentId, templateId, kind, consentAt } =
    recording;
  return {
    id: key,
    clientId,
    appointmentId,
    templateId,
    kind,
    consentAt,
    audioKeys: audioKeysOf(recording),
    durationSec: Math.round(savedSeconds(recording)),
  };
}

/**
 * Takes a stopped recording to the server, and a discarded one off it. Each
 * status is saved before its step, and each step can be repeated after a crash.
 */
export default function createDelivery(services, { rows, audioFiles }) {
  const { http, uploads, crashes } = services;
  const busyIds = new Set();
  const retry = createRetry(resume, BACKOFF);

  const isUnchanged = ({ key, status }) => rows.get(key)?.status === status;

  async function send(recording) {
    const { key, practiceId } = recording;
    await audioFiles.queueUploads(recording).catch(error => {
      crashes.report('recording_unreadable', error);
      throw new Error('The audio could not be read on this phone.');
    });
    await uploads.finished(audioKeysOf(recording));
    if (isUnchanged(recording)) {
      await http.post('/scribe-jobs', jobOf(recording), { practiceId });
    }
    if (isUnchanged(recording)) {
      await rows.change(key, { status: 'finished' });
    }
  }

  async function withdraw(recording) {
    const { key, practiceId } = recording;
    const audioKeys = audioKeysOf(recording);
    await audioFiles.remove(recording);
    await uploads.chunkSettled();
    // The audio goes first, so that a job still on its way finds none.
    await http.post(
      '/scribe-jobs/discarded-audio',
      { audioKeys },
      { practiceId },
    );
    await http.delete(`/scribe-jobs/${key}`, { practiceId });
    await rows.remove(key);
  }

  async function forget(recording) {
    await audioFiles.remove(recording);
    await rows.remove(recording.key);
  }

  const steps = { sending: send, withdrawing: withdraw, finished: forget };

  /** Only sending gives up. A removal is tried again at each launch and reconnection. */
  async function handleFailure({ key, status }, error) {
    if (isTemporary(error)) {
      retry.later();
    } else if (status === 'sending') {
      await rows.change(key, { status: 'refused', refusal: error.message });
    } else {
      crashes.reportIfBug('recording_not_removed', error);
    }
  }

  async function deliver(id) {
    const recording = rows.get(id);
    const step = steps[recording?.status];
    if (!step || busyIds.has(id)) {
      return;
    }
    busyIds.add(id);
    try {
      await step(recording);
    } catch (error) {
      if (isUnchanged(recording)) {
        await handleFailure(recording, error);
      }
    } finally {
      busyIds.delete(id);
    }
    if (!isUnchanged(recording)) {
      await deliver(id);
    }
  }

  async function resume() {
    if (rows.all().length > 0) {
      // Until the upload queue has loaded, it would remove nothing.
      await uploads.finished([]);
      rows.all().forEach(({ key }) => deliver(key));
    }
  }

  return { deliver, resume, stop: retry.reset };
}
