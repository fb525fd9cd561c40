import { canSchedule, takesVisits } from '@chicory/domain/bookingRights';
import { and, eq, sql } from 'drizzle-orm';
import { preparedInScope } from '../access/scope.js';
import { users } from '../auth/tables.js';
import { locations, services } from '../catalog/tables.js';
import { visibleClients } from '../clients/queries.js';
import { clientName, clients } from '../clients/tables.js';
import { forbidden, invalid, notFound } from '../http/errors.js';
import { members } from '../members/tables.js';

// A visit's parts are the records it names: practitioner, client, service and location.

function isNamed(table, placeholder, actor) {
  return and(
    eq(table.id, sql.placeholder(placeholder)),
    eq(table.practiceId, actor.practiceId),
  );
}

function selectParts(db, actor) {
  return db
    .select({
      practitioner: {
        role: members.role,
        active: members.active,
        name: users.name,
      },
      client: { archived: clients.archived, name: clientName },
      service: {
        id: services.id,
        active: services.active,
        name: services.name,
        durationMin: services.durationMin,
      },
      location: {
        active: locations.active,
        name: locations.name,
        isVirtual: locations.isVirtual,
      },
    })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .leftJoin(
      clients,
      and(eq(clients.id, sql.placeholder('clientId')), visibleClients(actor)),
    )
    .leftJoin(services, isNamed(services, 'serviceId', actor))
    .leftJoin(locations, isNamed(locations, 'locationId', actor))
    .where(isNamed(members, 'memberId', actor));
}

const readParts = preparedInScope('read_visit_parts', selectParts);
const readPartsLocked = preparedInScope('lock_visit_parts', (db, actor) =>
  selectParts(db, actor).for('no key update', { of: members }),
);

function requireFound(parts, names) {
  const missing = names.find(name => !parts?.[name]);
  if (missing) {
    throw notFound(missing);
  }
}

export function requireOwnCalendar(actor, memberId) {
  if (!canSchedule(actor, memberId)) {
    throw forbidden('You can change only your own calendar.');
  }
}

/** The parts of a visit that has no client yet. */
export async function findParts(db, actor, ids) {
  const [parts] = await readParts(db, actor, { ...ids, clientId: null });
  requireFound(parts, ['practitioner', 'service', 'location']);
  requireOwnCalendar(actor, ids.memberId);
  return parts;
}

/**
 * Holds the practitioner's calendar until `tx` ends. Read their schedule in a
 * later statement: only that sees what the last holder booked.
 */
export async function lockParts(tx, actor, visit) {
  const [parts] = await readPartsLocked(tx, actor, visit);
  requireFound(parts, ['practitioner', 'client', 'service', 'location']);
  requireOwnCalendar(actor, visit.memberId);
  return parts;
}

/** Only the `chosenFields` count, so a visit can keep a service retired since. */
export function refuseRetiredParts(parts, chosenFields) {
  const { practitioner, client, service, location } = parts;
  const problems = {
    clientId: client.archived && 'This client is archived. Restore them first',
    memberId: !takesVisits(practitioner) && 'Choose an active practitioner',
    serviceId: !service.active && 'This service is no longer offered',
    locationId: !location.active && 'This location is no longer in use',
  };
  const field = chosenFields.find(name => problems[name]);
  if (field) {
    throw invalid({ [field]: problems[field] });
  }
}
