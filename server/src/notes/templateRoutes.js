import { newTemplate, templateChanges } from '@chicory/domain/schemas/notes';
import { pageOf } from '../http/replies.js';
import { practiceParams, practiceRecordParams } from '../practices/schemas.js';
import { templateReply } from './replies.js';
import { addTemplate, listTemplates, updateTemplate } from './templates.js';

export default async function templateRoutes(app, { database }) {
  app.get(
    '/note-templates',
    {
      schema: { response: { 200: pageOf(templateReply) } },
      config: { access: 'chart' },
    },
    ({ actor }) => listTemplates(database.db, actor),
  );

  app.get(
    '/platform/practices/:practiceId/note-templates',
    {
      schema: {
        params: practiceParams,
        response: { 200: pageOf(templateReply) },
      },
      config: { access: 'platform' },
    },
    ({ actor }) => listTemplates(database.db, actor),
  );

  app.post(
    '/platform/practices/:practiceId/note-templates',
    {
      schema: {
        params: practiceParams,
        body: newTemplate,
        response: { 201: templateReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => addTemplate(tx, actor, body));
    },
  );

  app.patch(
    '/platform/practices/:practiceId/note-templates/:id',
    {
      schema: {
        params: practiceRecordParams,
        body: templateChanges,
        response: { 200: templateReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => updateTemplate(tx, actor, params.id, body)),
  );
}
