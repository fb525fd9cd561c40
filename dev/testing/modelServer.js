import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

async function readBody(request) {
  const type = request.headers['content-type'];
  const body = new Response(await buffer(request), {
    headers: { 'Content-Type': type },
  });
  return type.includes('json')
    ? body.json()
    : Object.fromEntries(await body.formData());
}

/** A speech or drafting server for one test. `answer(body)` gives `{status, body}`. */
export async function startModelServer(t, answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const received = await readBody(request);
    requests.push({
      path: request.url,
      headers: request.headers,
      body: received,
    });
    const { status = 200, body = {} } = answer(received);
    response.writeHead(status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close();
  t.after(close);
  return { url: `http://127.0.0.1:${server.address().port}`, requests, close };
}
