import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const SECURITY_SCHEMES = {
  accessToken: { type: 'http', scheme: 'bearer' },
  practiceId: { type: 'apiKey', in: 'header', name: 'X-Practice-Id' },
  platformKey: { type: 'http', scheme: 'bearer' },
};

const SECURITY = {
  public: [],
  user: [{ accessToken: [] }],
  platform: [{ platformKey: [] }],
  member: [{ accessToken: [], practiceId: [] }],
};

function describeRoute(document) {
  const { schema, url } = jsonSchemaTransform(document);
  const { access } = document.route.config;
  const security = SECURITY[access] ?? SECURITY.member;
  return { url, schema: { ...schema, security, 'x-access': access } };
}

export async function publishOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chicory API', version: '1.0.0' },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { access: 'public' } }, async () =>
    app.swagger(),
  );
}
