import { cleanBody, findSection, isEmptyBody } from '@chicory/domain/noteBody';
import { htmlOfText, removeLines } from '@chicory/domain/richText';
import { and, desc, eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { refused } from '../http/errors.js';
import { announceNote, lockOwnNote, updateNote } from './changes.js';
import {
  deleteDraft,
  insertDraft,
  lockVisit,
  lockVisitInScope,
} from './drafts.js';
import { findNote } from './queries.js';
import { notes, noteTemplates } from './tables.js';
import { listTemplates, requireTemplate } from './templates.js';
import { isDraftBy } from './unsigned.js';

async function lockDraftOfVisit(tx, actor, visit) {
  const [draft] = await tx
    .select()
    .from(notes)
    .where(and(eq(notes.appointmentId, visit.id), isDraftBy(actor.id)))
    .orderBy(desc(notes.createdAt))
    .for('update');
  return draft;
}

async function chooseTemplate(tx, actor, templateId) {
  if (templateId) {
    return requireTemplate(tx, actor, templateId);
  }
  const { items } = await listTemplates(tx, actor);
  if (items.length === 0) {
    throw refused(
      'no_template',
      'Your practice has no note template to draft into.',
    );
  }
  return items[0];
}

/** The actor's draft for the visit, or a new one, with the client's consent on it. */
export async function startScribeNote(tx, actor, input) {
  const { clientId, templateId, consentAt = actor.now } = input;
  const visit = await lockVisitInScope(tx, actor, input);
  const template = await chooseTemplate(tx, actor, templateId);
  const draft = visit && (await lockDraftOfVisit(tx, actor, visit));
  const note =
    draft ?? (await insertDraft(tx, actor, { clientId, visit, template }));

  await audit(tx, actor, 'note.consent', note.id);
  announceNote(tx, note);
  return updateNote(tx, note, {
    consentRecorded: true,
    consentBy: actor.id,
    consentAt: new Date(consentAt),
  });
}

/** The note's own titles, each with its template's hint. None if the note is gone. */
export async function sectionsToDraft(db, noteId) {
  const rows = await db
    .select({ body: notes.body, hints: noteTemplates.sections })
    .from(notes)
    .innerJoin(noteTemplates, eq(noteTemplates.id, notes.templateId))
    .where(eq(notes.id, noteId));
  return rows.flatMap(({ body, hints }) =>
    body.map(({ title }) => ({
      title,
      hint: findSection(hints, title)?.hint ?? '',
    })),
  );
}

function addBelow(body, drafted) {
  const titles = new Set([...body, ...drafted].map(section => section.title));
  return [...titles].map(title => {
    const typed = findSection(body, title)?.html ?? '';
    const statements = findSection(drafted, title)?.statements ?? [];
    return { title, html: typed + htmlOfText(statements.join('\n')) };
  });
}

export async function lockIfUnsigned(tx, noteId) {
  const [note] = await tx
    .select()
    .from(notes)
    .where(eq(notes.id, noteId))
    .for('update');
  return note?.status === 'signed' ? undefined : note;
}

/**
 * Adds `[{title, statements}]` below whatever is typed. False, with nothing
 * written, if the note has been signed or discarded.
 */
export async function applyAiDraft(tx, noteId, drafted) {
  const note = await lockIfUnsigned(tx, noteId);
  if (!note) {
    return false;
  }
  const body = addBelow(cleanBody(note.body), drafted);
  await updateNote(tx, note, { body, status: 'aiDraft', aiGenerated: true });
  announceNote(tx, note);
  return true;
}

/** Takes `[{section, text}]` back out of an unsigned note. A reworded one stays. */
export async function withdrawAiDraft(tx, note, statements) {
  if (statements.length === 0) {
    return;
  }
  const textsUnder = title =>
    statements
      .filter(({ section }) => section === title)
      .map(({ text }) => text);
  const body = note.body.map(({ title, html }) => ({
    title,
    html: removeLines(html, textsUnder(title)),
  }));
  await updateNote(tx, note, { body });
  announceNote(tx, note);
}

/** Removes the blank note that a discarded recording would leave behind. */
export async function dropEmptyScribeNote(tx, actor, noteId) {
  const found = await findNote(tx, actor, noteId);
  if (!found) {
    return;
  }
  const visit = await lockVisit(tx, found);
  const note = await lockOwnNote(tx, actor, noteId);
  if (note.status !== 'signed' && isEmptyBody(note.body)) {
    await deleteDraft(tx, actor, note, visit);
  }
}
