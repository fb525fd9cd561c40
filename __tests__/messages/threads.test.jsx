import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  listMessages,
  readUpTo,
  sendMessage,
} from '../../dev/testing/messages';
import { openApp, press, setNow } from '../support';
import { createPractice, findSentMark, openThread, send } from './support';

test('starts a first thread from the empty list', async () => {
  const { practitioner } = await createPractice();
  const app = await openApp(practitioner, { route: 'Messages' });

  await press('Write message');
  await press(/Maëlle Côté/);
  await send('Welcome to the clinic');
  await findSentMark();
  await app.goBack();

  expect(
    await screen.findByText('You: Welcome to the clinic'),
  ).toBeOnTheScreen();
});

test('starts a thread from the client’s Messages tab', async () => {
  const { practitioner, client } = await createPractice();
  const app = await openApp(practitioner, {
    route: 'Client',
    params: { clientId: client.id, tab: 'messages' },
  });

  await press('Write message');
  await send('Welcome to the clinic');
  await findSentMark();
  await app.goBack();

  expect(
    await screen.findByRole('button', { name: /Welcome to the clinic/ }),
  ).toBeOnTheScreen();
});

test('clears a thread’s unread count once it is opened', async () => {
  const { practitioner, platform, client } = await createPractice();
  await sendMessage(platform, client, 'My knee is swollen');
  await sendMessage(platform, client, 'Should I ice it?');
  const app = await openApp(practitioner, { route: 'Messages' });

  await press(/^Maëlle Côté, 2 unread/);
  await screen.findByText('My knee is swollen');
  await app.goBack();

  expect(
    await screen.findByRole('button', {
      name: /^Maëlle Côté, Should I ice it/,
    }),
  ).toBeOnTheScreen();
});

test('says so when nothing is unread', async () => {
  const { practitioner, client } = await createPractice();
  await sendMessage(practitioner, client, 'See you on Friday');
  await openApp(practitioner, { route: 'Messages' });

  await press('Unread');

  expect(await screen.findByText('Nothing is unread')).toBeOnTheScreen();
});

test('shows no read thread under Unread while that list loads', async () => {
  const { practitioner, client } = await createPractice();
  await sendMessage(practitioner, client, 'See you on Friday');
  const app = await openApp(practitioner, { route: 'Messages' });
  await screen.findByText('You: See you on Friday');
  app.faults.script({ method: 'GET', path: 'unread=true', answer: 'hold' });

  await press('Unread');

  expect(screen.queryByText('You: See you on Friday')).toBeNull();
});

test('shows a client’s message as it arrives', async () => {
  const practice = await createPractice();
  await openThread(practice);
  await screen.findByText('Start the conversation');

  await sendMessage(practice.platform, practice.client, 'Running late');

  expect(await screen.findByText('Running late')).toBeOnTheScreen();
});

test('shows when the client has read a message', async () => {
  const practice = await createPractice();
  const message = await sendMessage(
    practice.practitioner,
    practice.client,
    'Hello',
  );
  await openThread(practice);
  await findSentMark();

  await readUpTo(practice.platform, message);

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

test('leaves unread what arrives in a thread under the lock', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  app.device.unlock.answerAll('failed');
  await app.stepAway(6);

  await sendMessage(practice.platform, practice.client, 'Running late');
  await screen.findByText('Running late', { includeHiddenElements: true });
  await app.synced();

  const [message] = await listMessages(practice.platform, practice.client);
  expect(message.readAt).toBeNull();
});

test('loads earlier messages at the top of a long thread', async () => {
  const practice = await createPractice();
  for (let number = 1; number <= 51; number += 1) {
    await sendMessage(practice.platform, practice.client, `Message ${number}`);
  }
  await openThread(practice);
  const conversation = await screen.findByLabelText('Conversation');

  await waitFor(() => {
    fireEvent.scroll(conversation, {
      nativeEvent: { contentOffset: { x: 0, y: 4500 } },
    });
    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });
});

test('names the colleague who wrote for the practice', async () => {
  const practice = await createPractice();
  await sendMessage(
    await practice.addMember('frontdesk'),
    practice.client,
    'Your receipt is ready',
  );

  await openThread(practice);

  expect(await screen.findByText(/^Felix Tran · /)).toBeOnTheScreen();
});

test('dates a message by the practice’s clock', async () => {
  const practice = await createPractice();
  await setNow('2027-07-07T01:30:00Z');
  await sendMessage(practice.platform, practice.client, 'Good night');
  await setNow('2027-07-07T13:00:00Z');

  await openThread(practice);

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('21:30')).toBeOnTheScreen();
});

test('offers no composer for a colleague’s client', async () => {
  const { client, addMember } = await createPractice();

  await openThread({ client, practitioner: await addMember('practitioner') });

  await screen.findByText('This client could not be found.');
  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
});
