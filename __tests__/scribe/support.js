import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf, openApp, press, setNow } from '../support';
import { createAuthor } from '../support/notes';

/** A visit's screen, for a practitioner who has the scribe. */
export async function openVisit({ prepare } = {}) {
  const { clinic, author, client } = await createAuthor();
  const visit = await clinic.addVisit(author, client);
  const app = await openApp(author, {
    route: 'Appointment',
    params: { appointmentId: visit.id },
    prepare,
  });
  return { app, clinic, author, client, visit };
}

export async function consentAndStart() {
  await press('Client consented verbally');
  await press('Start recording');
}

export const findButton = name => screen.findByRole('button', { name });
export const findDraft = () => screen.findByText('AI draft – review');

export async function startRecording(options) {
  const scene = await openVisit(options);
  await press('Start scribe');
  await consentAndStart();
  await findButton('Pause');
  return scene;
}

export const letPass = seconds => setNow(Date.now() + seconds * 1000);

export const expectTimer = pattern =>
  waitFor(() => expect(screen.getByRole('timer')).toHaveTextContent(pattern));

export async function discard() {
  await press('Discard');
  await press('Discard recording');
  await screen.findByText('Recording discarded');
}

export const audioOn = app =>
  [...app.disk.keys()].filter(key => key.endsWith('.aac'));

export const keptRecording = app =>
  Object.values(app.services.recording.kept.state.get().byKey)[0];

export const trayTitles = app =>
  app.device.notifications.shown.map(({ title }) => title);

export const waitForRequest = (app, method, path) =>
  waitFor(() => expect(app.faults.requests).toContainEqual({ method, path }));

export async function notesOf({ author, visit }) {
  return (await bodyOf(author.get(`/notes?appointmentId=${visit.id}`))).items;
}

/** Stops the open recording, waits for its draft, and answers its job. */
export async function stopAndReadJob({ app, author }) {
  const { key } = keptRecording(app);
  await press(/^(Stop and draft|Draft the note)$/);
  await findDraft();
  return bodyOf(author.get(`/scribe-jobs/${key}`));
}
