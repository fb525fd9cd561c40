import { once } from 'node:events';
import http from 'node:http';
import createScript from './createScript.js';
import { forwardRequest, forwardUpgrade, relayReply } from './forward.js';

const CONTROL_PATH = '/_faults';

/** The preview's page has another origin than the API. */
function allowBrowsers(request, response) {
  const headers = request.headers['access-control-request-headers'] ?? '';
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Allow-Methods', '*');
  response.setHeader('Access-Control-Allow-Headers', headers);
  response.setHeader('Access-Control-Expose-Headers', '*');
}

/**
 * An HTTP layer in front of the real API. It passes everything through, except
 * what is scripted: a status, 'timeout' (no answer), 'lostReply' (the API acts,
 * but its reply never arrives) or 'hold' (waits for `release`).
 * `POST /_faults?answer=503&method=POST&path=/clients&times=1` scripts it too.
 */
export default async function startFaults({
  apiUrl,
  host = '127.0.0.1',
  port = 0,
}) {
  const script = createScript();
  const requests = [];
  const held = [];
  const sockets = new Set();
  let isReachable = true;

  function answer(request, response) {
    const scripted = script.take(request);
    const passThrough = () =>
      forwardRequest(apiUrl, request, reply => relayReply(reply, response));

    if (!scripted) {
      passThrough();
    } else if (scripted === 'hold') {
      held.push(passThrough);
    } else if (scripted === 'lostReply') {
      forwardRequest(apiUrl, request, reply => {
        reply.destroy();
        response.destroy();
      });
    } else if (scripted !== 'timeout') {
      response.writeHead(Number(scripted), {
        'Content-Type': 'application/json',
      });
      response.end(JSON.stringify({ code: 'scripted' }));
    }
  }

  function control(line, response) {
    const isKnown = /^([45]\d\d|timeout|lostReply)$/.test(line.answer);
    if (isKnown) {
      script.add(line);
    }
    response.writeHead(isKnown ? 204 : 400).end();
  }

  const server = http.createServer(
    { keepAliveTimeout: 0 },
    (request, response) => {
      const [path, query] = request.url.split('?');
      const params = Object.fromEntries(new URLSearchParams(query));
      allowBrowsers(request, response);

      if (request.method === 'OPTIONS') {
        response.writeHead(204).end();
      } else if (path === CONTROL_PATH) {
        control(params, response);
      } else {
        requests.push({ method: request.method, path });
        answer(request, response);
      }
    },
  );

  server.on('upgrade', (request, socket) =>
    forwardUpgrade(apiUrl, request, socket),
  );
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    if (!isReachable) {
      socket.destroy();
    }
  });

  function setReachable(reachable) {
    isReachable = reachable;
    if (!reachable) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  await once(server.listen(port, host), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    script: script.add,
    clear: script.clear,
    release: () => held.splice(0).forEach(passThrough => passThrough()),
    setReachable,
    close() {
      setReachable(false);
      return once(server.close(), 'close');
    },
  };
}
