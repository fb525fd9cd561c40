import { eq } from 'drizzle-orm';
import { audit } from '../access/audit.js';
import { appointments } from '../appointments/tables.js';
import { isOnAnInvoice } from '../billing/usage.js';
import { claimId } from '../database/claimId.js';
import { announce, withSavepoint } from '../database/database.js';
import { isStillReferenced } from '../database/failures.js';
import { invalid, requireVersion } from '../http/errors.js';
import {
  checkChoice,
  LOCATION,
  requireEntry,
  SERVICE,
  TAX_RATE,
} from './queries.js';

export async function createEntry(tx, actor, kind, input) {
  if (!(await claimId(tx, actor, kind.name, input))) {
    return requireEntry(tx, actor, kind, input.id);
  }
  await checkLinks(tx, actor, input, {});

  const [entry] = await tx
    .insert(kind.table)
    .values({ ...input, practiceId: actor.practiceId })
    .returning();
  await recordChange(tx, actor, kind, 'create', entry.id);
  return entry;
}

export async function updateEntry(
  tx,
  actor,
  kind,
  id,
  { version, ...changes },
) {
  const entry = await requireEntry(tx, actor, kind, id, {
    lock: 'no key update',
  });
  requireVersion(entry, version);
  if (Object.keys(changes).length === 0) {
    return entry;
  }
  await checkLinks(tx, actor, changes, entry);
  if ('isVirtual' in changes && changes.isVirtual !== entry.isVirtual) {
    await checkHasNoVisits(tx, id);
  }

  const [updated] = await tx
    .update(kind.table)
    .set(changes)
    .where(eq(kind.table.id, id))
    .returning();
  await recordChange(tx, actor, kind, 'update', id);
  return updated;
}

/** An entry that any record refers to is retired instead, so the record keeps its meaning. */
export async function removeEntry(tx, actor, kind, id) {
  await requireEntry(tx, actor, kind, id, { lock: 'update' });
  const retired =
    (await isInvoiced(tx, actor, kind, id)) ||
    !(await deleteIfUnused(tx, kind, id));
  if (retired) {
    await tx
      .update(kind.table)
      .set({ active: false })
      .where(eq(kind.table.id, id));
  }
  await recordChange(tx, actor, kind, retired ? 'retire' : 'delete', id);
  return { retired };
}

/** Invoice lines are JSON, so no foreign key speaks for them. */
function isInvoiced(tx, actor, kind, id) {
  return (
    [SERVICE, TAX_RATE].includes(kind) &&
    isOnAnInvoice(tx, actor, { [`${kind.name}Id`]: id })
  );
}

async function deleteIfUnused(tx, { table }, id) {
  try {
    await withSavepoint(tx, () => tx.delete(table).where(eq(table.id, id)));
    return true;
  } catch (error) {
    if (isStillReferenced(error)) {
      return false;
    }
    throw error;
  }
}

/** A service names a tax rate, and a holiday a location. */
async function checkLinks(tx, actor, wanted, current) {
  await checkChoice(tx, actor, TAX_RATE, wanted.taxRateId, current.taxRateId);
  await checkChoice(tx, actor, LOCATION, wanted.locationId, current.locationId);
}

/** A visit is by video because its location is, so the switch would rewrite them all. */
async function checkHasNoVisits(tx, locationId) {
  const isHere = eq(appointments.locationId, locationId);
  if ((await tx.$count(appointments, isHere)) > 0) {
    throw invalid({
      isVirtual: 'Visits are already booked here. Add a new location instead',
    });
  }
}

async function recordChange(tx, actor, kind, deed, id) {
  await audit(tx, actor, `${kind.name}.${deed}`, id);
  announce(tx, actor, { kind: kind.name, id });
}
