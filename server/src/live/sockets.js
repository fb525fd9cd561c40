import { Server } from 'socket.io';
import { loadMemberActor } from '../access/actors.js';
import { readAccessToken } from '../auth/tokens.js';
import { ApiError } from '../http/errors.js';
import { listAudience } from './audience.js';
import { createFanOut } from './fanOut.js';

const MAX_EVENT_BYTES = 100_000;

export const memberRoom = memberId => `member:${memberId}`;
export const signInRoom = signInId => `signIn:${signInId}`;

function disconnectRoom(io, room) {
  for (const namespace of ['/', '/calls']) {
    io.of(namespace).in(room).disconnectSockets(true);
  }
}

export function disconnectMember(io, memberId) {
  disconnectRoom(io, memberRoom(memberId));
}

export function disconnectSignIn(io, signInId) {
  disconnectRoom(io, signInRoom(signInId));
}

/**
 * While this process was not listening, its phones may have missed a change or
 * a sign-out. One that reconnects is checked afresh, and reloads what it shows.
 */
function makePhonesReconnect(io) {
  io.of('/').sockets.forEach(socket => socket.conn.close());
}

/** Sets `app.io`, and passes each committed change on as a kind and an id. */
export function attachSockets(app, { database, clock }) {
  const logFailure = err =>
    app.log.error({ err }, 'A live update was not sent');
  const io = new Server(app.server, {
    // Long polling would tie a phone to one process.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createFanOut(database.pool, {
      onListening: () => makePhonesReconnect(io),
      onError: logFailure,
    }),
  });
  app.decorate('io', io);

  io.use(async (socket, next) => {
    const { token, practiceId } = socket.handshake.auth;
    try {
      const signIn = readAccessToken(app.jwt, token);
      const actor = await loadMemberActor(
        database.db,
        signIn.id,
        practiceId,
        clock.now(),
      );
      socket.data = {
        signInId: signIn.id,
        memberId: actor.id,
        practiceId: actor.practiceId,
      };
      socket.join([memberRoom(actor.id), signInRoom(signIn.id)]);
      next();
    } catch (error) {
      next(new Error(error instanceof ApiError ? error.code : 'unavailable'));
    }
  });

  async function broadcast({ event = 'change', kind, id, ...audience }) {
    const memberIds = await listAudience(database.db, audience);
    // To socket.io, an empty list of rooms means everyone.
    if (memberIds.length > 0) {
      io.to(memberIds.map(memberRoom)).emit(event, { kind, id });
    }
  }

  const underWay = new Set();
  database.onChange(async change => {
    const sending = broadcast(change).catch(logFailure);
    underWay.add(sending);
    await sending;
    underWay.delete(sending);
  });

  // Fastify waits for open connections, so the sockets go first.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await Promise.all(underWay);
    await io.close();
  });
}
