import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { clientName, clients } from '../clients/tables.js';
import { afterCursor, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { notFound } from '../http/errors.js';
import { notes } from '../notes/tables.js';
import { scribeJobs, scribePassages } from './tables.js';

function ownJobs(db, memberId, condition) {
  return db
    .select({
      ...getTableColumns(scribeJobs),
      clientName,
      appointmentId: notes.appointmentId,
      templateId: notes.templateId,
      noteStatus: notes.status,
    })
    .from(scribeJobs)
    .innerJoin(notes, eq(notes.id, scribeJobs.noteId))
    .innerJoin(clients, eq(clients.id, scribeJobs.clientId))
    .where(and(eq(scribeJobs.memberId, memberId), condition));
}

const selectJob = prepared('select_scribe_job', db =>
  ownJobs(
    db,
    sql.placeholder('memberId'),
    eq(scribeJobs.id, sql.placeholder('id')),
  ),
);

export async function findJob(db, actor, id) {
  const [job] = await selectJob(db, { id, memberId: actor.id });
  return job;
}

export async function requireJob(db, actor, id) {
  const job = await findJob(db, actor, id);
  if (!job) {
    throw notFound('recording');
  }
  return job;
}

/** The actor's unfinished jobs, or with `noteId` all of theirs for that note. */
export async function listJobs(
  db,
  actor,
  { appointmentId, noteId, cursor, limit },
) {
  const rows = await ownJobs(
    db,
    actor.id,
    and(
      noteId
        ? eq(scribeJobs.noteId, noteId)
        : sql`${scribeJobs.state} <> 'ready'`,
      appointmentId && eq(notes.appointmentId, appointmentId),
      afterCursor(cursor, [scribeJobs.createdAt, scribeJobs.id], 'desc'),
    ),
  )
    .orderBy(desc(scribeJobs.createdAt), desc(scribeJobs.id))
    .limit(limit + 1);
  return toPage(rows, limit, job => [job.createdAt, job.id]);
}

export function listPassages(db, jobId) {
  return db
    .select()
    .from(scribePassages)
    .where(eq(scribePassages.jobId, jobId))
    .orderBy(scribePassages.startMs);
}
