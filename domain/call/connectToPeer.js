import createPeerConnection from './createPeerConnection.js';

export const REDIAL_AFTER_MS = 12_000;

export const NOT_CONNECTED = {
  connected: false,
  remoteStream: null,
  remoteCameraOn: true,
  remoteMicrophoneOn: true,
};

/**
 * Keeps two people connected until it is closed. The caller dials, and dials
 * again whenever the line has been down for a while. The other side answers
 * the newest attempt.
 */
export default function connectToPeer({ isCaller, send, onChange, ...media }) {
  let attempt = 0;
  let connection = null;
  let redialTimer = null;
  // Signals that cross between two servers can overtake each other.
  let earlyCandidates = [];

  function begin(number) {
    connection?.close();
    attempt = number;
    onChange(NOT_CONNECTED);
    connection = createPeerConnection({
      ...media,
      send: signal => send({ ...signal, attempt: number }),
      onChange(changes) {
        if (isCaller && 'connected' in changes) {
          watchLine(changes.connected);
        }
        onChange(changes);
      },
    });
  }

  function watchLine(connected) {
    clearTimeout(redialTimer);
    if (!connected) {
      redialTimer = setTimeout(dial, REDIAL_AFTER_MS);
    }
  }

  function dial() {
    watchLine(false);
    begin(attempt + 1);
    connection.offer().catch(leaveToRedial);
  }

  async function addCandidates() {
    if (!connection?.takesCandidates()) {
      return;
    }
    const due = earlyCandidates.filter(signal => signal.attempt === attempt);
    earlyCandidates = earlyCandidates.filter(
      signal => signal.attempt > attempt,
    );
    await Promise.all(
      due.map(signal => connection.addCandidate(signal.candidate)),
    );
  }

  async function handle(signal) {
    if (signal.candidate) {
      earlyCandidates.push(signal);
    } else {
      if (!isCaller && signal.attempt > attempt) {
        begin(signal.attempt);
      }
      if (signal.attempt === attempt) {
        await connection.accept(signal.description);
      }
    }
    await addCandidates();
  }

  if (isCaller) {
    dial();
  }

  return {
    receive: signal => handle(signal).catch(leaveToRedial),
    shareSwitches: () => connection?.shareSwitches(),
    close() {
      clearTimeout(redialTimer);
      connection?.close();
      onChange(NOT_CONNECTED);
    },
  };
}

/** A failed step leaves the line down, which both screens show and the next attempt mends. */
function leaveToRedial() {}
