import { screen } from '@testing-library/react-native';
import { createPractice, openThread } from '../messages/support';
import { openApp } from '../support';

function pushMessage({ device }, { id: practiceId, client }, id = 'first') {
  device.pushService.emit({
    id,
    event: 'message',
    refId: client.id,
    practiceId,
  });
}

test('shows one notification for several messages from a client', async () => {
  const practice = await createPractice();
  const app = await openApp(practice.practitioner);

  pushMessage(app, practice, 'first');
  pushMessage(app, practice, 'second');

  expect(app.device.notifications.shown).toHaveLength(1);
});

test('takes a notification away when its thread is opened', async () => {
  const practice = await createPractice();
  const app = await openApp(practice.practitioner);
  pushMessage(app, practice);

  await app.goTo('Thread', { clientId: practice.client.id });
  await screen.findByLabelText('Message');

  expect(app.device.notifications.shown).toEqual([]);
});

test('shows no notification for the thread that is in view', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  await screen.findByLabelText('Message');

  pushMessage(app, practice);

  expect(app.device.notifications.shown).toEqual([]);
});

test('notifies of a thread again once it is left', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  await app.goBack();

  pushMessage(app, practice);

  expect(app.device.notifications.shown).toHaveLength(1);
});
