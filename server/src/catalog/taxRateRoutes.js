import { taxRateChanges, newTaxRate } from '@chicory/domain/schemas/catalog';
import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { createEntry, removeEntry, updateEntry } from './operations.js';
import { listEntries, requireEntry, TAX_RATE } from './queries.js';
import { removalReply, taxRateReply } from './replies.js';

export default async function taxRateRoutes(app, { database }) {
  app.get(
    '/tax-rates',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: pageOf(taxRateReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listEntries(database.db, actor, TAX_RATE, query),
  );

  app.post(
    '/tax-rates',
    {
      schema: { body: newTaxRate, response: { 201: taxRateReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createEntry(tx, actor, TAX_RATE, body));
    },
  );

  app.get(
    '/tax-rates/:id',
    {
      schema: { params: idParams, response: { 200: taxRateReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) =>
      requireEntry(database.db, actor, TAX_RATE, params.id),
  );

  app.patch(
    '/tax-rates/:id',
    {
      schema: {
        params: idParams,
        body: taxRateChanges,
        response: { 200: taxRateReply },
      },
      config: { access: 'managePractice' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx =>
        updateEntry(tx, actor, TAX_RATE, params.id, body),
      ),
  );

  app.delete(
    '/tax-rates/:id',
    {
      schema: { params: idParams, response: { 200: removalReply } },
      config: { access: 'managePractice' },
    },
    ({ actor, params }) =>
      database.transaction(tx => removeEntry(tx, actor, TAX_RATE, params.id)),
  );
}
