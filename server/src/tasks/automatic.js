import { and, eq, isNull } from 'drizzle-orm';
import { announce } from '../database/database.js';
import { tasks } from './tables.js';

export function announceTask(tx, actor, task) {
  announce(tx, actor, {
    kind: 'task',
    id: task.id,
    memberIds: [task.memberId],
  });
}

/**
 * Opens `{memberId, title, linkType, linkId, clientId}`, due today, unless that
 * member already has an open task for the record. One that no action will close
 * says `auto: false`, and is checked off by hand.
 */
export async function openTask(tx, actor, task) {
  const opened = await tx
    .insert(tasks)
    .values({
      auto: true,
      ...task,
      practiceId: actor.practiceId,
      dueAt: actor.time.dateOf(actor.now),
    })
    .onConflictDoNothing()
    .returning();
  opened.forEach(row => announceTask(tx, actor, row));
}

/** Closes the automatic tasks that wait on a record. */
export async function closeTask(tx, actor, linkId) {
  const closed = await tx
    .update(tasks)
    .set({ doneAt: actor.now })
    .where(and(eq(tasks.linkId, linkId), tasks.auto, isNull(tasks.doneAt)))
    .returning();
  closed.forEach(row => announceTask(tx, actor, row));
}
