import { screen } from '@testing-library/react-native';
import * as billing from '../../dev/testing/billing';
import { openApp } from './app';
import { press, type } from './gestures';
import { apiUrl, server } from './server';

export const createBillingClinic = clientDetails =>
  billing.createBillingClinic(apiUrl, clientDetails);

export async function openInvoice({ owner }, invoice) {
  const app = await openApp(owner, {
    route: 'Invoice',
    params: { invoiceId: invoice.id },
  });
  await screen.findByLabelText(/^Balance, /);
  return app;
}

/** Fills in the payment sheet, and stops short of saving it. */
export async function enterCash(amount) {
  await press('Record payment');
  await press('Cash');
  await type('Amount', amount);
}

export async function subjectsSentTo({ email }) {
  const { body } = await server.get('/dev/mail.json');
  return body.filter(({ to }) => to === email).map(({ subject }) => subject);
}
