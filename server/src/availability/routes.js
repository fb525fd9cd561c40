import {
  hoursChanges,
  newException,
  newHours,
} from '@chicory/domain/schemas/availability';
import { idParams } from '@chicory/domain/schemas/common';
import { noContent } from '../http/replies.js';
import {
  addException,
  addHours,
  removeException,
  removeHours,
  updateHours,
} from './operations.js';
import { getAvailability } from './queries.js';
import { availabilityReply, hoursReply } from './replies.js';

export default async function availabilityRoutes(app, { database }) {
  app.get(
    '/availability',
    {
      schema: { response: { 200: availabilityReply } },
      config: { access: 'member' },
    },
    ({ actor }) => getAvailability(database.db, actor),
  );

  app.post(
    '/availability/hours',
    {
      schema: { body: newHours, response: { 201: availabilityReply } },
      config: { access: 'member' },
    },
    async ({ actor, body }, reply) => {
      await database.transaction(tx => addHours(tx, actor, body));
      reply.code(201);
      return getAvailability(database.db, actor);
    },
  );

  app.patch(
    '/availability/hours/:id',
    {
      schema: {
        params: idParams,
        body: hoursChanges,
        response: { 200: hoursReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => updateHours(tx, actor, params.id, body)),
  );

  app.delete(
    '/availability/hours/:id',
    {
      schema: { params: idParams, response: { 204: noContent } },
      config: { access: 'member' },
    },
    async ({ actor, params }, reply) => {
      await database.transaction(tx => removeHours(tx, actor, params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    '/availability/exceptions',
    {
      schema: { body: newException, response: { 201: availabilityReply } },
      config: { access: 'member' },
    },
    async ({ actor, body }, reply) => {
      await database.transaction(tx => addException(tx, actor, body));
      reply.code(201);
      return getAvailability(database.db, actor);
    },
  );

  app.delete(
    '/availability/exceptions/:id',
    {
      schema: { params: idParams, response: { 204: noContent } },
      config: { access: 'member' },
    },
    async ({ actor, params }, reply) => {
      await database.transaction(tx => removeException(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
}
