import { screen, waitFor } from '@testing-library/react-native';
import { addNote, soapBody } from '../../dev/testing/notes';
import {
  isMarked,
  MARKED_CLIENT,
  MARKER,
} from '../../dev/testing/sealed/markers';
import { addClient, createClinic, openApp } from '../support';

async function createMarkedNote() {
  const { owner } = await createClinic();
  const client = await addClient(owner, MARKED_CLIENT);
  const note = await addNote(owner, client, { body: soapBody(MARKER) });
  return { owner, route: 'Note', params: { noteId: note.id } };
}

/** Waits for a report with this code, and gives all that hold client data. */
async function leaksAfter(code, { device: { crashReporter } }) {
  const { reports, raised } = crashReporter;
  await waitFor(() =>
    expect(reports.map(report => report.code)).toContain(code),
  );
  return [...reports, ...raised].filter(isMarked);
}

afterEach(() => jest.restoreAllMocks());

test('reports an editor that crashes on a note, without the note', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { owner, ...place } = await createMarkedNote();
  const app = await openApp(owner, {
    ...place,
    prepare(device) {
      device.RichTextInput = () => {
        throw new Error(`Cannot show <p>${MARKER}</p>`);
      };
    },
  });

  expect(await leaksAfter('render_failed', app)).toEqual([]);
});

test('reports a cache that cannot be written, without its clients', async () => {
  const { owner } = await createClinic();
  const app = await openApp(owner);
  await addClient(owner, MARKED_CLIENT);
  jest
    .spyOn(app.device.cipher, 'encrypt')
    .mockImplementation(async (key, text) => {
      throw new Error(`Cannot encrypt ${text}`);
    });

  await app.synced();

  expect(await leaksAfter('sync_failed', app)).toEqual([]);
});

test('reports a failed request that nothing caught, without what it carried', async () => {
  const app = await openApp((await createClinic()).owner);
  app.faults.script({ method: 'POST', path: '/clients', answer: 500 });

  await app.services.http
    .post('/clients', MARKED_CLIENT)
    .catch(app.device.crashReporter.rejectUnhandled);

  expect(await leaksAfter('unhandled_rejection', app)).toEqual([]);
});

test('reports an uncaught error over an open note, without what is on screen', async () => {
  const { owner, ...place } = await createMarkedNote();
  const app = await openApp(owner, place);
  await screen.findByText('Saved on the server');

  app.device.crashReporter.throwUncaught(
    new Error(JSON.stringify(MARKED_CLIENT)),
  );

  expect(await leaksAfter('uncaught_error', app)).toEqual([]);
});
