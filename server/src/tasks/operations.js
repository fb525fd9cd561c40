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

function doneAtOf({ done, doneAt }, now) {
  if (done !== undefined) {
    return done ? now : null;
  }
  return doneAt && new Date(doneAt);
}

function deedOf(before, after) {
  if (Boolean(before.doneAt) === Boolean(after.doneAt)) {
    return 'update';
  }
  return after.doneAt ? 'finish' : 'reopen';
}

export async function updateTask(tx, actor, id, { version, ...changes }) {
  const task = await requireTask(tx, actor, id);
  if (task.auto) {
    throw refused(
      'automatic_task',
      'This task closes by itself once its work is done.',
    );
  }
  const { title, dueAt, ...wanted } = { ...task, ...changes };
  const [updated] = await tx
    .update(tasks)
    .set({ title, dueAt, doneAt: doneAtOf(wanted, actor.now) })
    .where(and(eq(tasks.id, id), eq(tasks.version, version)))
    .returning();
  if (!updated) {
    throw stale();
  }
  await audit(tx, actor, `task.${deedOf(task, updated)}`, id);
  announceTask(tx, actor, updated);
  return { ...task, ...updated };
}
