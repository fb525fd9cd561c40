import { screen, waitFor } from '@testing-library/react-native';
import { addNote, addSignedNote, soapBody } from '../../dev/testing/notes';
import { addClient } from '../../dev/testing/records';
import { openApp } from './app';
import { createClinic } from './server';

export async function createAuthor() {
  const clinic = await createClinic();
  const author = await clinic.addMember('practitioner', {
    scribeEnabled: true,
  });
  return { clinic, author, client: await addClient(author) };
}

export const openNote = (member, note) =>
  openApp(member, { route: 'Note', params: { noteId: note.id } });

export const SAVE = { method: 'PATCH', path: '/notes' };

/** Waits until an autosave has been sent, whatever became of it. */
export function waitForSave(app) {
  const request = { ...SAVE, path: expect.stringContaining(SAVE.path) };
  return waitFor(() => expect(app.faults.requests).toContainEqual(request));
}

export const findSavedOnServer = () => screen.findByText('Saved on the server');

/** The editor, open on a draft whose Subjective section says "A". */
export async function openDraft() {
  const { clinic, author, client } = await createAuthor();
  const note = await addNote(author, client, { body: soapBody('A') });
  const app = await openNote(author, note);
  await findSavedOnServer();
  return { app, clinic, author, note };
}

export async function openSignedNote() {
  const { author, client } = await createAuthor();
  const note = await addSignedNote(author, client);
  return { app: await openNote(author, note), author, note };
}

export async function storedNote(author, note) {
  return (await author.get(`/notes/${note.id}`)).body;
}
