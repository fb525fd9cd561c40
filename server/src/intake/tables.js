import { index, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { clientId } from '../clients/tables.js';
import { instant, primaryId } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const intakeForms = pgTable(
  'intake_forms',
  {
    id: primaryId(),
    practiceId: practiceId(),
    clientId: clientId(),
    title: text().notNull(),
    /** `[{question, answer}]`. Not jsonb, which would reorder an answer's parts. */
    answers: json().notNull(),
    submittedAt: instant().notNull(),
    reviewedBy: uuid().references(() => members.id),
    reviewedAt: instant(),
  },
  table => [
    index('intake_forms_by_client').on(
      table.clientId,
      table.submittedAt,
      table.id,
    ),
  ],
);
