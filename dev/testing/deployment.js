import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withConnection } from '../../server/src/database/connect.js';
import { createThrowAwayDatabase } from '../server/databases.js';
import { startGateway } from '../server/gateway.js';
import { startMailbox } from '../server/mailbox.js';
import { startProcess } from '../server/startProcess.js';

/**
 * A throw-away database, media folder, mailbox and gateway, on which `start`
 * runs any number of production processes. `close` removes them all.
 */
export async function createDeployment() {
  const database = await createThrowAwayDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'chicory-media-'));
  const mailbox = await startMailbox();
  const gateway = await startGateway();
  const servers = [];
  const settings = {
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'no-reply@chicory.example',
    PUSH_URL: `${gateway.url}/push`,
  };

  const query = (text, values) =>
    withConnection(
      database.url,
      async connection => (await connection.query(text, values)).rows,
    );

  return {
    settings,
    mailbox,
    gateway,
    query,

    async start(overrides) {
      const server = await startProcess({ ...settings, ...overrides });
      servers.push(server);
      return server;
    },

    /** A job that has used up its attempts is finished too. */
    async hasFinishedJobs() {
      const left = await query(
        'select from graphile_worker.jobs where attempts < max_attempts limit 1',
      );
      return left.length === 0;
    },

    async close() {
      await Promise.all(servers.map(server => server.stop('SIGKILL')));
      await Promise.all([mailbox.close(), gateway.close(), database.drop()]);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
