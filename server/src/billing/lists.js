import { INVOICE_STATUSES } from '@chicory/domain/invoices';
import { and, count, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { amongSeenClients, preparedPage } from '../access/scope.js';
import { requireClient } from '../clients/queries.js';
import { clientName, clients } from '../clients/tables.js';
import { readCursor, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { cutoffFor, isOverdueInvoice } from './overdue.js';
import { toInvoice, visibleInvoices } from './queries.js';
import { invoices, isLiveInvoice, isUnpaidInvoice } from './tables.js';

const AFTER_LAST_NUMBER = 2 ** 31 - 1;

const FILTERS = [
  ['all', undefined],
  ['unpaid', isUnpaidInvoice],
  ['overdue', isOverdueInvoice],
  ...INVOICE_STATUSES.map(status => [status, eq(invoices.status, status)]),
];

const isPastCursor = lt(invoices.number, sql.placeholder('beforeNumber'));

/** Picks a practitioner's page from their clients' index entries, so only its rows are read. */
function isOnOwnPage(db, actor, limit, matches) {
  const numbers = db
    .select({ number: invoices.number })
    .from(invoices)
    .where(
      and(amongSeenClients(actor, invoices.clientId), isPastCursor, matches),
    )
    .orderBy(desc(invoices.number))
    .limit(limit);
  return sql`${invoices.number} = any(array${numbers})`;
}

function newestFirst(db, actor, limit, condition) {
  return db
    .select({ ...getTableColumns(invoices), clientName })
    .from(invoices)
    .innerJoin(clients, eq(clients.id, invoices.clientId))
    .where(and(visibleInvoices(actor), condition))
    .orderBy(desc(invoices.number))
    .limit(limit);
}

/** Each filter is prepared apart, so that each is planned on its own index. */
function queriesByFilter(name, condition) {
  return Object.fromEntries(
    FILTERS.map(([filter, matches]) => [
      filter,
      preparedPage(`${name}_${filter}`, (db, actor, limit) => {
        const isOnPage =
          condition || actor.seesAllClients
            ? and(isPastCursor, condition, matches)
            : isOnOwnPage(db, actor, limit, matches);
        return newestFirst(db, actor, limit, isOnPage);
      }),
    ]),
  );
}

const isOfClient = eq(invoices.clientId, sql.placeholder('clientId'));

const ofPractice = queriesByFilter('practice_invoices');
const ofClient = queriesByFilter('client_invoices', isOfClient);
const ofVisit = queriesByFilter(
  'visit_invoices',
  and(
    eq(invoices.appointmentId, sql.placeholder('appointmentId')),
    isLiveInvoice,
  ),
);

function queriesFor({ clientId, appointmentId }) {
  if (appointmentId) {
    return ofVisit;
  }
  return clientId ? ofClient : ofPractice;
}

export async function listInvoices(
  db,
  actor,
  { status, cursor, limit, ...ids },
) {
  const [beforeNumber] = cursor ? readCursor(cursor, 1) : [AFTER_LAST_NUMBER];
  const query = queriesFor(ids)[status];
  const rows = await query(db, actor, {
    ...ids,
    beforeNumber,
    cutoff: cutoffFor(actor),
    limit,
  });
  const page = toPage(rows, limit, row => [row.number]);
  return { ...page, items: page.items.map(toInvoice) };
}

const selectBalance = prepared('select_client_balance', db =>
  db
    .select({
      balance: sql`coalesce(sum(${invoices.total} - ${invoices.paid}), 0.00)`,
      unpaidInvoices: count(),
      overdueInvoices: sql`count(*) filter (where ${isOverdueInvoice})`.mapWith(
        Number,
      ),
    })
    .from(invoices)
    .where(and(isOfClient, isUnpaidInvoice)),
);

/** What a client owes. Drafts and void invoices are not owed. */
export async function getClientBalance(db, actor, clientId) {
  await requireClient(db, actor, clientId);
  const [owing] = await selectBalance(db, {
    clientId,
    cutoff: cutoffFor(actor),
  });
  return owing;
}
