import { idParams } from '@chicory/domain/schemas/common';
import {
  discardedAudio,
  newScribeJob,
  scribeJobQuery,
} from '@chicory/domain/schemas/scribe';
import { noContent, pageOf } from '../http/replies.js';
import { openEvidence, playPassage } from './evidence.js';
import { createJob, discardAudio, discardJob, retryJob } from './operations.js';
import { listJobs, requireJob } from './queries.js';
import { evidenceReply, scribeJobReply } from './replies.js';

export default async function scribeRoutes(
  app,
  { database, mediaStore, transcriber },
) {
  app.get(
    '/scribe-jobs',
    {
      schema: {
        querystring: scribeJobQuery,
        response: { 200: pageOf(scribeJobReply) },
      },
      config: { access: 'chart' },
    },
    ({ actor, query }) => listJobs(database.db, actor, query),
  );

  app.post(
    '/scribe-jobs',
    {
      schema: { body: newScribeJob, response: { 201: scribeJobReply } },
      config: { access: 'chart' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createJob(tx, actor, body));
    },
  );

  app.post(
    '/scribe-jobs/discarded-audio',
    {
      schema: { body: discardedAudio, response: { 204: noContent } },
      config: { access: 'chart' },
    },
    async ({ actor, body }, reply) => {
      await database.transaction(tx => discardAudio(tx, actor, body.audioKeys));
      return reply.code(204).send();
    },
  );

  app.get(
    '/scribe-jobs/:id',
    {
      schema: { params: idParams, response: { 200: scribeJobReply } },
      config: { access: 'chart' },
    },
    ({ actor, params }) => requireJob(database.db, actor, params.id),
  );

  app.post(
    '/scribe-jobs/:id/retry',
    {
      schema: { params: idParams, response: { 200: scribeJobReply } },
      config: { access: 'chart' },
    },
    ({ actor, params }) =>
      database.transaction(tx => retryJob(tx, actor, params.id)),
  );

  app.delete(
    '/scribe-jobs/:id',
    {
      schema: { params: idParams, response: { 204: noContent } },
      config: { access: 'chart' },
    },
    async ({ actor, params }, reply) => {
      await database.transaction(tx => discardJob(tx, actor, params.id));
      return reply.code(204).send();
    },
  );

  app.get(
    '/notes/:id/evidence',
    {
      schema: { params: idParams, response: { 200: evidenceReply } },
      config: { access: 'chart' },
    },
    ({ actor, params }) => openEvidence(database.db, actor, params.id),
  );

  app.get(
    '/scribe-passages/:id/audio',
    { schema: { params: idParams }, config: { access: 'chart' } },
    async ({ actor, params }, reply) => {
      const wav = await playPassage(database.db, actor, params.id, {
        mediaStore,
        transcriber,
      });
      return reply.type('audio/wav').send(wav);
    },
  );
}
