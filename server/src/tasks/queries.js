import { can } from '@chicory/domain/permissions';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  not,
  notInArray,
  or,
  sql,
} from 'drizzle-orm';
import { preparedInScope, preparedPage, seesClient } from '../access/scope.js';
import { clientName, clients } from '../clients/tables.js';
import { LOWEST_ID, readCursor, toPage } from '../database/paging.js';
import { notFound } from '../http/errors.js';
import { tasks } from './tables.js';

// What the work behind an automatic task takes, by the type of its link.
const TAKES_CHARTING = ['appointment', 'note', 'scribeJob', 'intakeForm'];
const TAKES_THE_CLIENT = ['intakeForm', 'invoice'];

/** A member's own tasks, less the automatic ones they can no longer act on. */
function visibleTasks(actor) {
  const actionable = and(
    or(notInArray(tasks.linkType, TAKES_CHARTING), sql.placeholder('canChart')),
    or(
      notInArray(tasks.linkType, TAKES_THE_CLIENT),
      seesClient(actor, tasks.clientId),
    ),
  );
  return and(eq(tasks.memberId, actor.id), or(not(tasks.auto), actionable));
}

function runAs(query, db, actor, values) {
  return query(db, actor, { ...values, canChart: can(actor, 'chart') });
}

/** A task keeps its words when its client leaves the scope, but not their name. */
function selectTasks(db, actor, ...conditions) {
  return db
    .select({ ...getTableColumns(tasks), clientName })
    .from(tasks)
    .leftJoin(
      clients,
      and(eq(clients.id, tasks.clientId), seesClient(actor, clients.id)),
    )
    .where(and(visibleTasks(actor), ...conditions));
}

const selectTask = preparedInScope('select_task', (db, actor) =>
  selectTasks(db, actor, eq(tasks.id, sql.placeholder('id'))),
);

export async function requireTask(db, actor, id) {
  const [task] = await runAs(selectTask, db, actor, { id });
  if (!task) {
    throw notFound('task');
  }
  return task;
}

const cursorPosition = sql`(${sql.placeholder('cursorAt')}, ${sql.placeholder('cursorId')})`;

const OPEN_LIST = {
  sortBy: 'dueAt',
  edge: '-infinity',
  query: preparedPage('open_tasks', (db, actor, limit) =>
    selectTasks(
      db,
      actor,
      isNull(tasks.doneAt),
      sql`(${tasks.dueAt}, ${tasks.id}) > ${cursorPosition}`,
    )
      .orderBy(tasks.dueAt, tasks.id)
      .limit(limit),
  ),
};

const DONE_LIST = {
  sortBy: 'doneAt',
  edge: 'infinity',
  query: preparedPage('done_tasks', (db, actor, limit) =>
    selectTasks(
      db,
      actor,
      isNotNull(tasks.doneAt),
      sql`(${tasks.doneAt}, ${tasks.id}) < ${cursorPosition}`,
    )
      .orderBy(desc(tasks.doneAt), desc(tasks.id))
      .limit(limit),
  ),
};

export async function listTasks(db, actor, { done, cursor, limit }) {
  const { query, sortBy, edge } = done ? DONE_LIST : OPEN_LIST;
  const [cursorAt, cursorId] = cursor
    ? readCursor(cursor, 2)
    : [edge, LOWEST_ID];
  const rows = await runAs(query, db, actor, { cursorAt, cursorId, limit });
  return toPage(rows, limit, task => [task[sortBy], task.id]);
}

const selectOpenCount = preparedInScope('count_open_tasks', (db, actor) =>
  db
    .select({ total: count() })
    .from(tasks)
    .where(and(visibleTasks(actor), isNull(tasks.doneAt))),
);

export async function countOpenTasks(db, actor) {
  const [{ total }] = await runAs(selectOpenCount, db, actor);
  return total;
}
