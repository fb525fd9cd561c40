import { MAX_CHUNK_BYTES, isPhoto } from '@chicory/domain/media';
import { id } from '@chicory/domain/schemas/common';
import { chunkQuery } from '@chicory/domain/schemas/media';
import { z } from 'zod';
import { notFound } from '../http/errors.js';
import { practiceParams, practiceRecordParams } from '../practices/schemas.js';
import { requireAttachment, requireAttachmentOfClient } from './attachments.js';
import { inPhotoTurn } from './photos.js';
import { receiveChunk, registerUpload } from './receive.js';
import { uploadReply } from './replies.js';

const BYTES = 'application/octet-stream';

const keyParams = z.object({ key: id });

const uploadSchema = {
  consumes: [BYTES],
  querystring: chunkQuery,
  body: z
    .instanceof(Buffer, { error: `Send the chunk as ${BYTES}` })
    .meta({ type: 'string', format: 'binary' }),
  response: { 200: uploadReply },
};

export default async function mediaRoutes(app, { database, mediaStore }) {
  app.addContentTypeParser(
    BYTES,
    { parseAs: 'buffer', bodyLimit: MAX_CHUNK_BYTES },
    async (request, bytes) => bytes,
  );

  async function upload({ actor, query, body }) {
    await registerUpload(database.db, actor, query);
    const chunk = { ...query, bytes: body };
    return inPhotoTurn(chunk, () =>
      database.transaction(tx => receiveChunk(tx, actor, mediaStore, chunk)),
    );
  }

  function sendFile(reply, { key, mime }, variant) {
    return reply
      .type(mime)
      .header('Content-Disposition', 'attachment')
      .send(mediaStore.read(key, variant));
  }

  app.post(
    '/media',
    { schema: uploadSchema, config: { access: 'member' } },
    upload,
  );

  app.get(
    '/media/:key',
    { schema: { params: keyParams }, config: { access: 'member' } },
    async ({ actor, params }, reply) => {
      const file = await requireAttachment(database.db, actor, params.key);
      return sendFile(reply, file, 'file');
    },
  );

  app.get(
    '/media/:key/thumbnail',
    { schema: { params: keyParams }, config: { access: 'member' } },
    async ({ actor, params }, reply) => {
      const file = await requireAttachment(database.db, actor, params.key);
      if (!isPhoto(file.mime)) {
        throw notFound('photo');
      }
      return sendFile(reply, file, 'thumbnail');
    },
  );

  app.post(
    '/platform/practices/:practiceId/media',
    {
      schema: { ...uploadSchema, params: practiceParams },
      config: { access: 'platform' },
    },
    upload,
  );

  app.get(
    '/platform/practices/:practiceId/clients/:id/media/:key',
    {
      schema: { params: practiceRecordParams.extend(keyParams.shape) },
      config: { access: 'platform' },
    },
    async ({ actor, params }, reply) => {
      const file = await requireAttachmentOfClient(
        database.db,
        actor,
        params.id,
        params.key,
      );
      return sendFile(reply, file, 'file');
    },
  );
}
