// STARTER(kit)
import { eq } from 'drizzle-orm';
import { holidays, locations, services, taxRates } from './tables.js';

export default async function catalogRoutes(app, { database: { db } }) {
  for (const [path, table] of Object.entries({
    services,
    locations,
    holidays,
    'tax-rates': taxRates,
  })) {
    app.get(
      `/${path}`,
      { config: { access: 'member' } },
      async ({ actor }) => ({
        items: await db
          .select()
          .from(table)
          .where(eq(table.practiceId, actor.practiceId)),
        nextCursor: null,
      }),
    );
    app.post(
      `/${path}`,
      { config: { access: 'managePractice' } },
      async ({ actor, body }) =>
        (
          await db
            .insert(table)
            .values({ ...body, practiceId: actor.practiceId })
            .returning()
        )[0],
    );
  }
}
