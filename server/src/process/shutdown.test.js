import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { createDeployment } from '../../../dev/testing/deployment.js';
import { eventually } from '../../../dev/testing/eventually.js';
import { createClientWithApp } from '../../../dev/testing/notifications.js';
import { addClient } from '../../../dev/testing/records.js';
import { connectSocket } from '../../../dev/testing/sockets.js';
import { whileLocked } from '../../../dev/testing/whileLocked.js';

const deployment = await createDeployment();
after(deployment.close);

/** Sends SIGTERM while what `begin` started is held up at `table`. */
async function stopDuring(server, table, begin) {
  const pending = await whileLocked(deployment, table, async untilWaitedFor => {
    const work = begin();
    await untilWaitedFor();
    const exit = server.stop('SIGTERM');
    await eventually(async () => !(await server.isHealthy()));
    return [work, exit];
  });
  const [result, exitCode] = await Promise.all(pending);
  return { result, exitCode };
}

test('answers a request in flight and then exits, with a socket open', async context => {
  const server = await deployment.start();
  const { practitioner } = await createClientWithApp(server.url);
  await connectSocket(server.url, practitioner, context);

  const { result, exitCode } = await stopDuring(server, 'clients', () =>
    addClient(practitioner, { firstName: 'Noor' }),
  );
  assert.deepEqual([result.firstName, exitCode], ['Noor', 0]);
});

test('closes a socket in the way that makes the phone reconnect', async context => {
  const server = await deployment.start();
  const { practitioner } = await createClientWithApp(server.url);
  const { socket } = await connectSocket(server.url, practitioner, context);

  const [[reason]] = await Promise.all([
    once(socket, 'disconnect'),
    server.stop('SIGINT'),
  ]);
  assert.equal(reason, 'transport close');
});

test('finishes a job under way, so that it is not run again', async () => {
  const server = await deployment.start();
  const { book } = await createClientWithApp(server.url);

  await stopDuring(server, 'notification_preferences', book);
  const left = await deployment.query(
    "select from graphile_worker.jobs where task_identifier = 'notifyMembers'",
  );
  assert.deepEqual(left, []);
});
