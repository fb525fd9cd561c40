import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { createClinic, openApp, press, type } from '../support';

// Every form is built from the same parts. The service form stands for them all.
async function openServiceForm() {
  const { owner, service } = await createClinic();
  const app = await openApp(owner, { route: 'Services' });
  await press('Physiotherapy');
  await screen.findByText('Edit service');
  return { app, owner, service };
}

test('names a mistake under its field', async () => {
  await openServiceForm();

  await type('Name', ' ');
  await press('Save service');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name');
});

test('offers Next on each text field but the last', async () => {
  await openServiceForm();

  const keys = ['Name', 'Length', 'Price'].map(
    label => screen.getByLabelText(label).props.returnKeyType,
  );

  expect(keys).toEqual(['next', 'next', 'done']);
});

test('moves on to the following field with Next', async () => {
  await openServiceForm();

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  const focused = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focused.props['aria-label']).toBe('Length');
});

test('closes the keyboard when a sheet opens', async () => {
  await openServiceForm();
  KeyboardController.dismiss.mockClear();

  await press(/^Tax,/);

  expect(KeyboardController.dismiss).toHaveBeenCalled();
});

test('shows a failed save and keeps what was typed', async () => {
  const { app } = await openServiceForm();
  app.faults.script({
    method: 'PATCH',
    path: '/services',
    answer: 500,
    times: 1,
  });

  await type('Name', 'Sports physio');
  await press('Save service');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Something went wrong/,
  );
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sports physio');
});

test('saves once for a double tap', async () => {
  const { app } = await openServiceForm();
  const save = screen.getByRole('button', { name: 'Save service' });

  fireEvent.press(save);
  fireEvent.press(save);
  await screen.findByText('Service saved');

  expect(
    app.faults.requests.filter(({ method }) => method === 'PATCH'),
  ).toHaveLength(1);
});

test('takes in a change made elsewhere, and keeps what was typed', async () => {
  const { owner, service } = await openServiceForm();
  await type('Name', 'Sports physio');

  await owner.patch(`/services/${service.id}`, { version: 1, price: '120' });

  expect(await screen.findByDisplayValue('120.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sports physio');
});

test('still asks before leaving after a change made elsewhere', async () => {
  const { owner, service } = await openServiceForm();
  await type('Name', 'Sports physio');
  await owner.patch(`/services/${service.id}`, { version: 1, price: '120' });
  await screen.findByDisplayValue('120.00');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps an edited form when the user chooses to stay', async () => {
  await openServiceForm();
  await type('Name', 'Sports physio');

  await press('Back');
  await press('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Sports physio',
  );
});

test('leaves an edited form when the user discards it', async () => {
  await openServiceForm();
  await type('Name', 'Sports physio');

  await press('Back');
  await press('Discard');

  expect(
    await screen.findByRole('heading', { name: 'Services' }),
  ).toBeOnTheScreen();
});

test('leaves an untouched form without asking', async () => {
  await openServiceForm();

  await press('Back');

  expect(
    await screen.findByRole('heading', { name: 'Services' }),
  ).toBeOnTheScreen();
});

test('goes back one screen for a double tap', async () => {
  await openServiceForm();
  const back = screen.getByRole('button', { name: 'Back' });

  await act(async () => {
    fireEvent.press(back);
    fireEvent.press(back);
  });

  expect(screen.getByRole('heading', { name: 'Services' })).toBeOnTheScreen();
});

test('turns saving off while offline', async () => {
  const { app } = await openServiceForm();

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Save service' })).toBeDisabled();
});
