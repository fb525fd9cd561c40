import createDevice from '../../dev/device';
import startFaults from '../../dev/faults/startFaults';
import createConnection from '../../src/services/core/createConnection';
import createHttp from '../../src/services/core/createHttp';
import { afterThisTest } from '../support/cleanUp';
import { apiUrl } from '../support/server';

test('comes back online by itself once the server answers again', async () => {
  const faults = await startFaults({ apiUrl });
  afterThisTest(faults.close);
  jest.useFakeTimers({ advanceTimers: true });
  afterThisTest(jest.useRealTimers);
  const http = createHttp(faults.url);
  const device = createDevice(new Map());
  const connection = createConnection({ device, http });
  afterThisTest(connection.start());
  const reconnected = new Promise(connection.onReconnect);
  faults.script({ answer: 503 });
  await expect(http.get('/home')).rejects.toMatchObject({ kind: 'offline' });

  jest.runOnlyPendingTimers();
  await reconnected;

  expect(connection.state.get()).toEqual({ online: true });
});
