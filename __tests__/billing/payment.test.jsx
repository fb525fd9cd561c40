import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { bodyOf, openApp, press, type } from '../support';
import {
  createBillingClinic,
  enterCash,
  openInvoice,
  subjectsSentTo,
} from '../support/billing';

async function openUnpaid() {
  const clinic = await createBillingClinic();
  const invoice = await clinic.addInvoice();
  const app = await openInvoice(clinic, invoice);
  const amountsPaid = async () =>
    (await clinic.reload(invoice)).payments.map(({ amount }) => amount);
  return { app, amountsPaid };
}

async function askToReverse() {
  await press('Reverse');
  await type('Reason', 'Wrong invoice');
  await press('Reverse payment');
}

test('takes a completed visit to an emailed receipt in six taps and one prompt', async () => {
  const { owner, client, addVisit } = await createBillingClinic();
  const { id, version } = await addVisit(owner, client);
  await bodyOf(
    owner.post(`/appointments/${id}/status`, { status: 'completed', version }),
  );
  const app = await openApp(owner, {
    route: 'Appointment',
    params: { appointmentId: id },
  });
  const earlierPrompts = app.device.unlock.prompts.length;

  await press('Create invoice');
  await press('Save invoice');
  await press('Record payment');
  await press('Card terminal');
  await press('Save payment');
  await press('Email receipt');

  await waitFor(async () =>
    expect(await subjectsSentTo(client)).toEqual([
      'Receipt 0001 from Birchwood Clinic',
    ]),
  );
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
  expect(app.device.unlock.prompts.slice(earlierPrompts)).toEqual([
    'Record a payment of $100.00',
  ]);
});

test('records nothing when the prompt fails', async () => {
  const { app, amountsPaid } = await openUnpaid();
  await enterCash('50');
  app.device.unlock.answerNext('failed');

  await press('Save payment');

  expect(await screen.findByText(/Not confirmed/)).toBeOnTheScreen();
  expect(await amountsPaid()).toEqual([]);
});

test('records once for a double tap', async () => {
  const { amountsPaid } = await openUnpaid();
  await enterCash('50,50');
  const save = screen.getByRole('button', { name: 'Save payment' });

  fireEvent.press(save);
  fireEvent.press(save);

  await screen.findByText('$50.50 recorded');
  expect(await amountsPaid()).toEqual(['50.50']);
});

test('finds out that a payment went through when its reply was lost', async () => {
  const { app, amountsPaid } = await openUnpaid();
  await enterCash('50');
  app.faults.script({
    method: 'POST',
    path: '/payments',
    answer: 'lostReply',
    times: 1,
  });

  await press('Save payment');
  await screen.findByRole('alert');
  await app.goOffline();
  await app.goOnline();

  expect(await screen.findByText('$63.00 is left to pay.')).toBeOnTheScreen();
  expect(await amountsPaid()).toEqual(['50.00']);
});

test('keeps a payment that failed, for another try', async () => {
  const { app, amountsPaid } = await openUnpaid();
  await enterCash('50');
  app.faults.script({
    method: 'POST',
    path: '/payments',
    answer: 500,
    times: 1,
  });

  await press('Save payment');
  await screen.findByRole('alert');
  await press('Save payment');

  await screen.findByText('$50.00 recorded');
  expect(await amountsPaid()).toEqual(['50.00']);
});

test('says so when an amount could mean two things', async () => {
  await openUnpaid();
  await enterCash('1,250');
  await press('Save payment');
  expect(await screen.findByText(/could mean two things/)).toBeOnTheScreen();
});

test('takes no payment while offline', async () => {
  const { app } = await openUnpaid();
  await app.goOffline();
  expect(screen.getByRole('button', { name: 'Record payment' })).toBeDisabled();
});

test('puts a reversed payment back on the balance and still shows it', async () => {
  const clinic = await createBillingClinic();
  await openInvoice(clinic, await clinic.pay(await clinic.addInvoice(), '113'));

  await askToReverse();

  expect(await screen.findByText('Reversed')).toBeOnTheScreen();
  expect(screen.getByText('Wrong invoice')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance, $113.00')).toBeOnTheScreen();
});

test('reverses nothing when the prompt fails', async () => {
  const clinic = await createBillingClinic();
  const invoice = await clinic.pay(await clinic.addInvoice(), '113');
  const app = await openInvoice(clinic, invoice);
  app.device.unlock.answerNext('failed');

  await askToReverse();

  await screen.findByText(/Not confirmed/);
  expect((await clinic.reload(invoice)).status).toBe('paid');
});
