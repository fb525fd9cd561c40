import { screen } from '@testing-library/react-native';
import {
  expectTimer,
  findButton,
  findDraft,
  notesOf,
  openVisit,
  startRecording,
} from '../scribe/support';
import { addClient, createClinic, openApp, press } from '../support';

test('a member without the scribe sees no scribe action on a visit', async () => {
  const clinic = await createClinic();
  const member = await clinic.addMember('practitioner', {
    scribeEnabled: false,
  });
  const visit = await clinic.addVisit(member, await addClient(member));

  await openApp(member, {
    route: 'Appointment',
    params: { appointmentId: visit.id },
  });

  await findButton('Write note');
  expect(screen.queryByText(/scribe|recording|summary/i)).toBeNull();
});

test('recording cannot start without the consent tick', async () => {
  await openVisit();

  await press('Start scribe');

  await screen.findByRole('checkbox', { checked: false });
  expect(await findButton('Start recording')).toBeDisabled();
});

test('a recording covers two locked minutes, and opens as an AI draft', async () => {
  const scene = await startRecording();

  await scene.app.stepAway(2);
  await expectTimer(/^2:\d\d$/);
  await press('Stop and draft');

  expect(await findDraft()).toBeOnTheScreen();
  expect(await notesOf(scene)).toMatchObject([
    { status: 'aiDraft', consentRecorded: true },
  ]);
});
