import { screen } from '@testing-library/react-native';
import { heicFile, pdfFile, photoFile } from '../../dev/testing/media';
import { listMessages, sendMessage } from '../../dev/testing/messages';
import { press } from '../support';
import { attach, createPractice, findSentMark, openThread } from './support';

async function openThreadWith(file) {
  const practice = await createPractice();
  await sendMessage(practice.platform, practice.client, '', [file]);
  return openThread(practice);
}

test.each(['Take a photo', 'Choose photos'])(
  'sends a photo by “%s”',
  async source => {
    const practice = await createPractice();
    const app = await openThread(practice);

    await attach(app, source, [photoFile()]);
    await press('Send');
    await findSentMark();

    const [message] = await listMessages(practice.platform, practice.client);
    expect(message.attachments).toMatchObject([{ mime: 'image/png' }]);
  },
);

test('refuses a HEIC photo, and names the types it takes', async () => {
  const app = await openThread(await createPractice());

  await attach(app, 'Choose photos', [heicFile()]);

  expect(
    await screen.findByText('Only JPEG, PNG and PDF files can be attached.'),
  ).toBeOnTheScreen();
});

test('takes a PDF of exactly 10 MB', async () => {
  const app = await openThread(await createPractice());

  await attach(app, 'Choose a PDF', [
    { ...pdfFile(10_485_760), name: 'Scan.pdf' },
  ]);

  expect(await screen.findByText('Scan.pdf')).toBeOnTheScreen();
});

test('refuses a PDF one byte larger', async () => {
  const app = await openThread(await createPractice());

  await attach(app, 'Choose a PDF', [pdfFile(10_485_761)]);

  expect(
    await screen.findByText('An attachment can be at most 10 MB.'),
  ).toBeOnTheScreen();
});

test('takes five of six files, and says why', async () => {
  const app = await openThread(await createPractice());

  await attach(
    app,
    'Choose a PDF',
    Array.from({ length: 6 }, () => pdfFile()),
  );

  await screen.findByText('A message can have at most 5 attachments.');
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(5);
});

test('leaves out an attachment that was removed', async () => {
  const practice = await createPractice();
  const app = await openThread(practice);
  await attach(app, 'Choose a PDF', [
    { ...pdfFile(), name: 'Right.pdf' },
    { ...pdfFile(), name: 'Wrong.pdf' },
  ]);

  await press('Remove Wrong.pdf');
  await press('Send');
  await findSentMark();

  const [message] = await listMessages(practice.platform, practice.client);
  expect(message.attachments).toMatchObject([{ name: 'Right.pdf' }]);
});

test('explains a denied camera, with a link to the settings', async () => {
  const app = await openThread(await createPractice());
  app.device.attachments.setCameraAllowed(false);

  await attach(app, 'Take a photo', []);
  await screen.findByText('Chicory cannot use the camera');
  await press('Open settings');

  expect(app.device.links.opened).toEqual(['app-settings']);
});

test('opens a client’s photo', async () => {
  await openThreadWith(photoFile());

  await press('Open Photo');

  expect(
    await screen.findByLabelText('The photo, full size'),
  ).toBeOnTheScreen();
});

test('opens a client’s PDF', async () => {
  await openThreadWith({ ...pdfFile(), name: 'Referral.pdf' });

  await press('Open Referral.pdf');

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('opens a PDF at the second try when its download fails', async () => {
  const app = await openThreadWith({ ...pdfFile(), name: 'Referral.pdf' });
  app.faults.script({ method: 'GET', path: '/media', answer: 500 });

  await press('Open Referral.pdf');
  await press('Try again');

  expect(await screen.findByText('Page 1 of 1')).toBeOnTheScreen();
});

test('says when a PDF is damaged', async () => {
  await openThreadWith({ ...pdfFile(), bytes: Buffer.from('%PDF-1.7') });

  await press('Open Document');

  expect(
    await screen.findByText('This PDF cannot be opened'),
  ).toBeOnTheScreen();
});
