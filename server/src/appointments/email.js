import { cityOf, timeRangeOf } from '@chicory/domain/visitTimes';
import ical from 'ical-generator';

// A family can share an inbox, and a calendar shows on a lock screen, so neither
// the email nor its event names the service.

function outcomeOf(visit) {
  if (visit.status === 'cancelled') {
    return 'cancelled';
  }
  return visit.changeSource ? 'rescheduled' : 'booked';
}

function placeOf(visit, places) {
  const { name, address, isVirtual } = places.find(
    ({ id }) => id === visit.locationId,
  );
  return isVirtual ? 'By video' : [name, address].filter(Boolean).join(', ');
}

function calendarFile(now, { visits, practice, places }) {
  const calendar = ical({
    prodId: { company: 'Chicory', product: 'Visits' },
    // With the same id and a higher sequence, a calendar replaces its earlier copy.
    events: visits.map(visit => ({
      id: visit.id,
      sequence: visit.version,
      stamp: now,
      start: visit.start,
      end: visit.end,
      summary: `Visit at ${practice.name}`,
      location: placeOf(visit, places),
      status: visit.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    })),
  });
  return {
    filename: 'visit.ics',
    contentType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
}

/** Tells a client that one visit, or several of a series, is booked, moved or off. */
export function writeVisitEmail({ time, now }, facts) {
  const { visits, client, practice, places } = facts;
  const outcome = outcomeOf(visits[0]);
  const subject =
    visits.length === 1
      ? `Your visit at ${practice.name} is ${outcome}`
      : `Your ${visits.length} visits at ${practice.name} are ${outcome}`;

  const describe = visit =>
    [
      `${time.format(visit.start, 'dddd, MMMM D, YYYY')}, ${timeRangeOf(time, visit)}`,
      `With ${visit.memberName}`,
      placeOf(visit, places),
    ].join('\n');

  const paragraphs = [
    `Hello ${client.firstName},`,
    `${subject}.`,
    ...visits.map(describe),
    outcome !== 'cancelled' && visits[0].noteToClient,
    `Times are ${cityOf(practice.timezone)} time. Open the attachment to update your calendar.`,
    practice.name,
  ];
  return {
    to: client.email,
    subject,
    text: paragraphs.filter(Boolean).join('\n\n'),
    attachments: [calendarFile(now, facts)],
  };
}
