import {
  freeTimesQuery,
  platformBooking,
  platformCancellation,
  platformReschedule,
} from '@chicory/domain/schemas/appointments';
import { practiceParams, practiceRecordParams } from '../practices/schemas.js';
import { bookAppointment } from './book.js';
import { changeAppointment } from './change.js';
import { listFreeTimes } from './freeTimes.js';
import { appointmentReply, freeTimesReply } from './replies.js';
import { moveStatus } from './status.js';

/** What clients do in their own app, and staff on the web. */
export default async function platformRoutes(app, { database }) {
  app.get(
    '/platform/practices/:practiceId/appointments/free-times',
    {
      schema: {
        params: practiceParams,
        querystring: freeTimesQuery,
        response: { 200: freeTimesReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, query }) => listFreeTimes(database.db, actor, query),
  );

  app.post(
    '/platform/practices/:practiceId/appointments',
    {
      schema: {
        params: practiceParams,
        body: platformBooking,
        response: { 201: appointmentReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, body }, reply) => {
      reply.code(201);
      return database.transaction(tx => bookAppointment(tx, actor, body));
    },
  );

  app.post(
    '/platform/practices/:practiceId/appointments/:id/reschedule',
    {
      schema: {
        params: practiceRecordParams,
        body: platformReschedule,
        response: { 200: appointmentReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx => changeAppointment(tx, actor, params.id, body)),
  );

  app.post(
    '/platform/practices/:practiceId/appointments/:id/cancel',
    {
      schema: {
        params: practiceRecordParams,
        body: platformCancellation,
        response: { 200: appointmentReply },
      },
      config: { access: 'platform' },
    },
    ({ actor, params, body }) =>
      database.transaction(tx =>
        moveStatus(tx, actor, params.id, { ...body, status: 'cancelled' }),
      ),
  );
}
