import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createClinic,
  launchApp,
  openApp,
  press,
  setPhoneClock,
  type,
} from '../support';

const LOCKED = 'Chicory is locked';

const failPrompts = device => device.unlock.answerAll('failed');

async function openWithFailingPrompt(options) {
  const { owner } = await createClinic();
  return openApp(owner, { ...options, prepare: failPrompts });
}

test('locks on launch', async () => {
  const app = await openWithFailingPrompt();

  await app.restart({ prepare: failPrompts });

  expect(await screen.findByText(LOCKED)).toBeOnTheScreen();
});

test('locks after five minutes in the background', async () => {
  const app = await openWithFailingPrompt();

  await app.stepAway(5);

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('stays open after four minutes in the background', async () => {
  const app = await openWithFailingPrompt();

  await app.stepAway(4);

  expect(screen.queryByText(LOCKED)).not.toBeOnTheScreen();
});

test('locks when the phone’s clock was set back meanwhile', async () => {
  const { device } = await openWithFailingPrompt();

  await act(async () => {
    device.appState.set('background');
    setPhoneClock(Date.now() - 60_000);
    device.appState.set('active');
  });

  expect(screen.getByText(LOCKED)).toBeOnTheScreen();
});

test('does not lock for time spent under a system dialog', async () => {
  const { device } = await openWithFailingPrompt();

  await act(async () => {
    device.appState.set('inactive');
    setPhoneClock(Date.now() + 10 * 60_000);
    device.appState.set('active');
  });

  expect(screen.queryByText(LOCKED)).not.toBeOnTheScreen();
});

test('hides what lies under the lock from screen readers', async () => {
  const app = await openWithFailingPrompt();

  await app.stepAway(5);

  expect(screen.queryAllByRole('tab')).toHaveLength(0);
});

test('unlocks to the same place, with typed text kept', async () => {
  const app = await openWithFailingPrompt({ route: 'ClientForm' });
  await type('First name', 'Maëlle');
  await app.stepAway(5);
  await screen.findByText(/4 tries left/);

  app.device.unlock.answerAll('passed');
  await press('Unlock');

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue(
    'Maëlle',
  );
});

async function failFourTimes(app) {
  await app.stepAway(5);
  for (const left of [/4 tries/, /3 tries/, /2 tries/]) {
    await screen.findByText(left);
    await press('Unlock');
  }
  await screen.findByText(/1 try left/);
}

test('gives no sixth try when the app is killed while signing out', async () => {
  const app = await openWithFailingPrompt();
  app.services.session.onSignOut(() => new Promise(() => {}));
  await failFourTimes(app);
  await press('Unlock');

  await app.restart();

  expect(await screen.findByText(/after five failed/)).toBeOnTheScreen();
});

test('signs out at the fifth failure, counted across restarts', async () => {
  const app = await openWithFailingPrompt();
  await failFourTimes(app);

  await app.restart({ prepare: failPrompts });

  expect(await screen.findByText(/after five failed/)).toBeOnTheScreen();
});

test('counts afresh after an unlock', async () => {
  const app = await openWithFailingPrompt();
  await app.stepAway(5);
  await screen.findByText(/4 tries left/);
  app.device.unlock.answerNext('passed');
  await press('Unlock');

  await app.stepAway(5);

  expect(await screen.findByText(/4 tries left/)).toBeOnTheScreen();
});

test('does not count a prompt that the system closed', async () => {
  const app = await openWithFailingPrompt();
  app.device.unlock.answerNext('interrupted');
  await app.stepAway(5);

  await press('Unlock');

  expect(await screen.findByText(/4 tries left/)).toBeOnTheScreen();
});

describe('with no screen lock', () => {
  const prepare = device => device.unlock.setScreenLock(false);

  test('links to the phone’s settings', async () => {
    const { device } = await launchApp({ prepare });

    await press('Open settings');

    await waitFor(() =>
      expect(device.links.opened).toEqual(['security-settings']),
    );
  });

  test('offers sign-in once the user returns with one set', async () => {
    const app = await launchApp({ prepare });

    app.device.unlock.setScreenLock(true);
    await app.stepAway(1);

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('blocks a signed-in user who has just removed it', async () => {
    const app = await openWithFailingPrompt();

    prepare(app.device);
    await app.stepAway(1);

    expect(
      await screen.findByText('Set a screen lock to continue'),
    ).toBeOnTheScreen();
  });
});
