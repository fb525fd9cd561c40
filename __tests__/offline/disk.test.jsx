import { screen } from '@testing-library/react-native';
import { addClient, createClinic, openApp } from '../support';

/** All that is outside the keystore, also as it reads once decoded from base64. */
function readFilesAndStorage({ disk }) {
  return [...disk]
    .filter(([key]) => !key.startsWith('keystore:'))
    .flatMap(([key, text]) => [
      key,
      text,
      Buffer.from(text, 'base64').toString(),
    ])
    .join('\n');
}

let app;

beforeEach(async () => {
  const clinic = await createClinic();
  const client = await addClient(clinic.owner, {
    firstName: 'Winifred',
    lastName: 'Quillfeather',
  });
  await clinic.addVisit(clinic.owner, client);
  app = await openApp(clinic.owner);
  await screen.findByText('Winifred Quillfeather');
});

test('writes no client’s name in the clear', () => {
  const written = readFilesAndStorage(app);

  expect(written).toMatch(/\.clients\.q$/m);
  expect(written).not.toMatch(/winifred|quillfeather/i);
});

test('writes no note text in the clear', async () => {
  const { session, vault } = app.services;
  const drafts = vault.open('drafts', session.state.get().user.id);

  await drafts.put('draft', { html: 'Reports migraines' });

  expect(readFilesAndStorage(app)).not.toContain('migraines');
});

test('writes no token outside the keystore', async () => {
  const tokens = JSON.parse(await app.device.keystore.get('tokens'));

  const written = readFilesAndStorage(app);

  expect(written).not.toContain(tokens.accessToken);
  expect(written).not.toContain(tokens.refreshToken);
});
