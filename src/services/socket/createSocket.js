import { io } from 'socket.io-client';
import createState from '../../utils/createState';
import { tolerateFailure } from '../core/failures';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;
const ACK_TIMEOUT_MS = 10_000;

/** The app's one socket. It is open while a member is signed in to a practice. */
export default function createSocket({ apiUrl, session, connection }) {
  const state = createState({ connected: false });
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: FIRST_RETRY_MS,
    reconnectionDelayMax: LONGEST_RETRY_MS,
    // A function, so that each attempt sends the newest token.
    auth: send =>
      send({
        token: session.accessToken(),
        practiceId: session.state.get().practice?.id,
      }),
  });
  let refusals = 0;
  let retryTimer;

  function connect() {
    if (session.state.get().status === 'signedIn' && !socket.connected) {
      // Disconnecting first cuts short a wait between attempts.
      socket.disconnect().connect();
    }
  }

  function disconnect() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  /** socket.io retries a lost network by itself, but not a refusal. */
  function retryAfterRefusal(reason) {
    const delayMs = Math.min(FIRST_RETRY_MS * 2 ** refusals, LONGEST_RETRY_MS);
    refusals += 1;
    retryTimer = setTimeout(async () => {
      const renew =
        reason === 'unauthorized' ? session.refresh : session.reloadProfile;
      await renew().catch(tolerateFailure);
      connect();
    }, delayMs);
  }

  socket.on('connect', () => {
    refusals = 0;
    state.set({ connected: true });
  });
  socket.on('disconnect', reason => {
    state.set({ connected: false });
    if (reason === 'io server disconnect') {
      retryAfterRefusal(reason);
    }
  });
  socket.on('connect_error', error => {
    if (!socket.active) {
      retryAfterRefusal(error.message);
    }
  });

  return {
    state,
    emit: (...args) => socket.emit(...args),
    emitWithAck: (...args) =>
      socket.timeout(ACK_TIMEOUT_MS).emitWithAck(...args),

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
