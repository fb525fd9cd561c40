import { timingSafeEqual } from 'node:crypto';
import { can, PERMISSIONS } from '@chicory/domain/permissions';
import jwt from '@fastify/jwt';
import { requireSignIn } from '../auth/signIns.js';
import { digestOf, readAccessToken } from '../auth/tokens.js';
import { forbidden, unauthorized } from '../http/errors.js';
import { loadMemberActor, loadPlatformActor } from './actors.js';

const ACCESS_RULES = ['public', 'user', 'platform', 'member', ...PERMISSIONS];

function bearerOf(request) {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
}

/**
 * Holds every route to the rule in its `config.access`, and sets
 * `request.signIn` and `request.actor`. A route with no rule stops the start.
 */
export async function guardRoutes(app, { database, settings, clock }) {
  await app.register(jwt, { secret: settings.TOKEN_SECRET });
  app.decorateRequest('signIn', null);
  app.decorateRequest('actor', null);

  async function admitPlatform(request) {
    const [given, expected] = [bearerOf(request), settings.PLATFORM_KEY].map(
      key => Buffer.from(digestOf(key)),
    );
    if (!timingSafeEqual(given, expected)) {
      throw unauthorized('The platform key is missing or wrong.');
    }
    const { practiceId } = request.params;
    if (practiceId !== undefined) {
      request.actor = await loadPlatformActor(
        database.db,
        practiceId,
        clock.now(),
      );
    }
  }

  async function admitUser(request, access) {
    request.signIn = readAccessToken(app.jwt, bearerOf(request));
    if (access === 'user') {
      await requireSignIn(database.db, request.signIn.id);
      return;
    }
    const practiceId = request.headers['x-practice-id'];
    request.actor = await loadMemberActor(
      database.db,
      request.signIn.id,
      practiceId,
      clock.now(),
    );
    if (access !== 'member' && !can(request.actor, access)) {
      throw forbidden();
    }
  }

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!ACCESS_RULES.includes(config?.access)) {
      throw new Error(`${method} ${url} does not state who may call it`);
    }
  });

  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'platform') {
      await admitPlatform(request);
    } else if (access !== 'public' && !request.is404) {
      await admitUser(request, access);
    }
  });
}
