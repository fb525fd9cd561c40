const PRESS = 1;
const DATA = { event: 'booking_new', refId: 'visit', practiceId: 'practice' };

/** Loads the real adapter over a Notifee that only reports taps. */
function loadNotifications() {
  const onForegroundEvent = jest.fn();

  jest.resetModules();
  jest.doMock('@notifee/react-native', () => ({
    __esModule: true,
    default: { onForegroundEvent, onBackgroundEvent: jest.fn() },
    AndroidImportance: {},
    EventType: { PRESS },
  }));

  const notifications = require('../../src/device/notifications').default;
  const [report] = onForegroundEvent.mock.lastCall;
  const tap = data =>
    report({ type: PRESS, detail: { notification: { data } } });
  return { notifications, tap };
}

describe("the phone's notifications", () => {
  test('pass on a tap', () => {
    const { notifications, tap } = loadNotifications();
    const handler = jest.fn();
    notifications.onPress(handler);

    tap(DATA);

    expect(handler.mock.calls).toEqual([[DATA]]);
  });

  test('keep a tap that comes before the app is listening', () => {
    const { notifications, tap } = loadNotifications();
    const handler = jest.fn();
    tap(DATA);

    notifications.onPress(handler);

    expect(handler.mock.calls).toEqual([[DATA]]);
  });
});
