// STARTER(kit)
import { eq } from 'drizzle-orm';
import { availability, availabilityExceptions } from './tables.js';

export default async function availabilityRoutes(app, { database: { db } }) {
  app.get(
    '/availability',
    { config: { access: 'member' } },
    async ({ actor }) => ({
      hours: await db
        .select()
        .from(availability)
        .where(eq(availability.practiceId, actor.practiceId)),
      exceptions: await db
        .select()
        .from(availabilityExceptions)
        .where(eq(availabilityExceptions.practiceId, actor.practiceId)),
    }),
  );
}
