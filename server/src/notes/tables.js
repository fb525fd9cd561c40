import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { appointments } from '../appointments/tables.js';
import { clientId } from '../clients/tables.js';
import { instant, primaryId, version } from '../database/columns.js';
import { members } from '../members/tables.js';
import { practiceId } from '../practices/tables.js';

export const noteStatus = pgEnum('note_status', ['draft', 'aiDraft', 'signed']);

export const noteTemplates = pgTable(
  'note_templates',
  {
    id: primaryId(),
    practiceId: practiceId(),
    name: text().notNull(),
    /** [{title, hint}] */
    sections: jsonb().notNull(),
    active: boolean().notNull().default(true),
    /** Templates are offered in the order they were added. */
    position: integer().generatedByDefaultAsIdentity(),
  },
  table => [
    index('note_templates_in_order').on(table.practiceId, table.position),
  ],
);

export const notes = pgTable(
  'notes',
  {
    id: primaryId(),
    practiceId: practiceId(),
    clientId: clientId(),
    appointmentId: uuid().references(() => appointments.id),
    authorId: uuid()
      .notNull()
      .references(() => members.id),
    templateId: uuid()
      .notNull()
      .references(() => noteTemplates.id),
    /** A copy, like the titles in the body, so a later template changes no note. */
    templateName: text().notNull().default('Note'),
    /** [{title, html}] */
    body: jsonb().notNull(),
    status: noteStatus().notNull().default('draft'),
    signedAt: instant(),
    /** The author's name and credentials at the time of signing. */
    signature: text(),
    aiGenerated: boolean().notNull().default(false),
    consentRecorded: boolean().notNull().default(false),
    consentBy: uuid().references(() => members.id),
    consentAt: instant(),
    createdAt: instant().notNull().defaultNow(),
    version: version(),
  },
  table => [
    index('notes_by_practice').on(table.practiceId, table.createdAt, table.id),
    index('notes_by_client').on(table.clientId, table.createdAt, table.id),
    index('notes_by_appointment').on(table.appointmentId),
    index('notes_unsigned')
      .on(table.authorId, table.createdAt, table.id)
      .where(sql`status <> 'signed'`),
    check(
      'notes_signed_at',
      sql`(status = 'signed') = (signed_at is not null)`,
    ),
  ],
);

export const addenda = pgTable(
  'addenda',
  {
    id: primaryId(),
    noteId: uuid()
      .notNull()
      .references(() => notes.id),
    authorId: uuid()
      .notNull()
      .references(() => members.id),
    body: text().notNull(),
    signedAt: instant().notNull(),
    signature: text().notNull(),
  },
  table => [index('addenda_by_note').on(table.noteId, table.signedAt)],
);
