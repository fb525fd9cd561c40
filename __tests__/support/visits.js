import { randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { bodyOf } from '../../dev/testing/caller';
import { addClient } from '../../dev/testing/records';
import { openApp } from './app';
import { press } from './gestures';
import { createClinic } from './server';

/** The instant of a time in a Toronto winter, such as '2027-01-07 10:00'. */
export function at(localTime) {
  return new Date(`${localTime.replace(' ', 'T')}-05:00`).toISOString();
}

/** A clinic where Maëlle Côté has one visit with the owner. */
export async function clinicWithVisit(localTime, overrides) {
  const clinic = await createClinic();
  const client = await addClient(clinic.owner, {
    email: `${randomUUID()}@example.com`,
  });
  const visit = await clinic.addVisit(clinic.owner, client, {
    start: at(localTime),
    ...overrides,
  });
  return { ...clinic, client, visit };
}

export function openVisit({ owner, visit }, member = owner) {
  return openApp(member, {
    route: 'Appointment',
    params: { appointmentId: visit.id },
  });
}

export async function savedVisits({ owner }) {
  return (await bodyOf(owner.get('/appointments'))).items;
}

/** Opens the date or time picker behind a control, and picks `value` in it. */
export async function pick(control, value) {
  await press(control, 'button');
  fireEvent.changeText(await screen.findByLabelText(/ picker$/), value);
  await press('Done');
}

export const findButton = name => screen.findByRole('button', { name });
export const queryButton = name => screen.queryByRole('button', { name });
