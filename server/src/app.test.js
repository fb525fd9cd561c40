import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiForTests } from '../../dev/testing/apiForTests.js';

const { app } = await apiForTests();

test('answers the health check', async () => {
  assert.deepEqual((await app.inject('/health')).json(), { status: 'ok' });
});

test('forbids caching, of a refusal too', async () => {
  assert.equal(
    (await app.inject('/clients')).headers['cache-control'],
    'no-store',
  );
});

test('answers an unknown address in the usual error shape', async () => {
  assert.equal((await app.inject('/nowhere')).json().code, 'not_found');
});

test('answers broken JSON with a 400 that does not quote it', async () => {
  const reply = await app.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'Content-Type': 'application/json' },
    body: '{"email": secret',
  });
  assert.deepEqual(
    [reply.statusCode, reply.json().message],
    [400, 'This request could not be read.'],
  );
});

test('describes its routes in OpenAPI', async () => {
  const { paths } = (await app.inject('/openapi.json')).json();
  const { schema } =
    paths['/clients'].post.requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['firstName', 'lastName', 'id']);
});
