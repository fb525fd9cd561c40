import careRoutes from './routes/care.js';
import platformRoutes from './routes/platform.js';
import practiceRoutes from './routes/practice.js';
import publicRoutes from './routes/public.js';
import { RULES } from './rules.js';

/**
 * A good request for every route. A row is `[request line, rule, body]`, where
 * `{name}` stands for a record from makers.js and a string body is sent as bytes.
 */
export const SAMPLES = [
  ...publicRoutes,
  ...careRoutes,
  ...practiceRoutes,
  ...platformRoutes,
].map(([line, rule, body]) => {
  const [method, url] = line.split(' ');
  const content = typeof body === 'string' ? { bytes: body } : { body };
  return {
    line,
    route: routeOf(method, url),
    rule: RULES[rule],
    request: { method, url, ...content },
  };
});

/** One spelling for a route, whether it comes from Fastify, OpenAPI or a sample. */
export function routeOf(method, url) {
  const [path] = url.split('?');
  return `${method.toUpperCase()} ${path.replace(/:\w+|{\w+}/g, '*')}`;
}

/** What /openapi.json says of each route: its `path`, `parameters` and JSON `body`. */
export async function readOperations(api) {
  const { paths } = (await api.app.inject('/openapi.json')).json();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, { parameters = [], requestBody }]) => [
        routeOf(method, path),
        {
          path,
          parameters,
          body: requestBody?.content['application/json']?.schema,
        },
      ],
    ),
  );
  return new Map(operations);
}

/** Every `{name, schema}` that an operation takes, however deep in its body. */
export function inputsOf({ parameters, body = {} }) {
  return [...parameters, { name: 'body', schema: body }].flatMap(withParts);
}

function withParts({ name, schema }) {
  const unnamed = [
    ...(schema.anyOf ?? []),
    schema.items,
    schema.additionalProperties,
  ];
  const parts = [
    ...unnamed.filter(Boolean).map(part => ({ name, schema: part })),
    ...Object.entries(schema.properties ?? {}).map(([key, part]) => ({
      name: key,
      schema: part,
    })),
  ];
  return [{ name, schema }, ...parts.flatMap(withParts)];
}
