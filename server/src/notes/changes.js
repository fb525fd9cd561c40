import { eq } from 'drizzle-orm';
import { announce } from '../database/database.js';
import { forbidden, refused, requireVersion } from '../http/errors.js';
import { lockNote } from './queries.js';
import { notes } from './tables.js';

export async function lockOwnNote(tx, actor, id) {
  const note = await lockNote(tx, actor, id);
  if (note.authorId !== actor.id) {
    throw forbidden('Only its author can change or sign a note.');
  }
  return note;
}

export function requireDraft(note, version) {
  requireVersion(note, version);
  if (note.status === 'signed') {
    throw refused(
      'note_signed',
      'A signed note cannot be changed. Add an addendum instead.',
    );
  }
}

export async function updateNote(tx, note, changes) {
  const [row] = await tx
    .update(notes)
    .set(changes)
    .where(eq(notes.id, note.id))
    .returning({ version: notes.version });
  return { ...note, ...changes, ...row };
}

export function announceNote(tx, { id, practiceId, clientId, authorId }) {
  announce(
    tx,
    { practiceId },
    { kind: 'note', id, clientId, memberIds: [authorId], permission: 'chart' },
  );
}
