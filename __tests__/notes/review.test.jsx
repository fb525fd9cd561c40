import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveNote, soapBody } from '../../dev/testing/notes';
import { createScribeUser } from '../../dev/testing/scribe';
import { apiUrl, press } from '../support';
import { openNote } from '../support/notes';

const WINDOW_HEIGHT = 600;

/** Opens the scribe's draft, and lays it out as `height` points tall. */
async function openAiDraft(height) {
  const { member, record, readNote } = await createScribeUser(apiUrl);
  const job = await record();
  await waitFor(async () =>
    expect((await readNote(job)).status).toBe('aiDraft'),
  );
  const note = await readNote(job);
  await openNote(member, note);
  await screen.findByText('AI draft – review');

  const page = screen.getByTestId('note-page');
  const layout = { height: WINDOW_HEIGHT };
  fireEvent(page, 'layout', { nativeEvent: { layout } });
  fireEvent(page, 'contentSizeChange', 360, height);

  const scrollTo = y =>
    fireEvent.scroll(page, {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height },
        layoutMeasurement: layout,
      },
    });
  return { member, note, scrollTo };
}

const signButton = () => screen.getByRole('button', { name: 'Sign' });

test('an AI draft cannot be signed halfway through', async () => {
  const { scrollTo } = await openAiDraft(2000);

  scrollTo(700);

  expect(signButton()).toBeDisabled();
});

test('an AI draft can be signed once it has been scrolled through', async () => {
  const { scrollTo } = await openAiDraft(2000);

  scrollTo(2000 - WINDOW_HEIGHT);
  scrollTo(0);
  await press('Sign');

  expect(await screen.findByText('Signed by Priya Nair')).toBeOnTheScreen();
});

test('an AI draft that fits the screen needs no scrolling', async () => {
  await openAiDraft(WINDOW_HEIGHT);

  expect(signButton()).toBeEnabled();
});

test('an AI draft that changes after it was read has to be read again', async () => {
  const { member, note, scrollTo } = await openAiDraft(2000);
  scrollTo(2000 - WINDOW_HEIGHT);

  await saveNote(member, note, soapBody('Changed on the web.'));
  await press('Sign');

  await screen.findByDisplayValue('Changed on the web.');
  expect(screen.getByText(/^Scroll through the whole draft/)).toBeOnTheScreen();
});
