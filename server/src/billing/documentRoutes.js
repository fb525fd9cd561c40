import { hasPayments } from '@chicory/domain/invoices';
import { PDF_MIME } from '@chicory/domain/media';
import { newEmail } from '@chicory/domain/schemas/billing';
import { idParams } from '@chicory/domain/schemas/common';
import { notFound, notSetUp } from '../http/errors.js';
import { gatherPaperwork } from './paperwork.js';
import { drawInvoice } from './pdf/drawInvoice.js';
import { queueEmail } from './queueEmail.js';
import { invoiceReply } from './replies.js';

const pdfOptions = {
  schema: { params: idParams },
  config: { access: 'member' },
};

const emailOptions = {
  schema: {
    params: idParams,
    body: newEmail.nullish(),
    response: { 200: invoiceReply },
  },
  config: { access: 'member' },
};

export default async function documentRoutes(app, { database, mailer }) {
  async function servePdf(document, { actor, params }, reply) {
    const paperwork = await database.transaction(tx =>
      gatherPaperwork(tx, actor, params.id),
    );
    if (document === 'receipt' && !hasPayments(paperwork.invoice)) {
      throw notFound('receipt');
    }
    reply.type(PDF_MIME);
    return drawInvoice(paperwork, document);
  }

  function email(kind, { actor, params, body }) {
    if (!mailer) {
      throw notSetUp('Email');
    }
    return database.transaction(tx =>
      queueEmail(tx, actor, params.id, kind, body),
    );
  }

  app.get('/invoices/:id/pdf', pdfOptions, (request, reply) =>
    servePdf('invoice', request, reply),
  );
  app.get('/invoices/:id/receipt', pdfOptions, (request, reply) =>
    servePdf('receipt', request, reply),
  );

  app.post('/invoices/:id/send', emailOptions, request =>
    email('invoice', request),
  );
  app.post('/invoices/:id/remind', emailOptions, request =>
    email('reminder', request),
  );
  app.post('/invoices/:id/send-receipt', emailOptions, request =>
    email('receipt', request),
  );
}
