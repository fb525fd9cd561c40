import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A push and text gateway that keeps what it is sent in `received`. */
export async function startGateway() {
  const received = [];
  let isDown = false;

  const server = createServer(async (request, response) => {
    // A sender may be killed mid-request.
    const message = await json(request).catch(() => null);
    if (message && !isDown) {
      received.push({
        channel: request.url.slice(1),
        key: request.headers['idempotency-key'],
        ...message,
      });
    }
    response.writeHead(isDown ? 503 : 204).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    received,
    sentTo: address => received.filter(message => message.to === address),
    setDown(down) {
      isDown = down;
    },
    close: () => once(server.close(), 'close'),
  };
}
