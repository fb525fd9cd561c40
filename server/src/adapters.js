import { openDatabase } from './database/database.js';
import { createMailer } from './mail/mailer.js';
import createMediaStore from './media/store.js';
import { createGateway } from './notifications/gateway.js';
import { createDrafter } from './scribe/drafter.js';
import { createTranscriber } from './scribe/transcriber.js';
import { createIdentityProvider } from './singleSignOn/identityProvider.js';

/** An adapter whose address is not set is null, and its feature says so. */
const ifSet = (create, options) => (options.url ? create(options) : null);

/** The real adapters: all that the API and its jobs reach outside themselves. */
export function createAdapters(settings, logger) {
  return {
    settings,
    logger,
    clock: { now: () => new Date() },
    database: openDatabase(settings.DATABASE_URL, logger),
    mediaStore: createMediaStore(settings.MEDIA_DIR),
    mailer: ifSet(createMailer, {
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
    }),
    pushSender: ifSet(createGateway, {
      url: settings.PUSH_URL,
      apiKey: settings.PUSH_KEY,
    }),
    textSender: ifSet(createGateway, {
      url: settings.TEXT_URL,
      apiKey: settings.TEXT_KEY,
    }),
    identityProvider: ifSet(createIdentityProvider, {
      url: settings.OIDC_ISSUER,
      clientId: settings.OIDC_CLIENT_ID,
      clientSecret: settings.OIDC_CLIENT_SECRET,
    }),
    transcriber: ifSet(createTranscriber, {
      url: settings.SPEECH_URL,
      model: settings.SPEECH_MODEL,
      apiKey: settings.SPEECH_KEY,
    }),
    drafter: ifSet(createDrafter, {
      url: settings.DRAFT_URL,
      model: settings.DRAFT_MODEL,
      apiKey: settings.DRAFT_KEY,
      contextTokens: settings.DRAFT_CONTEXT_TOKENS,
    }),
  };
}
