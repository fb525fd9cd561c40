import { z } from 'zod';
import { StartupError } from './startup.js';

const required = z.string('is missing');
const optional = z.string().optional();
const secret = length =>
  required.min(length, `needs at least ${length} characters`);
const address = required.pipe(
  z.url({ protocol: /^https?$/, error: 'is not an http(s) address' }),
);
const baseAddress = address.transform(url => url.replace(/\/+$/, ''));
const count = z.coerce
  .number('is not a number')
  .int('is not a whole number')
  .min(0, 'is negative');

const databaseSettings = z.object({
  DATABASE_URL: required.pipe(
    z.url({
      protocol: /^postgres(ql)?$/,
      error: 'is not an address like postgres://user:password@host:5432/name',
    }),
  ),
});

const serverSettings = databaseSettings.extend({
  TOKEN_SECRET: secret(32),
  PLATFORM_KEY: secret(16),
  PUBLIC_URL: baseAddress,
  MEDIA_DIR: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65535, 'is not a port').default(3000),
  TRUSTED_PROXIES: optional,
  LOG_LEVEL: z
    .enum(
      ['info', 'warn', 'error', 'silent'],
      'is not info, warn, error or silent',
    )
    .default('info'),
  REQUESTS_PER_MINUTE: count.default(6000),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'is not an smtp(s) address' })
    .optional(),
  MAIL_FROM: optional,
  PUSH_URL: address.optional(),
  PUSH_KEY: optional,
  TEXT_URL: address.optional(),
  TEXT_KEY: optional,
  OIDC_ISSUER: address.optional(),
  OIDC_CLIENT_ID: optional,
  OIDC_CLIENT_SECRET: optional,
  SPEECH_URL: baseAddress.optional(),
  SPEECH_MODEL: optional,
  SPEECH_KEY: optional,
  DRAFT_URL: baseAddress.optional(),
  DRAFT_MODEL: optional,
  DRAFT_KEY: optional,
  DRAFT_CONTEXT_TOKENS: count.default(2048),
  TURN_URL: optional,
  TURN_SECRET: optional,
});

/** Setting an address on the left makes the setting on the right required. */
const COMPANIONS = {
  SMTP_URL: 'MAIL_FROM',
  OIDC_ISSUER: 'OIDC_CLIENT_ID',
  SPEECH_URL: 'SPEECH_MODEL',
  DRAFT_URL: 'DRAFT_MODEL',
  TURN_URL: 'TURN_SECRET',
};

function requireCompanions(settings, context) {
  for (const [name, companion] of Object.entries(COMPANIONS)) {
    if (settings[name] && !settings[companion]) {
      context.addIssue({
        code: 'custom',
        path: [companion],
        message: `is missing, and ${name} needs it`,
      });
    }
  }
}

function read(schema, environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new StartupError(
      error.issues
        .map(issue => `${issue.path[0]} ${issue.message}.`)
        .join('\n'),
    );
  }
  return data;
}

export function readSettings(environment) {
  return read(serverSettings.superRefine(requireCompanions), environment);
}

export function readDatabaseUrl(environment) {
  return read(databaseSettings, environment).DATABASE_URL;
}
