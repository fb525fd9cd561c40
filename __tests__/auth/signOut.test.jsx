import { screen, waitFor } from '@testing-library/react-native';
import { addClient, createClinic, openApp, press, server } from '../support';

const KEPT_FOR_THE_INSTALL = ['keystore:pushToken', 'storage:installed'];
const ROW = { id: 'row', text: 'Knee is better' };

let app;
let clinic;

function currentVault() {
  const { session, vault } = app.services;
  return vault.open('test', session.state.get().user.id);
}

async function signOutThenIn({ voluntary }, { email, password }) {
  await app.services.session.signOut({ voluntary });
  await app.services.session.signIn({ email, password });
}

beforeEach(async () => {
  clinic = await createClinic();
  await addClient(clinic.owner);
  app = await openApp(clinic.owner, { route: 'Settings' });
});

test('leaves nothing of the user on the phone', async () => {
  const { files } = app.device;
  await files.writeText(`${files.temporary}/invoice.pdf`, 'Maëlle Côté');

  await press('Sign out');

  await screen.findByLabelText('Password');
  await waitFor(() =>
    expect([...app.disk.keys()].sort()).toEqual(KEPT_FOR_THE_INSTALL),
  );
});

async function expectSignOutToEndTheSignIn() {
  const tokens = JSON.parse(await app.device.keystore.get('tokens'));

  await press('Sign out');

  await waitFor(async () =>
    expect((await server.post('/auth/refresh', tokens)).status).toBe(401),
  );
}

test('ends the sign-in on the server', expectSignOutToEndTheSignIn);

test('ends the sign-in although the keystore keeps its tokens', async () => {
  jest
    .spyOn(app.device.keystore, 'remove')
    .mockRejectedValue(new Error('Busy'));

  await expectSignOutToEndTheSignIn();
});

test('signs out without waiting for the server', async () => {
  jest.spyOn(app.services.http, 'post').mockReturnValue(new Promise(() => {}));

  await press('Sign out');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('forgets a notification that was tapped under the lock', async () => {
  const { push, session } = app.services;
  app.device.unlock.answerAll('failed');
  await app.stepAway(6);
  app.device.notifications.tap({ data: { event: 'message', refId: 'any' } });
  expect(push.state.get().tapped).not.toBeNull();

  await session.signOut({ voluntary: false });

  expect(push.state.get().tapped).toBeNull();
});

test('signs out with no network', async () => {
  await app.goOffline();

  await press('Sign out');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('warns before it deletes unsent work', async () => {
  jest.spyOn(app.services.drafts, 'countUnsent').mockReturnValue(2);

  await press('Sign out');

  expect(
    await screen.findByText(/^2 notes, messages or recordings/),
  ).toBeOnTheScreen();
  expect(app.services.session.state.get().status).toBe('signedIn');
});

describe('unsent work', () => {
  beforeEach(() => currentVault().put(ROW.id, ROW));

  test('outlasts a forced sign-out', async () => {
    await signOutThenIn({ voluntary: false }, clinic.owner);

    expect(await currentVault().list()).toEqual([ROW]);
  });

  test('is not shown to the next user of the phone', async () => {
    await signOutThenIn({ voluntary: false }, await clinic.addMember('admin'));

    expect(await currentVault().list()).toEqual([]);
  });

  test('is deleted by a voluntary sign-out', async () => {
    await signOutThenIn({ voluntary: true }, clinic.owner);

    expect(await currentVault().list()).toEqual([]);
  });
});
