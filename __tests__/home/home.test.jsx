import { screen } from '@testing-library/react-native';
import { submitForm } from '../../dev/testing/intake';
import {
  addClient,
  create,
  createClinic,
  openApp,
  press,
  TEST_TODAY,
  type,
} from '../support';

async function openTasksWithOne() {
  const { owner } = await createClinic();
  await create(owner, '/tasks', { title: 'Order tape', dueAt: TEST_TODAY });
  await openApp(owner);
  await press(/^To Do/);
}

test('shows a visit booked elsewhere without being asked', async () => {
  const { owner, addVisit } = await createClinic();
  await openApp(owner);
  await screen.findByText('No visits today');
  await addVisit(owner, await addClient(owner));
  expect(await screen.findByText('Maëlle Côté')).toBeOnTheScreen();
});

test('shows the front desk no count of unsigned notes', async () => {
  await openApp(await (await createClinic()).addMember('frontdesk'));
  await screen.findByRole('button', { name: 'Unpaid 30+ days, 0' });
  expect(screen.queryByText('Unsigned notes')).toBeNull();
});

test('opens the visit that a new task was linked to', async () => {
  const { owner, addVisit } = await createClinic();
  await addVisit(owner, await addClient(owner));
  await openApp(owner);
  await press('To Do');
  await press('Add task');
  await type('Task', 'Ask about the brace');
  await press(/^Client,/);
  await press('Maëlle Côté');
  await press(/^Link to/);
  await press(/^Visit on Jan 6/);
  await press('Save task');
  await press(/Ask about the brace/, 'button');
  expect(
    await screen.findByRole('button', { name: 'Reschedule' }),
  ).toBeOnTheScreen();
});

test('takes a checked task off the list', async () => {
  await openTasksWithOne();
  await press('Order tape', 'checkbox');
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('brings a checked task back with Undo', async () => {
  await openTasksWithOne();
  await press('Order tape', 'checkbox');
  await screen.findByText('All caught up');
  await press('Undo');
  expect(
    await screen.findByRole('checkbox', { name: 'Order tape' }),
  ).not.toBeChecked();
});

test('opens a form from its Activity entry', async () => {
  const clinic = await createClinic();
  await submitForm(clinic, await addClient(clinic.owner));
  await openApp(clinic.owner);
  await press('Activity');
  await press(/Form submitted/);
  expect(await screen.findByText('A sore knee')).toBeOnTheScreen();
});

test('leads the front desk from that entry to the list of forms', async () => {
  const clinic = await createClinic();
  await submitForm(clinic, await addClient(clinic.owner));
  await openApp(await clinic.addMember('frontdesk'));
  await press('Activity');
  await press(/Form submitted/);
  expect(await screen.findByText('Health history')).toBeOnTheScreen();
  expect(screen.queryByText('A sore knee')).toBeNull();
});
