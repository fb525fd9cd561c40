import pg from 'pg';

const { TEST_DATABASE_URLS, JEST_WORKER_ID } = process.env;

/** Plain SQL on this worker's database, as the web platform would send. */
export default async function runSql(text, values) {
  const client = new pg.Client(
    TEST_DATABASE_URLS.split(' ')[JEST_WORKER_ID - 1],
  );
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}
