import { isEmptyBody } from '@chicory/domain/noteBody';
import { eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { claimId } from '../database/claimId.js';
import { refused } from '../http/errors.js';
import { members } from '../members/tables.js';
import { closeTask } from '../tasks/automatic.js';
import {
  announceNote,
  lockOwnNote,
  requireDraft,
  updateNote,
} from './changes.js';
import { requireNote } from './queries.js';
import { addenda } from './tables.js';

async function signatureOf(tx, actor) {
  const [{ title, registrationNumber }] = await tx
    .select()
    .from(members)
    .where(eq(members.id, actor.id));
  return [actor.name, title, registrationNumber].filter(Boolean).join(', ');
}

/** `reviewed` says that the author has read this very version to its end. */
export async function signNote(tx, actor, id, { version, reviewed }) {
  const note = await lockOwnNote(tx, actor, id);
  const isRepeat = note.status === 'signed' && note.version === version + 1;
  if (isRepeat) {
    return note;
  }
  requireDraft(note, version);
  if (isEmptyBody(note.body)) {
    throw refused(
      'note_empty',
      'Write in at least one section before signing.',
    );
  }
  if (note.status === 'aiDraft' && !reviewed) {
    throw refused('not_reviewed', 'Read the whole AI draft before signing it.');
  }

  await closeTask(tx, actor, id);
  await audit(tx, actor, 'note.sign', id);
  announceNote(tx, note);
  return updateNote(tx, note, {
    status: 'signed',
    signedAt: actor.now,
    signature: await signatureOf(tx, actor),
  });
}

export async function addAddendum(tx, actor, noteId, input) {
  const note = await requireNote(tx, actor, noteId);
  if (note.status !== 'signed') {
    throw refused('note_not_signed', 'Only a signed note takes an addendum.');
  }
  if (await claimId(tx, actor, 'addendum', { ...input, noteId })) {
    await tx.insert(addenda).values({
      ...input,
      noteId,
      authorId: actor.id,
      signedAt: actor.now,
      signature: await signatureOf(tx, actor),
    });
    await audit(tx, actor, 'note.addendum', noteId);
    announceNote(tx, note);
  }
  const [addendum] = await tx
    .select()
    .from(addenda)
    .where(eq(addenda.id, input.id));
  return addendum;
}
