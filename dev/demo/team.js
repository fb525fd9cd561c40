import { addDays, weekdayOf } from '@chicory/domain/dates';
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

const CLOSED_EVERY_YEAR = [
  ['New Year’s Day', '01-01'],
  ['Canada Day', '07-01'],
  ['Christmas Day', '12-25'],
];

async function setHours(member, today, clinic) {
  for (const span of WORKING_DAY) {
    await create(member, '/availability/hours', {
      ...span,
      weekdays: WEEKDAYS,
      locationId: clinic.id,
    });
  }
  // The demo always has a full day today, so on a weekend the clinic opens for it.
  if (!WEEKDAYS.includes(weekdayOf(today))) {
    await create(member, '/availability/exceptions', {
      date: today,
      available: true,
      start: '09:00',
      end: '17:00',
    });
  }
}

/** The days that are not the same every year lie past the visits that get booked. */
async function setDaysOff({ members, today }) {
  const monday = addDays(today, 29 - weekdayOf(today));
  await create(members.owner, '/holidays', {
    label: 'Staff training day',
    date: addDays(monday, 2),
  });
  await create(members.physio, '/availability/exceptions', {
    date: addDays(monday, 7),
    lastDate: addDays(monday, 11),
    available: false,
  });
  await create(members.physio, '/availability/exceptions', {
    date: addDays(monday, 17),
    available: true,
    start: '18:00',
    end: '20:00',
  });

  const year = Number(today.slice(0, 4));
  for (const [label, day] of CLOSED_EVERY_YEAR) {
    const date = [`${year}-${day}`, `${year + 1}-${day}`].find(
      each => each > today,
    );
    await create(members.owner, '/holidays', { label, date });
  }
}

export default async function seedTeam(demo, locations) {
  for (const [key, profile] of Object.entries(PROFILES)) {
    const member = demo.members[key];
    await bodyOf(
      member.patch(`/members/${member.id}`, {
        ...profile,
        version: member.version,
      }),
    );
    await setHours(member, demo.today, locations.clinic);
  }
  await setDaysOff(demo);
}
