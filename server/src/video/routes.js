import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { linkMessage, newVideoRoom } from '@chicory/domain/schemas/video';
import { noContent, pageOf } from '../http/replies.js';
import { practiceRecordParams } from '../practices/schemas.js';
import {
  endRoom,
  enterVisitAsClient,
  openQuickRoom,
  openVisitRoom,
  sendLink,
  shareUrlOf,
} from './operations.js';
import pageRoutes from './pageRoutes.js';
import { listOpenRooms, requireOpenRoom, requireRoom } from './queries.js';
import { entryReply, roomReply, tokenReply } from './replies.js';
import { dismissEveryone } from './roster.js';
import { attachCallSockets } from './sockets.js';
import { signRoomToken } from './tokens.js';

export default async function videoRoutes(app, adapters) {
  const { database, settings } = adapters;
  const publicUrl = settings.PUBLIC_URL;
  const withLink = room => ({ ...room, shareUrl: shareUrlOf(room, publicUrl) });

  attachCallSockets(app, adapters);
  app.register(pageRoutes, adapters);

  app.get(
    '/video-rooms',
    {
      schema: { querystring: pageQuery, response: { 200: pageOf(roomReply) } },
      config: { access: 'holdVideo' },
    },
    async ({ actor, query }) => {
      const page = await listOpenRooms(database.db, actor, query);
      return { ...page, items: page.items.map(withLink) };
    },
  );

  app.post(
    '/video-rooms',
    {
      schema: { body: newVideoRoom, response: { 201: roomReply } },
      config: { access: 'holdVideo' },
    },
    async ({ actor, body }, reply) => {
      const room = await database.transaction(tx =>
        body.appointmentId
          ? openVisitRoom(tx, actor, body)
          : openQuickRoom(tx, actor, body, publicUrl),
      );
      reply.code(201);
      return withLink(room);
    },
  );

  app.get(
    '/video-rooms/:id',
    {
      schema: { params: idParams, response: { 200: roomReply } },
      config: { access: 'holdVideo' },
    },
    async ({ actor, params }) =>
      withLink(await requireRoom(database.db, actor, params.id)),
  );

  app.post(
    '/video-rooms/:id/token',
    {
      schema: { params: idParams, response: { 200: tokenReply } },
      config: { access: 'holdVideo' },
    },
    async ({ actor, signIn, params }) => {
      const room = await requireOpenRoom(database.db, actor, params.id);
      const pass = {
        roomId: room.id,
        isHost: true,
        personId: actor.id,
        signInId: signIn.id,
      };
      return { token: signRoomToken(app.jwt, pass, actor.now) };
    },
  );

  app.post(
    '/video-rooms/:id/send-link',
    {
      schema: {
        params: idParams,
        body: linkMessage,
        response: { 204: noContent },
      },
      config: { access: 'holdVideo' },
    },
    async ({ actor, params, body }, reply) => {
      await database.transaction(tx =>
        sendLink(tx, actor, { ...body, roomId: params.id }, publicUrl),
      );
      return reply.code(204).send();
    },
  );

  app.post(
    '/video-rooms/:id/end',
    {
      schema: { params: idParams, response: { 200: roomReply } },
      config: { access: 'holdVideo' },
    },
    async ({ actor, params }) => {
      const room = await database.transaction(tx =>
        endRoom(tx, actor, params.id),
      );
      dismissEveryone(app.io, room.id);
      return withLink(room);
    },
  );

  app.post(
    '/platform/practices/:practiceId/appointments/:id/video-room',
    {
      schema: { params: practiceRecordParams, response: { 200: entryReply } },
      config: { access: 'platform' },
    },
    async ({ actor, params }) =>
      withLink(
        await database.transaction(tx =>
          enterVisitAsClient(tx, actor, params.id),
        ),
      ),
  );
}
