import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { memberChanges } from '@chicory/domain/schemas/members';
import { pageOf } from '../http/replies.js';
import { disconnectMember } from '../live/sockets.js';
import invitePageRoutes from './invitePage/routes.js';
import inviteRoutes from './inviteRoutes.js';
import { updateMember } from './operations.js';
import { getOpenWork, listMembers, requireMember } from './queries.js';
import { openWorkReply, teamMemberReply } from './replies.js';

export default async function memberRoutes(app, adapters) {
  const { database } = adapters;
  app.register(inviteRoutes, adapters);
  app.register(invitePageRoutes, adapters);

  app.get(
    '/members',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: pageOf(teamMemberReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listMembers(database.db, actor, query),
  );

  app.get(
    '/members/:id',
    {
      schema: { params: idParams, response: { 200: teamMemberReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => requireMember(database.db, actor, params.id),
  );

  app.get(
    '/members/:id/open-work',
    {
      schema: { params: idParams, response: { 200: openWorkReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, params }) => getOpenWork(database.db, actor, params.id),
  );

  app.patch(
    '/members/:id',
    {
      schema: {
        params: idParams,
        body: memberChanges,
        response: { 200: teamMemberReply },
      },
      config: { access: 'member' },
    },
    async ({ actor, params, body }) => {
      const member = await database.transaction(tx =>
        updateMember(tx, actor, params.id, body),
      );
      if (!member.active) {
        disconnectMember(app.io, member.id);
      }
      return member;
    },
  );
}
