import { initialsQuery, stampsQuery } from '@chicory/domain/schemas/sync';
import { z } from 'zod';
import { clientReply } from '../clients/replies.js';
import { pageOf } from '../http/replies.js';
import { listClientsByInitial, stampDays, stampInitials } from './queries.js';

const stamps = z.record(z.string(), z.string());

/** What a phone needs to bring its cache up to date by fetching only what changed. */
export default async function syncRoutes(app, { database }) {
  app.get(
    '/sync/stamps',
    {
      schema: {
        querystring: stampsQuery,
        response: { 200: z.object({ days: stamps, initials: stamps }) },
      },
      config: { access: 'member' },
    },
    async ({ actor, query }) => ({
      days: await stampDays(database.db, actor, query),
      initials: await stampInitials(database.db, actor),
    }),
  );

  app.get(
    '/sync/clients',
    {
      schema: {
        querystring: initialsQuery,
        response: { 200: pageOf(clientReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listClientsByInitial(database.db, actor, query),
  );
}
