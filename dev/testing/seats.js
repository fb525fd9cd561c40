import { io } from 'socket.io-client';

/**
 * Someone in a video room with no camera: a bare socket that keeps what it is
 * told. Settles once it is seated or dismissed, and rejects if it is refused.
 */
export async function sitWithToken(apiUrl, token) {
  const socket = io(`${apiUrl}/calls`, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token },
  });
  const seat = { socket, roster: null, signals: [], dismissal: null, until };

  socket.on('roster', roster => {
    if (roster.revision > (seat.roster?.revision ?? 0)) {
      seat.roster = roster;
    }
  });
  socket.on('signal', ({ signal }) => seat.signals.push(signal));
  socket.on('dismissed', reason => {
    seat.dismissal = reason;
  });

  /** Waits until `find(seat)` gives something, and gives that. */
  async function until(find) {
    while (!find(seat)) {
      await new Promise(resolve =>
        ['roster', 'signal', 'dismissed', 'disconnect'].forEach(event =>
          socket.once(event, resolve),
        ),
      );
    }
    return find(seat);
  }

  await new Promise((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  await until(() => seat.roster || seat.dismissal || socket.disconnected);
  return seat;
}

export async function fetchGuestToken(shareUrl, guestId = crypto.randomUUID()) {
  const reply = await fetch(`${shareUrl}/token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ guestId }),
  });
  return (await reply.json()).token;
}

/** Does what the client's page does when they join the waiting room. */
export async function sitAsGuest({ shareUrl }, options = {}) {
  const { id = crypto.randomUUID(), apiUrl = new URL(shareUrl).origin } =
    options;
  const seat = await sitWithToken(apiUrl, await fetchGuestToken(shareUrl, id));
  return Object.assign(seat, { id });
}
