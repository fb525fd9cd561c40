import { screen } from '@testing-library/react-native';
import { addClient, createClinic, openApp, press, type } from '../support';

async function typeName(firstName, lastName) {
  await type('First name', firstName);
  await type('Last name', lastName);
}

async function openEditForm() {
  const clinic = await createClinic();
  const client = await addClient(clinic.owner, { dob: '1990-01-01' });
  await openApp(clinic.owner, {
    route: 'ClientForm',
    params: { clientId: client.id },
  });
  await screen.findByDisplayValue('Maëlle');
  const stored = async () =>
    (await clinic.owner.get(`/clients/${client.id}`)).body;
  return { clinic, client, stored };
}

test('leads from an empty list to the new client’s record', async () => {
  await openApp((await createClinic()).owner, { route: 'Clients' });
  await press('Add client');
  await typeName('Mael', 'Cotter');
  await press('Save client');
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.getByText('Mael Cotter')).toBeOnTheScreen();
});

test('names an invalid email and keeps what was typed', async () => {
  await openApp((await createClinic()).owner, { route: 'ClientForm' });
  await typeName('Mael', 'Cotter');
  await type('Email', 'mael@example');
  await press('Save client');
  expect(
    await screen.findByText('Enter an email like name@example.com'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('mael@example')).toBeOnTheScreen();
});

test('warns of a client with the same name and birth date', async () => {
  const { owner } = await createClinic();
  await addClient(owner, { dob: '1984-06-17' });
  await openApp(owner, { route: 'ClientForm' });
  await typeName('maelle', 'cote');
  await press(/^Date of birth/);
  await type('Date picker', '1984-06-17');
  await press('Done');
  expect(await screen.findByText('Same name and birth date')).toBeOnTheScreen();
});

test('keeps the birth date when only the phone is edited', async () => {
  const { stored } = await openEditForm();
  await type('Phone', '416 555 0100');
  await press('Save client');
  await screen.findByText('Client saved');
  expect(await stored()).toMatchObject({
    dob: '1990-01-01',
    phone: '416 555 0100',
  });
});

describe('a client changed elsewhere while the form is being edited', () => {
  let stored;

  beforeEach(async () => {
    const scene = await openEditForm();
    stored = scene.stored;
    await type('Phone', '416 555 0100');
    await scene.clinic.owner.patch(`/clients/${scene.client.id}`, {
      version: scene.client.version,
      address: '9 Elm St',
      phone: '416 555 0111',
    });
    await screen.findByDisplayValue('9 Elm St');
    await press('Save client');
    await screen.findByText(/^Updated elsewhere/);
  });

  test('is not overwritten by the first Save', async () => {
    expect((await stored()).phone).toBe('416 555 0111');
  });

  test('keeps the other change to a field that was not edited here', async () => {
    await press('Save client');
    await screen.findByText('Client saved');
    expect(await stored()).toMatchObject({
      address: '9 Elm St',
      phone: '416 555 0100',
    });
  });
});

test('lets an admin choose the primary practitioner', async () => {
  const { clinic, stored } = await openEditForm();
  await press(/^Primary practitioner/);
  await press(clinic.owner.name, 'radio');
  await press('Save client');
  await screen.findByText('Client saved');
  expect((await stored()).primaryPractitionerId).toBe(clinic.owner.id);
});

test('does not offer a practitioner the choice of primary', async () => {
  const practitioner = await (await createClinic()).addMember('practitioner');
  await openApp(practitioner, { route: 'ClientForm' });
  await screen.findByLabelText('Emergency contact');
  expect(screen.queryByText('Primary practitioner')).toBeNull();
});
