import {
  clientChanges,
  clientQuery,
  namesakeQuery,
  newClient,
} from '@chicory/domain/schemas/clients';
import { idParams } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { createClient, deleteClient, updateClient } from './operations.js';
import { listClients, listNamesakes, requireClient } from './queries.js';
import { clientReply, deletionReply } from './replies.js';

export default async function clientRoutes(app, { database }) {
  app.get(
    '/clients',
    {
      schema: {
        querystring: clientQuery,
        response: { 200: pageOf(clientReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listClients(database.db, actor, query),
  );

  app.get(
    '/clients/namesakes',
    {
      schema: {
        querystring: namesakeQuery,
        response: { 200: pageOf(clientReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listNamesakes(database.db, actor, query),
  );

  app.post(
    '/clients',
    {
      schema: { body: newClient, response: { 201: clientReply } },
      config: { access: 'member' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createClient(tx, actor, body));
    },
  );

  app.get(
    '/clients/:id',
    {
      schema: { params: idParams, response: { 200: clientReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => requireClient(database.db, actor, params.id),
  );

  app.patch(
    '/clients/:id',
    {
      schema: {
        params: idParams,
        body: clientChanges,
        response: { 200: clientReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => updateClient(tx, actor, params.id, body)),
  );

  app.delete(
    '/clients/:id',
    {
      schema: { params: idParams, response: { 200: deletionReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) =>
      database.transaction(tx => deleteClient(tx, actor, params.id)),
  );
}
