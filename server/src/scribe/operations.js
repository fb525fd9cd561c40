import { canUseScribe } from '@chicory/domain/permissions';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { claimId } from '../database/claimId.js';
import { forbidden, refused } from '../http/errors.js';
import { claimMedia, deleteMediaWhere } from '../media/claims.js';
import { media } from '../media/tables.js';
import {
  dropEmptyScribeNote,
  lockIfUnsigned,
  startScribeNote,
  withdrawAiDraft,
} from '../notes/aiDrafts.js';
import { lockVisit } from '../notes/drafts.js';
import { closeTask } from '../tasks/automatic.js';
import { announceJob, queueRun } from './changes.js';
import { findJob, requireJob } from './queries.js';
import { deleteJobs } from './retention.js';
import { scribeJobs } from './tables.js';

function requireScribe(actor) {
  if (!canUseScribe(actor)) {
    throw forbidden('The scribe is not turned on for you.');
  }
}

export async function createJob(tx, actor, input) {
  if (!(await claimId(tx, actor, 'scribeJob', input))) {
    return requireJob(tx, actor, input.id);
  }
  requireScribe(actor);
  if (!input.consentAt) {
    throw refused(
      'consent_missing',
      'The client must consent before a visit is recorded.',
    );
  }
  // A phone's clock can run ahead.
  const consentAt = new Date(Math.min(Date.parse(input.consentAt), actor.now));
  const note = await startScribeNote(tx, actor, { ...input, consentAt });
  await claimMedia(tx, actor, {
    keys: input.audioKeys,
    ownerType: 'scribeJob',
    ownerId: input.id,
    clientId: input.clientId,
  });
  await tx.insert(scribeJobs).values({
    ...input,
    practiceId: actor.practiceId,
    memberId: actor.id,
    noteId: note.id,
    consentAt,
    heartbeatAt: actor.now,
    createdAt: actor.now,
  });
  return sendToQueue(tx, actor, 'scribeJob.create', input.id);
}

export async function retryJob(tx, actor, id) {
  const job = await requireJob(tx, actor, id);
  requireScribe(actor);
  const { rowCount } = await tx
    .update(scribeJobs)
    .set({
      state: 'drafting',
      stage: 'waiting',
      error: null,
      runCount: 0,
      heartbeatAt: actor.now,
    })
    .where(and(eq(scribeJobs.id, id), eq(scribeJobs.state, 'failed')));
  if (rowCount === 0) {
    return requireJob(tx, actor, id);
  }
  if (job.noteStatus === 'signed') {
    const note = await startScribeNote(tx, actor, job);
    await tx
      .update(scribeJobs)
      .set({ noteId: note.id })
      .where(eq(scribeJobs.id, id));
  }
  await closeTask(tx, actor, id);
  return sendToQueue(tx, actor, 'scribeJob.retry', id);
}

export async function discardJob(tx, actor, id) {
  const job = await findJob(tx, actor, id);
  if (!job) {
    return;
  }
  // Keeps another recording from joining the note while it is dropped.
  await lockVisit(tx, job);
  const note = await lockIfUnsigned(tx, job.noteId);
  const [deleted] = await deleteJobs(tx, actor, eq(scribeJobs.id, id));
  if (!note || !deleted) {
    return;
  }
  await withdrawAiDraft(tx, note, deleted.statements);
  if ((await tx.$count(scribeJobs, eq(scribeJobs.noteId, note.id))) === 0) {
    await dropEmptyScribeNote(tx, actor, note.id);
  }
}

/** Deletes the actor's uploads that never became a job. */
export function discardAudio(tx, actor, audioKeys) {
  return deleteMediaWhere(
    tx,
    and(
      inArray(media.key, audioKeys),
      eq(media.uploadedBy, actor.id),
      isNull(media.ownerId),
    ),
  );
}

async function sendToQueue(tx, actor, action, id) {
  const job = await requireJob(tx, actor, id);
  await queueRun(tx, id);
  await audit(tx, actor, action, id);
  announceJob(tx, job);
  return job;
}
