import { eq } from 'drizzle-orm';
import { foldedColumns } from './operations.js';
import { clients } from './tables.js';

export default function clientJobs({ database }) {
  return {
    /** Queued by a trigger when the web platform writes a client. */
    foldClient: ({ clientId }) =>
      database.transaction(async tx => {
        const thisClient = eq(clients.id, clientId);
        const [client] = await tx
          .select()
          .from(clients)
          .where(thisClient)
          .for('no key update');
        if (client) {
          await tx.update(clients).set(foldedColumns(client)).where(thisClient);
        }
      }),
  };
}
