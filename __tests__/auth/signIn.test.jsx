import { screen } from '@testing-library/react-native';
import {
  addClient,
  createClinic,
  createPractice,
  launchApp,
  openApp,
  press,
  type,
} from '../support';

const findHomeTab = () => screen.findByRole('tab', { name: /^Home/ });

async function signIn({ email, password }) {
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
}

async function createUserOfTwoPractices() {
  const { owner } = await createClinic();
  const second = await createPractice({ name: 'Lakeside Counselling' });
  await second.addMember('practitioner', { email: owner.email });
  return owner;
}

test('signs in with an email and a password', async () => {
  const { owner } = await createClinic();
  await launchApp();

  await signIn(owner);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('accepts an email typed with capitals and spaces', async () => {
  const { owner } = await createClinic();
  await launchApp();

  await signIn({ ...owner, email: ` ${owner.email.toUpperCase()} ` });

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('refuses a wrong password and keeps the email', async () => {
  const { owner } = await createClinic();
  await launchApp();

  await signIn({ ...owner, password: `${owner.password}!` });

  expect(await screen.findByText(/email or password/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(owner.email);
});

test('names a missing password under its field', async () => {
  await launchApp();

  await type('Email', 'priya@example.com');
  await press('Sign in');

  expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
});

test('says so when there is no network to sign in with', async () => {
  const { owner } = await createClinic();
  await launchApp({ offline: true });

  await signIn(owner);

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
});

test('lets a user of two practices choose one', async () => {
  const user = await createUserOfTwoPractices();
  const app = await launchApp();
  await signIn(user);

  await press(/Lakeside Counselling/);

  await findHomeTab();
  expect(app.services.session.state.get().member.role).toBe('practitioner');
});

test('leaves one practice’s clients behind on switching to another', async () => {
  const user = await createUserOfTwoPractices();
  await addClient(user);
  const app = await openApp(user, { route: 'Clients' });
  await screen.findByText('Maëlle Côté');
  await app.goTo('Settings');

  await press(/^Switch practice/);
  await press('Lakeside Counselling');

  await app.goTo('Clients');
  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('opens the chosen practice again after a restart', async () => {
  const app = await openApp(await createUserOfTwoPractices());

  await app.restart();

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('stays signed in when the keystore cannot be read at launch', async () => {
  const { owner } = await createClinic();
  const app = await openApp(owner);

  await app.restart({
    prepare(device) {
      jest
        .spyOn(device.keystore, 'get')
        .mockRejectedValueOnce(new Error('busy'));
    },
  });
  await press('Try again');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('forgets a sign-in that the keystore kept through an uninstall', async () => {
  const { owner } = await createClinic();
  const app = await openApp(owner);

  await app.restart({
    async prepare({ storage }) {
      await Promise.all((await storage.keys()).map(storage.remove));
    },
  });

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
