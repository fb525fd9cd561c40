import { io } from 'socket.io-client';

/** A member's open socket. `heard` collects each event as `{event, …payload}`. */
export async function connectSocket(apiUrl, member, context) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token: member.tokens.accessToken, practiceId: member.practiceId },
  });
  context.after(() => socket.close());
  const heard = [];
  socket.onAny((event, payload) => heard.push({ event, ...payload }));

  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  /** Waits for the first event, past or to come, that `matches`. */
  function hear(matches) {
    return new Promise(resolve => {
      const check = () => heard.some(matches) && resolve(heard.find(matches));
      socket.onAny(check);
      check();
    });
  }

  return { socket, heard, hear };
}
