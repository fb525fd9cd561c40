import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import {
  newMessage,
  readMark,
  threadQuery,
} from '@chicory/domain/schemas/messages';
import { noContent, pageOf } from '../http/replies.js';
import { practiceRecordParams } from '../practices/schemas.js';
import { listMessages } from './queries.js';
import { messageReply, threadReply } from './replies.js';
import { sendMessage } from './send.js';
import { listThreads } from './threads.js';
import { markReadByClient, markReadByMember } from './unread.js';

const CLIENT_SIDE = '/platform/practices/:practiceId/clients/:id/messages';

export default async function messageRoutes(app, { database }) {
  function list({ actor, params, query }) {
    return listMessages(database.db, actor, params.id, query);
  }

  function send({ actor, params, body }, reply) {
    reply.code(201);
    return database.transaction(tx =>
      sendMessage(tx, actor, { ...body, clientId: params.id }),
    );
  }

  app.get(
    '/threads',
    {
      schema: {
        querystring: threadQuery,
        response: { 200: pageOf(threadReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listThreads(database.db, actor, query),
  );

  app.get(
    '/clients/:id/messages',
    {
      schema: {
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(messageReply) },
      },
      config: { access: 'member' },
    },
    list,
  );

  app.post(
    '/clients/:id/messages',
    {
      schema: {
        params: idParams,
        body: newMessage,
        response: { 201: messageReply },
      },
      config: { access: 'member' },
    },
    send,
  );

  app.post(
    '/clients/:id/messages/read',
    {
      schema: {
        params: idParams,
        body: readMark,
        response: { 204: noContent },
      },
      config: { access: 'member' },
    },
    async ({ actor, params, body }, reply) => {
      await database.transaction(tx =>
        markReadByMember(tx, actor, params.id, body.position),
      );
      return reply.code(204).send();
    },
  );

  app.get(
    CLIENT_SIDE,
    {
      schema: {
        params: practiceRecordParams,
        querystring: pageQuery,
        response: { 200: pageOf(messageReply) },
      },
      config: { access: 'platform' },
    },
    list,
  );

  app.post(
    CLIENT_SIDE,
    {
      schema: {
        params: practiceRecordParams,
        body: newMessage,
        response: { 201: messageReply },
      },
      config: { access: 'platform' },
    },
    send,
  );

  app.post(
    `${CLIENT_SIDE}/read`,
    {
      schema: {
        params: practiceRecordParams,
        body: readMark,
        response: { 204: noContent },
      },
      config: { access: 'platform' },
    },
    async ({ actor, params, body }, reply) => {
      await database.transaction(tx =>
        markReadByClient(tx, actor, params.id, body.position),
      );
      return reply.code(204).send();
    },
  );
}
