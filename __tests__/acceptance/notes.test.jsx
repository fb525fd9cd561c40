import { screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../support';
import { openDraft, openSignedNote, storedNote } from '../support/notes';

test('a draft is signed and read-only only once the unlock prompt is passed', async () => {
  const { app, author, note } = await openDraft();

  app.device.unlock.answerNext('failed');
  await press('Sign');
  await waitFor(() =>
    expect(app.device.unlock.prompts).toContain('Sign this note'),
  );
  await screen.findByRole('button', {
    name: 'Sign',
    disabled: false,
    busy: false,
  });
  expect((await storedNote(author, note)).status).toBe('draft');

  await press('Sign');
  expect(await screen.findByText('Signed by Priya Nair')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Subjective')).toBeNull();
  expect((await storedNote(author, note)).status).toBe('signed');
});

test('an addendum shows below the unchanged note, with its signer and time', async () => {
  await openSignedNote();

  await press('Add addendum');
  await type('Addendum', 'It was the left knee.');
  await press('Sign addendum');

  await screen.findByText('Addendum 1');
  const lines = screen.getAllByText(/knee|^Signed by|^Jan 6, 2027 at/i);
  const expected = [
    'Knee pain on stairs.',
    'Signed by Priya Nair',
    /at 10:2\d$/,
    'It was the left knee.',
    'Signed by Priya Nair',
    /at 10:2\d$/,
  ];
  expected.forEach((text, index) =>
    expect(lines[index]).toHaveTextContent(text),
  );
});
