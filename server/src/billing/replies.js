import { z } from 'zod';
import {
  invoiceEmailKind,
  invoiceEmailState,
  invoiceStatus,
  paymentMethod,
} from './tables.js';

const line = z.object({
  serviceId: z.string().nullable(),
  desc: z.string(),
  qty: z.string(),
  unitPrice: z.string(),
  taxRateId: z.string().nullable(),
  // A line that the web platform wrote may lack these two.
  taxName: z.string().nullable().default(null),
  taxPercent: z.string().nullable().default(null),
});

const payment = z.object({
  id: z.string(),
  invoiceId: z.string(),
  method: z.enum(paymentMethod.enumValues),
  amount: z.string(),
  receivedOn: z.string(),
  reference: z.string().nullable(),
  recordedBy: z.string(),
  reversedAt: z.date().nullable(),
  reversalReason: z.string().nullable(),
});

const email = z.object({
  id: z.string(),
  kind: z.enum(invoiceEmailKind.enumValues),
  state: z.enum(invoiceEmailState.enumValues),
  queuedAt: z.date(),
});

export const listedInvoiceReply = z.object({
  id: z.string(),
  version: z.number(),
  number: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  appointmentId: z.string().nullable(),
  lines: z.array(line),
  subtotal: z.string(),
  tax: z.string(),
  total: z.string(),
  paid: z.string(),
  balance: z.string(),
  status: z.enum(invoiceStatus.enumValues),
  dueDate: z.string(),
  issuedOn: z.string().nullable(),
  sentAt: z.date().nullable(),
});

export const invoiceReply = listedInvoiceReply.extend({
  clientEmail: z.string().nullable(),
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  serviceDate: z.string(),
  payments: z.array(payment),
  emails: z.array(email),
});

export const balanceReply = z.object({
  balance: z.string(),
  unpaidInvoices: z.number(),
  overdueInvoices: z.number(),
});
