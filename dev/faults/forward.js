import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';

/** Sends the request on to the API, and hands its reply to `onReply`. */
export function forwardRequest(apiUrl, request, onReply) {
  const { method, headers, url: path, socket } = request;
  const upstream = http.request(
    apiUrl,
    { method, headers, path, agent: false },
    onReply,
  );
  upstream.on('error', () => socket.destroy());
  request.on('error', () => upstream.destroy());
  request.pipe(upstream);
}

export function relayReply(reply, response) {
  response.writeHead(reply.statusCode, reply.headers);
  pipeline(reply, response, () => reply.destroy());
}

export function forwardUpgrade(apiUrl, request, socket) {
  const { hostname, port } = new URL(apiUrl);
  const upstream = net.connect(Number(port), hostname);
  const headers = Object.entries(request.headers)
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('');
  upstream.write(`GET ${request.url} HTTP/1.1\r\n${headers}\r\n`);
  socket.pipe(upstream).pipe(socket);

  for (const event of ['error', 'close']) {
    socket.on(event, () => upstream.destroy());
    upstream.on(event, () => socket.destroy());
  }
}
