import { screen, waitFor } from '@testing-library/react-native';
import { submitForm } from '../../dev/testing/intake';
import { addClient, createClinic, openApp, press } from '../support';

async function clinicWithClient(details) {
  const clinic = await createClinic();
  return { clinic, client: await addClient(clinic.owner, details) };
}

const openRecord = (member, client, tab) =>
  openApp(member, { route: 'Client', params: { clientId: client.id, tab } });

async function deleteClient() {
  await press('Details');
  await press('Delete client');
  await press('Delete');
}

test('dials the client’s number without its extension', async () => {
  const { clinic, client } = await clinicWithClient({
    phone: '(416) 555-0142 ext. 12',
  });
  const app = await openRecord(clinic.owner, client);
  await press('Call');
  expect(app.device.links.opened).toEqual(['tel:4165550142']);
});

test('dials the emergency contact', async () => {
  const { clinic, client } = await clinicWithClient({
    emergencyContact: 'Omar (friend), 416-555-0129',
  });
  const app = await openRecord(clinic.owner, client);
  await press('Details');
  await press(/^Emergency contact/);
  expect(app.device.links.opened).toEqual(['tel:4165550129']);
});

test('starts an email to the client', async () => {
  const { clinic, client } = await clinicWithClient({
    email: 'maelle@example.com',
  });
  const app = await openRecord(clinic.owner, client);
  await press('Email');
  expect(app.device.links.opened).toEqual(['mailto:maelle@example.com']);
});

test('deletes a client who has no history', async () => {
  const { clinic, client } = await clinicWithClient();
  await openRecord(clinic.owner, client);
  await deleteClient();
  expect(await screen.findByText('Client deleted')).toBeOnTheScreen();
});

test('deletes nothing when the prompt fails', async () => {
  const { clinic, client } = await clinicWithClient();
  const app = await openRecord(clinic.owner, client);
  app.device.unlock.answerNext('failed');
  await deleteClient();
  await screen.findByRole('button', { name: 'Delete client' });
  expect((await clinic.owner.get(`/clients/${client.id}`)).status).toBe(200);
});

test('says that a client with a history was archived', async () => {
  const { clinic, client } = await clinicWithClient();
  await clinic.addVisit(clinic.owner, client);
  await openRecord(clinic.owner, client);
  await deleteClient();
  expect(
    await screen.findByText('Client archived, with their history'),
  ).toBeOnTheScreen();
});

test('restores a client found among the archived', async () => {
  const { clinic, client } = await clinicWithClient();
  await clinic.owner.patch(`/clients/${client.id}`, {
    version: client.version,
    archived: true,
  });
  await openApp(clinic.owner, { route: 'Clients' });
  await press('Archived');
  await press('Maëlle Côté');
  await press('Restore');
  expect(await screen.findByRole('button', { name: 'Book' })).toBeOnTheScreen();
});

test('has no Notes tab for the front desk', async () => {
  const { clinic, client } = await clinicWithClient();
  await openRecord(await clinic.addMember('frontdesk'), client);
  await screen.findByRole('tab', { name: 'Forms' });
  expect(screen.queryByRole('tab', { name: 'Notes' })).toBeNull();
});

test('shows a submitted form’s answers', async () => {
  const { clinic, client } = await clinicWithClient();
  await submitForm(clinic, client);
  await openRecord(clinic.owner, client, 'forms');
  await press(/Health history/);
  expect(await screen.findByText('A sore knee')).toBeOnTheScreen();
});

test('marks a form reviewed', async () => {
  const { clinic, client } = await clinicWithClient();
  const form = await submitForm(clinic, client);
  await openApp(clinic.owner, {
    route: 'IntakeForm',
    params: { formId: form.id },
  });
  await press('Mark reviewed');
  expect(
    await screen.findByText(/^Reviewed by Olivia Marsh/),
  ).toBeOnTheScreen();
});

test('takes a record off the screen when its client leaves the scope', async () => {
  const clinic = await createClinic();
  const practitioner = await clinic.addMember('practitioner');
  const client = await addClient(practitioner);
  const app = await openRecord(practitioner, client);
  await screen.findByText('Maëlle Côté');
  await app.listening();
  await clinic.owner.patch(`/clients/${client.id}`, {
    version: client.version,
    primaryPractitionerId: null,
  });
  await waitFor(() => expect(screen.queryByText('Maëlle Côté')).toBeNull());
});
