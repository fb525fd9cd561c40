import {
  invoiceChanges,
  invoiceQuery,
  invoiceStep,
  newInvoice,
} from '@chicory/domain/schemas/billing';
import { idParams } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { createInvoice, editDraft } from './drafts.js';
import { getClientBalance, listInvoices } from './lists.js';
import { getInvoice } from './queries.js';
import { balanceReply, invoiceReply, listedInvoiceReply } from './replies.js';
import { markSent, voidInvoice } from './status.js';

const stepSchema = {
  params: idParams,
  body: invoiceStep.nullish(),
  response: { 200: invoiceReply },
};

export default async function invoiceRoutes(app, { database }) {
  app.get(
    '/invoices',
    {
      schema: {
        querystring: invoiceQuery,
        response: { 200: pageOf(listedInvoiceReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listInvoices(database.db, actor, query),
  );

  app.post(
    '/invoices',
    {
      schema: { body: newInvoice, response: { 201: invoiceReply } },
      config: { access: 'member' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => createInvoice(tx, actor, body));
    },
  );

  app.get(
    '/invoices/:id',
    {
      schema: { params: idParams, response: { 200: invoiceReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => getInvoice(database.db, actor, params.id),
  );

  app.patch(
    '/invoices/:id',
    {
      schema: {
        params: idParams,
        body: invoiceChanges,
        response: { 200: invoiceReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => editDraft(tx, actor, params.id, body)),
  );

  app.post(
    '/invoices/:id/mark-sent',
    { schema: stepSchema, config: { access: 'member' } },
    ({ actor, params, body }) =>
      database.transaction(tx => markSent(tx, actor, params.id, body)),
  );

  app.post(
    '/invoices/:id/void',
    { schema: stepSchema, config: { access: 'member' } },
    ({ actor, params, body }) =>
      database.transaction(tx => voidInvoice(tx, actor, params.id, body)),
  );

  app.get(
    '/clients/:id/balance',
    {
      schema: { params: idParams, response: { 200: balanceReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => getClientBalance(database.db, actor, params.id),
  );
}
