import { screen, waitFor } from '@testing-library/react-native';
import {
  addClient,
  create,
  createClinic,
  openApp,
  press,
  type,
} from '../support';

async function openPractitionerAs(role) {
  const clinic = await createClinic();
  const practitioner = await clinic.addMember('practitioner');
  await clinic.addVisit(practitioner, await addClient(practitioner), {
    start: '2027-01-20T15:00:00.000Z',
  });
  const app = await openApp(await clinic.addMember(role), {
    route: 'Member',
    params: { memberId: practitioner.id },
  });
  await screen.findByText('Priya Nair');
  return app;
}

async function openInvitation() {
  const { owner } = await createClinic();
  await create(owner, '/members', {
    email: 'noor@example.com',
    role: 'frontdesk',
  });
  await openApp(owner, { route: 'Team' });
  await press(/^noor@example.com/);
}

test('lists an invitation once it is made', async () => {
  await openApp((await createClinic()).owner, { route: 'Team' });

  await press('Invite');
  await type('Email', 'noor@example.com');
  await press('Send invitation');

  expect(
    await screen.findByRole('button', { name: /^noor@example.com, Sen/ }),
  ).toBeOnTheScreen();
});

test('sends an invitation again', async () => {
  await openInvitation();

  await press('Send again');

  expect(
    await screen.findByText('The invitation is on its way'),
  ).toBeOnTheScreen();
});

test('takes a withdrawn invitation off the list', async () => {
  await openInvitation();

  await press('Withdraw');

  await waitFor(() =>
    expect(screen.queryByText(/noor@example.com/)).toBeNull(),
  );
});

test('says under the email that its owner is already on the team', async () => {
  const { owner } = await createClinic();
  await openApp(owner, { route: 'Team' });

  await press('Invite');
  await type('Email', owner.email);
  await press('Send invitation');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This person is already on the team',
  );
  expect(screen.queryByText(/They get a link/)).toBeNull();
});

test('does not offer an admin the role of admin in an invitation', async () => {
  await openApp(await (await createClinic()).addMember('admin'), {
    route: 'Team',
  });

  await press('Invite');

  await screen.findByRole('radio', { name: 'Front desk' });
  expect(screen.queryByRole('radio', { name: 'Admin' })).toBeNull();
});

test('changes a role after the unlock prompt', async () => {
  const app = await openPractitionerAs('owner');

  await press('Role, Practitioner');
  await press('Admin');

  expect(
    await screen.findByRole('button', { name: 'Role, Admin' }),
  ).toBeOnTheScreen();
  expect(app.device.unlock.prompts).toContain('Change this role');
});

test('sends no change of role when the unlock prompt fails', async () => {
  const app = await openPractitionerAs('owner');
  app.device.unlock.answerNext('failed');

  await press('Role, Practitioner');
  await press('Admin');
  await waitFor(() =>
    expect(app.device.unlock.prompts).toContain('Change this role'),
  );
  await screen.findByRole('button', {
    name: 'Role, Practitioner',
    disabled: false,
  });

  expect(app.faults.requests.map(({ method }) => method)).not.toContain(
    'PATCH',
  );
});

test('does not let an admin change a role', async () => {
  await openPractitionerAs('admin');

  expect(screen.queryByRole('button', { name: /^Role/ })).toBeNull();
});

test('grants access to all clients', async () => {
  await openPractitionerAs('admin');

  await press('Sees all clients');

  expect(
    await screen.findByRole('switch', {
      name: 'Sees all clients',
      checked: true,
    }),
  ).toBeOnTheScreen();
});

test('shows a member’s future visits before deactivating them', async () => {
  await openPractitionerAs('admin');

  await press('Deactivate');

  expect(
    await screen.findByRole('button', { name: 'Maëlle Côté' }),
  ).toHaveTextContent(/Wed, Jan 20 · 10:00/);
});

test('deactivates a member', async () => {
  await openPractitionerAs('admin');

  await press('Deactivate');
  await press('Deactivate now');

  expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
});

test('reactivates a member', async () => {
  await openPractitionerAs('admin');
  await press('Deactivate');
  await press('Deactivate now');

  await press('Reactivate');

  expect(await screen.findByText('Sees all clients')).toBeOnTheScreen();
});
