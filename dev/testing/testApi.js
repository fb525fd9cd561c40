import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createThrowAwayDatabase } from '../server/databases.js';
import { startApi } from '../server/startApi.js';
import { TEST_NOW } from './moment.js';

/** `startApi` on a database and a media folder that `close` removes. */
export async function startTestApi(options = {}) {
  const database = await createThrowAwayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'chicory-media-'));
  const api = await startApi({
    ...options,
    settings: {
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      ...options.settings,
    },
  });
  api.clock.set(TEST_NOW);

  return {
    ...api,
    /** Plain SQL, as the web platform would send. Gives the rows. */
    async query(text, values) {
      return (await api.database.pool.query(text, values)).rows;
    },
    async close() {
      await api.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
