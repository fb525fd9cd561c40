import { addMember, createPractice, switchScribe } from './operations.js';
import { platformMemberReply, practiceReply } from './replies.js';
import {
  newMember,
  newPractice,
  practiceParams,
  practiceRecordParams,
  scribeSwitch,
} from './schemas.js';

export default async function practiceRoutes(app, { database }) {
  app.post(
    '/platform/practices',
    {
      schema: { body: newPractice, response: { 201: practiceReply } },
      config: { access: 'platform' },
    },
    ({ body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createPractice(tx, body));
    },
  );

  app.post(
    '/platform/practices/:practiceId/members',
    {
      schema: {
        params: practiceParams,
        body: newMember,
        response: { 201: platformMemberReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => addMember(tx, actor, body));
    },
  );

  app.patch(
    '/platform/practices/:practiceId/members/:id',
    {
      schema: {
        params: practiceRecordParams,
        body: scribeSwitch,
        response: { 200: platformMemberReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => switchScribe(tx, actor, params.id, body)),
  );
}
