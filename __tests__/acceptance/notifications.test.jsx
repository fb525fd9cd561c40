import { waitFor } from '@testing-library/react-native';
import { createClientWithApp } from '../../dev/testing/notifications';
import pushService from '../../src/device/pushService';
import { apiUrl, openApp } from '../support';

/** Opens the app with the PushService that ships, and waits until it has registered. */
async function openWithRealPush(member) {
  const onRegistered = jest.fn();
  const app = await openApp(member, {
    prepare(device) {
      device.pushService.create = services => {
        const real = pushService.create(services);
        return {
          ...real,
          register: token => real.register(token).then(onRegistered),
        };
      };
    },
  });
  await waitFor(() => expect(onRegistered).toHaveBeenCalled());
  return app;
}

test('announces a client’s booking without their name or the service', async () => {
  const { practitioner, book } = await createClientWithApp(apiUrl);
  const app = await openWithRealPush(practitioner);

  const visit = await book();

  await waitFor(() =>
    expect(app.device.notifications.shown).toEqual([
      {
        id: expect.any(String),
        channel: 'updates',
        title: 'You have a new booking',
        data: {
          event: 'booking_new',
          refId: visit.id,
          practiceId: practitioner.practiceId,
        },
      },
    ]),
  );
});
