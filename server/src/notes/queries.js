import { cleanBody, previewOf } from '@chicory/domain/noteBody';
import { and, desc, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { preparedInScope, preparedPage, seesClient } from '../access/scope.js';
import { appointments } from '../appointments/tables.js';
import { users } from '../auth/tables.js';
import { clientName, clients } from '../clients/tables.js';
import { LOWEST_ID, readCursor, toPage } from '../database/paging.js';
import { prepared } from '../database/prepared.js';
import { notFound } from '../http/errors.js';
import { members } from '../members/tables.js';
import { addenda, notes } from './tables.js';
import { isDraftBy } from './unsigned.js';

const AFTER_NEWEST_NOTE = ['infinity', LOWEST_ID];

function selectVisible(db, actor, condition) {
  return db
    .select({
      ...getTableColumns(notes),
      clientName,
      authorName: users.name,
      visitStart: appointments.start,
    })
    .from(notes)
    .innerJoin(clients, eq(clients.id, notes.clientId))
    .innerJoin(members, eq(members.id, notes.authorId))
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(appointments, eq(appointments.id, notes.appointmentId))
    .where(
      and(
        eq(notes.practiceId, actor.practiceId),
        or(eq(notes.authorId, actor.id), seesClient(actor, notes.clientId)),
        condition,
      ),
    );
}

const selectById = (db, actor) =>
  selectVisible(db, actor, eq(notes.id, sql.placeholder('id')));

const selectNote = preparedInScope('select_note', selectById);

const selectNoteForUpdate = preparedInScope('lock_note', (db, actor) =>
  selectById(db, actor).for('update', { of: notes }),
);

const selectAddenda = prepared('select_addenda', db =>
  db
    .select()
    .from(addenda)
    .where(eq(addenda.noteId, sql.placeholder('noteId')))
    .orderBy(addenda.signedAt, addenda.id),
);

// The web platform writes to this table too, so text is cleaned on the way out as well.
async function wholeNote(db, row) {
  if (!row) {
    throw notFound('note');
  }
  return {
    ...row,
    body: cleanBody(row.body),
    addenda: row.signedAt ? await selectAddenda(db, { noteId: row.id }) : [],
  };
}

export async function findNote(db, actor, id) {
  const [row] = await selectNote(db, actor, { id });
  return row;
}

export async function requireNote(db, actor, id) {
  return wholeNote(db, await findNote(db, actor, id));
}

export async function lockNote(tx, actor, id) {
  const [row] = await selectNoteForUpdate(tx, actor, { id });
  return wholeNote(tx, row);
}

export async function openNote(db, actor, id) {
  const note = await requireNote(db, actor, id);
  await audit(db, actor, 'note.open', id);
  return note;
}

const FILTERS = {
  clientId: () => eq(notes.clientId, sql.placeholder('clientId')),
  appointmentId: () =>
    eq(notes.appointmentId, sql.placeholder('appointmentId')),
  unsigned: actor => isDraftBy(actor.id),
};

function pageOfNotes(db, actor, filters) {
  const isOlder = sql`(${notes.createdAt}, ${notes.id}) < (${sql.placeholder('beforeTime')}, ${sql.placeholder('beforeId')})`;
  const conditions = filters.map(filter => FILTERS[filter](actor));
  return selectVisible(db, actor, and(isOlder, ...conditions)).orderBy(
    desc(notes.createdAt),
    desc(notes.id),
  );
}

const pageQueries = new Map();

/** Each set of filters has a prepared query of its own, and so its own index. */
function pageQueryFor(filters) {
  const name = ['list_notes', ...filters].join('_');
  if (!pageQueries.has(name)) {
    pageQueries.set(
      name,
      preparedPage(name, (db, actor, limit) =>
        pageOfNotes(db, actor, filters).limit(limit),
      ),
    );
  }
  return pageQueries.get(name);
}

/** Only one's own drafts come with their text. Any other note is read by `openNote`. */
export async function listNotes(db, actor, { cursor, limit, ...query }) {
  const [beforeTime, beforeId] = cursor
    ? readCursor(cursor, 2)
    : AFTER_NEWEST_NOTE;
  const selectPage = pageQueryFor(
    Object.keys(FILTERS).filter(name => query[name]),
  );
  const rows = await selectPage(db, actor, {
    ...query,
    beforeTime,
    beforeId,
    limit,
  });
  const listed = rows.map(row => ({
    ...row,
    preview: previewOf(row.body),
    body: query.unsigned ? cleanBody(row.body) : undefined,
  }));
  return toPage(listed, limit, note => [note.createdAt, note.id]);
}
