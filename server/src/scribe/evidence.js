import { and, eq, getTableColumns } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { notFound, notSetUp } from '../http/errors.js';
import { findNote } from '../notes/queries.js';
import { scribeJobs, scribePassages } from './tables.js';

function ownPassages(db, actor, condition) {
  return db
    .select(getTableColumns(scribePassages))
    .from(scribePassages)
    .innerJoin(scribeJobs, eq(scribeJobs.id, scribePassages.jobId))
    .where(and(eq(scribeJobs.memberId, actor.id), condition))
    .orderBy(scribeJobs.createdAt, scribePassages.startMs);
}

export function groupBySection(statements) {
  const titles = new Set(statements.map(({ section }) => section));
  return [...titles].map(title => ({
    title,
    statements: statements.filter(({ section }) => section === title),
  }));
}

/** What the scribe drafted for the actor's own note, and all that it heard. */
export async function openEvidence(db, actor, noteId) {
  const note = await findNote(db, actor, noteId);
  if (note?.authorId !== actor.id) {
    throw notFound('recording');
  }
  const isForNote = eq(scribeJobs.noteId, noteId);
  const [jobs, passages] = await Promise.all([
    db.select().from(scribeJobs).where(isForNote).orderBy(scribeJobs.createdAt),
    ownPassages(db, actor, isForNote),
    audit(db, actor, 'note.openTranscript', noteId),
  ]);
  return {
    sections: groupBySection(jobs.flatMap(job => job.statements)),
    passages,
  };
}

export async function playPassage(db, actor, id, { mediaStore, transcriber }) {
  const [passage] = await ownPassages(db, actor, eq(scribePassages.id, id));
  if (!passage) {
    throw notFound('recording');
  }
  if (!transcriber) {
    throw notSetUp('The scribe');
  }
  await audit(db, actor, 'scribeJob.play', passage.jobId);
  return transcriber.clip(mediaStore.pathOf(passage.audioKey), {
    startMs: passage.startMs - passage.fileStartMs,
    endMs: passage.endMs - passage.fileStartMs,
  });
}
