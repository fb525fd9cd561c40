import { newPayment, reversal } from '@chicory/domain/schemas/billing';
import { id, idParams } from '@chicory/domain/schemas/common';
import { recordPayment, reversePayment } from './payments.js';
import { invoiceReply } from './replies.js';

export default async function paymentRoutes(app, { database }) {
  app.post(
    '/invoices/:id/payments',
    {
      schema: {
        params: idParams,
        body: newPayment,
        response: { 201: invoiceReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }, reply) => {
      reply.code(201);
      return database.transaction(tx =>
        recordPayment(tx, actor, params.id, body),
      );
    },
  );

  app.post(
    '/invoices/:id/payments/:paymentId/reverse',
    {
      schema: {
        params: idParams.extend({ paymentId: id }),
        body: reversal,
        response: { 200: invoiceReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => reversePayment(tx, actor, params, body)),
  );
}
