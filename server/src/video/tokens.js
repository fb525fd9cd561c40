import { createHmac } from 'node:crypto';
import { LINK_HOURS } from '@chicory/domain/schemas/video';

const ROOM_TOKEN_SECONDS = 120;
// A relay checks the credential again during a call, so it lasts as long as a call can.
const TURN_SECONDS = LINK_HOURS * 60 * 60;

const secondsOf = instant => Math.floor(instant.getTime() / 1000);

/** `pass` is `{roomId, isHost, personId}`, and for a host `signInId` too. */
export function signRoomToken(jwt, pass, now) {
  return jwt.sign({ pass, exp: secondsOf(now) + ROOM_TOKEN_SECONDS });
}

/** The pass in a room token, or null if this is no such token or has expired. */
export function readRoomToken(jwt, token, now) {
  try {
    return jwt.verify(token, { clockTimestamp: now.getTime() }).pass ?? null;
  } catch {
    return null;
  }
}

/** Time-limited credentials, as coturn's `use-auth-secret` expects them. */
export function iceServersFor(settings, roomId, now) {
  if (!settings.TURN_URL) {
    return [];
  }
  const username = `${secondsOf(now) + TURN_SECONDS}:${roomId}`;
  const credential = createHmac('sha1', settings.TURN_SECRET)
    .update(username)
    .digest('base64');
  const urls = settings.TURN_URL.split(',').map(url => url.trim());
  return [{ urls, username, credential }];
}
