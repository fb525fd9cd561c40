import { act, waitFor } from '@testing-library/react-native';
import navigationRef from '../../src/navigation/navigationRef';
import { setNow } from './clock';
import startApp from './startApp';

const TABS = ['Home', 'Calendar', 'Clients', 'Messages', 'Settings'];

async function goTo(route, params) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () =>
    TABS.includes(route)
      ? navigationRef.navigate('Tabs', { screen: route, params }, { pop: true })
      : navigationRef.navigate(route, params),
  );
}

/**
 * Opens the app on a new phone. `prepare(device, faults)` steers the stand-ins
 * before the first render; `offline` starts it with no network.
 */
export async function launchApp(options = {}) {
  const app = {
    ...(await startApp(new Map(), options)),
    goTo,
    goBack: () => act(async () => navigationRef.goBack()),
    goOffline: () => act(async () => app.setOnline(false)),
    goOnline: () => act(async () => app.setOnline(true)),
    synced: () => app.services.sync.run(),
    queries: () => Object.values(app.store.getState().api.queries),

    /** Waits until no screen is waiting for a reply. */
    loaded: () =>
      waitFor(() =>
        expect(app.queries().map(query => query.status)).not.toContain(
          'pending',
        ),
      ),

    /** Waits until changes made elsewhere would reach the app. */
    listening: () =>
      waitFor(() =>
        expect(app.services.socket.state.get().connected).toBe(true),
      ),

    async stepAway(minutes) {
      await act(async () => app.device.appState.set('background'));
      await setNow(Date.now() + minutes * 60_000);
      await act(async () => app.device.appState.set('active'));
    },

    /** Kills the app. Writes it had begun reach the disk, and nothing later does. */
    async restart(restartOptions = {}) {
      await app.services.vault.open('any', 'anyone').list();
      const disk = new Map(app.disk);
      await app.kill();
      Object.assign(app, await startApp(disk, restartOptions));
    },
  };

  const { session } = app.services;
  await waitFor(() => expect(session.state.get().status).toBe('signedOut'));
  return app;
}

/** Opens the app signed in as `member`, with its cache filled, at `route`. */
export async function openApp(member, { route, params, prepare } = {}) {
  const app = await launchApp({ prepare });
  const { session } = app.services;
  const { email, password } = member;

  await session.signIn({ email, password });
  await session.choosePractice(member.headers['X-Practice-Id']);
  await app.synced();
  await goTo(route ?? 'Home', params);
  return app;
}
