import { holidayChanges, newHoliday } from '@chicory/domain/schemas/catalog';
import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { createEntry, removeEntry, updateEntry } from './operations.js';
import { listEntries, requireEntry, HOLIDAY } from './queries.js';
import { removalReply, holidayReply } from './replies.js';

export default async function holidayRoutes(app, { database }) {
  app.get(
    '/holidays',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: pageOf(holidayReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listEntries(database.db, actor, HOLIDAY, query),
  );

  app.post(
    '/holidays',
    {
      schema: { body: newHoliday, response: { 201: holidayReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createEntry(tx, actor, HOLIDAY, body));
    },
  );

  app.get(
    '/holidays/:id',
    {
      schema: { params: idParams, response: { 200: holidayReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => requireEntry(database.db, actor, HOLIDAY, params.id),
  );

  app.patch(
    '/holidays/:id',
    {
      schema: {
        params: idParams,
        body: holidayChanges,
        response: { 200: holidayReply },
      },
      config: { access: 'managePractice' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx =>
        updateEntry(tx, actor, HOLIDAY, params.id, body),
      ),
  );

  app.delete(
    '/holidays/:id',
    {
      schema: { params: idParams, response: { 200: removalReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, params }) =>
      database.transaction(tx => removeEntry(tx, actor, HOLIDAY, params.id)),
  );
}
