import { eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { announce } from '../database/database.js';
import { getInvoice } from './queries.js';
import { invoices } from './tables.js';

export function updateInvoice(tx, { id }, changes) {
  return tx.update(invoices).set(changes).where(eq(invoices.id, id));
}

export function announceInvoice(tx, actor, { id, clientId }) {
  announce(tx, actor, { kind: 'invoice', id, clientId });
}

/** Ends an operation: audits it, announces it, and gives the invoice as it now is. */
export async function recordChange(tx, actor, action, invoice) {
  await audit(tx, actor, action, invoice.id);
  announceInvoice(tx, actor, invoice);
  return getInvoice(tx, actor, invoice.id);
}
