import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { apiForTests } from '../../../dev/testing/apiForTests.js';
import { eventually } from '../../../dev/testing/eventually.js';
import {
  createClientWithApp,
  subscribe,
} from '../../../dev/testing/notifications.js';

const api = await apiForTests({ worker: true });

test('sends every push while the mail server hangs', async context => {
  const testEnded = once(context.signal, 'abort');
  context.mock.method(api.mailer, 'send', () => testEnded);
  const { practitioner, book } = await createClientWithApp(api.url);
  const addresses = await subscribe(practitioner, 'booking_new');

  for (let hour = 0; hour < 12; hour += 1) {
    const visit = await book(hour);
    const push = await eventually(
      () => api.gateway.sentTo(addresses.push)[hour],
    );
    assert.equal(push.data.refId, visit.id);
  }
});
