import { screen, waitFor } from '@testing-library/react-native';
import { createClinic, openApp, server } from '../support';

let app;
let owner;

const savedTokens = async () =>
  JSON.parse(await app.device.keystore.get('tokens'));
const callApi = () => app.services.http.get('/activity');
const countCalls = path =>
  app.faults.requests.filter(request => request.path === path).length;

function expireToken(times = 1) {
  app.faults.script({ path: '/activity', answer: 401, times });
}

beforeEach(async () => {
  ({ owner } = await createClinic());
  app = await openApp(owner);
});

test('shares one refresh among six requests that get a 401 together', async () => {
  expireToken(6);

  await Promise.all(Array.from({ length: 6 }, callApi));

  expect(countCalls('/auth/refresh')).toBe(1);
  expect(countCalls('/activity')).toBe(12);
});

test('keeps the refreshed tokens in the keystore', async () => {
  const before = await savedTokens();
  expireToken();

  await callApi();

  expect((await savedTokens()).refreshToken).not.toBe(before.refreshToken);
});

test('stays signed in when the reply to a refresh is lost', async () => {
  expireToken(2);
  app.faults.script({ path: '/auth/refresh', answer: 'lostReply' });

  await expect(callApi()).rejects.toMatchObject({ kind: 'offline' });

  await expect(callApi()).resolves.toMatchObject({ status: 200 });
});

test.each(['timeout', 503])(
  'goes offline and keeps its tokens when a refresh gets a %s',
  async answer => {
    const before = await savedTokens();
    app.faults.script({ path: '/auth/refresh', answer });
    app.faults.script({ path: '/health', answer, times: Infinity });
    app.services.http.defaults.timeout = 100;

    await expect(app.services.session.refresh()).rejects.toThrow();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(await savedTokens()).toEqual(before);
  },
);

test('returns to sign-in when the server refuses the refresh', async () => {
  await server.post('/auth/logout', await savedTokens());

  await expect(callApi()).rejects.toMatchObject({ kind: 'signedOut' });

  expect(await screen.findByText(/Your sign-in has ended/)).toBeOnTheScreen();
  expect(await savedTokens()).toBeNull();
});

test('refreshes only once, then returns to sign-in', async () => {
  expireToken(2);

  await expect(callApi()).rejects.toMatchObject({ kind: 'signedOut' });

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(countCalls('/auth/refresh')).toBe(1);
});

test('never replays one user’s request as the next user', async () => {
  const { session } = app.services;
  const { email, password } = (await createClinic()).owner;
  app.faults.script({ path: '/activity', answer: 'hold' });
  const call = callApi();
  await waitFor(() => expect(countCalls('/activity')).toBe(1));
  await session.signOut({ voluntary: true });
  await session.signIn({ email, password });

  app.faults.release();

  await expect(call).rejects.toMatchObject({ kind: 'signedOut' });
});
