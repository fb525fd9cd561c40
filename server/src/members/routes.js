// STARTER(kit)
import { eq, getTableColumns } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { members } from './tables.js';

export default async function memberRoutes(app, { database: { db } }) {
  app.get('/members', { config: { access: 'member' } }, async ({ actor }) => ({
    items: await db
      .select({
        ...getTableColumns(members),
        name: users.name,
        email: users.email,
      })
      .from(members)
      .innerJoin(users, eq(users.id, members.userId))
      .where(eq(members.practiceId, actor.practiceId)),
    nextCursor: null,
  }));
}
