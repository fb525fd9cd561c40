import { locationChanges, newLocation } from '@chicory/domain/schemas/catalog';
import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { createEntry, removeEntry, updateEntry } from './operations.js';
import { listEntries, requireEntry, LOCATION } from './queries.js';
import { removalReply, locationReply } from './replies.js';

export default async function locationRoutes(app, { database }) {
  app.get(
    '/locations',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: pageOf(locationReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listEntries(database.db, actor, LOCATION, query),
  );

  app.post(
    '/locations',
    {
      schema: { body: newLocation, response: { 201: locationReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createEntry(tx, actor, LOCATION, body));
    },
  );

  app.get(
    '/locations/:id',
    {
      schema: { params: idParams, response: { 200: locationReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) =>
      requireEntry(database.db, actor, LOCATION, params.id),
  );

  app.patch(
    '/locations/:id',
    {
      schema: {
        params: idParams,
        body: locationChanges,
        response: { 200: locationReply },
      },
      config: { access: 'managePractice' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx =>
        updateEntry(tx, actor, LOCATION, params.id, body),
      ),
  );

  app.delete(
    '/locations/:id',
    {
      schema: { params: idParams, response: { 200: removalReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, params }) =>
      database.transaction(tx => removeEntry(tx, actor, LOCATION, params.id)),
  );
}
