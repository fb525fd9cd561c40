import { labelOfStatus } from '../../theme';

/** A visit as a screen reader says it. */
export default function describeVisit(time, visit) {
  return [
    visit.clientName,
    `${time.format(visit.start, 'dddd MMMM D, HH:mm')} to ${time.timeOf(visit.end)}`,
    `${visit.serviceName} with ${visit.memberName}`,
    visit.locationName,
    labelOfStatus(visit.status),
  ].join(', ');
}
