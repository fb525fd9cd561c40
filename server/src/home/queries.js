import { listVisitsOn } from '../appointments/today.js';
import { countOverdueInvoices } from '../billing/overdue.js';
import { countUnreadMessages } from '../messages/unread.js';
import { countUnsignedNotes } from '../notes/unsigned.js';
import { countOpenTasks } from '../tasks/queries.js';
import { countWaitingClients } from '../video/waiting.js';

export async function getHome(db, actor) {
  const date = actor.time.dateOf(actor.now);
  const [
    visits,
    unsignedNotes,
    overdueInvoices,
    waitingClients,
    unreadMessages,
    openTasks,
  ] = await Promise.all([
    listVisitsOn(db, actor, date),
    countUnsignedNotes(db, actor),
    countOverdueInvoices(db, actor),
    countWaitingClients(db, actor),
    countUnreadMessages(db, actor),
    countOpenTasks(db, actor),
  ]);
  return {
    date,
    visits,
    unsignedNotes,
    overdueInvoices,
    waitingClients,
    unreadMessages,
    openTasks,
  };
}
