import { connect } from 'node:net';
import { startTcpServer } from './tcpServer.js';

const POSTGRES_PORT = 5432;

/** A stretch of network in front of `targetUrl` that can be made to fail. */
export async function startRelay(targetUrl) {
  const target = new URL(targetUrl);
  const links = new Set();
  let state = 'open';

  function link(near) {
    const far = connect(target.port || POSTGRES_PORT, target.hostname);
    const ends = [near, far];
    links.add(ends);
    ends.forEach(end => end.setNoDelay());
    far.on('error', () => far.destroy());
    near.pipe(far).pipe(near);
  }

  const server = await startTcpServer(near => {
    if (state === 'open') {
      link(near);
    } else if (state === 'cut') {
      near.resetAndDestroy();
    }
  });

  /** Ends every connection, and each new one at once. */
  function cut() {
    state = 'cut';
    links.forEach(ends => ends.forEach(end => end.destroy()));
    links.clear();
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${server.port}`;

  return {
    url: url.href,
    cut,
    /** Carries nothing more, and tells neither end. */
    silence() {
      state = 'silent';
      links.forEach(ends => ends.forEach(end => end.unpipe()));
    },
    /** New connections work again. Those that were silenced stay silent. */
    mend() {
      state = 'open';
    },
    close() {
      cut();
      return server.close();
    },
  };
}
