import { io } from 'socket.io-client';
import createRetry from '../../utils/createRetry';
import createState from '../../utils/createState';
import { tolerateFailure } from '../core/failures';

const BACKOFF = { firstMs: 500, longestMs: 30_000 };

/** The app's one socket. It is open while a member is signed in to a practice. */
export default function createSocket({ apiUrl, session, connection }) {
  const state = createState({ connected: false });
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: BACKOFF.firstMs,
    reconnectionDelayMax: BACKOFF.longestMs,
    // A function, so that each attempt sends the newest token.
    auth: send =>
      send({
        token: session.accessToken(),
        practiceId: session.state.get().practice?.id,
      }),
  });
  // socket.io retries a lost network by itself, but not a refusal.
  const retry = createRetry(renewAndConnect, BACKOFF);

  function connect() {
    if (session.state.get().status === 'signedIn' && !socket.connected) {
      // Disconnecting first cuts short a wait between attempts.
      socket.disconnect().connect();
    }
  }

  function disconnect() {
    retry.reset();
    socket.disconnect();
  }

  async function renewAndConnect(refusal) {
    const renew =
      refusal === 'unauthorized' ? session.refresh : session.reloadProfile;
    await renew().catch(tolerateFailure).finally(connect);
  }

  socket.on('connect', () => {
    retry.reset();
    state.set({ connected: true });
  });
  socket.on('disconnect', reason => {
    state.set({ connected: false });
    if (reason === 'io server disconnect') {
      retry.later(reason);
    }
  });
  socket.on('connect_error', error => {
    if (!socket.active) {
      retry.later(error.message);
    }
  });

  return {
    state,

    on(event, handler) {
      socket.on(event, handler);
      return () => socket.off(event, handler);
    },

    start() {
      const stops = [
        connection.onReconnect(connect),
        session.whileSignedIn(() => {
          connect();
          return disconnect;
        }),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
