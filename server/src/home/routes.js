import { z } from 'zod';
import { appointmentReply } from '../appointments/replies.js';
import { getHome } from './queries.js';

const homeReply = z.object({
  date: z.string(),
  visits: z.array(appointmentReply),
  unsignedNotes: z.number(),
  overdueInvoices: z.number(),
  waitingClients: z.number(),
  unreadMessages: z.number(),
  openTasks: z.number(),
});

export default async function homeRoutes(app, { database }) {
  app.get(
    '/home',
    { schema: { response: { 200: homeReply } }, config: { access: 'member' } },
    ({ actor }) => getHome(database.db, actor),
  );
}
