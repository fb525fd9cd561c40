import { serviceChanges, newService } from '@chicory/domain/schemas/catalog';
import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { createEntry, removeEntry, updateEntry } from './operations.js';
import { listEntries, requireEntry, SERVICE } from './queries.js';
import { removalReply, serviceReply } from './replies.js';

export default async function serviceRoutes(app, { database }) {
  app.get(
    '/services',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: pageOf(serviceReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listEntries(database.db, actor, SERVICE, query),
  );

  app.post(
    '/services',
    {
      schema: { body: newService, response: { 201: serviceReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createEntry(tx, actor, SERVICE, body));
    },
  );

  app.get(
    '/services/:id',
    {
      schema: { params: idParams, response: { 200: serviceReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => requireEntry(database.db, actor, SERVICE, params.id),
  );

  app.patch(
    '/services/:id',
    {
      schema: {
        params: idParams,
        body: serviceChanges,
        response: { 200: serviceReply },
      },
      config: { access: 'managePractice' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx =>
        updateEntry(tx, actor, SERVICE, params.id, body),
      ),
  );

  app.delete(
    '/services/:id',
    {
      schema: { params: idParams, response: { 200: removalReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, params }) =>
      database.transaction(tx => removeEntry(tx, actor, SERVICE, params.id)),
  );
}
