import { and, eq, isNull } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { addActivity } from '../activity/operations.js';
import { requireClient } from '../clients/queries.js';
import { claimId } from '../database/claimId.js';
import { announce } from '../database/database.js';
import { closeTask } from '../tasks/automatic.js';
import { requireIntakeForm } from './queries.js';
import { openReviewTask } from './reviewTasks.js';
import { intakeForms } from './tables.js';

export async function submitIntakeForm(tx, actor, input) {
  const { id, clientId } = input;
  if (await claimId(tx, actor, 'intakeForm', input)) {
    const client = await requireClient(tx, actor, clientId);
    await tx.insert(intakeForms).values({
      ...input,
      practiceId: actor.practiceId,
      submittedAt: actor.now,
    });

    await openReviewTask(tx, actor, id, client);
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
