import { once } from 'node:events';
import { createServer } from 'node:net';

/** A loopback server that hands each connection to `serve`. */
export async function startTcpServer(serve) {
  const sockets = new Set();
  const server = createServer(socket => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
    serve(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    sockets,
    close() {
      sockets.forEach(socket => socket.destroy());
      return once(server.close(), 'close');
    },
  };
}
