import { fireEvent, screen } from '@testing-library/react-native';
import {
  addNote,
  addSignedNote,
  soapBody,
  storedText,
} from '../../dev/testing/notes';
import { openApp, press, type } from '../support';
import {
  createAuthor,
  findSavedOnServer,
  openDraft,
  openNote,
  storedNote,
} from '../support/notes';

const startNote = (author, params) =>
  openApp(author, { route: 'Note', params });

test("writes a visit's note from a template", async () => {
  const { clinic, author, client } = await createAuthor();
  const visit = await clinic.addVisit(author, client);
  await openApp(author, {
    route: 'Appointment',
    params: { appointmentId: visit.id },
  });

  await press('Write note');
  await press(/^SOAP note/);
  await type('Objective', 'Strength L<R & a < b');
  await press('Sign');
  await screen.findByText('Signed by Priya Nair');

  const { body } = await author.get(`/notes?appointmentId=${visit.id}`);
  expect(await storedText(author, body.items[0])).toBe('Strength L<R & a < b');
});

test("goes back to a visit's draft, and starts no second one", async () => {
  const { clinic, author, client } = await createAuthor();
  const { id: appointmentId } = await clinic.addVisit(author, client);
  await addNote(author, client, { appointmentId });

  await startNote(author, { clientId: client.id, appointmentId });

  expect(
    await screen.findByDisplayValue('Knee pain on stairs.'),
  ).toBeOnTheScreen();
});

test('formats the section that has the cursor', async () => {
  const { author, note } = await openDraft();

  fireEvent(screen.getByLabelText('Subjective'), 'focus');
  await press('Bold');
  await findSavedOnServer();

  expect((await storedNote(author, note)).body[0].html).toBe('<p><b>A</b></p>');
});

test('keeps the text when an editor reports itself empty while loading', async () => {
  await openDraft();

  fireEvent.changeText(screen.getByLabelText('Subjective'), '');

  expect(screen.getByText('Saved on the server')).toBeOnTheScreen();
});

test('a keystroke renders only its section', async () => {
  const { app } = await openDraft();
  await app.goOffline();
  await type('Subjective', 'A B');
  // A part that renders again hands its children new props.
  const propsOf = () =>
    [
      screen.getByLabelText('Plan'),
      screen.getByText('Maëlle Côté'),
      screen.getByText('Saved on this phone'),
      screen.getByText('Sign'),
    ].map(part => part.props);
  const before = propsOf();

  fireEvent.changeText(screen.getByLabelText('Subjective'), 'A BC');

  propsOf().forEach((props, index) => expect(props).toBe(before[index]));
});

test("starts from the text of the client's last signed note", async () => {
  const { author, client } = await createAuthor();
  await addSignedNote(author, client, { body: soapBody('First visit.') });
  await addSignedNote(author, client, { body: soapBody('Second visit.') });
  await startNote(author, { clientId: client.id });

  await press(/^Start from the last note/);

  expect(await screen.findByDisplayValue('Second visit.')).toBeOnTheScreen();
});

test('reads earlier notes without leaving the editor', async () => {
  const { author, client } = await createAuthor();
  await addSignedNote(author, client, { body: soapBody('First visit.') });
  await addSignedNote(author, client, { body: soapBody('Second visit.') });
  await openNote(author, await addNote(author, client));

  await press('Earlier notes');
  await screen.findByText('Second visit.');
  await press('Older note');

  expect(await screen.findByText('First visit.')).toBeOnTheScreen();
});

test('discards a draft after asking', async () => {
  const { author, note } = await openDraft();

  await press('Discard draft');
  await screen.findByText('Discard this draft?');
  await press('Discard draft');

  await screen.findByText('Draft discarded');
  expect((await author.get(`/notes/${note.id}`)).status).toBe(404);
});

test('does not offer to sign an empty note', async () => {
  await openDraft();

  await type('Subjective', '');

  expect(screen.getByRole('button', { name: 'Sign' })).toBeDisabled();
});

test("shows a colleague's draft with no way to sign it", async () => {
  const { clinic, author, client } = await createAuthor();

  await openNote(clinic.owner, await addNote(author, client));

  await screen.findByText('Only Priya Nair can edit or sign this draft.');
  expect(screen.queryByRole('button', { name: 'Sign' })).toBeNull();
});

test('a signed note leaves the list of unsigned notes', async () => {
  const { author, client } = await createAuthor();
  await addNote(author, client);
  const app = await openApp(author, { route: 'UnsignedNotes' });

  await press(/Maëlle Côté/);
  await press('Sign');
  await screen.findByText('Signed by Priya Nair');
  await app.goBack();

  expect(await screen.findByText('All signed')).toBeOnTheScreen();
});
