import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { newInvite } from '@chicory/domain/schemas/members';
import { notSetUp } from '../http/errors.js';
import { noContent, pageOf } from '../http/replies.js';
import {
  createInvite,
  listInvites,
  resendInvite,
  withdrawInvite,
} from './invites.js';
import { inviteReply } from './replies.js';

export default async function inviteRoutes(app, { database, mailer }) {
  function requireMailer() {
    if (!mailer) {
      throw notSetUp('Email');
    }
  }

  // A member is added by invitation, and joins on accepting it.
  app.post(
    '/members',
    {
      schema: { body: newInvite, response: { 201: inviteReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, body }, reply) => {
      requireMailer();
      reply.code(201);
      return database.transaction(tx => createInvite(tx, actor, body));
    },
  );

  app.get(
    '/invites',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: pageOf(inviteReply) },
      },
      config: { access: 'managePractice' },
    },
    ({ actor, query }) => listInvites(database.db, actor, query),
  );

  app.post(
    '/invites/:id/resend',
    {
      schema: { params: idParams, response: { 200: inviteReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, params }) => {
      requireMailer();
      return database.transaction(tx => resendInvite(tx, actor, params.id));
    },
  );

  app.delete(
    '/invites/:id',
    {
      schema: { params: idParams, response: { 204: noContent } },
      config: { access: 'managePractice' },
    },
    async ({ actor, params }, reply) => {
      await database.transaction(tx => withdrawInvite(tx, actor, params.id));
      return reply.code(204).send();
    },
  );
}
