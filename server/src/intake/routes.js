import { idParams, pageQuery } from '@chicory/domain/schemas/common';
import { pageOf } from '../http/replies.js';
import { practiceParams } from '../practices/schemas.js';
import {
  openIntakeForm,
  reviewIntakeForm,
  submitIntakeForm,
} from './operations.js';
import { listIntakeForms } from './queries.js';
import { intakeFormReply, intakeSummaryReply } from './replies.js';
import { newIntakeForm } from './schemas.js';

export default async function intakeRoutes(app, { database }) {
  app.get(
    '/clients/:id/intake-forms',
    {
      schema: {
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(intakeSummaryReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, params, query }) =>
      listIntakeForms(database.db, actor, params.id, query),
  );

  app.get(
    '/intake-forms/:id',
    {
      schema: { params: idParams, response: { 200: intakeFormReply } },
      config: { access: 'chart' },
    },
    ({ actor, params }) => openIntakeForm(database.db, actor, params.id),
  );

  app.post(
    '/intake-forms/:id/review',
    {
      schema: { params: idParams, response: { 200: intakeFormReply } },
      config: { access: 'chart' },
    },
    ({ actor, params }) =>
      database.transaction(tx => reviewIntakeForm(tx, actor, params.id)),
  );

  app.post(
    '/platform/practices/:practiceId/intake-forms',
    {
      schema: {
        params: practiceParams,
        body: newIntakeForm,
        response: { 201: intakeSummaryReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => submitIntakeForm(tx, actor, body));
    },
  );
}
