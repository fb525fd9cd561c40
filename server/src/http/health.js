import { sql } from 'drizzle-orm';
import { z } from 'zod';

export default async function healthRoutes(app, { database }) {
  app.get(
    '/health',
    {
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
      config: { access: 'public' },
    },
    async () => {
      await database.db.execute(sql`select`);
      return { status: 'ok' };
    },
  );
}
