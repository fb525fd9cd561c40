import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { withConnection } from './connect.js';

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export function migrateDatabase(url) {
  return withConnection(url, async connection => {
    await runMigrations({
      connectionString: url,
      logger: new Logger(() => () => {}),
    });
    await migrate(drizzle(connection), { migrationsFolder });
  });
}
