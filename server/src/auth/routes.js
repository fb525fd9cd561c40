import { credentials } from '@chicory/domain/schemas/auth';
import { z } from 'zod';
import { unauthorized } from '../http/errors.js';
import { noContent } from '../http/replies.js';
import { disconnectSignIn } from '../live/sockets.js';
import { checkPassword } from './passwords.js';
import { profileReply, tokensReply } from './replies.js';
import { endSignIn, renewSignIn, startSignIn } from './signIns.js';
import { tokensFor } from './tokens.js';
import { getProfile } from './users.js';

const refreshTokenBody = z.object({ refreshToken: z.string().max(200) });

export default async function authRoutes(app, { database, clock }) {
  async function signOut(refreshToken) {
    const ended = await endSignIn(database.db, refreshToken);
    if (ended) {
      disconnectSignIn(app.io, ended.id);
    }
  }

  app.post(
    '/auth/login',
    {
      schema: { body: credentials, response: { 200: tokensReply } },
      config: { access: 'public' },
    },
    async ({ body }) => {
      const user = await checkPassword(database.db, body, clock.now());
      const signIn = await database.transaction(tx =>
        startSignIn(tx, user.id, clock.now()),
      );
      return tokensFor(app.jwt, signIn);
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: { body: refreshTokenBody, response: { 200: tokensReply } },
      config: { access: 'public' },
    },
    async ({ body }) => {
      const signIn = await database.transaction(tx =>
        renewSignIn(tx, body.refreshToken, clock.now()),
      );
      if (!signIn) {
        // A token that returns after its successor was used has been copied.
        await signOut(body.refreshToken);
        throw unauthorized();
      }
      return tokensFor(app.jwt, signIn);
    },
  );

  app.post(
    '/auth/logout',
    {
      schema: { body: refreshTokenBody, response: { 204: noContent } },
      config: { access: 'public' },
    },
    async ({ body }, reply) => {
      await signOut(body.refreshToken);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    { schema: { response: { 200: profileReply } }, config: { access: 'user' } },
    ({ signIn }) => getProfile(database.db, signIn.userId),
  );
}
