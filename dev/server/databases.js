import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { withConnection } from '../../server/src/database/connect.js';
import { migrateDatabase } from '../../server/src/database/migrations.js';
import { readDatabaseUrl } from '../../server/src/settings.js';

const serverUrl =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432`;

/** The database that DATABASE_URL names, if it names one. */
export const devDatabaseName = decodeURIComponent(
  URL.parse(serverUrl)?.pathname.slice(1) || 'chicory_dev',
);

function urlOf(name) {
  const url = new URL(readDatabaseUrl({ DATABASE_URL: serverUrl }));
  url.pathname = name;
  url.username ||= userInfo().username;
  return url.href;
}

const onServer = work => withConnection(urlOf('postgres'), work);

export const checkDatabaseServer = () =>
  onServer(server => server.query('select'));

/** Creates the database if it is missing, migrates it, and returns its address. */
export async function prepareDatabase(name) {
  await onServer(async server => {
    const { rowCount } = await server.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await server.query(
        `create database ${server.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
  });
  await migrateDatabase(urlOf(name));
  return urlOf(name);
}

export async function createThrowAwayDatabase() {
  const name = `chicory_test_${randomUUID().replaceAll('-', '')}`;
  return {
    url: await prepareDatabase(name),
    drop: () =>
      onServer(server => server.query(`drop database ${name} with (force)`)),
  };
}
