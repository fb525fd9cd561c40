import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { clientId } from '../clients/tables.js';
import { instant, primaryId } from '../database/columns.js';
import { members } from '../members/tables.js';
import { notes } from '../notes/tables.js';
import { practiceId } from '../practices/tables.js';

export const scribeKind = pgEnum('scribe_kind', ['session', 'summary']);

/** A recording reaches the server once it is whole, so its job starts as 'drafting'. */
export const scribeState = pgEnum('scribe_state', [
  'recording',
  'uploading',
  'drafting',
  'ready',
  'failed',
]);

export const scribeStage = pgEnum('scribe_stage', [
  'waiting',
  'listening',
  'writing',
]);

export const scribeJobs = pgTable(
  'scribe_jobs',
  {
    id: primaryId(),
    practiceId: practiceId(),
    clientId: clientId(),
    noteId: uuid()
      .notNull()
      .references(() => notes.id),
    /** Who took the client's consent and made the recording. */
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    consentAt: instant().notNull(),
    kind: scribeKind().notNull(),
    /** One file for each unbroken run of the recorder, in order. */
    audioKeys: uuid().array().notNull(),
    /** The phone's count, until the server has measured the audio. */
    durationSec: integer().notNull(),
    state: scribeState().notNull().default('drafting'),
    stage: scribeStage().notNull().default('waiting'),
    progress: integer().notNull().default(0),
    error: text(),
    /** [{section, text, flags, passageIds}] */
    statements: jsonb().notNull().default([]),
    /** [{startMs, endMs}] in which the microphone gave no signal. */
    gaps: jsonb().notNull().default([]),
    /** The one run that may write to this job, and when it was last alive. */
    runId: uuid(),
    heartbeatAt: instant().notNull(),
    runCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => [
    index('scribe_jobs_by_note').on(table.noteId),
    index('scribe_jobs_by_client').on(table.clientId),
    index('scribe_jobs_unfinished')
      .on(table.memberId, table.createdAt, table.id)
      .where(sql`state <> 'ready'`),
  ],
);

export const scribePassages = pgTable(
  'scribe_passages',
  {
    id: primaryId(),
    jobId: uuid()
      .notNull()
      .references(() => scribeJobs.id, { onDelete: 'cascade' }),
    audioKey: uuid().notNull(),
    /** All three count from the start of the whole recording. */
    fileStartMs: integer().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
  },
  table => [
    uniqueIndex('scribe_passages_in_order').on(table.jobId, table.startMs),
  ],
);
