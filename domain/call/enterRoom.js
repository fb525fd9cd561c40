const RETRY_AFTER_MS = 2000;

/**
 * Holds a place in a video room, for host and client alike, and connects
 * `media` (an open VideoProvider) to whoever the server pairs it with. Media
 * flows only while the server vouches for that pair.
 *
 * `fetchToken` answers a room token, or null once the room is gone.
 * `onDismissed` gets 'ended', 'replaced', 'hosted' or 'full'.
 */
export default function enterRoom({
  io,
  serverUrl,
  fetchToken,
  media,
  onChange,
  onDismissed,
}) {
  let left = false;
  let revision = 0;
  let peerId = null;
  let retryTimer = null;
  // A peer on another server can be heard from before the roster names them.
  let earlySignals = [];

  const socket = io(`${serverUrl}/calls`, {
    transports: ['websocket'],
    forceNew: true,
    auth: authenticate,
  });

  /** Tokens are short-lived, so every connection fetches its own. */
  async function authenticate(present) {
    // The server refuses an empty token, and that leads to another try.
    const token = await fetchToken().catch(() => '');
    if (left) {
      return;
    }
    if (token === null) {
      dismiss('ended');
    } else {
      present({ token });
    }
  }

  function pairWith(peer) {
    if ((peer?.id ?? null) === peerId) {
      return;
    }
    media.disconnect();
    peerId = peer?.id ?? null;
    if (peer) {
      media.connect({
        isCaller: peer.isCalled,
        iceServers: peer.iceServers,
        send: signal => socket.emit('signal', signal),
      });
      earlySignals.filter(({ from }) => from === peerId).forEach(receive);
      earlySignals = [];
    }
  }

  function receive({ from, signal }) {
    if (from === peerId) {
      media.receive(signal);
    } else {
      earlySignals.push({ from, signal });
    }
  }

  function handleRoster(roster) {
    if (roster.revision > revision) {
      revision = roster.revision;
      pairWith(roster.peer);
      onChange({
        online: true,
        paired: roster.peer !== null,
        admitted: roster.admitted,
        waiting: roster.waiting,
        startedAt:
          roster.elapsedMs === null ? null : Date.now() - roster.elapsedMs,
      });
    }
  }

  function handleDrop() {
    pairWith(null);
    onChange({ online: false, paired: false, waiting: [] });
    // socket.io retries a lost network by itself, but not a refusal.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), RETRY_AFTER_MS);
    }
  }

  function admit(guestId) {
    socket.emit('admit', guestId);
  }

  function leave() {
    left = true;
    clearTimeout(retryTimer);
    socket.off().disconnect();
  }

  function dismiss(reason) {
    leave();
    onDismissed(reason);
  }

  socket.on('roster', handleRoster);
  socket.on('signal', receive);
  socket.on('dismissed', dismiss);
  socket.on('disconnect', handleDrop);
  socket.on('connect_error', handleDrop);

  return { admit, leave };
}
