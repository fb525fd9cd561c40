import { requiredText } from '@chicory/domain/schemas/common';
import {
  preferenceChange,
  textNumber,
} from '@chicory/domain/schemas/notifications';
import { z } from 'zod';
import { noContent } from '../http/replies.js';
import { getPreferences, setPreference, setTextNumber } from './preferences.js';
import { registerPushToken } from './pushTokens.js';
import { preferencesReply } from './replies.js';

const pushToken = z.object({ token: requiredText(500, 'Send a token') });

export default async function notificationRoutes(
  app,
  { database, mailer, pushSender, textSender },
) {
  const isSetUp = {
    push: Boolean(pushSender),
    email: Boolean(mailer),
    sms: Boolean(textSender),
  };

  app.get(
    '/notification-preferences',
    {
      schema: { response: { 200: preferencesReply } },
      config: { access: 'member' },
    },
    async ({ actor }) => ({
      ...(await getPreferences(database.db, actor.id)),
      isSetUp,
    }),
  );

  app.patch(
    '/notification-preferences',
    {
      schema: { body: preferenceChange, response: { 204: noContent } },
      config: { access: 'member' },
    },
    async ({ actor, body }, reply) => {
      await database.transaction(tx => setPreference(tx, actor, body));
      return reply.code(204).send();
    },
  );

  app.put(
    '/notification-preferences/phone',
    {
      schema: { body: textNumber, response: { 204: noContent } },
      config: { access: 'member' },
    },
    async ({ actor, body }, reply) => {
      await database.transaction(tx => setTextNumber(tx, actor, body));
      return reply.code(204).send();
    },
  );

  app.put(
    '/push-token',
    {
      schema: { body: pushToken, response: { 204: noContent } },
      config: { access: 'user' },
    },
    async ({ signIn, body }, reply) => {
      await database.transaction(tx =>
        registerPushToken(tx, signIn.id, body.token),
      );
      return reply.code(204).send();
    },
  );
}
