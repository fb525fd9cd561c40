import { announce } from '../database/database.js';
import { queueJob } from '../jobs/queue.js';

export function announceJob(tx, job) {
  announce(
    tx,
    { practiceId: job.practiceId },
    { kind: 'scribeJob', id: job.id, memberIds: [job.memberId] },
  );
}

/** One attempt is enough: `requeueStalled` picks up a run that dies. */
export function queueRun(tx, id) {
  return queueJob(
    tx,
    'draftFromRecording',
    { id },
    { key: `scribe:${id}`, maxAttempts: 1 },
  );
}
