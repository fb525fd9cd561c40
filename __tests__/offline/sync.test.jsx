import { screen, waitFor } from '@testing-library/react-native';
import { addClient, bodyOf, createClinic, openApp } from '../support';

let clinic;

const cacheFilesOf = app =>
  [...app.disk.keys()].filter(key => key.includes('/cache/'));

async function cachedNames(app) {
  const list = await app.services.cache.answer({ url: '/clients' });
  return list?.items.map(client => client.firstName);
}

function changeMember({ id, version }, changes) {
  return bodyOf(clinic.owner.patch(`/members/${id}`, { version, ...changes }));
}

beforeEach(async () => {
  clinic = await createClinic();
});

test.each(['admin', 'practitioner', 'frontdesk'])(
  'finishes a sync for the %s role',
  async role => {
    const app = await openApp(await clinic.addMember(role));

    await app.goOffline();

    expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
  },
);

test('caches a client as soon as a colleague adds them', async () => {
  const app = await openApp(clinic.owner);
  await app.listening();

  await addClient(await clinic.addMember('frontdesk'));

  await waitFor(async () => expect(await cachedNames(app)).toEqual(['Maëlle']));
});

test('caches a client as soon as they are booked with a practitioner', async () => {
  const practitioner = await clinic.addMember('practitioner');
  const client = await addClient(clinic.owner);
  const app = await openApp(practitioner);
  await app.listening();

  await clinic.addVisit(clinic.owner, client, { memberId: practitioner.id });

  await waitFor(async () => expect(await cachedNames(app)).toEqual(['Maëlle']));
});

test('caches every visit of a series as soon as it is booked', async () => {
  const app = await openApp(clinic.owner);
  await app.listening();
  const january = {
    url: '/appointments',
    params: { from: '2027-01-01', to: '2027-01-31' },
  };

  await clinic.addVisit(clinic.owner, await addClient(clinic.owner), {
    repeat: { everyWeeks: 1, count: 3 },
  });

  await waitFor(async () =>
    expect((await app.services.cache.answer(january)).items).toHaveLength(3),
  );
});

test('drops a client who was handed to another practitioner', async () => {
  const practitioner = await clinic.addMember('practitioner');
  await addClient(practitioner, { firstName: 'Ana' });
  const { id, version } = await addClient(practitioner);
  const app = await openApp(practitioner);
  const handOver = { version, primaryPractitionerId: clinic.owner.id };
  await bodyOf(clinic.owner.patch(`/clients/${id}`, handOver));

  await app.synced();

  expect(await cachedNames(app)).toEqual(['Ana']);
});

test('keeps no done tasks, whose client names no sync would renew', async () => {
  const { cache } = (await openApp(clinic.owner)).services;
  const doneTasks = { url: '/tasks', params: { done: true } };

  await cache.fetch(doneTasks);

  expect(await cache.answer(doneTasks)).toBeUndefined();
});

test('takes others’ clients off the screen when the role narrows', async () => {
  await addClient(clinic.owner);
  const admin = await clinic.addMember('admin');
  const app = await openApp(admin, { route: 'Clients' });
  await screen.findByText('Maëlle Côté');
  await changeMember(admin, { role: 'practitioner' });

  await app.synced();

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('wipes the cache of a member who was deactivated', async () => {
  const practitioner = await clinic.addMember('practitioner');
  const app = await openApp(practitioner);
  expect(cacheFilesOf(app)).not.toEqual([]);
  await changeMember(practitioner, { active: false });

  await app.synced();

  await waitFor(() => expect(cacheFilesOf(app)).toEqual([]));
});

test('fetches a damaged cache again', async () => {
  await addClient(clinic.owner);
  const app = await openApp(clinic.owner);
  for (const file of cacheFilesOf(app)) {
    app.disk.set(file, app.disk.get(file).slice(0, -8));
  }
  await app.restart();
  await screen.findByRole('tab', { name: /^Home/ });

  await app.synced();

  expect(await cachedNames(app)).toEqual(['Maëlle']);
});

test('reads every page of a list from the practice it began in', async () => {
  await addClient(clinic.owner, { firstName: 'Ana' });
  await addClient(clinic.owner);
  const other = await createClinic();
  await other.addMember('admin', { email: clinic.owner.email });
  const { cache, session } = (await openApp(clinic.owner)).services;

  const list = cache.fetch({
    url: '/clients',
    params: { limit: 1 },
    allPages: true,
  });
  await session.choosePractice(other.id);

  expect((await list).items).toHaveLength(2);
});
