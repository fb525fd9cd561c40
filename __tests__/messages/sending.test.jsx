import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pdfFile, photoFile } from '../../dev/testing/media';
import { listMessages, sendMessage } from '../../dev/testing/messages';
import { press, type } from '../support';
import {
  attach,
  createPractice,
  findSentMark,
  openThread,
  send,
} from './support';

const failNextSend = (app, answer) =>
  app.faults.script({ method: 'POST', path: '/messages', answer });

async function bodiesOnServer({ platform, client }) {
  return (await listMessages(platform, client)).map(message => message.body);
}

test('sends what was typed', async () => {
  const practice = await createPractice();
  await openThread(practice);

  await send('Ice it tonight');
  await findSentMark();

  expect(await bodiesOnServer(practice)).toEqual(['Ice it tonight']);
});

test('empties the box once a message is sent', async () => {
  await openThread(await createPractice());

  await send('Ice it tonight');
  await findSentMark();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('sends once for a double tap', async () => {
  const practice = await createPractice();
  await openThread(practice);
  await type('Message', 'Ice it tonight');

  const button = screen.getByRole('button', { name: 'Send' });
  fireEvent.press(button);
  fireEvent.press(button);
  await findSentMark();

  expect(await bodiesOnServer(practice)).toEqual(['Ice it tonight']);
});

test('shows typed text as a draft in the list after leaving the thread', async () => {
  const practice = await createPractice();
  await sendMessage(practice.practitioner, practice.client, 'Hello');
  const app = await openThread(practice);

  await type('Message', 'About your scan');
  await app.goTo('Messages');
  await press(/^Maëlle Côté, Draft, About your scan/);

  expect(await screen.findByDisplayValue('About your scan')).toBeOnTheScreen();
});

test('keeps typed text and attachments through a restart', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  await type('Message', 'About your scan');
  await attach(app, 'Choose a PDF', [{ ...pdfFile(), name: 'Scan.pdf' }]);
  await screen.findByText('Scan.pdf');

  await app.restart();
  await app.goTo('Thread', { clientId: practice.client.id });

  expect(await screen.findByDisplayValue('About your scan')).toBeOnTheScreen();
  expect(screen.getByText('Scan.pdf')).toBeOnTheScreen();
});

test('keeps an overlong paste whole, and says how much to remove', async () => {
  await openThread(await createPractice());

  await type('Message', 'a'.repeat(5012));

  expect(screen.getByText(/Remove 12 to send it/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('counts an emoji as one character, as the server does', async () => {
  await openThread(await createPractice());

  await send('🙂'.repeat(5000));

  expect(await findSentMark()).toBeOnTheScreen();
});

test('does not send while offline', async () => {
  const app = await openThread(await createPractice());
  await type('Message', 'Ice it tonight');

  await app.goOffline();

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('sends a failed message again with its text and attachment', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  failNextSend(app, 500);
  await attach(app, 'Choose a PDF', [{ ...pdfFile(), name: 'Plan.pdf' }]);
  await screen.findByText('Plan.pdf');
  await send('Your plan');

  await press('Send again');
  await findSentMark();

  expect(await listMessages(practice.platform, practice.client)).toMatchObject([
    { body: 'Your plan', attachments: [{ name: 'Plan.pdf' }] },
  ]);
});

test('sends a message with a PDF once when the reply is lost', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  failNextSend(app, 'lostReply');
  await attach(app, 'Choose a PDF', [{ ...pdfFile(), name: 'Plan.pdf' }]);
  await screen.findByText('Plan.pdf');

  await send('Your plan');
  await findSentMark();

  expect(screen.getAllByText('Your plan')).toHaveLength(1);
  expect(await bodiesOnServer(practice)).toEqual(['Your plan']);
});

test('sends failed messages in order once the connection is back', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  app.faults.script({
    method: 'POST',
    path: '/messages',
    answer: 500,
    times: 2,
  });
  await send('One');
  await send('Two');
  await waitFor(() =>
    expect(screen.getAllByText(/^Not sent yet/)).toHaveLength(2),
  );

  await app.goOffline();
  await app.goOnline();

  await waitFor(async () =>
    expect(await bodiesOnServer(practice)).toEqual(['Two', 'One']),
  );
});

test('sends a failed message after a restart', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  failNextSend(app, 500);
  await send('Ice it tonight');
  await screen.findByText(/^Not sent yet/);

  await app.restart();

  await waitFor(async () =>
    expect(await bodiesOnServer(practice)).toEqual(['Ice it tonight']),
  );
});

test('puts a message with a refused photo back in the composer', async () => {
  const app = await openThread(await createPractice());
  const { bytes } = photoFile();
  app.faults.script({ method: 'POST', path: '/media', answer: 'hold' });
  await attach(app, 'Choose photos', [{ bytes: bytes.subarray(0, 40) }]);
  await screen.findByText('Photo');
  await send('Your desk');

  app.faults.release();
  await screen.findByText(/^Not sent. This photo is damaged/);
  await press('Edit');

  expect(await screen.findByDisplayValue('Your desk')).toBeOnTheScreen();
});

test('offers no Edit for a message whose client has moved to a colleague', async () => {
  const practice = await createPractice();
  const { client } = practice;
  const admin = await practice.addMember('admin');
  const app = await openThread(practice);
  await screen.findByText('Start the conversation');
  await admin.patch(`/clients/${client.id}`, {
    version: client.version,
    primaryPractitionerId: admin.id,
  });
  await send('Ice it tonight');
  await screen.findByText(/^Not sent/);

  await app.stepAway(1);

  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('points from the list to a first message that failed', async () => {
  const app = await openThread(await createPractice());
  failNextSend(app, 500);
  await send('Welcome to the clinic');

  await app.goTo('Messages');

  expect(
    await screen.findByText('Your message to Maëlle Côté was not sent.'),
  ).toBeOnTheScreen();
});

test('deletes a failed message after asking', async () => {
  const app = await openThread(await createPractice());
  failNextSend(app, 500);
  await send('Wrong client');

  await press('Delete');
  await press('Delete message');

  expect(await screen.findByText('Start the conversation')).toBeOnTheScreen();
});
