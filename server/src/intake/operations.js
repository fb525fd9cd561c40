import { rolesWith } from '@chicory/domain/permissions';
import { and, desc, eq, inArray, isNull, or } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { isOwnClient } from '../access/scope.js';
import { addActivity } from '../activity/operations.js';
import { requireClient } from '../clients/queries.js';
import { claimId } from '../database/claimId.js';
import { announce } from '../database/database.js';
import { members } from '../members/tables.js';
import { closeTask, openTask } from '../tasks/automatic.js';
import { requireIntakeForm } from './queries.js';
import { intakeForms } from './tables.js';

export async function submitIntakeForm(tx, actor, input) {
  const { id, clientId } = input;
  if (await claimId(tx, actor, 'intakeForm', input)) {
    const client = await requireClient(tx, actor, clientId);
    await tx
      .insert(intakeForms)
      .values({
        ...input,
        practiceId: actor.practiceId,
        submittedAt: actor.now,
      });

    const reviewer = await findReviewer(tx, client);
    if (reviewer) {
      await openTask(tx, actor, {
        memberId: reviewer.id,
        title: 'Review intake',
        linkType: 'intakeForm',
        linkId: id,
        clientId,
      });
    }
    await audit(tx, actor, 'intakeForm.submit', id);
    await addActivity(tx, actor, {
      type: 'form_submitted',
      refType: 'intakeForm',
      refId: id,
      clientId,
    });
    announce(tx, actor, { kind: 'intakeForm', id, clientId });
  }
  return requireIntakeForm(tx, actor, id);
}

export async function openIntakeForm(db, actor, id) {
  const form = await requireIntakeForm(db, actor, id);
  await audit(db, actor, 'intakeForm.open', id);
  return form;
}

/** The first review stands; a second changes nothing. */
export async function reviewIntakeForm(tx, actor, id) {
  const { clientId } = await requireIntakeForm(tx, actor, id);
  const { rowCount } = await tx
    .update(intakeForms)
    .set({ reviewedBy: actor.id, reviewedAt: actor.now })
    .where(and(eq(intakeForms.id, id), isNull(intakeForms.reviewedAt)));
  if (rowCount > 0) {
    await closeTask(tx, actor, id);
    await audit(tx, actor, 'intakeForm.review', id);
    announce(tx, actor, { kind: 'intakeForm', id, clientId });
  }
  return requireIntakeForm(tx, actor, id);
}

/** The primary practitioner, or else one who sees the client, or else an owner. */
async function findReviewer(tx, client) {
  const treatsClient = isOwnClient(members.id, client.id);
  const candidates = await tx
    .select()
    .from(members)
    .where(
      and(
        eq(members.practiceId, client.practiceId),
        members.active,
        inArray(members.role, rolesWith('chart')),
        or(treatsClient, eq(members.role, 'owner')),
      ),
    )
    .orderBy(desc(treatsClient));
  return (
    candidates.find(member => member.id === client.primaryPractitionerId) ??
    candidates[0]
  );
}
