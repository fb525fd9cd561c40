import { screen } from '@testing-library/react-native';
import { createCorrespondents } from '../../dev/testing/messages';
import { apiUrl, openApp, press, type } from '../support';

export const createPractice = () => createCorrespondents(apiUrl);

/** Opens the app as the practitioner, in their client's thread. */
export function openThread({ practitioner, client }) {
  return openApp(practitioner, {
    route: 'Thread',
    params: { clientId: client.id },
  });
}

export async function send(text) {
  await type('Message', text);
  await press('Send');
}

export async function attach(app, source, files) {
  app.device.attachments.pickNext(files);
  await press('Attach');
  await press(new RegExp(`^${source}`));
}

export const findSentMark = () => screen.findByText(/· Sent$/);
