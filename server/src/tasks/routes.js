import { idParams } from '@chicory/domain/schemas/common';
import { newTask, taskChanges, taskQuery } from '@chicory/domain/schemas/tasks';
import { pageOf } from '../http/replies.js';
import { createTask, updateTask } from './operations.js';
import { listTasks, requireTask } from './queries.js';
import { taskReply } from './replies.js';

export default async function taskRoutes(app, { database }) {
  app.get(
    '/tasks',
    {
      schema: { querystring: taskQuery, response: { 200: pageOf(taskReply) } },
      config: { access: 'member' },
    },
    ({ actor, query }) => listTasks(database.db, actor, query),
  );

  app.post(
    '/tasks',
    {
      schema: { body: newTask, response: { 201: taskReply } },
      config: { access: 'member' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createTask(tx, actor, body));
    },
  );

  app.get(
    '/tasks/:id',
    {
      schema: { params: idParams, response: { 200: taskReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => requireTask(database.db, actor, params.id),
  );

  app.patch(
    '/tasks/:id',
    {
      schema: {
        params: idParams,
        body: taskChanges,
        response: { 200: taskReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => updateTask(tx, actor, params.id, body)),
  );
}
