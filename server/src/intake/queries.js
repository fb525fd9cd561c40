import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { requireClient, visibleClients } from '../clients/queries.js';
import { clientName, clients } from '../clients/tables.js';
import { afterCursor, toPage } from '../database/paging.js';
import { notFound } from '../http/errors.js';
import { members } from '../members/tables.js';
import { intakeForms } from './tables.js';

const { answers, ...summaryColumns } = getTableColumns(intakeForms);

export async function listIntakeForms(db, actor, clientId, { cursor, limit }) {
  await requireClient(db, actor, clientId);
  const rows = await db
    .select(summaryColumns)
    .from(intakeForms)
    .where(
      and(
        eq(intakeForms.clientId, clientId),
        afterCursor(cursor, [intakeForms.submittedAt, intakeForms.id], 'desc'),
      ),
    )
    .orderBy(desc(intakeForms.submittedAt), desc(intakeForms.id))
    .limit(limit + 1);
  return toPage(rows, limit, form => [form.submittedAt, form.id]);
}

export async function requireIntakeForm(db, actor, id) {
  const [form] = await db
    .select({
      ...summaryColumns,
      answers,
      clientName,
      reviewerName: users.name,
    })
    .from(intakeForms)
    .innerJoin(clients, eq(clients.id, intakeForms.clientId))
    .leftJoin(members, eq(members.id, intakeForms.reviewedBy))
    .leftJoin(users, eq(users.id, members.userId))
    .where(and(eq(intakeForms.id, id), visibleClients(actor)));
  if (!form) {
    throw notFound('form');
  }
  return form;
}
