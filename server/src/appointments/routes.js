import {
  appointmentChanges,
  appointmentQuery,
  clientNotice,
  clientVisitsQuery,
  freeTimesQuery,
  newAppointment,
  statusChange,
} from '@chicory/domain/schemas/appointments';
import { idParams } from '@chicory/domain/schemas/common';
import { notSetUp } from '../http/errors.js';
import { noContent, pageOf } from '../http/replies.js';
import { bookAppointment } from './book.js';
import { changeAppointment } from './change.js';
import { listFreeTimes } from './freeTimes.js';
import { listAppointments, listClientVisits } from './lists.js';
import { queueVisitEmail } from './notifyClient.js';
import platformRoutes from './platformRoutes.js';
import { getAppointment } from './queries.js';
import { appointmentReply, freeTimesReply } from './replies.js';
import { moveStatus } from './status.js';

export default async function appointmentRoutes(app, { database, mailer }) {
  app.register(platformRoutes, { database });

  app.get(
    '/appointments',
    {
      schema: {
        querystring: appointmentQuery,
        response: { 200: pageOf(appointmentReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listAppointments(database.db, actor, query),
  );

  app.get(
    '/clients/:id/appointments',
    {
      schema: {
        params: idParams,
        querystring: clientVisitsQuery,
        response: { 200: pageOf(appointmentReply) },
      },
      config: { access: 'member' },
    },
    ({ actor, params, query }) =>
      listClientVisits(database.db, actor, params.id, query),
  );

  app.get(
    '/appointments/free-times',
    {
      schema: {
        querystring: freeTimesQuery,
        response: { 200: freeTimesReply },
      },
      config: { access: 'member' },
    },
    ({ actor, query }) => listFreeTimes(database.db, actor, query),
  );

  app.post(
    '/appointments',
    {
      schema: { body: newAppointment, response: { 201: appointmentReply } },
      config: { access: 'member' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => bookAppointment(tx, actor, body));
    },
  );

  app.get(
    '/appointments/:id',
    {
      schema: { params: idParams, response: { 200: appointmentReply } },
      config: { access: 'member' },
    },
    ({ actor, params }) => getAppointment(database.db, actor, params.id),
  );

  app.patch(
    '/appointments/:id',
    {
      schema: {
        params: idParams,
        body: appointmentChanges,
        response: { 200: appointmentReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => changeAppointment(tx, actor, params.id, body)),
  );

  app.post(
    '/appointments/:id/status',
    {
      schema: {
        params: idParams,
        body: statusChange,
        response: { 200: appointmentReply },
      },
      config: { access: 'member' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => moveStatus(tx, actor, params.id, body)),
  );

  app.post(
    '/appointments/:id/notify',
    {
      schema: {
        params: idParams,
        body: clientNotice,
        response: { 204: noContent },
      },
      config: { access: 'member' },
    },
    async ({ actor, params, body }, reply) => {
      if (!mailer) {
        throw notSetUp('Email');
      }
      await database.transaction(tx =>
        queueVisitEmail(tx, actor, params.id, body),
      );
      return reply.code(204).send();
    },
  );
}
