import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { guardRoutes } from './access/guard.js';
import activityRoutes from './activity/routes.js';
import appointmentRoutes from './appointments/routes.js';
import authRoutes from './auth/routes.js';
import availabilityRoutes from './availability/routes.js';
import billingRoutes from './billing/routes.js';
import catalogRoutes from './catalog/routes.js';
import clientRoutes from './clients/routes.js';
import homeRoutes from './home/routes.js';
import { handleError } from './http/errorHandler.js';
import { notFound, tooMany } from './http/errors.js';
import healthRoutes from './http/health.js';
import { publishOpenApi } from './http/openApi.js';
import { serializerCompiler } from './http/serializer.js';
import intakeRoutes from './intake/routes.js';
import { attachSockets } from './live/sockets.js';
import mediaRoutes from './media/routes.js';
import memberRoutes from './members/routes.js';
import messageRoutes from './messages/routes.js';
import noteRoutes from './notes/routes.js';
import notificationRoutes from './notifications/routes.js';
import practiceRoutes from './practices/routes.js';
import scribeRoutes from './scribe/routes.js';
import singleSignOnRoutes from './singleSignOn/routes.js';
import syncRoutes from './sync/routes.js';
import taskRoutes from './tasks/routes.js';
import videoRoutes from './video/routes.js';

const AREAS = [
  activityRoutes,
  appointmentRoutes,
  authRoutes,
  availabilityRoutes,
  billingRoutes,
  catalogRoutes,
  clientRoutes,
  healthRoutes,
  homeRoutes,
  intakeRoutes,
  mediaRoutes,
  memberRoutes,
  messageRoutes,
  noteRoutes,
  notificationRoutes,
  practiceRoutes,
  scribeRoutes,
  singleSignOnRoutes,
  syncRoutes,
  taskRoutes,
  videoRoutes,
];

/** Builds the API from the adapters it is handed (see adapters.js). */
export async function buildApp(adapters) {
  const { settings, logger } = adapters;
  const app = Fastify({
    loggerInstance: logger,
    // Its lines hold the URL, which can hold a search for a client's name.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });
  app.addHook('onRequest', protectReply);
  app.addHook('onResponse', logRequest);

  await guardRoutes(app, adapters);
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    keyGenerator: request => request.signIn?.userId ?? request.ip,
    allowList: request => request.actor?.role === 'platform',
    errorResponseBuilder: () =>
      tooMany('Too many requests. Try again in a minute.'),
  });
  await publishOpenApi(app);
  attachSockets(app, adapters);

  for (const routes of AREAS) {
    app.register(routes, adapters);
  }
  return app;
}

// Fastify's plugin for helmet would build this again for each request.
const setSecurityHeaders = helmet();

function protectReply(request, reply, done) {
  // React Native's HTTP cache would keep replies on the phone in plain text.
  reply.header('Cache-Control', 'no-store');
  setSecurityHeaders(request.raw, reply.raw, done);
}

async function logRequest(request, reply) {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
}
