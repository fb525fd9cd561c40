import { idParams } from '@chicory/domain/schemas/common';
import {
  newAddendum,
  newNote,
  noteChanges,
  noteQuery,
  noteSigning,
  noteVersion,
} from '@chicory/domain/schemas/notes';
import { noContent, pageOf } from '../http/replies.js';
import { createNote, discardNote, saveNote } from './drafts.js';
import { listNotes, openNote } from './queries.js';
import { addendumReply, listedNoteReply, noteReply } from './replies.js';
import { addAddendum, signNote } from './signing.js';
import templateRoutes from './templateRoutes.js';

export default async function noteRoutes(app, { database }) {
  app.register(templateRoutes, { database });

  app.get(
    '/notes',
    {
      schema: {
        querystring: noteQuery,
        response: { 200: pageOf(listedNoteReply) },
      },
      config: { access: 'chart' },
    },
    ({ actor, query }) => listNotes(database.db, actor, query),
  );

  app.post(
    '/notes',
    {
      schema: { body: newNote, response: { 201: noteReply } },
      config: { access: 'chart' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createNote(tx, actor, body));
    },
  );

  app.get(
    '/notes/:id',
    {
      schema: { params: idParams, response: { 200: noteReply } },
      config: { access: 'chart' },
    },
    ({ actor, params }) => openNote(database.db, actor, params.id),
  );

  app.patch(
    '/notes/:id',
    {
      schema: {
        params: idParams,
        body: noteChanges,
        response: { 200: noteReply },
      },
      config: { access: 'chart' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => saveNote(tx, actor, params.id, body)),
  );

  app.delete(
    '/notes/:id',
    {
      schema: {
        params: idParams,
        querystring: noteVersion,
        response: { 204: noContent },
      },
      config: { access: 'chart' },
    },
    async ({ actor, params, query }, reply) => {
      await database.transaction(tx =>
        discardNote(tx, actor, params.id, query),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/notes/:id/sign',
    {
      schema: {
        params: idParams,
        body: noteSigning,
        response: { 200: noteReply },
      },
      config: { access: 'chart' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => signNote(tx, actor, params.id, body)),
  );

  app.post(
    '/notes/:id/addenda',
    {
      schema: {
        params: idParams,
        body: newAddendum,
        response: { 201: addendumReply },
      },
      config: { access: 'chart' },
    },
    ({ actor, params, body }, reply) => {
      reply.code(201);
      return database.transaction(tx =>
        addAddendum(tx, actor, params.id, body),
      );
    },
  );
}
