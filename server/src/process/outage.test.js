import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import { createDeployment } from '../../../dev/testing/deployment.js';
import { eventually } from '../../../dev/testing/eventually.js';
import { createClientWithApp } from '../../../dev/testing/notifications.js';
import { startRelay } from '../../../dev/testing/relay.js';
import { connectSocket } from '../../../dev/testing/sockets.js';
import { whileLocked } from '../../../dev/testing/whileLocked.js';

const deployment = await createDeployment();
const relay = await startRelay(deployment.settings.DATABASE_URL);
after(() => Promise.all([deployment.close(), relay.close()]));
const server = await deployment.start({ DATABASE_URL: relay.url });
const { practitioner, book } = await createClientWithApp(server.url);

beforeEach(() => {
  relay.mend();
  return eventually(server.isHealthy);
});

test('makes phones reconnect once it can hear other processes again', async context => {
  const { socket } = await connectSocket(server.url, practitioner, context);
  relay.cut();
  relay.mend();
  const [reason] = await once(socket, 'disconnect');
  assert.equal(reason, 'transport close');
});

test('answers 503 while the database is out of reach', async () => {
  relay.cut();
  assert.equal((await practitioner.get('/clients')).status, 503);
});

test('outlives a job whose outcome it cannot save', async () => {
  await whileLocked(
    deployment,
    'notification_preferences',
    async untilWaitedFor => {
      await book();
      await untilWaitedFor();
      relay.cut();
    },
  );
  await eventually(() =>
    server.problems.some(line => /background work|crashed/.test(line)),
  );
  relay.mend();
  assert.equal((await practitioner.get('/clients')).status, 200);
});
