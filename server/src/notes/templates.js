import { and, eq, sql } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { announce } from '../database/database.js';
import { prepared } from '../database/prepared.js';
import { notFound, refused } from '../http/errors.js';
import { STARTER_TEMPLATES } from './starterTemplates.js';
import { noteTemplates } from './tables.js';

const MAX_ACTIVE_TEMPLATES = 200;

const isTemplate = (actor, id) =>
  and(eq(noteTemplates.id, id), eq(noteTemplates.practiceId, actor.practiceId));

const selectActive = prepared('active_note_templates', db =>
  db
    .select()
    .from(noteTemplates)
    .where(
      and(
        eq(noteTemplates.practiceId, sql.placeholder('practiceId')),
        noteTemplates.active,
      ),
    )
    .orderBy(noteTemplates.position),
);

export async function listTemplates(db, { practiceId }) {
  return { items: await selectActive(db, { practiceId }), nextCursor: null };
}

/** A retired template counts, since a phone may have begun a note with it offline. */
export async function requireTemplate(db, actor, id) {
  const [template] = await db
    .select()
    .from(noteTemplates)
    .where(isTemplate(actor, id));
  if (!template) {
    throw notFound('template');
  }
  return template;
}

export async function addStarterTemplates(tx, practiceId) {
  await tx
    .insert(noteTemplates)
    .values(STARTER_TEMPLATES.map(template => ({ ...template, practiceId })));
}

async function publish(tx, actor, template) {
  const { items } = await listTemplates(tx, actor);
  if (items.length > MAX_ACTIVE_TEMPLATES) {
    throw refused(
      'too_many_templates',
      `A practice can offer at most ${MAX_ACTIVE_TEMPLATES} templates.`,
    );
  }
  await audit(tx, actor, 'noteTemplate.save', template.id);
  announce(tx, actor, {
    kind: 'noteTemplate',
    id: template.id,
    permission: 'chart',
  });
  return template;
}

export async function addTemplate(tx, actor, input) {
  const [template] = await tx
    .insert(noteTemplates)
    .values({ ...input, practiceId: actor.practiceId })
    .returning();
  return publish(tx, actor, template);
}

export async function updateTemplate(tx, actor, id, changes) {
  const [template] = await tx
    .update(noteTemplates)
    .set(changes)
    .where(isTemplate(actor, id))
    .returning();
  if (!template) {
    throw notFound('template');
  }
  return publish(tx, actor, template);
}
