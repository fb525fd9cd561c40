import { migrateDatabase } from './database/migrations.js';
import { readDatabaseUrl } from './settings.js';
import { runCommand } from './startup.js';

await runCommand(async () => {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
