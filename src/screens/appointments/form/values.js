import { canSchedule, takesVisits } from '@chicory/domain/bookingRights';
import { addDays, daysBetween, weekdayOf } from '@chicory/domain/dates';
import { fullName } from '@chicory/domain/names';

const onlyIdOf = records => (records.length === 1 ? records[0].id : null);
const isActive = record => record.active;

export function bookableMembers(members, me) {
  return members.filter(each => takesVisits(each) && canSchedule(me, each.id));
}

export function valuesOfVisit(time, visit) {
  return {
    clientId: visit.clientId,
    clientName: visit.clientName,
    memberId: visit.memberId,
    serviceId: visit.serviceId,
    locationId: visit.locationId,
    date: time.dateOf(visit.start),
    startTime: time.timeOf(visit.start),
    noteToClient: visit.noteToClient ?? '',
  };
}

/** The same visit a week later, or on the first such weekday still to come. */
function valuesToBookAgain({ time, today }, visit) {
  const values = valuesOfVisit(time, visit);
  const weeksAgo = Math.max(0, Math.floor(daysBetween(values.date, today) / 7));
  return { ...values, date: addDays(values.date, (weeksAgo + 1) * 7) };
}

/** Where the practitioner works at that time, or else the first place with a door. */
function likelyLocationId(
  { locations, availability },
  { memberId, date, startTime },
) {
  const hours = availability.hours.find(
    each =>
      each.memberId === memberId &&
      each.weekday === weekdayOf(date) &&
      (!startTime || (each.start <= startTime && startTime < each.end)),
  );
  const inUse = locations.filter(isActive);
  const location =
    inUse.find(({ id }) => id === hours?.locationId) ??
    inUse.find(({ isVirtual }) => !isVirtual);
  return location?.id ?? onlyIdOf(inUse);
}

/** Fills in what a new booking's slot, client or earlier visit already tells. */
export function valuesOfNewVisit({ time, today, me }, params, sources) {
  const { visit, client, services, members } = sources;
  const known = visit
    ? valuesToBookAgain({ time, today }, visit)
    : {
        clientId: client?.id ?? null,
        clientName: client ? fullName(client) : '',
        memberId: params.memberId ?? client?.primaryPractitionerId,
        serviceId: onlyIdOf(services.filter(isActive)),
        date: params.start ? time.dateOf(params.start) : (params.date ?? today),
        startTime: params.start ? time.timeOf(params.start) : null,
      };

  const bookable = bookableMembers(members, me);
  const memberId =
    [known.memberId, me.id].find(id => bookable.some(each => each.id === id)) ??
    onlyIdOf(bookable);

  return {
    locationId: likelyLocationId(sources, { ...known, memberId }),
    ...known,
    memberId,
    noteToClient: '',
  };
}
