import { SIGN_ON_RETURN_URL } from '@chicory/domain/schemas/auth';
import { text } from '@chicory/domain/schemas/common';
import { z } from 'zod';
import { tokensReply } from '../auth/replies.js';
import { startSignIn } from '../auth/signIns.js';
import { tokensFor } from '../auth/tokens.js';
import { notSetUp, refused } from '../http/errors.js';
import { hearProvider, redeemCode, startAttempt } from './operations.js';

const CALLBACK_PATH = '/auth/sso/callback';

const secret = text(128);

export default async function singleSignOnRoutes(
  app,
  { database, settings, clock, identityProvider },
) {
  app.addHook('preHandler', async () => {
    if (!identityProvider) {
      throw notSetUp('Single sign-on');
    }
  });

  app.post(
    '/auth/sso/start',
    {
      schema: {
        body: z.object({ challenge: secret }),
        response: { 200: z.object({ url: z.string() }) },
      },
      config: { access: 'public' },
    },
    async ({ body, log }) => {
      const attempt = await startAttempt(
        database.db,
        body.challenge,
        clock.now(),
      );
      const redirectUri = settings.PUBLIC_URL + CALLBACK_PATH;
      try {
        return {
          url: await identityProvider.authorizationUrl({
            ...attempt,
            redirectUri,
          }),
        };
      } catch (err) {
        log.warn({ err }, 'The sign-on provider did not answer');
        throw refused(
          'provider_down',
          'Your sign-on provider is not answering. Try again, or use your password.',
        );
      }
    },
  );

  app.get(
    CALLBACK_PATH,
    {
      schema: { querystring: z.object({ state: secret }) },
      config: { access: 'public' },
    },
    async ({ url, log }, reply) => {
      const callbackUrl = new URL(settings.PUBLIC_URL + url);
      const outcome = await hearProvider(
        database.db,
        identityProvider,
        callbackUrl,
        clock.now(),
      ).catch(err => {
        log.warn({ err }, 'A single sign-on failed');
        return { error: 'failed' };
      });
      return reply.redirect(
        `${SIGN_ON_RETURN_URL}?${new URLSearchParams(outcome)}`,
      );
    },
  );

  app.post(
    '/auth/sso/finish',
    {
      schema: {
        body: z.object({ code: secret, verifier: secret }),
        response: { 200: tokensReply },
      },
      config: { access: 'public' },
    },
    async ({ body }) => {
      const userId = await redeemCode(database.db, body, clock.now());
      const signIn = await database.transaction(tx =>
        startSignIn(tx, userId, clock.now()),
      );
      return tokensFor(app.jwt, signIn);
    },
  );
}
