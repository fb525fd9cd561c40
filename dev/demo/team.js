import { addDays } from '@chicory/domain/dates';
import { bodyOf } from '../testing/caller.js';
import { create } from '../testing/records.js';

const PROFILES = {
  owner: {
    title: 'Registered Physiotherapist',
    registrationNumber: 'PT-14208',
  },
  admin: {
    title: 'Registered Massage Therapist',
    registrationNumber: 'RMT-6631',
  },
  physio: {
    title: 'Registered Physiotherapist',
    registrationNumber: 'PT-19754',
  },
  counsellor: {
    title: 'Registered Psychotherapist',
    registrationNumber: 'RP-008412',
  },
};

const WEEKDAYS = [1, 2, 3, 4, 5];
const WORKING_DAY = [
  { start: '08:00', end: '12:30' },
  { start: '13:00', end: '18:00' },
];

/** Credentials, hours and days off. The days off lie past the visits that get booked. */
export default async function seedTeam({ members, today }, locations) {
  for (const [key, profile] of Object.entries(PROFILES)) {
    const member = members[key];
    await bodyOf(
      member.patch(`/members/${member.id}`, {
        ...profile,
        version: member.version,
      }),
    );
    for (const span of WORKING_DAY) {
      await create(member, '/availability/hours', {
        ...span,
        weekdays: WEEKDAYS,
        locationId: locations.clinic.id,
      });
    }
  }

  await create(members.physio, '/availability/exceptions', {
    date: addDays(today, 33),
    lastDate: addDays(today, 37),
    available: false,
  });
  await create(members.physio, '/availability/exceptions', {
    date: addDays(today, 43),
    available: true,
    start: '18:00',
    end: '20:00',
  });

  const year = Number(today.slice(0, 4));
  const holidays = [
    ['New Year’s Day', `${year}-01-01`],
    ['Staff training day', addDays(today, 28)],
    ['Canada Day', `${year}-07-01`],
    ['Christmas Day', `${year}-12-25`],
  ];
  // The demo always has a full day today.
  for (const [label, date] of holidays.filter(([, day]) => day !== today)) {
    await create(members.owner, '/holidays', { label, date });
  }
}
