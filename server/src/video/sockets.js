import { ApiError } from '../http/errors.js';
import {
  callSockets,
  peerOf,
  readRoster,
  roomChannel,
  viewOf,
} from './roster.js';
import { memberRoom, signInRoom } from '../live/sockets.js';
import {
  admitGuest,
  changeSeats,
  renewSeat,
  takeSeat,
  vacateSeat,
} from './seats.js';
import { signalSchema } from './signals.js';
import { readRoomToken } from './tokens.js';

// Setting up a call takes a few dozen.
const MAX_EVENTS_PER_HEARTBEAT = 300;

/** The `/calls` namespace. All it knows is in the database, so any process can hold any seat. */
export function attachCallSockets(app, adapters) {
  const sockets = callSockets(app.io);
  const stays = new Set();

  sockets.use((socket, next) => {
    socket.data.pass = readRoomToken(
      app.jwt,
      socket.handshake.auth.token,
      adapters.clock.now(),
    );
    next(socket.data.pass ? undefined : new Error('unauthorized'));
  });

  sockets.on('connection', async socket => {
    const stay = attend(socket, { ...adapters, io: app.io });
    stays.add(stay);
    await stay;
    stays.delete(stay);
  });

  // A process that stops in good order gives up its seats before the database closes.
  app.addHook('onClose', () => Promise.all(stays));
}

/** Serves one socket, and settles once it has gone and its seat is free. */
async function attend(socket, dependencies) {
  const { database, settings, clock, logger } = dependencies;
  const { pass } = socket.data;
  const { roomId } = pass;
  const socketId = socket.id;
  const gone = new Promise(resolve => socket.once('disconnect', resolve));
  const change = work => changeSeats(dependencies, roomId, work);

  function logFailure(err) {
    if (!(err instanceof ApiError)) {
      logger.error({ err }, 'A video room event failed');
    }
  }

  /** The other end answers by coming back with a fresh token. */
  function drop(err) {
    logFailure(err);
    socket.disconnect(true);
  }

  async function sitDown() {
    const dismissal = await change((tx, actor, room) =>
      takeSeat(tx, actor, room, { pass, socketId }),
    );
    if (dismissal) {
      socket.nsp.to(dismissal.socketId).emit('dismissed', dismissal.reason);
    }
  }

  function admit(guestId) {
    return change((tx, actor, room) =>
      admitGuest(tx, actor, room, { pass, socketId, guestId }),
    );
  }

  async function relay(message) {
    const signal = signalSchema.safeParse(message).data;
    const peer = peerOf(
      await readRoster(database.db, roomId, clock.now()),
      socketId,
    );
    if (signal && peer) {
      socket.to(peer.socketId).emit('signal', { from: socketId, signal });
    }
  }

  /** Also repeats the roster, in case one was lost between two processes. */
  async function staySeated() {
    await renewSeat(database.db, roomId, socketId, clock.now());
    const roster = await readRoster(database.db, roomId, clock.now());
    const seat = roster.seats.find(taken => taken.socketId === socketId);
    if (seat) {
      socket.emit('roster', viewOf(roster, seat, settings));
    } else {
      socket.disconnect(true);
    }
  }

  limitEvents(socket);
  socket.join(roomChannel(roomId));
  socket.on('signal', message => relay(message).catch(logFailure));
  socket.conn.on('heartbeat', () => staySeated().catch(logFailure));
  if (pass.isHost) {
    socket.join([memberRoom(pass.personId), signInRoom(pass.signInId)]);
    socket.on('admit', guestId => admit(guestId).catch(drop));
  }

  await sitDown().catch(drop);
  await gone;
  await change(tx => vacateSeat(tx, roomId, socketId)).catch(logFailure);
}

function limitEvents(socket) {
  let events = 0;
  socket.conn.on('heartbeat', () => {
    events = 0;
  });
  socket.onAny(() => {
    events += 1;
    if (events > MAX_EVENTS_PER_HEARTBEAT) {
      socket.disconnect(true);
    }
  });
}
