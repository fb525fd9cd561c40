import { and, eq, isNull } from 'drizzle-orm';
import { announceTask, openTask } from '../tasks/automatic.js';
import { tasks } from '../tasks/tables.js';
import { notes } from './tables.js';

// "Sign note" links to a completed visit until someone starts its note, and to
// that note from then on. Callers hold the lock on the visit.
const title = 'Sign note';

export async function openNoteTask(tx, actor, { id, memberId, clientId }) {
  const written = await tx.$count(notes, eq(notes.appointmentId, id));
  if (written === 0) {
    await openTask(tx, actor, {
      title,
      memberId,
      clientId,
      linkType: 'appointment',
      linkId: id,
    });
  }
}

export async function openDraftTask(tx, actor, note, visit) {
  const link = { memberId: note.authorId, linkType: 'note', linkId: note.id };
  if (visit) {
    const moved = await tx
      .update(tasks)
      .set(link)
      .where(
        and(
          eq(tasks.linkId, visit.id),
          eq(tasks.title, title),
          tasks.auto,
          isNull(tasks.doneAt),
        ),
      )
      .returning();
    for (const task of moved) {
      announceTask(tx, actor, task);
      announceTask(tx, actor, { ...task, memberId: visit.memberId });
    }
  }
  await openTask(tx, actor, { ...link, title, clientId: note.clientId });
}

/** A discarded draft was never signed, so its task is removed and not checked off. */
export async function removeDraftTask(tx, actor, note, visit) {
  const removed = await tx
    .delete(tasks)
    .where(and(eq(tasks.linkId, note.id), tasks.auto, isNull(tasks.doneAt)))
    .returning();
  removed.forEach(task => announceTask(tx, actor, task));
  if (visit?.status === 'completed') {
    await openNoteTask(tx, actor, visit);
  }
}
