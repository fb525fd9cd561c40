import { createHash, randomBytes } from 'node:crypto';
import { unauthorized } from '../http/errors.js';

const ACCESS_TOKEN_LIFE = '15m';

/** 256 random bits, safe in a URL. */
export const newSecret = () => randomBytes(32).toString('base64url');

/** What is stored in place of a secret. */
export const digestOf = secret =>
  createHash('sha256').update(secret).digest('base64url');

/** The reply to signing in and to refreshing. */
export function tokensFor(jwt, { id, userId, refreshToken }) {
  const accessToken = jwt.sign(
    { sub: userId, sid: id },
    { expiresIn: ACCESS_TOKEN_LIFE },
  );
  return { accessToken, refreshToken };
}

/** The sign-in that an access token stands for. */
export function readAccessToken(jwt, token) {
  let claims;
  try {
    claims = jwt.verify(token);
  } catch {
    throw unauthorized();
  }
  if (!claims.sid) {
    throw unauthorized();
  }
  return { id: claims.sid, userId: claims.sub };
}
