import { addDays } from '@chicory/domain/dates';
import { timeIn } from '../../server/src/practices/zones.js';
import { createPractice } from '../testing/practice.js';
import seedBilling from './billing.js';
import seedClients from './clients.js';
import seedIntake from './intake.js';
import seedMessages from './messages.js';
import seedNotes from './notes.js';
import { DEMO_LOGINS } from './people.js';
import seedSettings from './settings.js';
import seedTasks from './tasks.js';
import seedVisits from './visits.js';

// Each step is handed what the ones before it returned.
const STEPS = [
  seedSettings,
  seedClients,
  seedVisits,
  seedNotes,
  seedBilling,
  seedIntake,
  seedMessages,
  seedTasks,
];

/** A physiotherapy and counselling clinic, made through the API, around today. */
export async function seedDemo(api) {
  const practice = await createPractice(api.url, {
    name: 'Riverside Physio & Counselling',
  });
  const members = {};
  for (const [key, login] of Object.entries(DEMO_LOGINS)) {
    members[key] = await practice.addMember(login.role, login);
  }
  const emptyPractice = await createPractice(api.url, {
    name: 'Beaulieu Counselling',
  });
  await emptyPractice.addMember('owner', {
    ...DEMO_LOGINS.counsellor,
    role: 'owner',
  });

  /** Runs `work` as if it were `instant`. */
  async function at(instant, work) {
    const shiftMs = new Date(instant) - api.clock.now();
    api.clock.advance(shiftMs);
    const result = await work();
    api.clock.advance(-shiftMs);
    return result;
  }

  const time = timeIn(practice.timezone);
  const today = time.dateOf(api.clock.now());
  const demo = {
    api,
    at,
    practice,
    platform: practice.platform,
    members,
    time,
    today,
    daysAgo: (days, clockTime) =>
      time.toInstant(addDays(today, -days), clockTime),
  };
  for (const step of STEPS) {
    Object.assign(demo, await step(demo));
  }
  return demo;
}
