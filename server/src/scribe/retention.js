import { DAY_MS } from '@chicory/domain/dates';
import { and, eq, exists, lte } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { deleteMedia } from '../media/claims.js';
import { notes } from '../notes/tables.js';
import { closeTask } from '../tasks/automatic.js';
import { announceJob } from './changes.js';
import { scribeJobs } from './tables.js';

const KEPT_AFTER_SIGNING_MS = 30 * DAY_MS;

/** Deletes the matching jobs with their audio, transcript and evidence. */
export async function deleteJobs(tx, actor, condition) {
  const deleted = await tx.delete(scribeJobs).where(condition).returning();
  for (const job of deleted) {
    await deleteMedia(tx, job.audioKeys);
    await closeTask(tx, actor, job.id);
    await audit(tx, actor, 'scribeJob.delete', job.id);
    announceJob(tx, job);
  }
  return deleted;
}

export function discardRecordings(tx, actor, noteId) {
  return deleteJobs(tx, actor, eq(scribeJobs.noteId, noteId));
}

export function listNotesPastRetention(db, now) {
  const hasRecording = exists(
    db.select().from(scribeJobs).where(eq(scribeJobs.noteId, notes.id)),
  );
  return db
    .select({ id: notes.id, practiceId: notes.practiceId })
    .from(notes)
    .where(
      and(
        hasRecording,
        lte(notes.signedAt, new Date(now - KEPT_AFTER_SIGNING_MS)),
      ),
    );
}
