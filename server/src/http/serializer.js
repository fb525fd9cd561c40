import { ResponseSerializationError } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Checks a reply against its schema, and drops what the schema does not name.
 * The type provider's own serializer encodes, which zod cannot compile.
 */
export function serializerCompiler({ schema, method, url }) {
  const compiled = z.compile(schema);
  return reply => {
    const { data, error } = compiled.safeParse(reply);
    if (error) {
      throw new ResponseSerializationError(method, url, { cause: error });
    }
    return JSON.stringify(data);
  };
}
