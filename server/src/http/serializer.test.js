import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { pageOf } from './replies.js';
import { serializerCompiler } from './serializer.js';

const serialize = serializerCompiler({
  schema: pageOf(z.object({ id: z.string() })),
});

test('leaves out what the schema does not name', () => {
  const reply = { items: [{ id: 'a', passwordHash: 'b' }], nextCursor: null };
  assert.equal(serialize(reply), '{"items":[{"id":"a"}],"nextCursor":null}');
});

test('refuses a reply that breaks its schema', () => {
  assert.throws(
    () => serialize({ items: [{ id: 1 }], nextCursor: null }),
    ResponseSerializationError,
  );
});
