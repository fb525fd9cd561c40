import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations } from 'graphile-worker';
import { StartupError } from '../startup.js';
import { withConnection } from './connect.js';

const UNDEFINED_TABLE = '42P01';

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export function migrateDatabase(url) {
  return withConnection(url, async connection => {
    // Several machines may be deployed at the same moment.
    await connection.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({
      connectionString: url,
      logger: new Logger(() => () => {}),
    });
    await migrate(drizzle(connection), { migrationsFolder });
  });
}

async function hasNewestMigration(connection) {
  const newest = readMigrationFiles({ migrationsFolder }).at(-1);
  try {
    const { rowCount } = await connection.query(
      'select from drizzle.__drizzle_migrations where created_at >= $1',
      [newest.folderMillis],
    );
    return rowCount > 0;
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      return false;
    }
    throw error;
  }
}

export async function requireMigrated(url) {
  if (!(await withConnection(url, hasNewestMigration))) {
    throw new StartupError(
      'The database at DATABASE_URL is not up to date. Run `npm run db:migrate`.',
    );
  }
}
