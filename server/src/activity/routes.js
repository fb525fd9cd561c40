import { pageQuery } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { listActivity } from './queries.js';
import { activityReply } from './replies.js';

export default async function activityRoutes(app, { database }) {
  app.get(
    '/activity',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: pageOf(activityReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listActivity(database.db, actor, query),
  );
}
