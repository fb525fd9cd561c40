import { cleanBody, emptyBodyOf, isSameBody } from '@chicory/domain/noteBody';
import { and, eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { appointments } from '../appointments/tables.js';
import { requireClient } from '../clients/queries.js';
import { claimId } from '../database/claimId.js';
import { notFound } from '../http/errors.js';
import { discardRecordings } from '../scribe/retention.js';
import {
  announceNote,
  lockOwnNote,
  requireDraft,
  updateNote,
} from './changes.js';
import { findNote, requireNote } from './queries.js';
import { notes } from './tables.js';
import { openDraftTask, removeDraftTask } from './tasks.js';
import { requireTemplate } from './templates.js';

/** Holds a note's visit, if it has one, against being completed. Take it before the note's lock. */
export async function lockVisit(tx, { clientId, appointmentId }) {
  if (!appointmentId) {
    return null;
  }
  const [visit] = await tx
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.id, appointmentId),
        eq(appointments.clientId, clientId),
      ),
    )
    .for('no key update');
  if (!visit) {
    throw notFound('visit');
  }
  return visit;
}

/** A member may write about a client whom they see, and about any visit of their own. */
export async function lockVisitInScope(tx, actor, subject) {
  const visit = await lockVisit(tx, subject);
  if (visit?.memberId !== actor.id) {
    await requireClient(tx, actor, subject.clientId);
  }
  return visit;
}

export async function insertDraft(
  tx,
  actor,
  { id, clientId, visit, template, body },
) {
  const [note] = await tx
    .insert(notes)
    .values({
      id,
      practiceId: actor.practiceId,
      clientId,
      appointmentId: visit?.id,
      authorId: actor.id,
      templateId: template.id,
      templateName: template.name,
      body: body ? cleanBody(body) : emptyBodyOf(template),
      createdAt: actor.now,
    })
    .returning();
  await openDraftTask(tx, actor, note, visit);
  await audit(tx, actor, 'note.create', note.id);
  announceNote(tx, note);
  return note;
}

export async function deleteDraft(tx, actor, note, visit) {
  await discardRecordings(tx, actor, note.id);
  await tx.delete(notes).where(eq(notes.id, note.id));
  await removeDraftTask(tx, actor, note, visit);
  await audit(tx, actor, 'note.discard', note.id);
  announceNote(tx, note);
}

export async function createNote(tx, actor, input) {
  if (await claimId(tx, actor, 'note', input)) {
    const visit = await lockVisitInScope(tx, actor, input);
    const template = await requireTemplate(tx, actor, input.templateId);
    await insertDraft(tx, actor, { ...input, template, visit });
  }
  return requireNote(tx, actor, input.id);
}

/** An autosave comes every second, so it is neither audited nor announced. */
export async function saveNote(tx, actor, id, changes) {
  const note = await lockOwnNote(tx, actor, id);
  const body = cleanBody(changes.body);
  if (note.status !== 'signed' && isSameBody(body, note.body)) {
    return note;
  }
  requireDraft(note, changes.version);
  return updateNote(tx, note, { body });
}

/** A note that is already gone is no error, so a discard can be sent twice. */
export async function discardNote(tx, actor, id, { version }) {
  const found = await findNote(tx, actor, id);
  if (found) {
    const visit = await lockVisit(tx, found);
    const note = await lockOwnNote(tx, actor, id);
    requireDraft(note, version);
    await deleteDraft(tx, actor, note, visit);
  }
}
