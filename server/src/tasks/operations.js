import { and, eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { getAppointment } from '../appointments/queries.js';
import { requireClient } from '../clients/queries.js';
import { claimId } from '../database/claimId.js';
import { refused, stale } from '../http/errors.js';
import { announceTask } from './automatic.js';
import { requireTask } from './queries.js';
import { tasks } from './tables.js';

/** Checks that the actor sees the linked record, and gives its client's id. */
async function clientIdBehind(tx, actor, { linkType, linkId }) {
  switch (linkType) {
    case 'client':
    case 'thread':
      return (await requireClient(tx, actor, linkId)).id;
    case 'appointment':
      return (await getAppointment(tx, actor, linkId)).clientId;
    default:
      return null;
  }
}

export async function createTask(tx, actor, input) {
  if (await claimId(tx, actor, 'task', input)) {
    const clientId = await clientIdBehind(tx, actor, input);
    const [task] = await tx
      .insert(tasks)
      .values({
        ...input,
        clientId,
        memberId: actor.id,
        practiceId: actor.practiceId,
      })
      .returning();
    await audit(tx, actor, 'task.create', task.id);
    announceTask(tx, actor, task);
  }
  return requireTask(tx, actor, input.id);
}

export async function setTaskDone(tx, actor, id, { done, version }) {
  const task = await requireTask(tx, actor, id);
  if (task.auto) {
    throw refused(
      'automatic_task',
      'This task closes by itself once its work is done.',
    );
  }
  const [updated] = await tx
    .update(tasks)
    .set({ doneAt: done ? actor.now : null })
    .where(and(eq(tasks.id, id), eq(tasks.version, version)))
    .returning();
  if (!updated) {
    throw stale();
  }
  await audit(tx, actor, done ? 'task.finish' : 'task.reopen', id);
  announceTask(tx, actor, updated);
  return { ...task, ...updated };
}
