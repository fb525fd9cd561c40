import { readFile } from 'node:fs/promises';
import { text } from '@chicory/domain/schemas/common';
import { newAccount } from '@chicory/domain/schemas/members';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { acceptInvite, openLink } from '../inviteLinks.js';
import { closedPage, invitePage, welcomePage } from './pages.js';

const POLICY =
  "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

const linkParams = z.object({ key: text(100) });

// Checked loosely here and fully below, so that a mistake is answered with the form.
const typed = z.string().max(1000).default('');
const postedForm = z
  .object({ name: typed, password: typed, passwordAgain: typed })
  .nullish();

function sendPage(reply, status, page) {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('Content-Security-Policy', POLICY)
    .send(page);
}

/** The page behind an invitation's link. Opening it uses nothing up, as mail scanners open links. */
export default async function invitePageRoutes(app, { database, clock }) {
  const styles = await readFile(new URL('form.css', import.meta.url));
  await app.register(formBody);

  app.get(
    '/invitation/form.css',
    { config: { access: 'public' } },
    (request, reply) => reply.type('text/css').send(styles),
  );

  app.get(
    '/invitation/:key',
    { schema: { params: linkParams }, config: { access: 'public' } },
    async ({ params }, reply) => {
      const invite = await openLink(database.db, params.key, clock.now());
      return invite
        ? sendPage(reply, 200, invitePage(invite))
        : sendPage(reply, 404, closedPage());
    },
  );

  app.post(
    '/invitation/:key',
    {
      schema: { params: linkParams, body: postedForm },
      config: { access: 'public' },
    },
    async ({ params, body }, reply) => {
      const invite = await openLink(database.db, params.key, clock.now());
      if (!invite) {
        return sendPage(reply, 404, closedPage());
      }
      const account = newAccount.safeParse(body ?? {});
      if (!invite.user && !account.success) {
        const { fieldErrors } = z.flattenError(account.error);
        return sendPage(
          reply,
          400,
          invitePage(invite, { name: body?.name, fieldErrors }),
        );
      }
      const accepted = await database.transaction(tx =>
        acceptInvite(tx, invite, account.data, clock.now()),
      );
      return accepted
        ? sendPage(reply, 200, welcomePage(invite))
        : sendPage(reply, 404, closedPage());
    },
  );
}
