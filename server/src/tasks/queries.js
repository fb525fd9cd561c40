import { can } from '@chicory/domain/permissions';
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  ne,
  not,
  or,
} from 'drizzle-orm';
import { seesClient } from '../access/scope.js';
import { clientName, clients } from '../clients/tables.js';
import { afterCursor, toPage } from '../database/paging.js';
import { notFound } from '../http/errors.js';
import { tasks } from './tables.js';

/** A member's own tasks, less the automatic ones they can no longer act on. */
function visibleTasks(actor) {
  const actionable = can(actor, 'chart')
    ? or(ne(tasks.linkType, 'intakeForm'), seesClient(actor, tasks.clientId))
    : undefined;
  return and(eq(tasks.memberId, actor.id), or(not(tasks.auto), actionable));
}

/** A task keeps its words when its client leaves the scope, but not their name. */
function selectTasks(db, actor, condition) {
  return db
    .select({ ...getTableColumns(tasks), clientName })
    .from(tasks)
    .leftJoin(
      clients,
      and(eq(clients.id, tasks.clientId), seesClient(actor, clients.id)),
    )
    .where(and(visibleTasks(actor), condition));
}

export async function requireTask(db, actor, id) {
  const [task] = await selectTasks(db, actor, eq(tasks.id, id));
  if (!task) {
    throw notFound('task');
  }
  return task;
}

async function listOpenTasks(db, actor, { cursor, limit }) {
  const pastCursor = afterCursor(cursor, [tasks.dueAt, tasks.id]);
  const rows = await selectTasks(
    db,
    actor,
    and(isNull(tasks.doneAt), pastCursor),
  )
    .orderBy(tasks.dueAt, tasks.id)
    .limit(limit + 1);
  return toPage(rows, limit, task => [task.dueAt, task.id]);
}

async function listDoneTasks(db, actor, { cursor, limit }) {
  const pastCursor = afterCursor(cursor, [tasks.doneAt, tasks.id], 'desc');
  const rows = await selectTasks(
    db,
    actor,
    and(isNotNull(tasks.doneAt), pastCursor),
  )
    .orderBy(desc(tasks.doneAt), desc(tasks.id))
    .limit(limit + 1);
  return toPage(rows, limit, task => [task.doneAt, task.id]);
}

export function listTasks(db, actor, query) {
  return query.done
    ? listDoneTasks(db, actor, query)
    : listOpenTasks(db, actor, query);
}

export function countOpenTasks(db, actor) {
  return db.$count(tasks, and(visibleTasks(actor), isNull(tasks.doneAt)));
}
