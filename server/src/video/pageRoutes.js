import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { id, text } from '@chicory/domain/schemas/common';
import staticFiles from '@fastify/static';
import { z } from 'zod';
import { notFound } from '../http/errors.js';
import { findRoomIdByLink } from './queries.js';
import { tokenReply } from './replies.js';
import { signRoomToken } from './tokens.js';

const pathTo = relative => fileURLToPath(new URL(relative, import.meta.url));

const FOLDERS = {
  '/call/:file': pathTo('public'),
  '/call/shared/:file': pathTo('../../../domain/call'),
  '/call/brand/:file': pathTo('../../../assets'),
  '/call/fonts/:file': pathTo('../../../assets/fonts'),
};

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Content-Security-Policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "img-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Permissions-Policy': 'camera=(self), microphone=(self)',
};

const linkParams = z.object({ key: text(100) });
const fileParams = z.object({
  file: z.string().regex(/^[\w-]{1,60}\.(js|css|svg|ttf)$/),
});

/** What a client's browser needs. None of it says whose visit this is. */
export default async function pageRoutes(app, { database, clock }) {
  const roomPage = await readFile(pathTo('pages/room.html'));
  const closedPage = await readFile(pathTo('pages/closed.html'));

  app.get(
    '/join/:key',
    { schema: { params: linkParams }, config: { access: 'public' } },
    async ({ params }, reply) => {
      const roomId = await findRoomIdByLink(
        database.db,
        params.key,
        clock.now(),
      );
      reply.headers(PAGE_HEADERS);
      return roomId ? reply.send(roomPage) : reply.code(404).send(closedPage);
    },
  );

  app.post(
    '/join/:key/token',
    {
      schema: {
        params: linkParams,
        body: z.object({ guestId: id }),
        response: { 200: tokenReply },
      },
      config: { access: 'public' },
    },
    async ({ params, body }) => {
      const roomId = await findRoomIdByLink(
        database.db,
        params.key,
        clock.now(),
      );
      if (!roomId) {
        throw notFound('video visit');
      }
      const pass = { roomId, isHost: false, personId: body.guestId };
      return { token: signRoomToken(app.jwt, pass, clock.now()) };
    },
  );

  await app.register(staticFiles, { serve: false, cacheControl: false });
  for (const [url, folder] of Object.entries(FOLDERS)) {
    app.get(
      url,
      { schema: { params: fileParams }, config: { access: 'public' } },
      ({ params }, reply) => reply.sendFile(params.file, folder),
    );
  }
}
